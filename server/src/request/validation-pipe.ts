import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ValidationError } from '../common/api-error.js';

const MAX_REPORTED_ISSUE_COUNT = 20;

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: issues =>
      new ValidationError(
        issues
          .slice(0, MAX_REPORTED_ISSUE_COUNT)
          .map(({ path = [], message }) => ({
            path: path
              .map(segment =>
                String(typeof segment === 'object' ? segment.key : segment),
              )
              .join('.'),
            message,
          })),
      ),
  });
}
