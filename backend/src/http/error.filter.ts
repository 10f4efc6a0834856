import {
  Catch,
  HttpException,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { ApiError } from '../common/api-error.js';
import { MAX_BODY_KB } from './request-input.js';

/** The framework's own messages quote the URL or the body, so each is replaced. */
const refusalFor = (status: HttpStatus): ApiError => {
  switch (status) {
    case HttpStatus.NOT_FOUND:
      return new ApiError('not_found', 'There is no such route.');
    case HttpStatus.PAYLOAD_TOO_LARGE:
      return new ApiError('too_large', `The body is over ${MAX_BODY_KB} kB.`);
    case HttpStatus.TOO_MANY_REQUESTS:
      return new ApiError(
        'rate_limited',
        'Too many requests. Try again shortly.',
      );
    default:
      return new ApiError(
        'invalid_request',
        'The URL must be well formed, and the body JSON in UTF-8.',
      );
  }
};

/** Where a fault arose, without its message, which may quote what a rider sent. */
const traceOf = (fault: unknown): string => {
  if (!(fault instanceof Error)) return `A thrown ${typeof fault}`;
  const frames = (fault.stack ?? '')
    .split('\n')
    .slice(fault.message.split('\n').length)
    .filter((line) => line.startsWith('    at '));
  return [fault.name, ...frames].join('\n');
};

/** Answers every failure as `{ statusCode, code, message }`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger('Fault');

  catch(failure: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { body } = this.explain(failure);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    // A file of the web app may have set both before it failed.
    response.type('json').set('Cache-Control', 'no-store');
    response.status(body.statusCode).json(body);
  }

  private explain(failure: unknown): ApiError {
    if (failure instanceof ApiError) return failure;
    if (failure instanceof HttpException && failure.getStatus() < 500) {
      return refusalFor(failure.getStatus());
    }
    this.logger.error(traceOf(failure));
    return new ApiError('internal_error', 'The server failed.');
  }
}
