import { AffectedDates } from '@parish/contract';
import { Feasts, type FeastsQuery, Schedule, ScheduleImport } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';
import { fileUpload, type ImportOptions } from './file-upload';

export function scheduleRequests(send: Send) {
  return {
    listFeasts: (date: string, query: FeastsQuery = {}) =>
      send(path`/v1/calendar/${date}/feasts`, Feasts, { searchParams: query }),

    getSchedule: (parishId: string) => send(path`/v1/parishes/${parishId}/schedule`, Schedule),

    saveSchedule: (parishId: string, json: Schedule) =>
      send(path`/v1/parishes/${parishId}/schedule`, Schedule, { method: 'put', json }),

    listDatesAffectedBySchedule: (parishId: string, json: Schedule) =>
      send(path`/v1/parishes/${parishId}/schedule/affected-dates`, AffectedDates, {
        method: 'post',
        json,
      }),

    importSchedule: (parishId: string, text: string, options?: ImportOptions) =>
      send(
        path`/v1/parishes/${parishId}/schedule/import`,
        ScheduleImport,
        fileUpload(new Blob([text]), options),
      ),
  };
}
