export { createClient, type Client } from './client';
export { ApiError, UnreachableError } from './errors';
