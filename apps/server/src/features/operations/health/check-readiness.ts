import { sql } from 'kysely';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';

export async function checkReadiness({ db, log }: Context) {
  try {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  } catch (error) {
    log.error({ err: error }, 'health check failed');
    throw new Refusal('unavailable', 'The database cannot be reached');
  }
}
