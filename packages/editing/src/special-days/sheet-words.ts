import type { DaySheet } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { type FieldWords, formatDate, formatWallClock, localeOf } from '@parish/presentation';
import { daysOfSheet } from './sheet-days';
import { applyDraft, type SheetDraft } from './sheet-draft';

const wording = {
  en: {
    open: 'open',
    closed: 'closed',
    on: 'scheduled',
    off: 'cancelled',
    typed: 'times to add',
  },
  es: {
    open: 'abierto',
    closed: 'cerrado',
    on: 'se celebra',
    off: 'se cancela',
    typed: 'horarios por añadir',
  },
};

/** What a sheet says with this draft laid over it, for the notice of a restored draft. */
export function sheetFieldWords(
  sheet: DaySheet,
  draft: SheetDraft,
  language: Language,
): FieldWords {
  const words = wording[language];
  const locale = localeOf(language);
  const fields: FieldWords = {};

  for (const { date, closed, rows } of daysOfSheet(applyDraft(sheet, draft))) {
    const day = formatDate(date, 'shortMonthAndDay', locale);
    fields[day] = closed ? words.closed : words.open;
    fields[`${day}, ${words.typed}`] = draft.typed[date] ?? '';

    for (const row of rows) {
      const label = `${day}, ${formatWallClock(row.start, locale)} ${row.title}`;

      // Two churches may each have a time with this label.
      const lines = [fields[label], row.isOn ? words.on : words.off, JSON.stringify(row)];
      fields[label] = lines.filter(Boolean).join('\n');
    }
  }
  return fields;
}
