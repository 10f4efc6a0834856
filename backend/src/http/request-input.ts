import { ValidationPipe } from '@nestjs/common';
import type { ValidationError } from 'class-validator';
import { json, type RequestHandler } from 'express';
import { ApiError } from '../common/api-error.js';
import { listProblems } from '../common/validation.js';

export const MAX_BODY_KB = 100;
const MAX_BODY_DEPTH = 10;
const MAX_PROBLEMS_NAMED = 10;

const isDeeperThan = (value: unknown, depth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 ||
    Object.values(value).some((child) => isDeeperThan(child, depth - 1)));

/** Validation recurses, so a small body of nothing but brackets could overflow the stack. */
const limitDepth: RequestHandler = (request, _response, next) => {
  if (isDeeperThan(request.body, MAX_BODY_DEPTH)) {
    throw new ApiError(
      'invalid_request',
      `The body is nested over ${MAX_BODY_DEPTH} levels deep.`,
    );
  }
  next();
};

export const readJsonBody = (): RequestHandler[] => [
  json({ limit: `${MAX_BODY_KB}kb` }),
  limitDepth,
];

const invalidRequest = (errors: ValidationError[]): ApiError => {
  const problems = listProblems(errors)
    .slice(0, MAX_PROBLEMS_NAMED)
    .map(({ path, message }) => [...path.slice(0, -1), message].join('.'));
  return new ApiError('invalid_request', problems.join('; '));
};

/** Unknown fields are dropped, so a newer app can talk to an older server. */
export const validateInput = (): ValidationPipe =>
  new ValidationPipe({
    transform: true,
    whitelist: true,
    exceptionFactory: invalidRequest,
  });
