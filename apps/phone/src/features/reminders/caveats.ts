import type { Occurrence } from '@parish/contract';
import type { Situation } from './situation';

const oldAfterMs = 24 * 3_600_000;

/** The warnings under a reminder that names these times. Their age is taken at `at`, when it shows. */
export function caveatsOf(named: Occurrence[], at: number, { months, t }: Situation) {
  const sources = months.filter(({ parishId, month }) =>
    named.some((each) => each.parishId === parishId && each.localDate.startsWith(month)),
  );
  const caveats: string[] = [];

  if (named.some(({ unconfirmed, cancelled }) => unconfirmed && !cancelled)) {
    caveats.push(t('reminders.unconfirmed'));
  }
  if (sources.some(({ fetchedAt }) => at - fetchedAt > oldAfterMs)) {
    caveats.push(t('reminders.oldTimes'));
  }

  return caveats;
}
