import { fastifyCors } from '@fastify/cors';
import { fastify } from 'fastify';
import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { PHOTO_TIMEOUT_MS } from '@/constants/api';
import { isLoopback } from '@/core/sync/serverAddress';
import type { Db } from './database/tables';
import { authRoutes } from './routes/auth';
import { sendError } from './routes/errors';
import { signedInRoutes } from './routes/signedIn';
import { webAppRoutes } from './routes/webApp';

export interface AppOptions {
  /** Holds the photos, and the embedded database when that is used. */
  dataDir: string;
  webDir?: string;
  /** The addresses of reverse proxies, whose word on a caller's address is taken. */
  trustedProxies?: string[];
  /** Other sites whose pages may call the API, besides those on loopback. */
  allowedOrigins?: string[];
}

const MAX_PLAIN_BODY_BYTES = 16 * 1024;

const SAFE_HEADERS = {
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
  'X-Frame-Options': 'DENY',
  'Referrer-Policy': 'no-referrer',
};

/** Closing the server closes the database. */
export function createApp(db: Db, options: AppOptions): FastifyInstance {
  const { dataDir, webDir, trustedProxies = [], allowedOrigins = [] } = options;
  const server = fastify({
    bodyLimit: MAX_PLAIN_BODY_BYTES,
    requestTimeout: PHOTO_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    // A push that is cut off is sent again, while a browser's spare connection would hold up the exit.
    forceCloseConnections: true,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(sendError);
  server.addHook('onRequest', async (_, reply) => void reply.headers(SAFE_HEADERS));
  server.addHook('onClose', () => db.destroy());
  server.register(fastifyCors, {
    origin: async (origin = '') => isLoopback(origin) || allowedOrigins.includes(origin),
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: 7200,
  });

  server.get('/health', async () => {
    await sql`select 1`.execute(db);
    return { ok: true };
  });
  server.register(authRoutes, { db });
  server.register(signedInRoutes, { db, dataDir });
  if (webDir) server.register(webAppRoutes, { webDir });
  return server;
}
