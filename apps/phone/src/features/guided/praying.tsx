import { spellOutCitation } from '@parish/liturgy/book-names';
import { stepsOfPart, type Order, type Step } from '@parish/liturgy/guided';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useServices } from '../../data/use-services';
import type { Haptic } from '../../device/device';
import { useLanguage } from '../../i18n/use-language';
import { IconButton } from '../../ui/icon-button';
import { Frame } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { PrayerText } from '../prayers/prayer-text';
import { useKeepAwake } from '../reading-tools/use-keep-awake';
import { BeadBar } from './bead-bar';
import { IllustratedPage } from './illustrated-page';
import { Illustration } from './illustration';
import { useLeadingVoice } from './use-leading-voice';
import { useStepWords } from './use-step-words';

const breathMs = 600;
const reflectionMs = 4000;
const roomyHeight = 480;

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
  const language = useLanguage();
  const { label, text, citation, spoken } = useStepWords(step);
  const { part } = step;

  // With little room, the picture and the heading show once, and then leave the page to the prayers.
  const { height, fontScale } = useWindowDimensions();
  const showsSubject = step.position === 0 || height / fontScale >= roomyHeight;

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
        illustration={
          showsSubject && (
            <Illustration flexible artworkId={part.artworkId} glass={glass} number={part.number} />
          )
        }
        step={{ index, onTap: next }}
      >
        {showsSubject && (
          <View accessible role="heading">
            <Text variant="rubric" tone="accent">
              {part.meditation ? part.name : order.title}
            </Text>
            <Text variant="headline">{part.meditation?.title ?? part.name}</Text>
          </View>
        )}
        {/* Reanimated skips the fade for someone who has asked for reduced motion. */}
        <Animated.View key={index} entering={FadeIn} style={{ gap: space.m }}>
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
      <BeadBar
        order={order}
        step={step}
        label={label}
        isLeading={isLeading}
        onBack={index > 0 ? back : undefined}
        onNext={next}
      />
    </Frame>
  );
}

/** With the eyes shut, these tell the tenth Hail Mary and a new mystery from any other bead. */
function hapticAfter({ part, position, count, times }: Step): Haptic {
  if (times > 1 && count === times) return 'double';

  return position === stepsOfPart(part).length - 1 ? 'firm' : 'light';
}
