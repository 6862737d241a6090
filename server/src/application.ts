import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import { Logger } from 'nestjs-pino';
import { MAX_JSON_BODY_BYTES } from './common/limits.js';
import type { AppConfig } from './config/app-config.js';

const MIN_COMPRESSED_BYTES = 16 * 1024;

export function createHttpAdapter(config: AppConfig): FastifyAdapter {
  return new FastifyAdapter({
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: config.values.TRUSTED_PROXIES ?? false,
  });
}

export async function configureApplication(
  application: NestFastifyApplication,
): Promise<void> {
  application.useLogger(application.get(Logger));
  await application.register(helmet);
  await application.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    globalDecompression: false,
  });
  // A phone's HTTP cache is keyed by URL alone, so it would mix the responses of memberships.
  const fastify = application.getHttpAdapter().getInstance();
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
    done();
  });
  // Nest passes @BodyLimit as route configuration, which Fastify does not interpret.
  fastify.addHook('onRoute', route => {
    route.bodyLimit = route.config?.bodyLimit;
  });
}
