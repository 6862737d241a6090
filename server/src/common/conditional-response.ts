import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { HttpStatus } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

const decompress = promisify(gunzip);

/** A JSON response that the client revalidates with If-None-Match. */
export interface ConditionalResponse {
  etag: string;
  /** Absent when the client's copy is current. */
  gzippedBody?: Buffer;
}

/** Sets the status and headers on `reply`, and returns the body to send. */
export async function prepareConditionalReply(
  reply: FastifyReply,
  { etag, gzippedBody }: ConditionalResponse,
): Promise<Buffer | undefined> {
  reply.headers({ ETag: etag, Vary: 'Accept-Encoding' });
  if (!gzippedBody) {
    reply.status(HttpStatus.NOT_MODIFIED);
    return undefined;
  }
  reply.type('application/json; charset=utf-8');
  if (!reply.request.headers['accept-encoding']?.includes('gzip')) {
    return decompress(gzippedBody);
  }
  reply.header('Content-Encoding', 'gzip');
  return gzippedBody;
}
