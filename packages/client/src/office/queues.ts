import { Claim, Done } from '@parish/contract';
import {
  Invitations,
  ReportedParishes,
  TimeReports,
  WaitingClaims,
  WaitingCounts,
  type PageQuery,
} from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';

export function queueRequests(send: Send) {
  return {
    countWaiting: () => send('/v1/publisher/waiting', WaitingCounts),

    listWaitingClaims: (searchParams: Partial<PageQuery> = {}) =>
      send('/v1/publisher/claims', WaitingClaims, { searchParams }),

    approveClaim: (id: string) => send(path`/v1/claims/${id}/approve`, Claim, { method: 'post' }),

    declineClaim: (id: string) => send(path`/v1/claims/${id}/decline`, Claim, { method: 'post' }),

    listReportedParishes: (searchParams: Partial<PageQuery> = {}) =>
      send('/v1/publisher/time-reports', ReportedParishes, { searchParams }),

    listTimeReports: (parishId: string) =>
      send(path`/v1/parishes/${parishId}/time-reports`, TimeReports),

    markReportsDone: (parishId: string, ids: string[]) =>
      send(path`/v1/parishes/${parishId}/time-reports/done`, Done, {
        method: 'put',
        json: { ids },
      }),

    listInvitations: (searchParams: Partial<PageQuery> = {}) =>
      send('/v1/publisher/invitations', Invitations, { searchParams }),

    inviteAgain: (parishId: string, userId: string) =>
      send(path`/v1/parishes/${parishId}/staff/${userId}/invitations`, Done, { method: 'post' }),
  };
}
