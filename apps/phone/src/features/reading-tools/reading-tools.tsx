import type { Language } from '@parish/liturgy/vocabulary';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { usePreference } from '../preferences/use-preference';

const scales = [0.9, 1, 1.15, 1.3, 1.5, 1.75];

interface Props {
  spoken: string;
  /** For a text that is not in the app's language. */
  language?: Language;
}

/** Read aloud, and the size of the text. */
export function ReadingTools({ spoken, language }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const appLanguage = useLanguage();
  const [scale, setScale] = usePreference('readingScale');

  const smaller = scales.findLast((step) => step < scale) ?? scale;
  const larger = scales.find((step) => step > scale) ?? scale;

  return (
    <View style={[styles.tools, { borderColor: theme.hairline }]}>
      {/* A new key stops the voice when the text on the screen is no longer what it is reading. */}
      <ReadAloudButton key={spoken} text={spoken} language={language ?? appLanguage} />
      <View style={styles.sizes}>
        <IconButton
          icon="remove"
          label={t('readings.smallerText')}
          disabled={smaller === scale}
          onPress={() => setScale(smaller)}
        />
        <Text variant="title" aria-hidden>
          {t('readings.textSizeSample')}
        </Text>
        <IconButton
          icon="add"
          label={t('readings.largerText')}
          disabled={larger === scale}
          onPress={() => setScale(larger)}
        />
      </View>
    </View>
  );
}

/** The voice stops when the text leaves the screen. */
function ReadAloudButton({ text, language }: { text: string; language: Language }) {
  const { t } = useTranslation();
  const { speech, toast } = useServices().device;
  const [isReading, setIsReading] = useState(false);

  useFocusEffect(useCallback(() => () => speech.stop(), [speech]));

  function start() {
    setIsReading(true);
    speech
      .speak(text, language)
      .catch(() => toast(t('errors.noVoice'), 'error'))
      .finally(() => setIsReading(false));
  }

  return (
    <Button
      variant="plain"
      icon={isReading ? 'stop-circle-outline' : 'volume-medium-outline'}
      label={isReading ? t('readings.stopReading') : t('readings.readAloud')}
      onPress={isReading ? () => speech.stop() : start}
    />
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  sizes: { flexDirection: 'row', alignItems: 'center' },
});
