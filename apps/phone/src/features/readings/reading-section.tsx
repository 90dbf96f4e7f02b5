import type { Passage, Translation } from '@parish/contract';
import { spellOutCitation } from '@parish/liturgy/book-names';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { useLanguage } from '../../i18n/use-language';
import { Chip, Chips } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Rubric } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import type { Choice } from './parts-of-set';
import { PassageText } from './passage-text';
import { withResponses } from './with-responses';

interface Props {
  heading: string;
  choices: Choice[];
  /** The one that is shown. */
  passage: Passage;
  translation: Translation | undefined;
  onChoose: (citation: string) => void;
}

export function ReadingSection({ heading, choices, passage, translation, onChoose }: Props) {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();
  const language = useLanguage();
  const citation = spellOutCitation(passage.citation, language);

  function labelOf(choice: Choice) {
    const spelledOut = spellOutCitation(choice.citation, language);

    return choice.shorterForm ? t('readings.shorterForm', { citation: spelledOut }) : spelledOut;
  }

  function share() {
    const title = citation ? `${heading}: ${citation}` : heading;
    const parts = [title, withResponses(passage, t('readings.responseMark')), translation?.notice];

    device.share({ title, message: parts.filter(Boolean).join('\n\n') }).catch(showError);
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.names}>
          <Rubric>{heading}</Rubric>
          {citation !== '' && <Text variant="title">{citation}</Text>}
        </View>
        <IconButton icon="share-outline" label={t('readings.share', { heading })} onPress={share} />
      </View>
      {choices.length > 1 && (
        <Chips role="tablist">
          {choices.map((choice) => (
            <Chip
              key={choice.citation}
              role="tab"
              label={labelOf(choice)}
              selected={choice.citation === passage.citation}
              onPress={() => onChoose(choice.citation)}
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
