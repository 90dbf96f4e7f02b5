export { createClient, type Client } from './client';
export { ApiError, ReplyMismatchError, UnreachableError } from './errors';
