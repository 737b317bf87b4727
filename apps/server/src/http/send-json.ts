import type { FastifyReply } from 'fastify';

/** For a reply that is put together from parts that are JSON already. */
export function sendJson(reply: FastifyReply, json: string | Buffer): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
