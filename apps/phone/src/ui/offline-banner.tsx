import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../data/connection';
import { Icon } from './icon';
import { Text } from './text';
import { space, useTheme } from './theme';

export function OfflineBanner() {
  const { t } = useTranslation();
  const theme = useTheme();

  if (!useIsOffline()) return null;

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: theme.hairline }]}>
      <Icon name="cloud-offline-outline" tone="ink" size={16} />
      <Text variant="caption">{t('common.savedContent')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
  },
});
