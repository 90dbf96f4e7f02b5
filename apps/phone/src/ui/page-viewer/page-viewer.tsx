import type { Picture as ServedPicture } from '@parish/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { HeaderButton } from '../header-button';
import { IconButton } from '../icon-button';
import { Picture } from '../picture';
import { Text } from '../text';
import { space, useTheme } from '../theme';
import { useAnnouncement } from '../use-announcement';
import { useZoom } from './use-zoom';
import { layOut } from './zoom';

interface Props {
  /** What the pages are, such as "Flyer". */
  title: string;
  pages: (ServedPicture & { description: string; placeholderUrl?: string })[];
  firstIndex: number;
  onClose: () => void;
}

const zoomStep = 1.75;

/** Fills the screen while it is mounted, and shows one page at a time. */
export function PageViewer(props: Props) {
  const theme = useTheme();

  return (
    <Modal
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <SafeAreaView
            onAccessibilityEscape={props.onClose}
            style={{ flex: 1, backgroundColor: theme.paper }}
          >
            <Pages {...props} />
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Pages({ title, pages, firstIndex, onClose }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { width, height } = useWindowDimensions();
  const [frame, setFrame] = useState({ width, height });
  const [chosenIndex, setChosenIndex] = useState(firstIndex);

  // A page can be taken down while it is open.
  const lastIndex = pages.length - 1;
  const index = Math.min(chosenIndex, lastIndex);
  const page = pages[index];

  const layout = layOut(page ?? frame, frame);
  const zoom = useZoom(layout, turn);

  const hasSeveral = pages.length > 1;
  const heading = hasSeveral
    ? t('pages.position', { page: index + 1, total: pages.length })
    : title;
  useAnnouncement(heading);

  function turn(step: number) {
    if (pages[index + step]) setChosenIndex(index + step);
  }

  function turnByButton(step: number) {
    zoom.reset();
    turn(step);
  }

  function fitTo({ nativeEvent }: LayoutChangeEvent) {
    zoom.reset();
    setFrame({ width: nativeEvent.layout.width, height: nativeEvent.layout.height });
  }

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" aria-live="polite" variant="title" maxFontSizeMultiplier={1.3}>
          {heading}
        </Text>
        <HeaderButton label={t('common.done')} onPress={onClose} />
      </View>

      <GestureDetector gesture={zoom.gesture}>
        <View onLayout={fitTo} style={[styles.frame, { backgroundColor: theme.hairline }]}>
          <Animated.View pointerEvents="none" style={zoom.style}>
            {page && (
              <Picture
                picture={page}
                description={page.description || title}
                width={layout.fitted.width}
                placeholderUrl={page.placeholderUrl}
                fullSize
                allowDownscaling={false}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>

      <View style={styles.buttons}>
        {hasSeveral && (
          <IconButton
            icon="chevron-back"
            label={t('pages.previous')}
            disabled={index === 0}
            onPress={() => turnByButton(-1)}
          />
        )}
        <IconButton
          icon="remove-circle-outline"
          label={t('pages.zoomOut')}
          onPress={() => zoom.zoomBy(1 / zoomStep)}
        />
        <IconButton
          icon="add-circle-outline"
          label={t('pages.zoomIn')}
          onPress={() => zoom.zoomBy(zoomStep)}
        />
        {hasSeveral && (
          <IconButton
            icon="chevron-forward"
            label={t('pages.next')}
            disabled={index === lastIndex}
            onPress={() => turnByButton(1)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.xs,
    paddingLeft: space.l,
    paddingRight: space.s,
  },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: space.xl, padding: space.xs },
});
