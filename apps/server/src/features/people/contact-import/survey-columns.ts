import { type ColumnCorrection, contactFileLimits } from '@parish/contract/office';
import { shorten } from '@parish/presentation';
import { cellAt, type Header, rowsBelow } from '../../../files/tables';
import { addressesIn, withoutAddresses } from './addresses';
import { mentionsRefusal } from './cells';
import { useOfHeading } from './headings';

/** What a column holds, hidden rows included. */
export interface ColumnSurvey {
  index: number;
  /** Empty if it has none. */
  heading: string;
  samples: string[];
  hasAddresses: boolean;
  /** Each value, with the number of its rows. Only rows that have an email or a mobile count. */
  values: Map<string, number>;
  /** The same, for the cells that mention a refusal. */
  refusals: Map<string, number>;
}

export const anyDate = '(a date)';
export const anyOtherValue = '(anything else)';

const samplesShown = 3;

export async function surveyColumns(
  header: Header,
  corrections: ColumnCorrection[],
): Promise<ColumnSurvey[]> {
  const surveys = header.headings.map(emptySurvey);
  const mobileColumns = [
    ...surveys.filter(({ heading }) => useOfHeading(heading) === 'mobile'),
    ...corrections.filter(({ readAs }) => readAs === 'mobile'),
  ];

  for await (const tableRow of rowsBelow(header)) {
    const hasAddress =
      tableRow.record.some((cell) => cell.includes('@')) ||
      mobileColumns.some(({ index }) => cellAt(tableRow, index) !== '');

    for (const survey of surveys) {
      const cell = cellAt(tableRow, survey.index);
      addSample(survey.samples, cell);
      if (!hasAddress) continue;

      survey.hasAddresses ||= addressesIn(cell).length > 0;
      countValue(survey.values, cell);
      if (isRefusal(cell)) countValue(survey.refusals, cell);
    }
  }

  return surveys.filter(({ heading, samples }) => heading !== '' || samples.length > 0);
}

/** A cell as the preview shows it, and as a correction names it. */
export function valueOf(cell: string): string {
  const isDate = /^(?!00)\d{1,4}([-/.])\d\d?\1\d{1,4}(\b|T)/.test(cell);

  return isDate ? anyDate : shorten(cell, contactFileLimits.valueLength);
}

export function isRefusal(cell: string): boolean {
  return cell !== '' && mentionsRefusal(withoutAddresses(cell));
}

function emptySurvey(heading: string, index: number): ColumnSurvey {
  return {
    index,
    heading,
    samples: [],
    hasAddresses: false,
    values: new Map(),
    refusals: new Map(),
  };
}

function addSample(samples: string[], cell: string): void {
  if (cell === '' || samples.length === samplesShown) return;

  const sample = shorten(cell, contactFileLimits.valueLength);
  if (!samples.includes(sample)) samples.push(sample);
}

function countValue(counts: Map<string, number>, cell: string): void {
  const value = valueOf(cell);
  const hasRoom = counts.has(value) || counts.size < contactFileLimits.values;
  const key = hasRoom ? value : anyOtherValue;

  counts.set(key, (counts.get(key) ?? 0) + 1);
}
