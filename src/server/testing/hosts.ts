import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { spawnServer } from './spawnServer';
import type { SpawnedServer } from './spawnServer';

/** A PostgreSQL in which the tests may create databases. Those that need one are skipped without it. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function onPostgres(url: string, statement: string) {
  const client = new Client(url);
  await client.connect();
  return client
    .query(statement)
    .then(({ rows }) => rows)
    .finally(() => client.end());
}

/** Outside Jest's sandbox, which cannot load PGlite. */
async function openPglite(dataDir: string) {
  const { PGlite } = process.getBuiltinModule('module').createRequire(__filename)('@electric-sql/pglite');
  return PGlite.create(join(dataDir, 'database'));
}

/** A data folder and a database of one test's own, and the servers that it starts on them. */
export async function newHost(kind: 'PGlite' | 'PostgreSQL') {
  const dataDir = mkdtempSync(join(tmpdir(), 'target-analysis-'));
  const database = `test_${randomUUID().slice(0, 8)}`;
  const url =
    kind === 'PostgreSQL' ? Object.assign(new URL(TEST_DATABASE_URL!), { pathname: database }).href : '';
  if (url) await onPostgres(TEST_DATABASE_URL!, `create database ${database}`);
  const servers: SpawnedServer[] = [];
  const stopAll = () => Promise.all(servers.splice(0).map((server) => server.stop()));
  return {
    dataDir,
    stopAll,
    async start(env: Record<string, string> = {}) {
      const server = await spawnServer(dataDir, { DATABASE_URL: url, ...env });
      servers.push(server);
      return server;
    },
    /** Runs SQL on the database while no server does. */
    async load(dump: string) {
      if (url) return void (await onPostgres(url, dump));
      const pglite = await openPglite(dataDir);
      await pglite.exec(dump);
      await pglite.close();
    },
    /** Stops the servers, and returns every row and photo path as text. */
    async contents() {
      await stopAll();
      const pglite = url ? null : await openPglite(dataDir);
      const query = async (text: string) =>
        pglite ? (await pglite.query(text)).rows : onPostgres(url, text);
      const rows = [];
      for (const { tablename } of await query(
        `select tablename from pg_tables where schemaname = 'public'`,
      )) {
        rows.push(...(await query(`select t::text from ${tablename} t`)));
      }
      await pglite?.close();
      return JSON.stringify([rows, readdirSync(join(dataDir, 'photos'), { recursive: true })]);
    },
    async remove() {
      await stopAll();
      if (url) await onPostgres(TEST_DATABASE_URL!, `drop database ${database} with (force)`);
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type Host = Awaited<ReturnType<typeof newHost>>;
