import type { Block, BulletinPage } from '@parish/contract';
import { dotted, sharpWidthOf } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkedText } from '../../ui/linked-text';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { usePageWidth } from '../../ui/use-page-width';

interface Props {
  block: Block;
  pages: BulletinPage[];
  onEnlarge: (imageUrl: string) => void;
}

/** A photo, or a whole page of the PDF. */
export function PictureBlock({
  block: { picture, description = '', text },
  pages,
  onEnlarge,
}: Props) {
  const { t } = useTranslation();
  const textWidth = usePageWidth() - 2 * space.l;
  if (!picture) return null;

  const isSmall = sharpWidthOf(picture) <= textWidth;
  const index = pages.findIndex(({ imageUrl }) => imageUrl === picture.url);
  const position = index >= 0 && t('pages.position', { page: index + 1, total: pages.length });
  const kind = position ? t('bulletins.printedPage') : t('bulletins.photo');

  return (
    <View style={styles.block}>
      <Touchable
        aria-label={dotted(position, description || kind)}
        accessibilityHint={t('pages.enlarge')}
        onPress={() => onEnlarge(picture.url)}
        style={styles.button}
      >
        <Picture
          edgeToEdge
          picture={picture}
          fullSize={Boolean(position)}
          shrunkTo={isSmall ? sharpWidthOf(picture) : undefined}
        />
        {position ? (
          <Text variant="caption" tone="faded">
            {dotted(position, t('pages.enlarge'))}
          </Text>
        ) : null}
      </Touchable>
      {text ? (
        <LinkedText variant="aside" tone="faded" style={isSmall && styles.centred}>
          {text}
        </LinkedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.s, paddingTop: space.l, paddingBottom: space.s },
  button: { gap: space.s, justifyContent: 'center' },
  centred: { textAlign: 'center' },
});
