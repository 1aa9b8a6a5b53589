import type { Weekday } from '../domain/types';
import type { ReminderScheduler } from '../services/types';

export class FakeReminders implements ReminderScheduler {
  readonly scheduled = new Map<string, { weekday: Weekday; time: string }>();
  permissionStatus: 'granted' | 'denied' = 'granted';
  shouldScheduleThrow = false;

  private scheduleCount = 0;

  async schedule(weekday: Weekday, time: string) {
    if (this.shouldScheduleThrow) {
      throw new Error(`schedule(${weekday}, ${time}) failed`);
    }
    this.scheduleCount += 1;
    const id = `reminder-${this.scheduleCount}`;
    this.scheduled.set(id, { weekday, time });
    return id;
  }

  async cancel(id: string) {
    this.scheduled.delete(id);
  }

  async permission() {
    return this.permissionStatus;
  }
}
