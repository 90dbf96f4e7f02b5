import { milesOf, type NearbyOccurrence } from '@parish/contract';
import { addressOf, dotted, nightOf, titleIn } from '@parish/presentation';
import { useRouter, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../data/current-time';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { useFormat } from '../../i18n/use-format';
import { useLanguage } from '../../i18n/use-language';
import { IconButton } from '../../ui/icon-button';
import { Ruled } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { languageName } from '../events/language-name';
import { eventDetailHref } from '../events/occurrence-href';
import { hasStarted } from '../events/occurrences';
import { UnconfirmedWarning } from '../events/unconfirmed-warning';
import { useOccurrenceTimes } from '../events/use-occurrence-times';
import { TimesSource } from '../parishes/times-source';

export function NearbyRow({ occurrence }: { occurrence: NearbyOccurrence }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { device } = useServices();
  const showError = useErrorToast();
  const title = titleIn(occurrence, useLanguage());
  const { parish, distanceKm, language, location } = occurrence;
  const church = occurrence.church ?? parish;

  return (
    <Ruled>
      <View style={styles.row}>
        <Touchable onPress={() => router.push(hrefOf(occurrence))} style={styles.words}>
          <When occurrence={occurrence} />
          <Text>{dotted(church.name, t('parishes.miles', { miles: milesOf(distanceKm) }))}</Text>
          <Text variant="caption" tone="faded">
            {dotted(title, languageName(t, language), location, church.city)}
          </Text>
          {occurrence.unconfirmed ? <UnconfirmedWarning /> : <TimesSource parish={parish} />}
        </Touchable>
        <IconButton
          icon="navigate-outline"
          label={t('parishes.directionsTo', { church: church.name })}
          onPress={() => void device.links.openDirections(addressOf(church)).catch(showError)}
        />
      </View>
    </Ruled>
  );
}

/** Perpetual Adoration has no dates to open. It is a note on its parish's board. */
function hrefOf(occurrence: NearbyOccurrence): Href {
  const { perpetual, parish } = occurrence;

  return perpetual ? `/parishes/${parish.id}` : eventDetailHref(occurrence, parish);
}

function When({ occurrence }: { occurrence: NearbyOccurrence }) {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const timesOf = useOccurrenceTimes();
  const now = useNow();
  const { category, start, localDate, countsFor = localDate, parish } = occurrence;

  const times = category === 'mass' ? format.time(start) : timesOf(occurrence);
  const note = dotted(
    hasStarted(occurrence, now) && t('events.underWay'),
    countsFor !== localDate && t('nearby.vigil'),
    !occurrence.allDay && !occurrence.perpetual && nightOf(start, language),
  );

  return (
    <View style={styles.when}>
      <Text variant="strong">
        {dotted(format.startDay(occurrence), times, format.foreignZone(start, parish.timezone))}
      </Text>
      {note !== '' && (
        <Text variant="label" tone="accent">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1, paddingVertical: space.m },
  when: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
});
