import { Checklist, type ChecklistAnswer } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';

export function checklistRequests(send: Send) {
  return {
    getChecklist: (parishId: string) => send(path`/v1/parishes/${parishId}/checklist`, Checklist),

    answerChecklist: (parishId: string, answer: ChecklistAnswer) =>
      send(path`/v1/parishes/${parishId}/checklist`, Checklist, {
        method: 'put',
        json: { answer },
      }),
  };
}
