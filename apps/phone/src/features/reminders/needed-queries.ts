import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import type { savedQuery } from '../../data/saved-query';
import { replyKey } from '../../data/saved-replies';
import { monthQuery } from '../events/use-occurrences';
import { parishQuery } from '../parishes/use-parish';
import { neededMonths } from './needed-times';
import type { ReminderServices } from './reminder-services';
import { updateChoices } from './update-choices';
import { currentDateQuery } from './use-occurrences-around';

/** Hides the reply's type, so that queries of several kinds fit in one list. */
function handleOf<Reply>(queryClient: QueryClient, query: ReturnType<typeof savedQuery<Reply>>) {
  return {
    key: replyKey(query.queryKey),
    fetch: (): Promise<unknown> => queryClient.query({ ...query, staleTime: 0 }),
    observe: (onChange: () => void) => new QueryObserver(queryClient, query).subscribe(onChange),
  };
}

function monthQueries(services: ReminderServices) {
  return neededMonths(services).map(({ parishId, month }) =>
    handleOf(services.queryClient, monthQuery(services, parishId, month)),
  );
}

function parishQueries(services: ReminderServices) {
  const ids = new Set(neededMonths(services).map(({ parishId }) => parishId));

  return [...ids].map((id) => handleOf(services.queryClient, parishQuery(services, id)));
}

function dateQueries(services: ReminderServices) {
  const { queryClient, reminderChoices } = services;

  return reminderChoices.getState().events.flatMap(({ parish, eventId, date }) => {
    if (date === null) return [];

    return handleOf(queryClient, currentDateQuery(services, parish.id, eventId, date));
  });
}

/** Fetches all that the reminders are planned from. What fails keeps its saved reply. */
export async function fetchNeededQueries(services: ReminderServices) {
  // These come first, because they decide which months are needed.
  const first = [...parishQueries(services), ...dateQueries(services)];
  await Promise.allSettled(first.map((query) => query.fetch()));
  updateChoices(services);

  await Promise.allSettled(monthQueries(services).map((query) => query.fetch()));
}

/** Observes all that the reminders are planned from, so that it is refreshed like a screen. */
export function watchNeededQueries(services: ReminderServices, onChange: () => void) {
  const stops = new Map<string, () => void>();

  function observe(queries: ReturnType<typeof handleOf>[]) {
    for (const query of queries) {
      if (!stops.has(query.key)) stops.set(query.key, query.observe(onChange));
    }

    return queries.map(({ key }) => key);
  }

  return {
    update() {
      const firstKeys = observe([...parishQueries(services), ...dateQueries(services)]);
      updateChoices(services);
      const keys = [...firstKeys, ...observe(monthQueries(services))];

      for (const [key, stop] of stops) {
        if (keys.includes(key)) continue;

        stop();
        stops.delete(key);
      }
    },

    stop() {
      for (const stop of stops.values()) stop();
    },
  };
}
