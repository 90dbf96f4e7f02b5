import type { Artwork } from '@parish/contract';
import { findNovena } from '@parish/liturgy/novenas';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Picture } from '../../ui/picture';
import { Ruled } from '../../ui/row';
import { Text } from '../../ui/text';
import { space, useIsCramped, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const thumbnailSize = 52;

interface Props {
  id: string;
  title: string;
  detail: string;
  paintings: Artwork[];
}

export function NovenaRow({ id, title, detail, paintings }: Props) {
  const router = useRouter();
  const theme = useTheme();
  const isCramped = useIsCramped();
  const painting = paintings.find((each) => each.id === findNovena(id)?.artworkId);

  return (
    <Ruled>
      <Touchable onPress={() => router.push(`/novenas/${id}`)} style={styles.row}>
        {!isCramped && (
          <View style={[styles.thumbnail, { backgroundColor: theme.tint }]}>
            {painting ? (
              <Picture picture={painting.picture} width={thumbnailSize} aspectRatio={1} />
            ) : (
              <Icon name="flame-outline" />
            )}
          </View>
        )}
        <View style={styles.words}>
          <Text variant="reading">{title}</Text>
          <Text variant="caption" tone="faded">
            {detail}
          </Text>
        </View>
        <Icon name="chevron-forward" tone="faded" size={18} />
      </Touchable>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.s },
  thumbnail: {
    width: thumbnailSize,
    height: thumbnailSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
});
