import { timeCategories, type Parish } from '@parish/contract';
import { dotted, type FieldWords } from '@parish/presentation';
import { categoryNames, shortDayName } from '../events/words';
import { scheduleOf, type ScheduleDraft } from './draft';
import { detailsOf, hoursOf, limitsOf } from './words';

/** Each weekday's times of each kind, for the notice of a restored draft. */
export function scheduleFieldWords(draft: ScheduleDraft, parish: Parish): FieldWords {
  const { rows, notes } = scheduleOf(draft);
  const fields: FieldWords = { 'Pasted text': draft.text };

  for (const row of rows.toSorted((a, b) => a.start.localeCompare(b.start))) {
    for (const day of row.weekdays.map(shortDayName)) {
      const label = `${categoryNames[row.category]}, ${day}`;
      const time = dotted(hoursOf(row), limitsOf(row, day), detailsOf(row, parish));

      fields[label] = [fields[label], time].filter(Boolean).join('; ');
    }
  }

  for (const category of timeCategories) {
    const texts = notes.filter((note) => note.category === category).map(({ text }) => text);

    fields[`${categoryNames[category]} notes`] = texts.join('; ');
  }
  return fields;
}
