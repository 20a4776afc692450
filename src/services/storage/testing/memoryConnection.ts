import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

let engine;

/** A real SQLite in memory, empty or opened from a file's bytes. */
export async function memoryConnection(bytes?: Uint8Array) {
  engine ??= initSqlJs();
  const sqlite = new (await engine).Database(bytes);
  return {
    async all(query: string, parameters: unknown[]) {
      const statement = sqlite.prepare(query, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => sqlite.close(),
    toBytes: (): Uint8Array => sqlite.export(),
  };
}
