import { ApiError } from '@parish/client';

/** Whether a save was refused because a colleague saved first. */
export function isClash(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'edited_meanwhile';
}
