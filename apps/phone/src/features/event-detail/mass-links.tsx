import type { Occurrence, ParishSummary } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextLink } from '../../ui/text-link';
import { occurrenceHref, openedMassOf } from '../events/occurrence-href';
import { liturgicalTimeOf } from '../events/occurrences';
import { VigilLink } from '../readings/vigil-link';

export function MassLinks({ mass, parish }: { mass: Occurrence; parish: ParishSummary }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View>
      <TextLink
        label={t('events.readings')}
        onPress={() => router.push(occurrenceHref(mass, parish))}
      />
      <VigilLink
        date={mass.localDate}
        massTime={liturgicalTimeOf(mass)}
        region={parish.calendarRegion}
        openedMass={openedMassOf(mass, parish)}
      />
    </View>
  );
}
