import { IdParams } from '@parish/contract';
import { Checklist, ChecklistChange } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { answerChecklist, getChecklist } from './checklist';

export function checklistRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/checklist',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Which of its first steps a parish has taken',
        params: IdParams,
        response: { 200: Checklist },
      },
    },
    ({ params }) => getChecklist(context, params.id),
  );

  api.put(
    '/v1/parishes/:id/checklist',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Record a step that leaves no other trace, or put the checklist away',
        params: IdParams,
        body: ChecklistChange,
        response: { 200: Checklist },
      },
    },
    async ({ params, body }) => {
      await answerChecklist(context, params.id, body.answer);
      return getChecklist(context, params.id);
    },
  );
}
