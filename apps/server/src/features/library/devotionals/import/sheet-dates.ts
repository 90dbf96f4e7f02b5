import { LocalDate } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import * as english from 'chrono-node/en';
import * as spanish from 'chrono-node/es';
import type { SpreadsheetRow } from '../../../../files/spreadsheet';
import { rowRefusal } from '../../../../refusal';

export type DateOrder = 'month first' | 'day first';

/** In characters. It bounds the parsing that one cell can cause. */
const longestDate = 60;

/** Undefined unless the cell gives one day, with its year. */
export function readDate(cell: string, order: DateOrder): string | undefined {
  if (cell.length > longestDate) return undefined;

  const isExcelSerial = /^\d{5}(\.\d+)?$/.test(cell);
  if (isExcelSerial) return addDays('1899-12-30', parseInt(cell));

  const text = withoutTime(cell);
  const yearFirst =
    /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text) ?? /^(20\d\d)(\d\d)(\d\d)$/.exec(text);
  if (yearFirst) return toDate(yearFirst.slice(1).map(Number));

  const bothWays = readBothWays(cell);
  return bothWays ? bothWays[order] : readInWords(text);
}

/** Whether a date such as 2/3/2027 is another day when it is read the other way round. */
export function isAmbiguous(cell: string): boolean {
  const dates = Object.values(readBothWays(cell) ?? {});

  return new Set(dates.filter(Boolean)).size === 2;
}

/** The order that a date such as 13/1/2027 shows the whole file to have. Undefined if none does. */
export function findDateOrder(rows: SpreadsheetRow[]): DateOrder | undefined {
  let shown: { order: DateOrder; row: number } | undefined;

  for (const { row, cells } of rows) {
    const dates = readBothWays(cells.date ?? '');
    if (!dates || Boolean(dates['month first']) === Boolean(dates['day first'])) continue;

    const order = dates['month first'] ? 'month first' : 'day first';
    shown ??= { order, row };
    if (order !== shown.order) {
      throw rowRefusal(
        row,
        `its date has the ${order}, but row ${shown.row} has the ${shown.order}`,
      );
    }
  }

  return shown?.order;
}

/** For a date in numbers that ends in its year. A weekday may come before it. */
function readBothWays(cell: string): Record<DateOrder, string | undefined> | undefined {
  const numbers = /^(?:\p{L}+\.?,? )?(\d\d?)[-/.](\d\d?)[-/.](\d\d|\d{4})$/u.exec(
    withoutTime(cell),
  );
  if (!numbers) return undefined;

  const [first = 0, second = 0, last = 0] = numbers.slice(1).map(Number);
  const year = last < 100 ? 2000 + last : last;

  return {
    'month first': toDate([year, first, second]),
    'day first': toDate([year, second, first]),
  };
}

function readInWords(text: string): string | undefined {
  // chrono misses Excel's 10-ene-27.
  const spaced = text.replace(/^(\d\d?)[-/ ](\p{L}+)\.?[-/ ](?:20)?(\d\d)$/u, '$1 $2 20$3');

  const found = [english.casual, spanish.casual]
    .flatMap((parser) => parser.parse(spaced))
    .find(({ start }) => start.isCertain('year') && start.isCertain('day'));

  // chrono also finds "in 3 days", a range, or one date of several.
  const isOneDay = found && hasDayAndYearOnly(found.text) && hasDayAndYearOnly(spaced);
  if (!isOneDay) return undefined;

  const { start } = found;
  return toDate([start.get('year'), start.get('month'), start.get('day')]);
}

function hasDayAndYearOnly(text: string): boolean {
  return text.match(/\d+/g)?.length === 2;
}

function withoutTime(cell: string): string {
  return cell.replace(/[T ]\d\d?:\d\d.*$/, '');
}

function toDate(yearMonthDay: (number | null)[]): string | undefined {
  const parts = yearMonthDay.map((number) => String(number).padStart(2, '0'));

  return LocalDate.safeParse(parts.join('-')).data;
}
