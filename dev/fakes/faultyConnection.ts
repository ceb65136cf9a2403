import type { SqlConnection } from '@/db/connection';

export interface FaultyConnection extends SqlConnection {
  /** While set, each statement that matches it rejects. */
  failingSqlPattern: RegExp | null;
  /** While set, each `query` call that matches it never settles. */
  pendingSqlPattern: RegExp | null;
  /** The text of each `query` call, in order. */
  queryLog: string[];
}

/** Wraps a real connection to record its queries and to fail or block chosen statements. */
export function createFaultyConnection(connection: SqlConnection): FaultyConnection {
  function throwIfFailing(sql: string): void {
    if (faulty.failingSqlPattern?.test(sql)) throw new Error('database or disk is full');
  }

  const faulty: FaultyConnection = {
    failingSqlPattern: null,
    pendingSqlPattern: null,
    queryLog: [],
    async execute(sql) {
      throwIfFailing(sql);
      return connection.execute(sql);
    },
    async query(sql, parameters) {
      faulty.queryLog.push(sql);
      throwIfFailing(sql);
      if (faulty.pendingSqlPattern?.test(sql)) return new Promise(() => undefined);
      return connection.query(sql, parameters);
    },
  };
  return faulty;
}
