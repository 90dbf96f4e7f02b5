import type { Occurrence, ParishSummary } from '@parish/contract';
import { dotted, nightOf } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { useLanguage } from '../../i18n/use-language';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { languageName } from '../events/language-name';
import { occurrenceHref } from '../events/occurrence-href';
import { UnconfirmedWarning } from '../events/unconfirmed-warning';

interface Props {
  mass: Occurrence;
  parish: ParishSummary;
  namesParish: boolean;
}

export function NextMass({ mass, parish, namesParish }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const language = useLanguage();
  const zone = format.foreignZone(mass.start, parish.timezone);
  const details = dotted(
    nightOf(mass.start, language),
    namesParish && parish.name,
    languageName(t, mass.language),
    mass.church?.name,
    mass.location,
  );

  return (
    <Section title={t('home.nextMass')}>
      <Touchable role="link" onPress={() => router.push(occurrenceHref(mass, parish))}>
        <Text variant="display">
          {format.startDay(mass)}, {format.time(mass.start)}
          {zone !== undefined && ` ${zone}`}
        </Text>
        {mass.unconfirmed && <UnconfirmedWarning />}
        {details !== '' && <Text tone="faded">{details}</Text>}
      </Touchable>
    </Section>
  );
}
