import type { Prayer } from '@parish/contract';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';

const size = 52;

/** The prayer's painting or, without one, its initial as a missal would frame it. */
export function PrayerThumbnail({ prayer }: { prayer: Prayer }) {
  const theme = useTheme();

  if (prayer.artwork)
    return <Picture picture={prayer.artwork.picture} width={size} aspectRatio={1} />;

  return (
    <View aria-hidden style={[styles.ground, { backgroundColor: theme.tint }]}>
      <View style={[styles.frame, { borderColor: theme.accent }]}>
        <Text variant="headline" tone="accent" maxFontSizeMultiplier={1}>
          {prayer.sortKey.charAt(0).toUpperCase()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { width: size, height: size, padding: space.xs },
  frame: { flex: 1, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
