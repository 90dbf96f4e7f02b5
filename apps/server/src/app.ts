import type { Context } from './context';
import { calendarRoutes } from './features/calendar/routes';
import { eventRoutes } from './features/events/routes';
import { healthRoutes } from './features/health/routes';
import { parishRoutes } from './features/parishes/routes';
import { readingRoutes } from './features/readings/routes';
import { createApi, type Api } from './http/api';
import type { Settings } from './settings';

export async function createApp(context: Context, settings: Settings): Promise<Api> {
  const api = await createApi(context, settings);

  calendarRoutes(api);
  eventRoutes(api, context);
  healthRoutes(api, context);
  parishRoutes(api, context);
  readingRoutes(api, context);

  return api;
}
