import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
} from '@badator/contract';
import { AxiosError, HttpStatusCode, isAxiosError } from 'axios';

type FailureKind = 'offline' | 'timeout' | 'busy' | ErrorCode;

/** Holds nothing of the request, whose body may say where the rider is. */
export class RequestFailure extends Error {
  override readonly name = 'RequestFailure';
  readonly kind: FailureKind;
  readonly field: ErrorBody['field'];

  constructor(kind: FailureKind, field?: ErrorBody['field']) {
    super(`The request failed: ${kind}`);
    this.kind = kind;
    this.field = field;
  }
}

/** What the owner's proxy answers when the backend behind it does not. */
const PROXY_FAILURES: Partial<Record<number, FailureKind>> = {
  [HttpStatusCode.BadGateway]: 'offline',
  [HttpStatusCode.ServiceUnavailable]: 'offline',
  [HttpStatusCode.GatewayTimeout]: 'timeout',
};

export const failureOf = (error: unknown): RequestFailure => {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) {
    return new RequestFailure('internal_error');
  }
  if (error.code === AxiosError.ETIMEDOUT) return new RequestFailure('timeout');
  if (!error.response?.status) return new RequestFailure('offline');

  const { status, data } = error.response;
  if (status === ERROR_STATUS.rate_limited) return new RequestFailure('busy');
  return data?.code && ERROR_STATUS[data.code] === status
    ? new RequestFailure(data.code, data.field)
    : new RequestFailure(PROXY_FAILURES[status] ?? 'internal_error');
};
