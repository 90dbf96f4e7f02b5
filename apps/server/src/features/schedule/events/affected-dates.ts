import { type AffectedDate, type EditPreview, limits, wallTimeAt } from '@parish/contract';
import type { Context } from '../../../context';
import { planChanges } from './plan-changes';
import { planAllDates, planFollowing } from './plan-edit';
import { loadChanges } from './store-pieces';
import { findEvent } from './stored-event';

/** The coming dates that staff cancelled, moved or changed, and that this edit takes the series off. */
export async function listAffectedDates(
  context: Context,
  id: string,
  { originalStart, ...fields }: EditPreview,
): Promise<AffectedDate[]> {
  const event = await findEvent(context.db, id);
  const plan = originalStart
    ? await planFollowing(context, event, originalStart, fields)
    : await planAllDates(context, event, fields);

  const { affected } = planChanges(await loadChanges(context.db, plan.before), plan);

  return datesToAskAbout(context, affected, event.timezone);
}

export function datesToAskAbout({ clock }: Context, affected: AffectedDate[], timezone: string) {
  const today = wallTimeAt(clock.now(), timezone).slice(0, 10);

  return affected
    .filter((date) =>
      [date.originalStart, date.movedStart, date.newStart].some((start) => start && start >= today),
    )
    .sort((a, b) => a.originalStart.localeCompare(b.originalStart))
    .slice(0, limits.affectedDates);
}
