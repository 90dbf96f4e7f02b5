import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useErrorMessage } from '../i18n/use-error-message';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { space, useTheme } from './theme';

interface Props {
  query: { error: Error | null; refetch: () => Promise<unknown> };
}

/** Shown in place of a query's data: a spinner, or the failure with a way to try again. */
export function QueryFallback({ query }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const errorMessage = useErrorMessage();

  if (!query.error) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={theme.accent}
        style={{ padding: space.xl }}
      />
    );
  }

  return (
    <EmptyState icon="alert-circle-outline" message={errorMessage(query.error)}>
      <Button variant="outlined" label={t('common.retry')} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
