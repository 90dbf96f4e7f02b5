import type { Context } from './context';
import { calendarRoutes } from './features/calendar/routes';
import { channelRoutes } from './features/channels/routes';
import { eventRoutes } from './features/events/routes';
import { healthRoutes } from './features/health/routes';
import { parishRoutes } from './features/parishes/routes';
import { readingRoutes } from './features/readings/routes';
import { createApi, type Api } from './http/api';

export async function createApp(context: Context): Promise<Api> {
  const api = await createApi(context);

  calendarRoutes(api);
  channelRoutes(api, context);
  eventRoutes(api, context);
  healthRoutes(api, context);
  parishRoutes(api, context);
  readingRoutes(api, context);

  return api;
}
