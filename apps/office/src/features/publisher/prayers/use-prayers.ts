import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../data/services';

export function usePrayers() {
  const { api } = useServices();

  return useQuery({
    queryKey: ['publisher', 'prayers'],
    queryFn: async () => {
      const [english, spanish] = await Promise.all([
        api.listEditablePrayers({ language: 'en' }),
        api.listEditablePrayers({ language: 'es' }),
      ]);
      return { en: english.prayers, es: spanish.prayers };
    },
  });
}
