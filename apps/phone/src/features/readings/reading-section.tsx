import type { Passage, Reading, Translation } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { Chip, Chips } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Rubric } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { PassageText } from './passage-text';

interface Props {
  heading: string;
  reading: Reading;
  /** The reading itself, or the alternative that was chosen in its place. */
  passage: Passage;
  translation: Translation | undefined;
  onChoose: (citation: string) => void;
}

export function ReadingSection({ heading, reading, passage, translation, onChoose }: Props) {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();
  const choices = [{ citation: reading.citation, shorterForm: false }, ...reading.alternatives];

  function share() {
    const title = passage.citation ? `${heading}: ${passage.citation}` : heading;
    const parts = [title, passage.response?.text, passage.text, translation?.notice];

    device.share({ title, message: parts.filter(Boolean).join('\n\n') }).catch(showError);
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.names}>
          <Rubric>{heading}</Rubric>
          {passage.citation !== '' && <Text variant="title">{passage.citation}</Text>}
        </View>
        <IconButton icon="share-outline" label={t('readings.share', { heading })} onPress={share} />
      </View>
      {choices.length > 1 && (
        <Chips role="tablist">
          {choices.map(({ citation, shorterForm }) => (
            <Chip
              key={citation}
              role="tab"
              label={shorterForm ? t('readings.shorterForm', { citation }) : citation}
              selected={citation === passage.citation}
              onPress={() => onChoose(citation)}
            />
          ))}
        </Chips>
      )}
      <PassageText passage={passage} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.m, paddingBottom: space.m },
  header: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1 },
});
