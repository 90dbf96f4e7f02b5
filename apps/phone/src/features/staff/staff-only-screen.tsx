import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function StaffOnlyScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('staff.title')}>
      <EmptyState icon="lock-closed-outline" message={t('staff.staffOnly')} />
    </Screen>
  );
}
