import type { Parish } from '@parish/contract';
import { addressOf } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { DirectionsRow } from '../parishes/directions-row';
import { useOpenLink, useWaysToAsk } from '../parishes/use-ways-to-ask';

export function ParishContact({ parish }: { parish: Parish }) {
  const { t } = useTranslation();
  const open = useOpenLink();
  const waysToAsk = useWaysToAsk(parish);
  const { givingUrl } = parish;

  return (
    <Section title={t('parishes.visit')}>
      <DirectionsRow address={addressOf(parish)} />
      {parish.churches.map((church) => (
        <DirectionsRow key={church.id} address={addressOf(church)} church={church.name} />
      ))}
      {waysToAsk.map((way) => (
        <Row key={way.icon} {...way} />
      ))}
      {givingUrl !== null && (
        <Row icon="heart-outline" title={t('parishes.give')} onPress={() => open(givingUrl)} />
      )}
    </Section>
  );
}
