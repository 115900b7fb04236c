import { isAxiosError } from 'axios';
import { ZodError } from 'zod';

import type { ErrorBody } from './generated/types.gen';
import { zErrorBody } from './generated/zod.gen';

/** A failed request as plain data. An axios error holds the token, so it goes no further than this. */
export interface ApiError extends ErrorBody {
  /** Null when the API did not answer. */
  status: number | null;
}

const NETWORK_ERROR: ApiError = {
  code: 'network_error',
  detail: 'no response from the API',
  status: null,
};

/** Converts anything that a request or an unwrapped mutation can throw. */
export function toApiError(error: unknown): ApiError {
  if (isAxiosError(error)) {
    return error.response
      ? parseErrorResponse(error.response.status, error.response.data)
      : NETWORK_ERROR;
  }
  // A 2xx that fails its schema is not this API's, but a captive portal's for example.
  if (error instanceof ZodError) {
    return NETWORK_ERROR;
  }
  if (isApiError(error)) {
    return error;
  }
  return { code: 'unexpected_error', detail: String(error), status: null };
}

function parseErrorResponse(status: number, data: unknown): ApiError {
  if (status >= 500) {
    return { code: 'server_error', detail: `status=${status}`, status };
  }
  const body = zErrorBody.safeParse(data);
  return body.success ? { ...body.data, status } : NETWORK_ERROR;
}

function isApiError(error: unknown): error is ApiError {
  return zErrorBody.safeParse(error).success;
}
