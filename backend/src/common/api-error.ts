import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
} from '@badator/contract';

/** A refusal that the client is told about. Its message never repeats the request. */
export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, field?: ErrorBody['field']) {
    super(message);
    this.body = { statusCode: ERROR_STATUS[code], code, message, field };
  }
}
