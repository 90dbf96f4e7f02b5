import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ArtCredit, coverShape, Picture } from '../../ui/picture';
import { space } from '../../ui/theme';
import { usePageWidth } from '../../ui/use-page-width';
import { usePrayers } from '../prayers/use-prayers';
import { RoseWindow } from './rose-window';

interface Props {
  artworkId: string | undefined;
  /** The window's colour, and the number at its centre. */
  glass: string;
  number?: number;
  /** Takes whatever height the page's words leave. */
  flexible?: boolean;
}

/** A credited painting or, when there is none or it cannot be loaded, a rose window. */
export function Illustration({ artworkId, glass, number, flexible = false }: Props) {
  const width = usePageWidth();
  const usualHeight = useWindowDimensions().height / 3;
  const [height, setHeight] = useState(usualHeight);
  const [failedId, setFailedId] = useState<string>();
  const painting = usePrayers().paintings.find(({ id }) => id === artworkId && id !== failedId);

  const bounds = flexible
    ? { flexGrow: 1, minHeight: usualHeight / 2, maxHeight: width / coverShape }
    : { height: usualHeight };

  return (
    <>
      <View
        style={[styles.frame, bounds]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {painting ? (
          <View style={styles.picture}>
            <Picture
              key={painting.id}
              edgeToEdge
              picture={painting.picture}
              aspectRatio={width / height}
              description={painting.title}
              onError={() => setFailedId(painting.id)}
            />
          </View>
        ) : (
          <RoseWindow glass={glass} number={number} height={height} />
        )}
      </View>
      {painting && (
        <View style={styles.credit}>
          <ArtCredit artwork={painting} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  picture: { position: 'absolute', left: space.l, right: space.l },
  credit: { paddingHorizontal: space.l, paddingTop: space.s },
});
