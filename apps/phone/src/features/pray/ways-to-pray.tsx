import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/section';
import { Tiles } from '../../ui/tile';
import { GuidedTiles } from '../guided/guided-tiles';

export function WaysToPray() {
  const { t } = useTranslation();

  return (
    <Section title={t('prayers.ways')}>
      <Tiles>
        <GuidedTiles />
      </Tiles>
    </Section>
  );
}
