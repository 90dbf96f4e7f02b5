import type { Place } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

interface Props {
  /** What the typed text may mean. */
  places: Place[];
  onChoose: (place: Place) => void;
}

/** For typed text that names no place, or several. */
export function WhichPlace({ places, onChoose }: Props) {
  const { t } = useTranslation();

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
