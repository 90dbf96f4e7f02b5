import { ApiError, UnreachableError } from '@parish/client';
import type { RefusalCode } from '@parish/contract';

export function isRefusal(error: unknown, code: RefusalCode) {
  return error instanceof ApiError && error.code === code;
}

/** True when the very same request may succeed later. */
export function isTemporary(error: unknown) {
  if (error instanceof ApiError) return error.status >= 500 || error.code === 'too_often';

  return error instanceof UnreachableError;
}
