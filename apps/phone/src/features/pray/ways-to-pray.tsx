import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/section';
import { Tiles } from '../../ui/tile';
import { ConfessionTile } from '../confession/confession-tile';
import { GuidedTiles } from '../guided/guided-tiles';
import { NovenasTile } from '../novenas/novenas-tile';

export function WaysToPray() {
  const { t } = useTranslation();

  return (
    <Section title={t('prayers.ways')}>
      <Tiles>
        <GuidedTiles />
        <ConfessionTile />
        <NovenasTile />
      </Tiles>
    </Section>
  );
}
