import type { CalendarReport } from '@parish/contract/office';
import type { Plan } from './plan';
import type { Rewrite } from './plan-rewrites';

export function reportOf(plan: Plan, { titles }: { titles: boolean }): CalendarReport {
  const { removed, skipped, leftOut, missing, disagreements } = plan;
  const held = [...plan.hold, ...plan.holdDates];
  const rewritten = plan.rewrite.flatMap(({ arriving }) => arriving).length;
  const updated = countUpdated(plan.rewrite);

  return {
    added: plan.publish.length + plan.hold.length,
    updated: updated + plan.holdAgain.length,
    unchanged: plan.unchanged + rewritten - updated,
    removed,
    skipped,
    ...(leftOut.length > 0 && { leftOut }),
    ...(missing.length > 0 && { missing }),
    ...(disagreements.length > 0 && { disagreements }),
    ...(titles && { titles: [...titlesOf(plan.publish, false), ...titlesOf(held, true)] }),
  };
}

/** An event of the calendar counts once, however many pieces staff have made of it. */
function countUpdated(rewrites: Rewrite[]): number {
  const pieces = rewrites.flatMap(({ pieces }) => pieces);

  return new Set(pieces.filter(({ outcome }) => outcome === 'updated').map(({ key }) => key)).size;
}

function titlesOf(events: Plan['publish'], held: boolean) {
  const titles = new Map<string, NonNullable<CalendarReport['titles']>[number]>();

  for (const { title, category } of events.map(({ source }) => source.fields)) {
    titles.set(title, { title, category, held, count: (titles.get(title)?.count ?? 0) + 1 });
  }

  return [...titles.values()].sort((a, b) => a.title.localeCompare(b.title));
}
