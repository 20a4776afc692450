import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { PostgresPool } from 'kysely';
import { Pool } from 'pg';
import { migrate } from './migrations';
import type { Db, Tables } from './tables';

const CONNECT_TIMEOUT_MS = 10_000;

export function postgresPool(connectionString: string): PostgresPool {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Unheard, a dropped connection would end the process. The pool replaces it, and a query in flight fails.
  pool.on('connect', (client) => client.on('error', ({ message }) => console.error(`database: ${message}`)));
  pool.on('error', () => undefined);
  return pool;
}

export async function openDatabase(pool: PostgresPool): Promise<Db> {
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    // A refused connection has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Could not open the database: ${message || code}`);
  }
}
