import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, space, useIsCramped, useTheme } from './theme';
import { Touchable } from './touchable';

// Any narrower, and a word such as "Misericordia" would break in half a row.
const leastWidthForTwo = 350;

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** Takes a whole row, on the day's colour. */
  featured?: boolean;
  onPress: () => void;
}

export function Tile({ icon, title, detail, featured = false, onPress }: Props) {
  const theme = useTheme();
  const isCramped = useIsCramped();
  const { width, fontScale } = useWindowDimensions();
  const fitsTwo = width / fontScale >= leastWidthForTwo;

  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.tile,
        {
          flexBasis: featured || !fitsTwo ? '100%' : '40%',
          backgroundColor: featured ? theme.tint : theme.raised,
          borderColor: theme.hairline,
        },
      ]}
    >
      {!isCramped && <Icon name={icon} size={featured ? 28 : 20} />}
      <View style={styles.words}>
        <Text variant={featured ? 'title' : 'label'}>{title}</Text>
        {detail !== undefined && (
          <Text variant={featured ? 'aside' : 'caption'} tone="faded">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Two to a row, or one when the text is large. */
export function Tiles({ children }: { children?: ReactNode }) {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, paddingTop: space.xs },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: radius,
  },
  words: { flex: 1 },
});
