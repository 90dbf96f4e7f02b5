// A join form holds what someone typed while they fetch their code, so that any step can be reloaded.
import type { Selectable } from 'kysely';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import type { JoinForms } from '../../../db/tables';
import { Refusal } from '../../../refusal';

export type JoinForm = Selectable<JoinForms>;

const minutesKept = 60;

export function selectJoinForm({ db, clock }: Context, id: string) {
  return db
    .selectFrom('joinForms')
    .selectAll()
    .where('id', '=', id)
    .where('codeSentAt', '>', minutesAgo(clock, minutesKept));
}

export function getJoinForm(context: Context, id: string): Promise<JoinForm> {
  return selectJoinForm(context, id).executeTakeFirstOrThrow(formExpired);
}

export async function forgetOldJoinForms({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('joinForms')
    .where('codeSentAt', '<=', minutesAgo(clock, minutesKept))
    .execute();
}

export function formExpired(): Refusal {
  return new Refusal('not_found', 'This form has expired');
}
