import type { ParishSummary } from '@parish/contract';
import { placeOf } from '@parish/presentation';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';
import { Icon } from '../../ui/icon';
import { Ruled } from '../../ui/row';
import { Text } from '../../ui/text';
import { space, touchTarget, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface Props {
  parish: ParishSummary;
  /** Resolves to false if the user calls it off. */
  onRemove: () => Promise<boolean>;
  /** Buttons that do what dragging and swiping do. */
  children: ReactNode;
}

export function FavoriteRow({ parish, onRemove, children }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const theme = useTheme();

  async function removeOrClose(swipeable: SwipeableMethods) {
    const wasRemoved = await onRemove();
    if (!wasRemoved) swipeable.close();
  }

  return (
    <Ruled>
      <Swipeable
        overshootRight={false}
        childrenContainerStyle={{ backgroundColor: theme.paper }}
        renderRightActions={(_progress, _offset, swipeable) => (
          <Touchable
            aria-hidden
            style={[styles.remove, { backgroundColor: theme.danger }]}
            onPress={() => void removeOrClose(swipeable)}
          >
            <Text variant="strong" tone="paper">
              {t('profile.remove')}
            </Text>
          </Touchable>
        )}
      >
        <View style={styles.row}>
          <Sortable.Handle>
            <View style={styles.handle}>
              <Icon name="reorder-two" tone="faded" />
            </View>
          </Sortable.Handle>
          <Touchable
            style={styles.main}
            onPress={() => router.push(`/profile/parishes/${parish.id}`)}
          >
            <View style={styles.words}>
              <Text variant="strong">{parish.name}</Text>
              <Text variant="caption" tone="faded">
                {placeOf(parish)}
              </Text>
            </View>
            <Icon name="chevron-forward" tone="faded" size={18} />
          </Touchable>
        </View>
        {children}
      </Swipeable>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: { width: touchTarget, height: touchTarget, justifyContent: 'center' },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: space.m },
  words: { flex: 1 },
  remove: { justifyContent: 'center', paddingHorizontal: space.l },
});
