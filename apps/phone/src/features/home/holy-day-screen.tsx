import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { FindYourParish } from '../favorites/find-your-parish';
import { useFavorites } from '../favorites/use-favorites';
import { HolyDayNotices, useComingHolyDays } from './holy-day-notices';

/** Where a holy day's reminder leads: every favorite's times, whichever parish Home is showing. */
export function HolyDayScreen() {
  const { t } = useTranslation();
  const favorites = useFavorites();
  const holyDays = useComingHolyDays(favorites);

  return (
    <Screen title={t('home.holyDay.massTimes')}>
      <HolyDayNotices parishes={favorites} />
      {holyDays.length === 0 && (
        <EmptyState icon="calendar-clear-outline" message={t('home.holyDay.noneComing')} />
      )}
      {favorites.length === 0 && <FindYourParish />}
    </Screen>
  );
}
