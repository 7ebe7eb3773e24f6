const STATUS_BY_CODE = {
  invalid_request: 400,
  not_found: 404,
  length_required: 411,
  body_too_large: 413,
  refused: 422,
  client_rate_limited: 429,
  daily_cap_reached: 429,
  provider_rate_limited: 429,
  internal_error: 500,
  provider_error: 502,
  malformed_output: 502,
  provider_timeout: 504,
} as const;

export type ApiErrorCode = keyof typeof STATUS_BY_CODE;

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status: (typeof STATUS_BY_CODE)[ApiErrorCode];
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
