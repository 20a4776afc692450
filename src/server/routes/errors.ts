import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { CallError } from '@/core/sync/CallError';

function explain(error: FastifyError, request: FastifyRequest): CallError {
  if (error instanceof CallError) return error;
  const [issue] = error.validation ?? [];
  if (issue) return new CallError(400, `${issue.instancePath.slice(1) || 'body'}: ${issue.message}`);
  if (error.statusCode === 413)
    return new CallError(413, `This call takes at most ${request.routeOptions.bodyLimit / 1024} KiB.`);
  if (error.statusCode && error.statusCode < 500) return new CallError(error.statusCode, error.message);
  // Only the stack: a database error also carries the values of its query.
  console.error(`${new Date().toISOString()} ${request.method} ${request.routeOptions.url}: ${error.stack}`);
  return new CallError(500, 'The server ran into an error.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, message } = explain(error, request);
  return reply.code(status ?? 500).send({ error: message });
}
