import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/row';
import { useChecks } from './use-checks';

export function ChecksRow({ parishId }: { parishId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useChecks(parishId).data?.checks.length ?? 0;

  return (
    <Row
      icon={count > 0 ? 'alert-circle-outline' : 'list-outline'}
      title={t('staffChecks.title')}
      detail={count > 0 ? t('staffChecks.count', { count }) : t('staffChecks.consoleDetail')}
      onPress={() => router.push(`/staff/${parishId}/checks`)}
    />
  );
}
