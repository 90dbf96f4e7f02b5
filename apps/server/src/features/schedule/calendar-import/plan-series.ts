import { decideEvent, type Holdings, isNews } from './decide-event';
import { earlierOf, type Known } from './known-events';
import type { Plan } from './plan';
import type { Earlier, SeriesUpdate } from './plan-rewrites';
import type { EventAndDates } from './set-dates-aside';
import { byStart } from './source-event';

/** Adds one series' pieces to the plan, but for those that must be merged, which it returns. */
export function planSeries(
  plan: Plan,
  pieces: EventAndDates[],
  holdings: Holdings,
): SeriesUpdate | undefined {
  const { feedId, known, typed } = holdings;
  const arriving: SeriesUpdate['arriving'] = [];
  const twins: Earlier[] = [];
  let hasNews = false;
  let sibling: Known | undefined;

  for (const { event, dates } of pieces.sort((a, b) => byStart(a.event.source, b.event.source))) {
    const { key, row, source } = event;
    const before = known.get(key);
    const decision = decideEvent(event, holdings, sibling);
    sibling = before ?? sibling;

    switch (decision.action) {
      case 'skip':
        plan.skipped.push({ row, reason: `“${source.fields.title}” ${decision.why}` });
        continue;
      case 'publish':
        plan.publish.push({ ...event, beforeHold: before?.beforeHold });
        break;
      case 'hold':
        plan.hold.push(event);
        break;
      case 'keepHeld':
        plan.unchanged += 1;
        break;
      case 'holdAgain':
        plan.holdAgain.push({ ...event, ...decision.earlier });
        break;
      case 'joinTwin':
        typed.takenIds.add(decision.earlier.eventId);
        twins.push(decision.earlier);
        arriving.push({ ...event, wasTyped: true });
        hasNews = true;
        break;
      case 'keep':
      case 'update':
        arriving.push(event);
        hasNews ||= decision.action === 'update';
    }

    if (feedId) plan.holdDates.push(...dates.filter((date) => isNews(date, known.get(date.key))));

    const isNewToFeed = feedId && !before?.feedId;
    if (before && (isNewToFeed || before.calendarId !== plan.calendarId)) plan.adopt.push(key);
  }

  if (!hasNews) {
    plan.unchanged += arriving.length;
    return undefined;
  }
  return {
    arriving,
    earlier: [...twins, ...arriving.flatMap(({ key }) => earlierOf(known.get(key)))],
  };
}
