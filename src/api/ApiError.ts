import { isAxiosError } from 'axios';
import { ZodError, type ZodType } from 'zod';

import type { ErrorCode } from './generated';
import { zErrorBody } from './generated/zod.gen';

/** Failures that leave the app without a usable answer from the server. */
export const CLIENT_ERROR_CODES = ['network', 'timeout', 'invalid_response'] as const;

export type ApiErrorCode = ErrorCode | (typeof CLIENT_ERROR_CODES)[number];

export class ApiError extends Error {
  readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The HTTP status of an error response, otherwise null. */
    readonly status: number | null = null,
    private readonly details: unknown = null,
  ) {
    super(message);
  }

  /** True when the same request can succeed later. */
  get isTransient(): boolean {
    return this.code === 'network' || this.code === 'timeout' || (this.status ?? 0) >= 500;
  }

  parseDetails<Details>(schema: ZodType<Details>): Details | null {
    return schema.safeParse(this.details).data ?? null;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Converts a failure of the generated client. Any other error is a bug, and is rethrown. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ZodError) {
    return new ApiError('invalid_response', error.message);
  }
  if (!isAxiosError(error)) {
    throw error;
  }
  if (error.response === undefined) {
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network', error.message);
  }
  const { status, data } = error.response;
  const body = zErrorBody.safeParse(data).data;
  if (body === undefined) {
    // A reverse proxy answers with its own page while the server is down.
    const code = status >= 500 ? 'service_unavailable' : 'invalid_response';
    return new ApiError(code, `HTTP ${status} response has no valid error body`, status);
  }
  return new ApiError(body.code, body.message, status, body.details);
}
