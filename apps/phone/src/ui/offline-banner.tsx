import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShowsSavedContent } from '../data/connection';
import { Icon } from './icon';
import { Text } from './text';
import { space, useTheme } from './theme';
import { useAnnouncement } from './use-announcement';

export function OfflineBanner() {
  const { t } = useTranslation();
  const theme = useTheme();

  if (!useShowsSavedContent()) return null;

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: theme.hairline }]}>
      <Icon name="cloud-offline-outline" tone="ink" size={16} />
      <Text variant="caption">{t('common.savedContent')}</Text>
    </View>
  );
}

/** Every open screen has a banner, so the root tells VoiceOver, once. */
export function OfflineAnnouncement() {
  const { t } = useTranslation();

  useAnnouncement(useShowsSavedContent() ? t('common.savedContent') : undefined);

  return null;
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
