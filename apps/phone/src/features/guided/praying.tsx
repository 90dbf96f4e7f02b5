import { spellOutCitation } from '@parish/liturgy/book-names';
import { stepsOfPart, type Order, type Step } from '@parish/liturgy/guided';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../data/use-services';
import type { Haptic } from '../../device/device';
import { useLanguage } from '../../i18n/use-language';
import { IconButton } from '../../ui/icon-button';
import { LiveText } from '../../ui/live-text';
import { Frame } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space, touchTarget, useTheme } from '../../ui/theme';
import { PrayerText } from '../prayers/prayer-text';
import { useKeepAwake } from '../reading-tools/use-keep-awake';
import { Beads } from './beads';
import { IllustratedPage } from './illustrated-page';
import { Progress } from './progress';
import { useLeadingVoice } from './use-leading-voice';
import { useStepWords } from './use-step-words';

const breathMs = 600;
const reflectionMs = 4000;

// The bar does not scroll, so it must leave the prayer some room.
const mostLabelGrowth = 1.4;

interface Props {
  title: string;
  order: Order;
  glass: string;
  step: Step;
  index: number;
  isLeading: boolean;
  onLeadingChange: (isLeading: boolean) => void;
  onMove: (index: number) => void;
}

export function Praying({
  title,
  order,
  glass,
  step,
  index,
  isLeading,
  onLeadingChange,
  onMove,
}: Props) {
  const { t } = useTranslation();
  const { device } = useServices();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  const { label, text, citation, spoken } = useStepWords(step);
  const { part } = step;

  useKeepAwake();
  useLeadingVoice({
    isLeading,
    index,
    spoken,
    silenceMs: step.prayerId ? breathMs : reflectionMs,
    onSaid: () => onMove(index + 1),
    onStopped: () => onLeadingChange(false),
  });

  function next() {
    device.haptic(hapticAfter(step));
    onMove(index + 1);
  }

  function back() {
    device.haptic('light');
    onMove(index - 1);
  }

  // A screen reader would talk over the voice.
  const Label = isLeading ? Text : LiveText;

  return (
    <Frame
      title={title}
      // In the header, where a thumb that taps unseen cannot start the voice by mistake.
      actions={
        <IconButton
          icon={isLeading ? 'pause-circle' : 'volume-medium-outline'}
          label={isLeading ? t('guided.pause') : t('guided.lead')}
          onPress={() => onLeadingChange(!isLeading)}
        />
      }
    >
      <IllustratedPage
        artworkId={part.artworkId}
        glass={glass}
        number={part.number}
        step={{ index, onTap: next }}
      >
        <View accessible role="heading">
          <Text variant="rubric" tone="accent">
            {part.meditation ? part.name : order.title}
          </Text>
          <Text variant="headline">{part.meditation?.title ?? part.name}</Text>
        </View>
        {/* Reanimated skips the fade for someone who has asked for reduced motion. */}
        <Animated.View key={index} entering={FadeIn} style={styles.words}>
          <PrayerText text={text} selectable={false} />
          {citation !== undefined && (
            <View>
              <Text variant="aside" tone="accent">
                {spellOutCitation(citation, language)}
              </Text>
              <Text variant="credit" tone="faded">
                {t('guided.scriptureCredit')}
              </Text>
            </View>
          )}
          {index === 0 && (
            <Text variant="aside" tone="faded">
              {t('guided.tapAnywhere')}
            </Text>
          )}
        </Animated.View>
      </IllustratedPage>
      <Pressable
        accessible={false}
        android_disableSound
        onPress={next}
        style={{ backgroundColor: theme.raised, paddingBottom: insets.bottom }}
      >
        <Progress order={order} step={step} />
        <Beads step={step} />
        <View style={styles.controls}>
          <View style={styles.back}>
            {index > 0 && (
              <IconButton icon="chevron-back" label={t('guided.previous')} onPress={back} />
            )}
          </View>
          <Label variant="label" maxFontSizeMultiplier={mostLabelGrowth} style={styles.label}>
            {label}
          </Label>
          <IconButton icon="chevron-forward" label={t('guided.next')} onPress={next} />
        </View>
      </Pressable>
    </Frame>
  );
}

/** With the eyes shut, these tell the tenth Hail Mary and a new mystery from any other bead. */
function hapticAfter({ part, position, count, times }: Step): Haptic {
  if (times > 1 && count === times) return 'double';

  return position === stepsOfPart(part).length - 1 ? 'firm' : 'light';
}

const styles = StyleSheet.create({
  words: { gap: space.m },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.s,
    paddingBottom: space.xs,
  },
  back: { width: touchTarget },
  label: { flex: 1, textAlign: 'center' },
});
