import { mkdirSync } from 'node:fs';
import { createApp } from './app';
import type { AppOptions } from './app';
import { embeddedPool } from './database/embedded';
import { openDatabase, postgresPool } from './database/open';

interface ServerOptions extends AppOptions {
  port: number;
  host: string;
  /** Without it the database is embedded, in the data folder. */
  databaseUrl?: string;
}

export interface StartedServer {
  url: string;
  close(): Promise<void>;
}

export async function startBackend({
  port,
  host,
  databaseUrl,
  ...app
}: ServerOptions): Promise<StartedServer> {
  mkdirSync(app.dataDir, { recursive: true, mode: 0o700 });
  const pool = databaseUrl ? postgresPool(databaseUrl) : await embeddedPool(app.dataDir);
  const server = createApp(await openDatabase(pool), app);
  try {
    return { url: await server.listen({ port, host }), close: () => server.close() };
  } catch (error) {
    await server.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop what is using it, or choose another with --port.`);
  }
}
