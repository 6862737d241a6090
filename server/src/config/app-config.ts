import { z } from 'zod';

export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  OPERATOR_NAME: z.string().min(1),
  OPERATOR_EMAIL: z.email(),
});

/** Validated settings. The error message names invalid variables but never their values. */
export class AppConfig {
  readonly values: z.infer<typeof environmentSchema>;

  constructor(environment: NodeJS.ProcessEnv) {
    const result = environmentSchema.safeParse(environment);
    if (!result.success) {
      throw new Error(
        `Invalid configuration:\n${z.prettifyError(result.error)}`,
      );
    }
    this.values = result.data;
  }
}
