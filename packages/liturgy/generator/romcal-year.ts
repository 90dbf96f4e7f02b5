import { UnitedStates_En, UnitedStates_Es } from '@romcal/calendar.united-states';
import { Romcal } from 'romcal';
import type { Color, LiturgicalDay, Precedence } from 'romcal';
import { ranks } from '../src/calendar/ranks';
import type { CalendarRegion, Language, LiturgicalColour, Season } from '../src/vocabulary';
import type { DraftCelebration, DraftDay, DraftYear } from './draft';

const calendars: Record<CalendarRegion, Romcal> = {
  us: new Romcal({ localizedCalendar: UnitedStates_En, ascensionOnSunday: true }),
  'us-ascension-thursday': new Romcal({
    localizedCalendar: UnitedStates_En,
    ascensionOnSunday: false,
  }),
  general: new Romcal({
    epiphanyOnSunday: false,
    ascensionOnSunday: false,
    corpusChristiOnSunday: false,
  }),
};

/** The US bundles name every celebration of the General Roman Calendar too. */
export const romcalNames: Record<Language, Record<string, string> | undefined> = {
  en: UnitedStates_En.i18n.names,
  es: UnitedStates_Es.i18n.names,
};

const seasonsByRomcalName: Record<string, Season> = {
  ADVENT: 'advent',
  CHRISTMAS_TIME: 'christmas',
  LENT: 'lent',
  PASCHAL_TRIDUUM: 'triduum',
  EASTER_TIME: 'easter',
  ORDINARY_TIME: 'ordinary',
};

const coloursByRomcalName: Record<Color, LiturgicalColour> = {
  WHITE: 'white',
  RED: 'red',
  GREEN: 'green',
  PURPLE: 'violet',
  ROSE: 'rose',
  BLACK: 'black',
  GOLD: 'gold',
};

/** The Table's thirteen rows, whose numbers end romcal's names: `PROPER_MEMORIAL_11B`. */
const tableRows = [
  ranks.triduum,
  ranks.primaryDay,
  ranks.solemnity,
  ranks.properSolemnity,
  ranks.feastOfTheLord,
  ranks.sunday,
  ranks.feast,
  ranks.properFeast,
  ranks.privilegedWeekday,
  ranks.memorial,
  ranks.properMemorial,
  ranks.optionalMemorial,
  ranks.weekday,
];

/** A civil year as romcal has it, in our words and not yet corrected. */
export async function romcalYear(year: number, region: CalendarRegion): Promise<DraftYear> {
  const calendar = await calendars[region].generateCalendar(year);

  return { year, region, days: Object.values(calendar).map(draftDay) };
}

function draftDay([own, ...options]: LiturgicalDay[]): DraftDay {
  // Easter Sunday both ends the Triduum and opens Easter Time. It gets the later season.
  const season = seasonsByRomcalName[own?.seasons.at(-1) ?? ''];
  if (!own || !season) {
    throw new Error('romcal gave a day with no celebration or no season.');
  }

  return {
    date: own.date,
    season,
    week: own.calendar.weekOfSeason,
    own: draftCelebration(own),
    options: options.map(draftCelebration),
    displacedWeekday: own.weekday && draftCelebration(own.weekday),
  };
}

function draftCelebration({ id, precedence, colors }: LiturgicalDay): DraftCelebration {
  // romcal has no colour for Holy Saturday, whose Vigil is white, or for a commemoration, which
  // takes its weekday's in `reduceMemorialsToCommemorations`.
  const [colour = 'WHITE'] = colors;

  return { id, rank: rankOf(precedence), colour: coloursByRomcalName[colour] };
}

function rankOf(precedence: Precedence): number {
  const row = Number(/_(\d+)[A-F]?$/.exec(precedence)?.[1]);
  const rank = tableRows[row - 1];
  if (!rank) {
    throw new Error(`romcal's ${precedence} is not in the Table of Liturgical Days.`);
  }

  return rank;
}
