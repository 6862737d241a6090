import { z } from 'zod';
import { type ErrorCode, STATUS_BY_ERROR_CODE } from './error-codes.js';

const fieldErrorSchema = z.object({ path: z.string(), message: z.string() });

const errorDetailsSchema = z
  .object({
    fields: z.array(fieldErrorSchema),
    products: z.array(
      z.object({
        productId: z.uuid(),
        name: z.string(),
        unitPriceMinor: z.int().optional(),
      }),
    ),
    orderId: z.uuid(),
    orderIds: z.array(z.uuid()),
    amountMinor: z.int(),
    count: z.int(),
  })
  .partial()
  .meta({ id: 'ErrorDetails' });

export const errorResponseSchema = z
  .object({
    statusCode: z.int(),
    code: z
      .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
      .meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: errorDetailsSchema.optional(),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** An expected failure. `message` is for developers; the app derives user text from `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: z.infer<typeof errorDetailsSchema>,
  ) {
    super(message);
  }

  toResponse(): ErrorResponse {
    const { code, message, details } = this;
    return { statusCode: STATUS_BY_ERROR_CODE[code], code, message, details };
  }
}

export class ValidationError extends ApiError {
  constructor(fields: z.infer<typeof fieldErrorSchema>[]) {
    const summary = fields
      .map(({ path, message }) => `${path}: ${message}`)
      .join('; ');
    super('VALIDATION_FAILED', summary, { fields });
  }

  static forField(path: string, message: string): ValidationError {
    return new ValidationError([{ path, message }]);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string) {
    super('NOT_FOUND', `${resourceName} not found: id=${id}`);
  }
}
