import type { DatabaseConnection } from '../database/connection';

/** Returns the statements that `connection` executes during `operation`. */
export async function recordStatements(
  connection: DatabaseConnection,
  operation: () => unknown,
): Promise<string[]> {
  const spy = jest.spyOn(connection, 'execute');
  await operation();
  const statements = spy.mock.calls.map(([sql]) => sql);
  spy.mockRestore();
  return statements;
}

/** Makes the statement at `failureIndex`, counted from this call, throw without running. */
export function failStatement(
  connection: DatabaseConnection,
  failureIndex: number,
): void {
  const { execute } = connection;
  let statementIndex = 0;
  connection.execute = (sql, parameters) => {
    if (statementIndex++ === failureIndex) {
      throw new Error(`Injected failure of statement ${failureIndex}: ${sql}`);
    }
    return execute(sql, parameters);
  };
}
