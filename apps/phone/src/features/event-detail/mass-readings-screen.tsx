import { monthOf } from '@parish/liturgy/dates';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { TextLink } from '../../ui/text-link';
import { OccurrenceEntry } from '../events/occurrence-entry';
import { eventDetailHref } from '../events/occurrence-href';
import { useOccurrences } from '../events/use-occurrences';
import { useFavorites } from '../favorites/use-favorites';
import { useParish } from '../parishes/use-parish';
import { useOpenedMass, type OpenedMass } from '../readings/readings-params';
import { ReadingsScreen } from '../readings/readings-screen';

/** A date's readings, headed by the Mass that they were opened from, if any. */
export function MassReadingsScreen() {
  const openedMass = useOpenedMass();

  return <ReadingsScreen massHeading={openedMass && <MassHeading {...openedMass} />} />;
}

function MassHeading({ parishId, eventId, originalStart, massDate }: OpenedMass) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const favorite = useFavorites().find(({ id }) => id === parishId);
  const details = useParish(parishId).data;
  const { occurrences } = useOccurrences([parishId], [monthOf(massDate)]);

  const parish = favorite ?? details;
  const mass = occurrences.find(
    (each) => each.eventId === eventId && each.originalStart === originalStart,
  );
  if (!mass || !parish) return null;

  // Tapping a Mass opens its readings, so its details and reminders are linked from here.
  const openDetails = () => router.push(eventDetailHref(mass, parish));

  return (
    <OccurrenceEntry
      occurrence={mass}
      day={format.startDay(mass)}
      time={format.parishTime(mass.start, parish.timezone)}
      parishName={parish.name}
      icon="chevron-forward"
      onPress={openDetails}
    >
      <TextLink label={t('reminders.ofThisMass')} onPress={openDetails} />
    </OccurrenceEntry>
  );
}
