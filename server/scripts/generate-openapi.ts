import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';

// Preview mode resolves the routes without creating providers, so no database is needed.
const application = await NestFactory.create(AppModule, new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});
const description = new DocumentBuilder()
  .setTitle('Dawnrun API')
  .setVersion('1')
  .addSecurity('session', { type: 'http', scheme: 'bearer' })
  .addSecurity('membership', {
    type: 'apiKey',
    in: 'header',
    name: 'X-Membership-Id',
  })
  .build();
const document = SwaggerModule.createDocument(application, description, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});

/** Zod repeats each string format as a regular expression, and bounds every integer. */
function omitRedundantKeywords(
  this: object,
  key: string,
  value: unknown,
): unknown {
  const isFormatPattern = key === 'pattern' && 'format' in this;
  const isDefaultBound =
    value === Number.MAX_SAFE_INTEGER || value === Number.MIN_SAFE_INTEGER;
  return isFormatPattern || isDefaultBound ? undefined : value;
}

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, omitRedundantKeywords, 2)}\n`,
);
