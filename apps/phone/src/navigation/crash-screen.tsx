import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../data/use-services';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { space, useTheme } from '../ui/theme';

/** Takes the place of the whole app when a screen throws. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const theme = useTheme();

  useEffect(() => {
    device.reportError(error);
  }, [device, error]);

  return (
    <ScrollView style={{ backgroundColor: theme.paper }} contentContainerStyle={styles.page}>
      <EmptyState icon="alert-circle-outline" message={t('errors.crashed')}>
        <Button label={t('common.retry')} onPress={() => void retry()} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.l },
});
