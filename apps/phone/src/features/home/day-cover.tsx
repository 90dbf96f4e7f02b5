import type { Artwork } from '@parish/contract';
import type { LiturgicalColour } from '@parish/liturgy/vocabulary';
import { dark, parishPalette } from '@parish/presentation/palettes';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Picture } from '../../ui/picture';
import { AccentContext, space } from '../../ui/theme';
import { usePageWidth } from '../../ui/use-page-width';
import { RoseWindow } from '../guided/rose-window';

const { blue, bronze, burgundy, green, violet } = parishPalette;
const glassOf: Record<LiturgicalColour, string> = {
  white: blue.cloth,
  gold: bronze.cloth,
  red: burgundy.cloth,
  rose: burgundy.cloth,
  green: green.cloth,
  violet: violet.cloth,
  black: violet.cloth,
};

interface Props {
  /** Without one, a rose window is drawn. */
  painting: Artwork | undefined;
  onError: () => void;
  /** Light words, which go over the shaded foot of the picture. */
  children: ReactNode;
}

/** A third of the screen, or more if its words need it. */
export function DayCover({ painting, onError, children }: Props) {
  const width = usePageWidth();
  const glass = glassOf[use(AccentContext)];
  const minHeight = useWindowDimensions().height / 3;
  const [height, setHeight] = useState(minHeight);

  return (
    <View
      style={[styles.cover, { minHeight }]}
      onLayout={({ nativeEvent }) => setHeight(Math.max(nativeEvent.layout.height, minHeight))}
    >
      {painting ? (
        <View style={styles.picture}>
          <Picture
            edgeToEdge
            picture={painting.picture}
            aspectRatio={width / height}
            description={painting.title}
            onError={onError}
          />
        </View>
      ) : (
        <RoseWindow glass={glass} height={height} />
      )}
      <View style={styles.fade} />
      <View style={styles.words}>{children}</View>
    </View>
  );
}

// Dark enough that light words keep their contrast over a white painting.
const shade = `${dark.paper}B0`;

const styles = StyleSheet.create({
  // Across the page's margins, so that it meets the header.
  cover: {
    marginTop: -space.l,
    marginHorizontal: -space.l,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  picture: { position: 'absolute', top: 0, left: space.l, right: space.l },
  fade: {
    height: space.xl + space.l,
    marginTop: space.l,
    backgroundImage: `linear-gradient(${dark.paper}00, ${dark.paper}38 45%, ${shade})`,
  },
  words: {
    paddingHorizontal: space.l,
    paddingBottom: space.m,
    backgroundImage: `linear-gradient(${shade}, ${dark.paper}E6)`,
  },
});
