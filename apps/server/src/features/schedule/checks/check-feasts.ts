import type { DayCheck, Parish } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { awaitsAnswer, feastsBetween } from '../special-days/list-days';
import { nameOfFeast } from '../special-days/names';
import { loadSheet } from '../special-days/stored-sheet';
import { usualLiturgies } from '../special-days/usual-liturgies';
import { lastCheckedDate } from './coming-weeks';

/** One check for each coming feast that was never saved, or has a new regular time since. */
export async function checkFeasts(
  { db }: Context,
  parish: Parish,
  today: string,
  language: Language,
): Promise<DayCheck[]> {
  const checks: DayCheck[] = [];

  for (const feast of feastsBetween(parish, today, lastCheckedDate(today))) {
    const { savedAt, entries } = await loadSheet(db, parish, feast.date);
    const coming = entries.filter(({ occurrence }) => occurrence.localDate >= today);
    const [suggestion] = usualLiturgies(feast, language).slice(-1);
    if (!suggestion || (savedAt && !coming.some(awaitsAnswer))) continue;

    checks.push({
      kind: feast.kind === 'triduum' && !savedAt ? 'missingLiturgy' : 'usualTimesOnly',
      date: feast.date,
      name: nameOfFeast(feast, parish.calendarRegion, language),
      newTimes: savedAt !== null,
      suggestion,
    });
  }
  return checks;
}
