import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../ui/theme';

interface Props {
  illustration: ReactNode;
  /** While praying, the whole page takes a tap, and each step starts from the top. */
  step?: { index: number; onTap: () => void };
  children: ReactNode;
}

export function IllustratedPage({ illustration, step, children }: Props) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step?.index]);

  return (
    // A page that bounced would take a tap that slides a little for a scroll.
    <ScrollView ref={scroller} alwaysBounceVertical={false} contentContainerStyle={styles.grows}>
      <Pressable accessible={false} android_disableSound onPress={step?.onTap} style={styles.grows}>
        {illustration}
        <View style={styles.words}>{children}</View>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  words: { gap: space.m, padding: space.l, paddingTop: space.m },
});
