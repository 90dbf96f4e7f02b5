import { keyOfCheck, type ParishSummary } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../data/connection';
import { EmptyState } from '../../../ui/empty-state';
import { Notice } from '../../../ui/notice';
import { QueryFallback } from '../../../ui/query-fallback';
import { Screen } from '../../../ui/screen';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useStaffParish } from '../use-staff-parish';
import { CheckEntry } from './check-entry';
import { useChecks } from './use-checks';

export function ChecksScreen() {
  const parish = useStaffParish();

  return parish ? <Checks parish={parish} /> : <StaffOnlyScreen />;
}

function Checks({ parish }: { parish: ParishSummary }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useChecks(parish.id);
  const checks = query.data?.checks;
  const isCurrent = !isOffline && !query.error;

  return (
    <Screen title={t('staffChecks.title')} onRefresh={query.refetch}>
      {!checks && <QueryFallback query={query} />}
      {checks?.length === 0 && !isCurrent && (
        <EmptyState icon="cloud-offline-outline" message={t('staffChecks.notChecked')} />
      )}
      {checks?.length === 0 && isCurrent && (
        <EmptyState icon="checkmark-circle-outline" message={t('staffChecks.allClear')} />
      )}
      {isOffline && Boolean(checks?.length) && (
        <Notice icon="cloud-offline-outline">{t('staffChecks.offline')}</Notice>
      )}
      {checks?.map((check) => (
        <CheckEntry key={keyOfCheck(check)} parish={parish} check={check} />
      ))}
    </Screen>
  );
}
