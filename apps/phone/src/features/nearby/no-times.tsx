import type { Place } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

interface Props {
  /** What the typed text may mean. Undefined in a search by position. */
  places: Place[] | undefined;
  onChoose: (place: Place) => void;
}

/** Why a reply holds no times, and what to do about it. */
export function NoTimes({ places, onChoose }: Props) {
  const { t } = useTranslation();

  if (places === undefined || places.length === 1) {
    return <EmptyState icon="calendar-clear-outline" message={t('nearby.nothingFound')} />;
  }
  if (places.length === 0) return <EmptyState icon="search" message={t('nearby.unknownPlace')} />;

  return (
    <Section title={t('nearby.whichPlace')}>
      {places.map((place) => (
        <Row
          key={place.name}
          icon="location-outline"
          title={place.name}
          onPress={() => onChoose(place)}
        />
      ))}
    </Section>
  );
}
