import { ActivityPage } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';

export function activityRequests(send: Send) {
  return {
    listActivity: (parishId: string, cursor?: string) =>
      send(path`/v1/parishes/${parishId}/activity`, ActivityPage, { searchParams: { cursor } }),
  };
}
