import type { Artwork, BulletinSummary } from '@parish/contract';
import { use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { ArtCredit, coverShape, Picture } from '../../ui/picture';
import { Ribbon } from '../../ui/ribbon';
import { Text } from '../../ui/text';
import { AccentContext, space } from '../../ui/theme';
import { Ornament } from '../../ui/ornament';
import { usePageWidth } from '../../ui/use-page-width';

type Props = Pick<BulletinSummary, 'parishName' | 'title' | 'editionDate' | 'cover'>;

// A tall painting is cropped to this share of the screen, which leaves room for the title.
const tallestCover = 0.52;

export function Masthead({ parishName, title, editionDate, cover }: Props) {
  const format = useFormat();

  return (
    <View>
      {cover && <Cover artwork={cover} />}
      <View style={styles.words}>
        <Text variant="rubric" tone="accent" style={styles.centred}>
          {parishName}
        </Text>
        <Text role="heading" variant="display" style={styles.centred}>
          {title}
        </Text>
        {editionDate !== null && (
          <Text variant="aside" tone="faded" style={styles.centred}>
            {format.date(editionDate, 'full')}
          </Text>
        )}
      </View>
      <Ornament />
    </View>
  );
}

function Cover({ artwork }: { artwork: Artwork }) {
  const screen = useWindowDimensions();
  const { picture, title } = artwork;

  // A wide painting is cropped, so that it is more than a strip.
  const shape = Math.min(picture.width / picture.height, coverShape);
  const narrowest = usePageWidth() / (screen.height * tallestCover);

  return (
    <View style={styles.cover}>
      <Picture
        edgeToEdge
        picture={picture}
        aspectRatio={Math.max(shape, narrowest)}
        description={title}
      />
      <View style={styles.underCover}>
        <View style={styles.credit}>
          <ArtCredit artwork={artwork} />
        </View>
        <Ribbon colour={use(AccentContext)} length={56} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Across the page's margin, so that it meets the header.
  cover: { marginTop: -space.l, paddingBottom: space.m },
  underCover: { flexDirection: 'row', gap: space.l },
  credit: { flex: 1, paddingTop: space.s },
  words: { gap: space.s },
  centred: { textAlign: 'center' },
});
