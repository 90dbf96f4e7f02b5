import type { ReadingSet } from '@parish/contract';
import type { TFunction } from 'i18next';

/** A tab names the Mass where its celebration has several, and otherwise the celebration. */
export function setLabel(t: TFunction, set: ReadingSet, setsOfDay: ReadingSet[]) {
  const masses = setsOfDay.filter(({ celebrationId }) => celebrationId === set.celebrationId);

  return masses.length > 1 ? t(`readings.mass.${set.mass}`) : set.celebrationTitle;
}

/** What a reader must know about a set that neither the day's heading nor its tab tells. */
export function setNote(t: TFunction, set: ReadingSet) {
  if (set.celebrationId === 'holy_saturday') return t('readings.easterVigil');
  if (set.mass === 'vigil' || set.mass === 'extended-vigil') return t('readings.eveningBefore');
  if (set.fromWeekday) return t('readings.fromWeekday');
  if (set.common) return t('readings.fromCommon', { common: t(`readings.common.${set.common}`) });

  return undefined;
}
