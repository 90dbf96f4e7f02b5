import type { Occurrence, ParishSummary } from '@parish/contract';
import { dotted, nightOf, titleIn } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useLanguage } from '../../i18n/use-language';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { languageName } from '../events/language-name';
import { occurrenceHref, openedMassOf } from '../events/occurrence-href';
import { liturgicalTimeOf } from '../events/occurrences';
import { UnconfirmedWarning } from '../events/unconfirmed-warning';
import { VigilLink } from '../readings/vigil-link';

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
  const title = titleIn(mass, language);
  const details = dotted(
    nightOf(mass.start, language),
    namesParish && parish.name,
    languageName(t, mass.language),
    mass.church?.name,
    mass.location,
  );

  return (
    <Section title={t('home.nextMass')}>
      <Touchable onPress={() => router.push(occurrenceHref(mass, parish))}>
        <Text variant="display">
          {format.startDay(mass)}, {format.time(mass.start)}
          {zone !== undefined && ` ${zone}`}
        </Text>
        {mass.unconfirmed && <UnconfirmedWarning />}
        <View style={styles.details}>
          {title !== t('events.category.mass') && <Text>{title}</Text>}
          {details !== '' && <Text tone="faded">{details}</Text>}
        </View>
        {mass.intention !== undefined && (
          <Text variant="caption">{t('events.offeredFor', { intention: mass.intention })}</Text>
        )}
      </Touchable>
      <VigilLink
        date={mass.localDate}
        massTime={liturgicalTimeOf(mass)}
        region={parish.calendarRegion}
        openedMass={openedMassOf(mass, parish)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
