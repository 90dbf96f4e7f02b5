import { PrayerChanges, type Prayer } from '@parish/contract';
import {
  alphabetically,
  traditionalOccasions,
  traditionalPrayers,
  traditionalWording,
} from '@parish/liturgy/prayers';
import type { Language } from '@parish/liturgy/vocabulary';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';
import type { Services } from '../../services';

const noChanges: PrayerChanges = { prayers: [], removedIds: [], paintings: [] };

export function prayersQuery({ api, device }: Services, language: Language) {
  return savedQuery(device.cache, {
    queryKey: ['prayers', language],
    schema: PrayerChanges,
    fetch: () => api.getPrayerChanges({ language }),
  });
}

/** The prayers that come with the app and, once fetched, the publisher's changes and paintings. */
export function usePrayers({ savedOnly = false } = {}) {
  const language = useLanguage();
  const query = useQuery({ ...prayersQuery(useServices(), language), enabled: !savedOnly });
  const changes = query.data ?? noChanges;

  const prayers = useMemo(() => prayersAfter(changes, language), [changes, language]);

  /** For a page that needs the prayer even if the publisher has removed it from the book. */
  const wordingOf = (id: string) =>
    prayers.find((prayer) => prayer.id === id) ?? traditionalWording(id, language);

  return { prayers, paintings: changes.paintings, query, wordingOf };
}

function prayersAfter(changes: PrayerChanges, language: Language): Prayer[] {
  const changed = changes.prayers.map((prayer) => ({
    ...prayer,
    occasions: prayer.occasions ?? traditionalOccasions(prayer.id),
  }));
  const replacedIds = [...changes.removedIds, ...changed.map(({ id }) => id)];

  const untouched = traditionalPrayers(language)
    .filter(({ id }) => !replacedIds.includes(id))
    .map((prayer) => ({
      ...prayer,
      artwork: changes.paintings.find(({ id }) => id === prayer.artworkId) ?? null,
    }));

  return alphabetically([...untouched, ...changed]);
}
