import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { Refusal } from '../../refusal';

export function healthRoutes(api: Api, context: Context): void {
  api.get(
    '/health',
    {
      config: { access: 'anyone', rateLimit: false },
      logLevel: 'warn',
      schema: {
        summary: 'Whether this copy of the server is ready to serve',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    () => checkHealth(context),
  );
}

async function checkHealth({ db, log }: Context) {
  try {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  } catch (error) {
    log.error({ err: error }, 'health check failed');
    throw new Refusal('unavailable', 'The database cannot be reached');
  }
}
