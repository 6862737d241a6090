import type { Params } from 'nestjs-pino';
import type { SerializedRequest, SerializedResponse } from 'pino';
import type { AppConfig } from '../config/app-config.js';

/** Logs hold no header, body or query string, because those carry credentials and personal data. */
export function createLoggerOptions(config: AppConfig): Params {
  return {
    pinoHttp: {
      level: config.values.LOG_LEVEL,
      serializers: {
        req: ({ id, method, url }: SerializedRequest) => ({
          id,
          method,
          path: url.split('?')[0],
        }),
        res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
      },
      // PostgreSQL quotes row values in these properties of an error.
      redact: { paths: ['err.detail', 'err.where'], remove: true },
    },
  };
}
