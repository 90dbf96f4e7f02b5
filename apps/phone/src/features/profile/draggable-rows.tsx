import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../../ui/icon';
import { Ruled } from '../../ui/row';
import { space, touchTarget } from '../../ui/theme';
import { orderAfter, topOf, type Drag } from './dragged-order';

interface Props {
  rows: { id: string; content: ReactNode }[];
  onReorder: (ids: string[]) => void;
}

/** A few rows, each dragged by its handle. A sorting library does not fit in the app's bundle. */
export function DraggableRows({ rows, onReorder }: Props) {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<Drag>();
  const order = rows.map(({ id }) => id);

  function offsetOf(id: string) {
    if (!drag) return 0;
    if (id === drag.id) return drag.distance;

    return topOf(id, orderAfter(drag, order, heights), heights) - topOf(id, order, heights);
  }

  return (
    <View>
      {rows.map(({ id, content }) => (
        <View
          key={id}
          onLayout={({ nativeEvent: { layout } }) =>
            setHeights((others) => ({ ...others, [id]: layout.height }))
          }
          style={{
            // The others fade, so that the dragged row shows through those that it passes under.
            opacity: drag && id !== drag.id ? 0.4 : 1,
            transform: [{ translateY: offsetOf(id) }],
          }}
        >
          <Ruled>
            <View style={styles.row}>
              <Handle
                onMove={(distance) => setDrag({ id, distance })}
                onDrop={(distance) => onReorder(orderAfter({ id, distance }, order, heights))}
                onEnd={() => setDrag(undefined)}
              />
              <View style={styles.content}>{content}</View>
            </View>
          </Ruled>
        </View>
      ))}
    </View>
  );
}

interface HandleProps {
  onMove: (distance: number) => void;
  onDrop: (distance: number) => void;
  /** After a drop, and after a drag that the system cancelled. */
  onEnd: () => void;
}

function Handle({ onMove, onDrop, onEnd }: HandleProps) {
  const pan = usePanGesture({
    disableReanimated: true,
    // Less than the page needs to start scrolling.
    minDistance: space.xs,
    onUpdate: ({ translationY }) => onMove(translationY),
    onDeactivate: ({ translationY, canceled }) => {
      if (!canceled) onDrop(translationY);
      onEnd();
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <View style={styles.handle}>
        <Icon name="reorder-two" tone="faded" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  handle: { width: touchTarget, minHeight: touchTarget, justifyContent: 'center' },
  content: { flex: 1 },
});
