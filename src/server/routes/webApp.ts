import { fastifyStatic } from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

const HASHED_NAME = /[.-][\da-f]{32}\b[^\\/]*$/;

export const webAppRoutes: FastifyPluginAsync<{ webDir: string }> = async (server, { webDir }) => {
  await server.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
  });
  server.addHook('onSend', async ({ url }, reply) => {
    if (reply.statusCode >= 400) return;
    reply.header('Cache-Control', HASHED_NAME.test(url) ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
};
