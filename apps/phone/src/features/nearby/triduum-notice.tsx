import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/present';
import { Notice } from '../../ui/notice';
import { useCalendarRegion } from '../favorites/use-favorites';
import { useCalendarDay } from '../liturgy/use-calendar-days';

/** Says why the next Mass is so far off, and where to find the liturgy that is no Mass. */
export function TriduumNotice() {
  const { t } = useTranslation();
  const today = useCalendarDay(useToday(), useCalendarRegion());

  if (today?.season !== 'triduum') return null;

  return <Notice icon="information-circle-outline">{t('nearby.triduum')}</Notice>;
}
