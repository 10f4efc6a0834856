/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  same_place: 400,
  date_too_far: 400,
  https_required: 403,
  not_found: 404,
  stop_not_found: 404,
  line_not_found: 404,
  too_large: 413,
  place_not_found: 422,
  no_stop_nearby: 422,
  timetable_not_published: 422,
  rate_limited: 429,
  internal_error: 500,
  feedback_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  statusCode: number;
  code: ErrorCode;
  /** For developers. The app shows its own translation of `code`. */
  message: string;
  /** The end of a journey that `place_not_found` or `no_stop_nearby` is about. */
  field?: 'from' | 'to';
}
