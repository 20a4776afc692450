import { CompiledQuery, Kysely, sql, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type { DatabaseConnection, Driver } from 'kysely';
import { createQueue } from '@/utils/queue';
import { MIGRATIONS } from './migrations';
import type { Db, Tables } from './tables';

export type SqlValue = string | number | null;

export interface SqlConnection {
  all<Row>(query: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** Hands the one connection out in turn, so that no query lands inside another's transaction. */
function queuedDriver(sqlite: SqlConnection): Driver {
  const inTurn = createQueue();
  let release = (): void => undefined;
  const connection: DatabaseConnection = {
    executeQuery: async (query) => ({ rows: await sqlite.all(query.sql, query.parameters as SqlValue[]) }),
    streamQuery() {
      throw new Error('Streaming is not supported');
    },
  };
  const run = async (statement: string): Promise<void> =>
    void (await connection.executeQuery(CompiledQuery.raw(statement)));
  return {
    init: async () => undefined,
    acquireConnection: () =>
      new Promise((acquired) => {
        void inTurn(
          () =>
            new Promise<void>((released) => {
              release = released;
              acquired(connection);
            }),
        );
      }),
    releaseConnection: async () => release(),
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // After a full disk SQLite has rolled back already, and a second error would hide the first.
    rollbackTransaction: () => run('rollback').catch(() => undefined),
    destroy: () => inTurn(() => sqlite.close()),
  };
}

async function migrate(db: Db): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const version = rows[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error('Your data was saved by a newer version. Update the app.');
  if (version === MIGRATIONS.length) return;
  // A browser pays for each page that it reads, whatever its size. Only a new file takes this.
  await sql`pragma page_size = 16384`.execute(db);
  await db.transaction().execute(async (trx) => {
    for (const statement of MIGRATIONS.slice(version).flat()) await sql.raw(statement).execute(trx);
    await sql.raw(`pragma user_version = ${MIGRATIONS.length}`).execute(trx);
  });
}

export async function openDatabase(sqlite: SqlConnection): Promise<Db> {
  const db = new Kysely<Tables>({
    dialect: {
      createDriver: () => queuedDriver(sqlite),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    },
  });
  await migrate(db);
  return db;
}
