import { fastifyRateLimit } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { CallError } from '@/core/sync/CallError';
import { resetSchema, signInSchema, signUpSchema } from '@/types/api.types';
import type { Credentials } from '@/types/api.types';
import { resetPassword, signIn, signUp } from '../accounts/accounts';
import type { Db } from '../database/tables';

const PER_ADDRESS = { max: 60, timeWindow: '1 minute' };
const PER_EMAIL = {
  max: 10,
  timeWindow: '1 minute',
  // Each call is counted apart, so that guesses at a password do not block its reset.
  keyGenerator: ({ routeOptions, body }: FastifyRequest) =>
    `${routeOptions.url} ${(body as Credentials).email}`,
};

export const authRoutes: FastifyPluginAsyncZod<{ db: Db }> = async (server, { db }) => {
  await server.register(fastifyRateLimit, { global: false });
  for (const [hook, limit] of [
    ['onRequest', server.createRateLimit(PER_ADDRESS)],
    ['preHandler', server.createRateLimit(PER_EMAIL)],
  ] as const) {
    server.addHook(hook as 'onRequest', async (request, reply) => {
      const use = await limit(request);
      if (use.isAllowed || !use.isExceeded) return;
      reply.header('Retry-After', use.ttlInSeconds);
      throw new CallError(429, 'Too many attempts. Try again in a minute.');
    });
  }

  server.post('/auth/sign-up', { schema: { body: signUpSchema } }, ({ body }) => signUp(db, body));
  server.post('/auth/sign-in', { schema: { body: signInSchema } }, ({ body }) => signIn(db, body));
  server.post('/auth/reset', { schema: { body: resetSchema } }, ({ body }) => resetPassword(db, body));
};
