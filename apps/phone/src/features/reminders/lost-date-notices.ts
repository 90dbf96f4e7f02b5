import type { Occurrence } from '@parish/contract';
import { dotted, formatDate } from '@parish/presentation';
import type { Reminder } from '../../device/reminder-schedule';
import { EventLink, findLinked } from './event-link';
import type { EventChoice } from './reminder-choices';
import { whenOf } from './reminder-wording';
import type { Situation } from './situation';

// A series that is deleted loses every date, and must not say so for weeks.
const mostNotices = 3;

/**
 * Takes the place of reminders whose event is no longer on their date. Someone who heard nothing
 * would go out of habit.
 */
export function lostDateNotices(
  lost: Reminder[],
  chosen: Occurrence[],
  { eventId, title, parish }: EventChoice,
  situation: Situation,
): Reminder[] {
  const { t, locale } = situation;

  function wordingOf(link: EventLink) {
    const moved = findLinked(link, chosen);
    if (!moved) {
      return {
        title: t('reminders.removed', { title }),
        body: dotted(formatDate(link.date, 'shortDay', locale), parish.name),
      };
    }

    const when = whenOf(moved, parish, situation);

    return {
      title: t(moved.cancelled ? 'reminders.cancelled' : 'reminders.moved', { title: moved.title }),
      body: dotted(t('reminders.movedTo', { when }), (moved.church ?? parish).name),
    };
  }

  const soonest = [...lost].sort((a, b) => a.at - b.at).slice(0, mostNotices);

  return soonest.map(({ at, payload }) => {
    const link = EventLink.parse(payload);

    return {
      id: `lost/${eventId}/${link.date}/${link.time}`,
      at,
      ...wordingOf(link),
      payload: { ...payload, status: 'lost' },
    };
  });
}
