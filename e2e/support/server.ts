import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '@/server/testing/spawnServer';

export interface RunningServer {
  url: string;
  dataDir: string;
  stop(): Promise<void>;
}

/** The built command, serving the app and a backend with no accounts, on a free port. */
export async function startServer(): Promise<RunningServer> {
  const dataDir = mkdtempSync(join(tmpdir(), 'target-analysis-'));
  const server = await spawnServer(dataDir, {}, ['dist/cli.js']);
  const stop = async (): Promise<void> => {
    await server.stop();
    process.stderr.write(server.log());
    rmSync(dataDir, { recursive: true, force: true });
  };
  return { url: server.url, dataDir, stop };
}
