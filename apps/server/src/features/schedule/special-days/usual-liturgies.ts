import type { SuggestedTime } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import { countsByItsHour, type Feast } from '../events/feasts';
import { wording } from './wording';

const liturgies = {
  holyDay: [{ name: 'holyDay', daysBefore: 0, from: '09:00', to: '10:00' }],
  ashWednesday: [{ name: 'ashWednesday', daysBefore: 0, from: '09:00', to: '10:00' }],
  christmas: [
    { name: 'christmasEve', daysBefore: 1, from: '16:00', to: '17:00' },
    { name: 'christmas', daysBefore: 0, from: '09:00', to: '10:00' },
  ],
  triduum: [
    { name: 'lordsSupper', daysBefore: 3, from: '19:00', to: '20:30' },
    { name: 'passion', daysBefore: 2, from: '15:00', to: '16:30' },
    { name: 'easterVigil', daysBefore: 1, from: '20:30', to: '23:00' },
  ],
} as const;

/** What most parishes add for a feast. The hours are only a guess. */
export function usualLiturgies(feast: Feast, language: Language): SuggestedTime[] {
  return liturgies[feast.kind].map(({ name, daysBefore, from, to }) => {
    const date = addDays(feast.date, -daysBefore);

    return {
      title: wording[language].titles[name],
      category: name === 'passion' ? 'event' : 'mass',
      start: `${date}T${from}`,
      end: `${date}T${to}`,
      churchId: null,
      language: null,
      kept: true,
      keptIfClosed: false,
      countsForFeast: countsByItsHour(feast, `${date}T${from}`),
      passionLiturgy: name === 'passion',
    };
  });
}
