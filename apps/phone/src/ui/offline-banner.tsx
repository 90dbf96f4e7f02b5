import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasMismatch, useIsOffline, useShowsSavedContent } from '../data/connection';
import { Icon } from './icon';
import { Text } from './text';
import { space, useTheme } from './theme';
import { useAnnouncement } from './use-announcement';

function useBanner() {
  const { t } = useTranslation();
  const showsSavedContent = useShowsSavedContent();
  const hasMismatch = useHasMismatch();

  if (showsSavedContent) {
    return { icon: 'cloud-offline-outline', text: t('common.savedContent') } as const;
  }
  if (hasMismatch) return { icon: 'alert-circle-outline', text: t('common.needsUpdate') } as const;

  return undefined;
}

export function OfflineBanner() {
  const theme = useTheme();
  const banner = useBanner();
  if (!banner) return null;

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: theme.hairline }]}>
      <Icon name={banner.icon} tone="ink" size={16} />
      <Text variant="caption">{banner.text}</Text>
    </View>
  );
}

/** The root tells VoiceOver once, in words that are true of any screen. */
export function OfflineAnnouncement() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  useAnnouncement(isOffline ? t('errors.unreachable') : undefined);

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
