import {ERROR_TEXT, OFFLINE_TEXT, STORAGE_FAILURE_TEXT} from 'content/errorText';
import {StorageError} from 'stores/recordStorage';
import type {ErrorCode, ErrorResponse} from 'types/generated/api';

/** The server returned an error response. */
export class ServerError extends Error {
  readonly code: ErrorCode;
  readonly field: string | null;

  constructor({code, message, field}: ErrorResponse) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

/** No response arrived: the device is offline or the request timed out. */
export class ConnectionError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ServerError && error.code === code;
}

/** The user-facing text for any error. */
export function getErrorText(error: unknown): string {
  if (error instanceof ConnectionError) {
    return OFFLINE_TEXT;
  }
  if (error instanceof StorageError) {
    return STORAGE_FAILURE_TEXT;
  }
  const isKnownCode = error instanceof ServerError && error.code in ERROR_TEXT;
  return ERROR_TEXT[isKnownCode ? error.code : 'internalError'];
}
