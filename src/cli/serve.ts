import { join } from 'node:path';
import { Command } from 'commander';
import { packageRoot } from '@/services/startup/packageRoot.node';

export const serveCommand = new Command('serve')
  .description('serve the web app and its backend')
  .option('--port <number>', 'the port to listen on', '8308')
  .option('--host <host>', 'the address to listen on', '127.0.0.1')
  .option('--data <dir>', 'where accounts and photos are kept', 'data')
  .action(async ({ port, host }: { port: string; host: string }) => {
    const { fastify } = await import('fastify');
    const { fastifyStatic } = await import('@fastify/static');
    const server = fastify().register(fastifyStatic, { root: join(packageRoot, 'dist/web') });
    server.get('/health', () => ({ ok: true }));
    console.log(`Target Analysis is at ${await server.listen({ port: Number(port), host })}`);
  });
