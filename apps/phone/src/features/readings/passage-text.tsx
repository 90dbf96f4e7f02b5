import type { Passage } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Stanza } from '../../ui/stanza';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { usePreference } from '../preferences/use-preference';
import { Stanzas, stanzasOf } from '../reading-tools/stanzas';

/** A response is repeated in full after each stanza, since the first soon scrolls out of sight. */
export function PassageText({ passage }: { passage: Passage }) {
  const { t } = useTranslation();
  const [scale] = usePreference('readingScale');
  const refrain = passage.response?.text;

  if (passage.text === null) return <Text tone="faded">{t('readings.noText')}</Text>;
  if (!refrain) return <Stanzas text={passage.text} />;

  const response = (
    <View accessible aria-label={t('readings.response', { text: refrain })} style={styles.response}>
      <Text variant="reading" tone="accent" scale={scale} style={styles.mark}>
        {t('readings.responseMark')}
      </Text>
      <Text variant="reading" scale={scale} style={styles.refrain}>
        {refrain}
      </Text>
    </View>
  );

  return (
    <>
      {response}
      {stanzasOf(passage.text).map((stanza, index) => (
        <View key={index} style={styles.stanza}>
          <Stanza text={stanza} scale={scale} />
          {response}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  stanza: { gap: space.s },
  response: { flexDirection: 'row', gap: space.s, paddingBottom: space.s },
  mark: { fontWeight: '600', flexShrink: 0 },
  refrain: { fontStyle: 'italic' },
});
