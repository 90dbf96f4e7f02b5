import { calendarDay } from '@parish/liturgy/calendar';
import type { CalendarDay, CalendarRegion, Celebration } from '@parish/liturgy/vocabulary';

type Row = Record<string, string>;

interface Difference {
  date: string;
  /** Our id, or the table's for a celebration that only the table has. */
  id: string;
  what: string;
}

const commonWords =
  /\b(saints?|blessed|the|of|and|in|our|most|holy|lord|lady|martyrs?|bishops?|priests?|pope|virgin|religious|doctors?|church|apostles?|companions)\b/g;

/** Every way in which our calendar departs from the rows of a table. */
export function calendarDifferences(rows: Row[], region: CalendarRegion): Difference[] {
  const rowsByDate = new Map<string, Row[]>();
  for (const row of rows) {
    const { date = '' } = row;
    rowsByDate.set(date, [...(rowsByDate.get(date) ?? []), row]);
  }

  return [...rowsByDate].flatMap(([date, rowsOfDay]) => {
    const day = calendarDay(date, region, 'en');

    return day ? differencesOfDay(day, rowsOfDay) : [{ date, id: '', what: 'no such day' }];
  });
}

function differencesOfDay(day: CalendarDay, [ownRow = {}, ...optionRows]: Row[]): Difference[] {
  const [own, ...options] = day.celebrations;
  const differences: Difference[] = [];
  const note = (id: string, findings: string[]) =>
    differences.push(...findings.map((what) => ({ date: day.date, id, what })));

  const ourWeek = `${day.season} ${day.season_week}`;
  const theirWeek = `${ownRow.season} ${ownRow.season_week}`;
  if (ourWeek !== theirWeek) {
    note(own.id, [`${ourWeek}, not ${theirWeek}`]);
  }

  note(own.id, compare(own, ownRow));

  const unmatched = new Set(optionRows);
  for (const option of options) {
    const row = [...unmatched].find((candidate) => shareAName(option, candidate));
    if (row) {
      unmatched.delete(row);
    }

    note(option.id, row ? compare(option, row) : ['only ours']);
  }

  for (const { id = '' } of unmatched) {
    note(id, ['only theirs']);
  }

  return differences;
}

function compare(ours: Celebration, row: Row): string[] {
  const { rank = '', colour = '' } = row;
  const findings = [];

  // The tables call a weekday just "Weekday". Its season and week say which it is.
  if (rank !== 'ferial' && !shareAName(ours, row)) {
    findings.push(`${ours.title}, not ${row.title}`);
  }

  const theirRank = rank === 'optional memorial' ? 3.14 : Number(row.rank_num);
  if (ours.rank_num !== theirRank || ours.rank !== rank.toLowerCase()) {
    findings.push(`rank ${ours.rank_num}, not ${theirRank}`);
  }

  if (!colour.split(' or ').includes(ours.colour)) {
    findings.push(`${ours.colour}, not ${colour}`);
  }

  return findings;
}

/** Each table words its titles differently, so two match when they share a telling word. */
function shareAName(ours: Celebration, { title = '' }: Row): boolean {
  const theirWords = tellingWords(title.replace('Blase', 'Blaise').replace('Birgitta', 'Bridget'));

  return ours.title === title || tellingWords(ours.title).some((word) => theirWords.includes(word));
}

function tellingWords(title: string): string[] {
  const plain = title.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

  return plain.replace(commonWords, '').match(/[a-z]{3,}/g) ?? [];
}
