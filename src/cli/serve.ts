import { join, resolve } from 'node:path';
import { Command, InvalidArgumentError, Option } from 'commander';
import envPaths from 'env-paths';
import { APP_NAME } from '@/constants/app';
import { packageRoot } from '@/services/startup/packageRoot.node';

interface Options {
  port: number;
  host: string;
  data: string;
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('Give a number up to 65535.');
  return Number(text);
}

const listIn = (text = ''): string[] => text.split(/[\s,]+/).filter(Boolean);

async function serve({ port, host, data }: Options): Promise<void> {
  const { startBackend } = await import('@/server/start');
  const databaseUrl = process.env.DATABASE_URL;
  const dataDir = resolve(data);
  const server = await startBackend({
    port,
    host,
    dataDir,
    webDir: join(packageRoot, 'dist/web'),
    databaseUrl,
    trustedProxies: listIn(process.env.TRUSTED_PROXIES),
    allowedOrigins: listIn(process.env.ALLOWED_ORIGINS),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`${APP_NAME} is at ${server.url}`);
  console.log(`${databaseUrl ? 'Photos are' : 'Accounts and photos are'} kept in ${dataDir}`);
}

export const serveCommand = new Command('serve')
  .description('serve the web app and its backend')
  .option('--port <number>', 'the port to listen on', parsePort, 8308)
  .option('--host <host>', 'the address to listen on', '127.0.0.1')
  .addOption(
    // The user's own data folder, which no reinstall, cleaned checkout or change of directory touches.
    new Option('--data <dir>', 'where accounts and photos are kept')
      .env('TARGET_ANALYSIS_DATA')
      .default(envPaths('target-analysis', { suffix: '' }).data),
  )
  .addHelpText(
    'after',
    `
Environment:
  DATABASE_URL     a PostgreSQL database to use in place of the embedded one
  TRUSTED_PROXIES  the addresses of reverse proxies, separated by commas
  ALLOWED_ORIGINS  other sites whose pages may call the API, separated by commas`,
  )
  .action(serve);
