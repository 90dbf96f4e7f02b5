import type { Context } from '@parish/server/context';
import { addParish, type NewParish } from '@parish/server/features/parishes/details/create-parish';

export function parishBuilders(context: Context) {
  return {
    parish: (fields: Partial<NewParish> = {}) =>
      addParish(context, {
        name: 'St. Brendan',
        street: '12 Larkspur Lane',
        city: 'Springfield',
        region: 'IL',
        postalCode: '62704',
        lat: 39.77,
        lng: -89.68,
        timezone: 'America/Chicago',
        ...fields,
      }),

    /** For tests of search, which would otherwise find the parishes of earlier tests. */
    noParishes: async () => {
      await context.db.deleteFrom('parishes').execute();
    },
  };
}
