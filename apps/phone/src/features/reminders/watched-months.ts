import { QueryObserver } from '@tanstack/react-query';
import type { Services } from '../../services';
import { monthQuery } from '../events/use-occurrences';
import { monthsToWatch } from './chosen-occurrences';

/** The parishes' months that the chosen events need, each once. */
function neededMonths({ currentTime, reminderChoices }: Services) {
  const needed = new Map<string, { parishId: string; month: string }>();

  for (const { parish, date } of reminderChoices.getState().events) {
    for (const month of monthsToWatch(date, currentTime.getState().today)) {
      needed.set(`${parish.id} ${month}`, { parishId: parish.id, month });
    }
  }

  return needed;
}

export function loadedMonths(services: Services) {
  return [...neededMonths(services).values()].flatMap(({ parishId, month }) => {
    const reply = services.queryClient.getQueryData(monthQuery(services, parishId, month).queryKey);

    return reply ? [{ parishId, month, occurrences: reply.occurrences }] : [];
  });
}

/** Observes the needed months, so that they are refreshed like those on a screen. */
export function watchMonths(services: Services, onChange: () => void) {
  const stops = new Map<string, () => void>();

  return {
    update() {
      const needed = neededMonths(services);

      for (const [key, stop] of stops) {
        if (needed.has(key)) continue;

        stop();
        stops.delete(key);
      }

      for (const [key, { parishId, month }] of needed) {
        if (stops.has(key)) continue;

        const query = monthQuery(services, parishId, month);
        stops.set(key, new QueryObserver(services.queryClient, query).subscribe(onChange));
      }
    },

    stop() {
      for (const stop of stops.values()) stop();
    },
  };
}
