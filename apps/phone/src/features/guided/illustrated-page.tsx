import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ArtCredit, coverShape, Picture } from '../../ui/picture';
import { space } from '../../ui/theme';
import { usePageWidth } from '../../ui/use-page-width';
import { usePrayers } from '../prayers/use-prayers';
import { RoseWindow } from './rose-window';

const leastPictureHeight = 96;

interface Props {
  artworkId: string | undefined;
  /** The colour and the number of the window that stands in for a painting. */
  glass: string;
  number?: number;
  /** While praying, the whole page takes a tap, and the picture gives way to a long prayer. */
  step?: { index: number; onTap: () => void };
  children: ReactNode;
}

export function IllustratedPage({ artworkId, glass, number, step, children }: Props) {
  const width = usePageWidth();
  const screenHeight = useWindowDimensions().height;
  const [failedId, setFailedId] = useState<string>();
  const painting = usePrayers().paintings.find(({ id }) => id === artworkId && id !== failedId);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);

  const bounds = step
    ? { flexGrow: 1, minHeight: leastPictureHeight, maxHeight: width / coverShape }
    : { height: screenHeight / 3 };
  const [height, setHeight] = useState(screenHeight / 3);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step?.index]);

  return (
    // A page that bounced would take a tap that slides a little for a scroll.
    <ScrollView ref={scroller} alwaysBounceVertical={false} contentContainerStyle={styles.grows}>
      <Pressable accessible={false} android_disableSound onPress={step?.onTap} style={styles.grows}>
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
        <View style={styles.words}>
          {painting && <ArtCredit artwork={painting} />}
          {children}
        </View>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  frame: { overflow: 'hidden' },
  picture: { position: 'absolute', left: space.l, right: space.l },
  words: { gap: space.m, padding: space.l, paddingTop: space.m },
});
