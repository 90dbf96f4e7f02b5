import type { Context } from '@parish/server/context';
import { eventBuilders } from './events';
import { licensedReadingBuilders } from './licensed-readings';
import { parishBuilders } from './parishes';

/** Builders for a test's own data. A test names the fields that matter to it; the rest are filled in. */
export function createGiven(context: Context) {
  return {
    ...eventBuilders(context),
    ...licensedReadingBuilders(context),
    ...parishBuilders(context),
  };
}
