import type { Language } from '../../src/vocabulary';
import { romcalNames } from '../romcal-year';
import { english } from './english';
import { spanish } from './spanish';
import type { Wording } from './wording';

const wordings: Record<Language, Wording> = { en: english, es: spanish };

export function titleOf(id: string, language: Language): string {
  const wording = wordings[language];
  const title = wording.titles[id] ?? seasonalTitle(id, wording) ?? romcalNames[language]?.[id];
  if (!title) {
    throw new Error(`${id} has no title in ${language}.`);
  }

  return title;
}

function seasonalTitle(id: string, wording: Wording): string | undefined {
  const [, season, week, weekday] = /^(\w+)_(\d+)_([a-z]+day)$/.exec(id) ?? [];
  if (season && weekday) {
    return wording.dayInSeason({ season, week: Number(week), weekday });
  }

  const patterns = [
    { pattern: /^([a-z]+day)_after_epiphany$/, title: wording.afterEpiphany },
    { pattern: /^([a-z]+day)_after_ash_wednesday$/, title: wording.afterAshWednesday },
    { pattern: /^easter_([a-z]+day)$/, title: wording.inEasterOctave },
    { pattern: /^advent_december_(\d+)$/, title: wording.lateAdventWeekday },
    { pattern: /^christmas_time_january_(\d+)$/, title: wording.christmasWeekday },
  ];

  for (const { pattern, title } of patterns) {
    const [, day] = pattern.exec(id) ?? [];
    if (day) {
      return title(day);
    }
  }

  return undefined;
}
