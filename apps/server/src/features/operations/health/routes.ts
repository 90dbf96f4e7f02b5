import { z } from 'zod';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { checkReadiness, getQueueDepths, QueueDepths, Readiness } from './checks';

const Health = z.object({ status: z.string() });

export function healthRoutes(api: Api, context: Context): void {
  api.get(
    '/health',
    {
      config: { access: 'anyone', rateLimit: false },
      logLevel: 'warn',
      schema: {
        summary:
          'Whether this copy of the server is ready, and which channels are slowed or waiting',
        response: { 200: Readiness },
      },
    },
    () => checkReadiness(context),
  );

  api.get(
    '/health/live',
    {
      config: { access: 'anyone', rateLimit: false },
      logLevel: 'warn',
      schema: {
        summary: 'Whether this process is running, with or without its database',
        response: { 200: Health },
      },
    },
    () => ({ status: 'ok' }),
  );

  api.get(
    '/health/queues',
    {
      config: { access: 'anyone' },
      logLevel: 'warn',
      schema: { summary: 'How many jobs each queue holds', response: { 200: QueueDepths } },
    },
    () => getQueueDepths(context),
  );
}
