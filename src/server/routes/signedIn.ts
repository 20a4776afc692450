import { fastifyCompress } from '@fastify/compress';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { MAX_PUSH_BYTES, MAX_UPLOAD_BYTES } from '@/constants/api';
import { cursorSchema, pushSchema } from '@/types/api.types';
import { idSchema } from '@/types/base.types';
import { accountOfToken, changeAccount, revokeToken } from '../accounts/accounts';
import type { Db } from '../database/tables';
import type { Owner } from '../owner';
import { PhotoFolder } from '../photos/PhotoFolder';
import { getPhoto, putPhoto } from '../photos/photos';
import { thumbnailOf } from '../photos/thumbnail';
import { pull } from '../records/pull';
import { push } from '../records/push';

const tokenOf = ({ headers }: FastifyRequest): string =>
  /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
const ownerOf = (request: FastifyRequest): Owner => request.getDecorator<Owner>('owner');

const syncRoutes: FastifyPluginAsyncZod = async (server) => {
  await server.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });
  server.post(
    '/sync/push',
    { schema: { querystring: cursorSchema, body: pushSchema }, bodyLimit: MAX_PUSH_BYTES },
    (request) => push(ownerOf(request), request.body.records, request.query),
  );
  server.get('/sync/pull', { schema: { querystring: cursorSchema } }, async (request, reply) =>
    reply.type('application/json').send(await pull(ownerOf(request), request.query)),
  );
};

const photoRoutes: FastifyPluginAsyncZod = async (server) => {
  const schema = { params: z.object({ targetId: idSchema }) };
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
  server.put('/photos/:targetId', { schema, bodyLimit: MAX_UPLOAD_BYTES }, async (request, reply) => {
    await putPhoto(ownerOf(request), request.params.targetId, request.body);
    return reply.code(204).send();
  });
  const querystring = z.object({ size: z.literal('thumbnail').optional() });
  server.get('/photos/:targetId', { schema: { ...schema, querystring } }, async (request, reply) => {
    const jpeg = await getPhoto(ownerOf(request), request.params.targetId);
    const sized = request.query.size ? await thumbnailOf(jpeg) : jpeg;
    return reply.type('image/jpeg').send(sized);
  });
};

const accountRoutes: FastifyPluginAsyncZod = async (server) => {
  // These take no body, and clients label an empty one in many ways.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _bytes, done) => done(null));
  server.post('/auth/sign-out', async (request, reply) => {
    await revokeToken(ownerOf(request).db, tokenOf(request));
    return reply.code(204).send();
  });
  server.delete('/account/data', async (request, reply) => {
    const { db, accountId, photos } = ownerOf(request);
    await changeAccount(db, accountId, async (trx) => {
      await trx.deleteFrom('accounts').where('id', '=', accountId).execute();
      // Before the commit: if this fails the account remains, and its owner can ask again.
      await photos.removeAll();
    });
    return reply.code(204).send();
  });
};

export const signedInRoutes: FastifyPluginAsyncZod<{ db: Db; dataDir: string }> = async (
  server,
  { db, dataDir },
) => {
  server.decorateRequest('owner', null);
  // Runs before a body is read, so that a stranger cannot make the server hold one.
  server.addHook('onRequest', async (request) => {
    const accountId = await accountOfToken(db, tokenOf(request));
    request.setDecorator<Owner>('owner', { db, accountId, photos: new PhotoFolder(dataDir, accountId) });
  });
  for (const routes of [syncRoutes, photoRoutes, accountRoutes]) await server.register(routes);
};
