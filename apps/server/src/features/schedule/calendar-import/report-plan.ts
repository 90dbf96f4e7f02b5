import type { CalendarReport } from '@parish/contract/office';
import type { Plan } from './plan';
import type { Rewrite } from './plan-rewrites';

export function reportOf(plan: Plan, { titles }: { titles: boolean }): CalendarReport {
  const { removed, skipped, leftOut, missing, disagreements } = plan;
  const held = [...plan.hold, ...plan.holdDates];
  const rewritten = plan.rewrite.flatMap(({ arriving, pieces }) =>
    arriving.map((event) => ({ ...event, outcome: outcomeOf(event.key, pieces) })),
  );
  const {
    added = [],
    updated = [],
    unchanged = [],
  } = Object.groupBy(rewritten, ({ outcome }) => outcome);
  const published = [...plan.publish, ...added];

  return {
    added: published.length + plan.hold.length,
    updated: updated.length + plan.holdAgain.length,
    unchanged: plan.unchanged + unchanged.length,
    removed,
    skipped,
    ...(leftOut.length > 0 && { leftOut }),
    ...(missing.length > 0 && { missing }),
    ...(disagreements.length > 0 && { disagreements }),
    ...(titles && { titles: [...titlesOf(published, false), ...titlesOf(held, true)] }),
  };
}

/** An event of the calendar counts once, however many pieces staff have made of it. */
function outcomeOf(key: string, pieces: Rewrite['pieces']) {
  const outcomes = pieces.filter((piece) => piece.key === key).map(({ outcome }) => outcome);

  if (outcomes.includes('added')) return 'added';
  return outcomes.includes('updated') ? 'updated' : 'unchanged';
}

function titlesOf(events: Rewrite['arriving'], held: boolean) {
  const titles = new Map<string, NonNullable<CalendarReport['titles']>[number]>();

  for (const { title, category } of events.map(({ source }) => source.fields)) {
    titles.set(title, { title, category, held, count: (titles.get(title)?.count ?? 0) + 1 });
  }

  return [...titles.values()].sort((a, b) => a.title.localeCompare(b.title));
}
