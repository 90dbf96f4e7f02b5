import { limits, type DaySheet } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { clip, formatDate, formatWallTime, localeOf, withNight } from '@parish/presentation';
import { daysOfSheet, type SheetDay, type SheetRow } from './sheet-days';

const wording = {
  en: {
    times: (name: string) => `Times for ${name}`,
    allOff: (name: string) => `Cancelled: ${name}`,
    noMass: (name: string) => `Mass is cancelled: ${name}`,
    on: 'Taking place:',
    off: 'Cancelled:',
    nothing: 'Nothing takes place on this day.',
    more: 'See the parish calendar for the rest.',
  },
  es: {
    times: (name: string) => `Horarios: ${name}`,
    allOff: (name: string) => `Cancelaciones: ${name}`,
    noMass: (name: string) => `No hay misa: ${name}`,
    on: 'Se celebra:',
    off: 'Se cancela:',
    nothing: 'No hay actividades en esta fecha.',
    more: 'Consulte el resto en el calendario parroquial.',
  },
} satisfies Record<Language, object>;

interface Voice {
  language: Language;
  /** The names of a time's language and church, where it has them. */
  detailsOf: (row: SheetRow) => (string | undefined)[];
}

/** What "Tell the parish" puts in the composer. */
export function sheetMessage(sheet: DaySheet, voice: Voice) {
  const words = wording[voice.language];
  const days = daysOfSheet(sheet);
  const rows = days.flatMap((day) => day.rows);

  const name = sheet.name ?? formatWallTime(sheet.date, 'day', localeOf(voice.language));
  const title = words[newsOf(rows)](name);

  const listed = [...rows].sort((a, b) => importanceOf(b) - importanceOf(a));
  const paragraphs = () => days.flatMap((day) => paragraphOf(day, listed, voice));

  let body = paragraphs().join('\n\n');
  while (body.length > limits.messageLength) {
    listed.pop();
    body = [...paragraphs(), words.more].join('\n\n');
  }

  return { title: clip(title, limits.titleLength), body };
}

/** The title is all that many will read. */
function newsOf(rows: SheetRow[]) {
  const areOff = (some: SheetRow[]) => some.length > 0 && some.every(({ isOn }) => !isOn);
  if (areOff(rows)) return 'allOff';

  return areOff(rows.filter(({ category }) => category === 'mass')) ? 'noMass' : 'times';
}

/** In a message that is too long, the least important times give way. */
function importanceOf({ category, passionLiturgy, isOn, origin }: SheetRow) {
  if (category === 'mass' || passionLiturgy) return 2;

  return !isOn || origin === 'added' ? 1 : 0;
}

function paragraphOf(day: SheetDay, listed: SheetRow[], voice: Voice): string[] {
  const words = wording[voice.language];
  const rows = day.rows.filter((row) => listed.includes(row));
  if (rows.length === 0 && (day.isEve || day.rows.length > 0)) return [];

  const lineFor = (row: SheetRow) => lineOf(row, voice);
  const on = rows.filter(({ isOn }) => isOn).map(lineFor);
  const off = rows.filter(({ isOn }) => !isOn).map(lineFor);

  const lines = [formatDate(day.date, 'day', localeOf(voice.language))];
  if (!day.isEve && !day.rows.some(({ isOn }) => isOn)) lines.push(words.nothing);
  if (on.length > 0 && off.length > 0) lines.push(words.on);
  lines.push(...on);
  if (off.length > 0) lines.push(words.off, ...off);

  return [lines.join('\n')];
}

function lineOf(row: SheetRow, { language, detailsOf }: Voice) {
  const details = detailsOf(row).filter(Boolean).join(', ');
  const subject = details ? `${row.title} (${details})` : row.title;
  const hour = formatWallTime(row.start, 'time', localeOf(language));
  const line = row.hasHour ? `${withNight(hour, row.start, language)}: ${subject}` : subject;

  // A no-break space or a curly apostrophe is outside the SMS alphabet, and doubles the segments.
  return line.replace(/\s/g, ' ').replaceAll('’', "'");
}
