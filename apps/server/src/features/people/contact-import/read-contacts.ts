import type { ColumnCorrection, ContactReport } from '@parish/contract/office';
import { countHidden, tablesIn } from '../../../files/tables';
import { findList } from './find-list';
import { gatherRows, type RowSettings } from './gather-rows';
import { guessUses } from './guess-uses';
import { type ContactList, mergeRows } from './merge-rows';
import { correctColumns, describeColumn, questionsAbout } from './read-columns';
import { surveyColumns } from './survey-columns';

interface ContactFile extends Pick<ContactReport, 'columns' | 'questions' | 'hidden'> {
  /** Absent while there are questions. */
  list?: ContactList;
}

/** It goes through the file twice, since a column's use can depend on its last value. */
export async function readContacts(
  bytes: Uint8Array,
  settings: RowSettings,
  corrections: ColumnCorrection[],
): Promise<ContactFile> {
  const { tables, hiddenSheets } = await tablesIn(bytes);
  const header = findList(tables);

  const guesses = guessUses(await surveyColumns(header, corrections), settings.groupKeys);
  const columns = correctColumns(guesses, corrections);
  const reading = { columns: columns.map(describeColumn), questions: questionsAbout(columns) };
  if (reading.questions.length > 0) return reading;

  const rows = await gatherRows(header, columns, settings);

  return { ...reading, hidden: countHidden(rows.hiddenRows, hiddenSheets), list: mergeRows(rows) };
}
