export interface SerialQueue {
  /** Starts `task` after every earlier task has settled. */
  enqueue(task: () => Promise<void>): Promise<void>;
}

export function createSerialQueue(): SerialQueue {
  let lastTask = Promise.resolve();
  return {
    enqueue(task) {
      lastTask = lastTask.then(task, task);
      return lastTask;
    },
  };
}
