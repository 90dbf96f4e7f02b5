import type { ReadingSet, Translation } from '@parish/contract';
import { spokenBook } from '@parish/liturgy/book-names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Text } from '../../ui/text';
import { ReadingTools } from '../reading-tools/reading-tools';
import { setNote } from './labels';
import { partsOfSet } from './parts-of-set';
import { ReadingSection } from './reading-section';
import { withResponses } from './with-responses';

interface Props {
  set: ReadingSet;
  translations: Translation[];
}

export function ReadingSetView({ set, translations }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [chosenCitations, setChosenCitations] = useState<Record<number, string>>({});

  const sections = partsOfSet(t, set).map(({ heading, choices }, place) => {
    const passage =
      choices.find(({ citation }) => citation === chosenCitations[place]) ?? choices[0];
    const translation = translations.find(({ name }) => name === passage.translation);

    return { heading, choices, passage, translation };
  });

  const spoken = sections
    .flatMap(({ heading, passage }) => {
      const book = spokenBook(passage.citation, language);
      const namesBook = book !== undefined && !heading.includes(book);

      return [`${heading}.`, namesBook && `${book}.`, withResponses(passage)];
    })
    .filter(Boolean)
    .join('\n\n');
  const credited = translations.filter((translation) =>
    sections.some((section) => section.translation === translation),
  );
  const note = setNote(t, set);

  return (
    <>
      {note !== undefined && <Text tone="faded">{note}</Text>}
      <ReadingTools spoken={spoken} />
      {sections.map((section, place) => (
        <ReadingSection
          key={place}
          {...section}
          onChoose={(citation) => setChosenCitations({ ...chosenCitations, [place]: citation })}
        />
      ))}
      {credited.map(({ name, notice, readAtMass }) => (
        <Text key={name} variant="caption" tone="faded">
          {name}. {notice} {!readAtMass && t('readings.wordingDiffers')}
        </Text>
      ))}
    </>
  );
}
