import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { keepInFrame, slackAt, zoomAbout, type Layout, type Zoom } from './zoom';

const wholePage = { scale: 1, x: 0, y: 0 };
// Zooming in and out again can leave the scale a hair above 1.
const leastZoom = 1.02;
const doubleTapScale = 2.5;
const swipeDistance = 60;

/** Pinch, drag and double tap. While the whole page shows, a sideways swipe calls `onSwipe`. */
export function useZoom(layout: Layout, onSwipe: (step: number) => void) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const isSwipe = useSharedValue(false);
  const centre = { x: layout.frame.width / 2, y: layout.frame.height / 2 };

  /** Touches are measured from the frame's corner. */
  const zoomedAt = (factor: number, left: number, top: number) => {
    'worklet';
    const from = { scale: scale.get(), x: x.get(), y: y.get() };

    return zoomAbout(layout, from, factor, { x: left - centre.x, y: top - centre.y });
  };

  const moveTo = (zoom: Zoom) => {
    'worklet';
    scale.set(zoom.scale);
    x.set(zoom.x);
    y.set(zoom.y);
  };

  const glideTo = (zoom: Zoom) => {
    'worklet';
    scale.set(withTiming(zoom.scale));
    x.set(withTiming(zoom.x));
    y.set(withTiming(zoom.y));
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      isSwipe.set(false);
      moveTo(zoomedAt(scaleChange, focalX, focalY));
    },
  });

  const drag = usePanGesture({
    averageTouches: true,
    onActivate: () => {
      'worklet';
      isSwipe.set(scale.get() < leastZoom);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      moveTo(
        keepInFrame(layout, { scale: scale.get(), x: x.get() + changeX, y: y.get() + changeY }),
      );
    },
    onDeactivate: ({ translationX, velocityX, velocityY }) => {
      'worklet';
      if (!isSwipe.get()) {
        const slack = slackAt(layout, scale.get());

        x.set(withDecay({ velocity: velocityX, clamp: [-slack.x, slack.x] }));
        y.set(withDecay({ velocity: velocityY, clamp: [-slack.y, slack.y] }));
      } else if (Math.abs(translationX) > swipeDistance) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    // Or two quick flicks of a zoomed page would count.
    maxDistance: 30,
    onActivate: (tap) => {
      'worklet';
      glideTo(scale.get() >= leastZoom ? wholePage : zoomedAt(doubleTapScale, tap.x, tap.y));
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, drag, doubleTap),
    style: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    })),
    reset: () => moveTo(wholePage),
    zoomBy: (factor: number) => glideTo(zoomedAt(factor, centre.x, centre.y)),
  };
}
