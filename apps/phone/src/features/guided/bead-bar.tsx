import type { Order, Step } from '@parish/liturgy/guided';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/icon-button';
import { LiveText } from '../../ui/live-text';
import { Text } from '../../ui/text';
import { space, touchTarget, useTheme } from '../../ui/theme';
import { Beads } from './beads';
import { Progress } from './progress';

// The bar does not scroll, so it must leave the prayer some room.
const mostLabelGrowth = 1.4;

interface Props {
  order: Order;
  step: Step;
  label: string;
  isLeading: boolean;
  onBack?: () => void;
  onNext: () => void;
}

export function BeadBar({ order, step, label, isLeading, onBack, onNext }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();

  // A screen reader would talk over the voice.
  const Label = isLeading ? Text : LiveText;

  return (
    <Pressable
      accessible={false}
      android_disableSound
      onPress={onNext}
      style={{ backgroundColor: theme.raised, paddingBottom: insets.bottom }}
    >
      <Progress order={order} step={step} />
      <Beads step={step} />
      <View style={styles.controls}>
        <View style={styles.back}>
          {onBack && (
            <IconButton icon="chevron-back" label={t('guided.previous')} onPress={onBack} />
          )}
        </View>
        <Label variant="label" maxFontSizeMultiplier={mostLabelGrowth} style={styles.label}>
          {label}
        </Label>
        <IconButton icon="chevron-forward" label={t('guided.next')} onPress={onNext} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.s,
    paddingBottom: space.xs,
  },
  back: { width: touchTarget },
  label: { flex: 1, textAlign: 'center' },
});
