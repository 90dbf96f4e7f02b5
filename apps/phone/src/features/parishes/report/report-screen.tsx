import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../../ui/awaiting';
import { Screen } from '../../../ui/screen';
import { useParish } from '../use-parish';
import { ReportForm } from './report-form';

export function ReportScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useParish(id);

  return (
    <Screen
      title={t(query.data?.massTimesUnknown ? 'times.report.missingTitle' : 'times.report.title')}
    >
      {query.data ? <ReportForm parish={query.data} /> : <Awaiting query={query} />}
    </Screen>
  );
}
