import { limits } from '@parish/contract';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import { Refusal } from '../../../refusal';

export function countContacts({ db }: Context, parishId: string): Promise<number> {
  return countRows(db.selectFrom('contacts').where('parishId', '=', parishId));
}

export function checkContactCount(count: number): void {
  if (count <= limits.contactsPerParish) return;

  const most = limits.contactsPerParish.toLocaleString('en-US');
  throw new Refusal('too_large', `A parish can have ${most} contacts at most.`);
}

export async function checkRoomForContact(context: Context, parishId: string): Promise<void> {
  checkContactCount((await countContacts(context, parishId)) + 1);
}
