import { Prayers, type Prayer } from '@parish/contract';
import { traditionalPrayers } from '@parish/liturgy/prayers';
import type { Language } from '@parish/liturgy/vocabulary';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';
import type { Services } from '../../services';

export function prayersQuery({ api, device }: Services, language: Language) {
  return savedQuery(device.cache, {
    queryKey: ['prayers', language],
    schema: Prayers,
    fetch: () => api.listPrayers({ language }),
  });
}

/** The prayers bundled with the app are shown until the publisher's have been fetched once. */
export function usePrayers() {
  const language = useLanguage();
  const query = useQuery(prayersQuery(useServices(), language));
  const fetched = query.data?.prayers;

  const prayers: Prayer[] = useMemo(
    () => fetched ?? traditionalPrayers(language).map((prayer) => ({ ...prayer, artwork: null })),
    [fetched, language],
  );

  return { prayers, query };
}
