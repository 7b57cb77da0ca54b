import { isAxiosError } from 'axios';

import type { ErrorBody } from './types';

export const NETWORK_ERROR_CODE = 'network_error';

/** The server's error body, or as much of one as is known. */
type ErrorDetails = Partial<Omit<ErrorBody, 'code'> & { code: string }>;

/** A request that the server refused, or that received no response. */
export class ApiError extends Error {
  /** The HTTP status, or null if no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly field: string | null;
  readonly duplicateOfId: string | null;
  readonly email: string | null;

  constructor(status: number | null, body: ErrorDetails) {
    super(body.message ?? `Request failed with status ${status}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code ?? 'unexpected_response';
    this.field = body.field ?? null;
    this.duplicateOfId = body.duplicateOfId ?? null;
    this.email = body.email ?? null;
  }
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<ErrorDetails | null>(error)) {
    return error;
  }
  if (!error.response) {
    return new ApiError(null, {
      code: NETWORK_ERROR_CODE,
      message: error.message,
    });
  }
  return new ApiError(error.response.status, error.response.data ?? {});
}

/** A proxy or an object store may answer with a body that is not JSON. */
export function parseErrorBody(text: string): ErrorDetails {
  try {
    return JSON.parse(text);
  } catch {
    return {};
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
