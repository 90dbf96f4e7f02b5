import { addressOf, dialUrl, type Parish } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { DirectionsRow } from './directions-row';

export function ParishContact({ parish }: { parish: Parish }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();
  const { phone, website, givingUrl } = parish;

  function open(url: string) {
    device.links.open(url).catch(showError);
  }

  return (
    <Section title={t('parishes.visit')}>
      <DirectionsRow address={addressOf(parish)} />
      {parish.churches.map((church) => (
        <DirectionsRow key={church.id} address={addressOf(church)} church={church.name} />
      ))}
      {phone !== null && (
        <Row
          icon="call-outline"
          title={t('parishes.call')}
          detail={phone}
          onPress={() => open(dialUrl(phone))}
        />
      )}
      {website !== null && (
        <Row
          icon="globe-outline"
          title={t('parishes.website')}
          detail={new URL(website).hostname}
          onPress={() => open(website)}
        />
      )}
      {givingUrl !== null && (
        <Row icon="heart-outline" title={t('parishes.give')} onPress={() => open(givingUrl)} />
      )}
    </Section>
  );
}
