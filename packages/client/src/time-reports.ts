import { TimeReport, type NewTimeReport } from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function timeReportRequests(send: Send) {
  return {
    reportTimes: (parishId: string, json: NewTimeReport) =>
      send(path`/v1/parishes/${parishId}/time-reports`, TimeReport, { method: 'post', json }),
  };
}
