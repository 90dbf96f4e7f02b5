import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/section';
import { Tiles } from '../../ui/tile';

export function WaysToPray() {
  const { t } = useTranslation();

  return (
    <Section title={t('prayers.ways')}>
      <Tiles></Tiles>
    </Section>
  );
}
