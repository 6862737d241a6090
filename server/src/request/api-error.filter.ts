import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ApiError } from '../common/api-error.js';
import type { ErrorCode } from '../common/error-codes.js';
import { DatabaseUnavailableError } from '../database/connection-errors.js';

const ERROR_CODE_BY_FRAMEWORK_STATUS: Partial<Record<number, ErrorCode>> = {
  400: 'VALIDATION_FAILED',
  404: 'NOT_FOUND',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
  429: 'TOO_MANY_REQUESTS',
  503: 'SERVICE_UNAVAILABLE',
};

/** Gives every failure the API's error format. Unexpected errors are logged, not disclosed. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = this.toApiError(error).toResponse();
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    void reply
      .status(response.statusCode)
      .type('application/json')
      .send(response);
  }

  private toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) {
      return error;
    }
    if (error instanceof HttpException) {
      const code = ERROR_CODE_BY_FRAMEWORK_STATUS[error.getStatus()];
      if (code) {
        return new ApiError(code, error.message);
      }
    }
    this.logger.error(error);
    return error instanceof DatabaseUnavailableError
      ? new ApiError('DATABASE_UNAVAILABLE', error.message)
      : new ApiError('INTERNAL_ERROR', 'Internal server error');
  }
}
