import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const FROM_SOURCE = ['--import', 'tsx', 'src/cli/main.ts'];

/** The serve command in a process of its own, on a free port. It never sees the caller's own DATABASE_URL. */
export async function spawnServer(dataDir: string, env: Record<string, string> = {}, command = FROM_SOURCE) {
  const child = spawn(process.execPath, [...command, 'serve', '--port', '0', '--data', dataDir], {
    env: { ...process.env, DATABASE_URL: '', ...env },
  });
  let log = '';
  child.stderr.on('data', (text: Buffer) => (log += text));
  const closed = once(child, 'close');
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await closed;
  }
  for await (const line of createInterface(child.stdout)) {
    const url = /http:\S+/.exec(line)?.[0];
    if (url) return { url, stop, log: (): string => log };
  }
  await closed;
  throw new Error(`The server stopped before it listened: ${log}`);
}

export type SpawnedServer = Awaited<ReturnType<typeof spawnServer>>;
