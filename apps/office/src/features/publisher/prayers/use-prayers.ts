import type { EditablePrayer, PrayerParams } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../data/services';

export type RemovedPrayer = PrayerParams & Pick<EditablePrayer, 'title' | 'text'>;

export interface Library extends Record<Language, EditablePrayer[]> {
  removed: RemovedPrayer[];
}

export function usePrayers() {
  const { api } = useServices();

  return useQuery({
    queryKey: ['publisher', 'prayers'],
    queryFn: async (): Promise<Library> => {
      const [english, spanish] = await Promise.all([
        api.listEditablePrayers({ language: 'en' }),
        api.listEditablePrayers({ language: 'es' }),
      ]);

      return {
        en: english.prayers,
        es: spanish.prayers,
        removed: [
          ...english.removed.map((prayer) => ({ ...prayer, language: 'en' as const })),
          ...spanish.removed.map((prayer) => ({ ...prayer, language: 'es' as const })),
        ],
      };
    },
  });
}
