import { stageOf } from '@parish/liturgy/novenas';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToday } from '../../data/current-time';
import { useServices } from '../../data/use-services';
import { useFormat } from '../../i18n/use-format';
import type { BegunNovena } from '../prayers/begun-novenas';

export function useBegunNovenas() {
  return useStore(useServices().novenas.store).begun;
}

/** Says in a few words where a novena stands today. */
export function useNovenaStatus() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  return (novena: BegunNovena) => {
    const daysPrayed = novena.prayedOn.length;

    switch (stageOf(novena, today)) {
      case 'waiting':
        return t('novenas.beginsOn', { date: format.date(novena.startsOn, 'monthAndDay') });
      case 'due':
        return t('novenas.dayOfNine', { day: daysPrayed + 1 });
      case 'behind':
      case 'upToDate':
        return t('novenas.dayPrayed', { day: daysPrayed });
      case 'complete':
        return t('novenas.complete');
    }
  };
}
