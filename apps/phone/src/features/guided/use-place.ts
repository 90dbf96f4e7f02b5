import { orderOf, stepsOf, type Devotion } from '@parish/liturgy/guided';
import { useStore } from 'zustand';
import { useToday } from '../../data/current-time';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';

/** Where someone could go on from. The first and last Signs of the Cross are not worth offering. */
export function usePlace(devotion: Devotion) {
  const language = useLanguage();
  const today = useToday();
  const place = useStore(useServices().prayerPlaces, (places) => places[devotion]);
  if (!place) return undefined;

  const { set, index, date } = place;
  const steps = stepsOf(orderOf(devotion, set, language));
  const step = steps[index];
  if (!step || index === 0 || index === steps.length - 1) return undefined;

  return { set, index, partName: step.part.name, isFromToday: date === today };
}
