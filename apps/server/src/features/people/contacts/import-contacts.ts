import { limits, wallTimeAt } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { getParish } from '../../parishes/details/get-parish';
import { applyPlan } from './apply-plan';
import { countContacts } from './contacts';
import { planImport } from './plan-import';
import { readContacts } from './read-contacts';

/** The report depends on the parish's own list, and never on who has an account. */
export async function importContacts(
  context: Context,
  author: Author,
  parishId: string,
  bytes: Uint8Array,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  const { timezone } = await getParish(context, parishId);
  const today = wallTimeAt(context.clock.now(), timezone).slice(0, 10);
  const list = await readContacts(bytes, today);

  return changeParish(context, parishId, async (transaction) => {
    const plan = await planImport(transaction, parishId, list);

    const countBefore = await countContacts(transaction, parishId);
    if (countBefore + plan.add.length - plan.remove.length > limits.contactsPerParish) {
      const most = limits.contactsPerParish.toLocaleString('en-US');
      throw new Refusal('too_large', `A parish can have ${most} contacts at most.`);
    }

    if (!dryRun) {
      await applyPlan(transaction, parishId, plan);
      await recordActivity(transaction, author, { parishId, action: 'imported contacts' });
    }

    return {
      added: plan.add.length,
      updated: plan.rename.length,
      unchanged: plan.unchanged,
      removed: plan.remove.length,
      skipped: plan.skipped,
    };
  });
}
