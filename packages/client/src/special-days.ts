import { DaySheet, SpecialDays, type DaySheetEdit, type DaySheetQuery } from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

const sheetPath = (parishId: string, date: string) =>
  path`/v1/parishes/${parishId}/special-days/${date}`;

export function specialDayRequests(send: Send) {
  return {
    listSpecialDays: (parishId: string, searchParams: DaySheetQuery = {}) =>
      send(path`/v1/parishes/${parishId}/special-days`, SpecialDays, { searchParams }),

    getDaySheet: (parishId: string, date: string, searchParams: DaySheetQuery = {}) =>
      send(sheetPath(parishId, date), DaySheet, { searchParams }),

    saveDaySheet: (
      parishId: string,
      date: string,
      json: DaySheetEdit,
      searchParams: DaySheetQuery = {},
    ) => send(sheetPath(parishId, date), DaySheet, { method: 'put', json, searchParams }),
  };
}
