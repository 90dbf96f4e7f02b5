import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';

export function NothingScheduled() {
  const { t } = useTranslation();

  return <EmptyState icon="calendar-clear-outline" message={t('events.nothingScheduled')} />;
}
