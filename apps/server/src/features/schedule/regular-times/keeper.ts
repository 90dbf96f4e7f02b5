import type { Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { getParish } from '../../parishes/details/get-parish';

/** As whom the caller keeps a parish's times. The publisher may only while it has no staff. */
export async function keeperOf(context: Context, { role }: Pick<Caller, 'role'>, parishId: string) {
  if (role !== null) return 'staff';

  const { hasStaff } = await getParish(context, parishId);
  if (hasStaff) throw new Refusal('not_permitted', 'Not permitted');

  return 'publisher';
}
