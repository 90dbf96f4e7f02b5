import type { Context } from '@parish/server/context';
import { claimParish } from '@parish/server/features/directory/claims/own-claims';
import { reserveAccount } from '@parish/server/features/people/accounts/reserve-account';
import { reportTimes } from '@parish/server/features/schedule/time-reports/waiting-reports';

/** A claim and a report that wait for the publisher. Once approved, the claimant has a checklist. */
export async function addSampleQueues(context: Context): Promise<void> {
  const parish = await context.db
    .selectFrom('parishes')
    .select('id')
    .where('name', '=', 'St. Casimir on the Sangamon')
    .executeTakeFirst();
  if (!parish) return;

  const userId = await reserveAccount(context, 'claimant@example.org');
  await claimParish(context, { userId, role: null }, parish.id, {
    name: 'Halina Brooks',
    position: 'Parish secretary',
    phone: '(217) 555-0158',
  });

  await reportTimes(context, parish.id, {
    text: 'The sign on the door says that Saturday’s Mass is now at 4:00, not 4:30.',
  });
}
