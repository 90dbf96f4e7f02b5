import type { Occurrence, ParishSummary } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { dotted } from '../../ui/dotted';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { languageName } from '../events/language-name';

interface Props {
  mass: Occurrence;
  parish: ParishSummary;
  namesParish: boolean;
}

export function NextMass({ mass, parish, namesParish }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const details = dotted(namesParish && parish.name, languageName(t, mass.language), mass.location);

  return (
    <Section title={t('home.nextMass')}>
      <Text variant="display">
        {format.nearDay(mass.localDate)}, {format.parishTime(mass.start, parish.timezone)}
      </Text>
      {details !== '' && <Text tone="faded">{details}</Text>}
    </Section>
  );
}
