import { availableParallelism } from 'node:os';

/**
 * The workers of one suite. `npm test` runs two suites at once, a worker's server holds up to 14
 * connections, and PostgreSQL allows 100 by default.
 */
export const workerCount = Math.min(3, Math.max(1, availableParallelism() - 1));
