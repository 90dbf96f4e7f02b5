import type { Passage } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { usePreference } from '../preferences/use-preference';
import { Stanzas } from '../reading-tools/stanzas';

export function PassageText({ passage }: { passage: Passage }) {
  const { t } = useTranslation();
  const [scale] = usePreference('readingScale');

  if (passage.text === null) return <Text tone="faded">{t('readings.noText')}</Text>;

  const response = passage.response?.text ?? null;
  const responseMark = (
    <Text variant="reading" tone="accent" scale={scale} style={styles.mark}>
      {t('readings.responseMark')}
    </Text>
  );

  return (
    <>
      {response !== null && (
        <View
          accessible
          aria-label={t('readings.response', { text: response })}
          style={styles.response}
        >
          {responseMark}
          <Text variant="reading" scale={scale} style={styles.refrain}>
            {response}
          </Text>
        </View>
      )}
      <Stanzas text={passage.text} ending={response !== null && responseMark} />
    </>
  );
}

const styles = StyleSheet.create({
  response: { flexDirection: 'row', gap: space.s },
  mark: { fontWeight: '600', flexShrink: 0 },
  refrain: { fontStyle: 'italic' },
});
