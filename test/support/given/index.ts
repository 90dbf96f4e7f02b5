import type { Context } from '@parish/server/context';
import { eventBuilders } from './events';
import { parishBuilders } from './parishes';

/** Builders for a test's own data. A test names the fields that matter to it; the rest are filled in. */
export function createGiven(context: Context) {
  return {
    ...eventBuilders(context),
    ...parishBuilders(context),
  };
}
