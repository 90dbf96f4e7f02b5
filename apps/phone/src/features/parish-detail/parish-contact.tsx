import type { Parish } from '@parish/contract';
import { addressOf, dialUrl } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Ruled } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { DirectionsRow } from '../parishes/directions-row';
import { useOpenLink, useWaysToAsk } from '../parishes/use-ways-to-ask';

/** Who serves the parish, and when and how to reach them. A part that it lacks is left out. */
export function ParishContact({ parish }: { parish: Parish }) {
  const { t } = useTranslation();
  const ways = useWaysToReach(parish);
  const { clergy, officeHours, churches } = parish;

  return (
    <>
      {clergy.length > 0 && (
        <Section title={t('parishes.clergy')}>
          {clergy.map((cleric, index) => (
            <Cleric key={index} {...cleric} />
          ))}
        </Section>
      )}
      {officeHours !== null && (
        <Section title={t('parishes.officeHours')}>
          <Text>{officeHours}</Text>
        </Section>
      )}
      {ways.length + churches.length > 0 && (
        <Section title={t('parishes.visit')}>
          {ways.map((way) => (
            <Row key={way.icon} {...way} />
          ))}
          {churches.map((church) => (
            <DirectionsRow key={church.id} address={addressOf(church)} church={church.name} />
          ))}
        </Section>
      )}
    </>
  );
}

function Cleric({ name, role }: Parish['clergy'][number]) {
  return (
    <Ruled>
      <View accessible style={{ paddingVertical: space.s }}>
        <Text variant="reading">{name}</Text>
        {role !== '' && (
          <Text variant="caption" tone="faded">
            {role}
          </Text>
        )}
      </View>
    </Ruled>
  );
}

function useWaysToReach(parish: Parish) {
  const { t } = useTranslation();
  const open = useOpenLink();
  const ways = [...useWaysToAsk(parish)];
  const { sickCallPhone, email } = parish;

  if (sickCallPhone !== null) {
    ways.unshift({
      icon: 'medkit-outline',
      title: t('parishes.sickCalls'),
      detail: sickCallPhone,
      onPress: () => open(dialUrl(sickCallPhone)),
    });
  }
  if (email !== null) {
    ways.push({
      icon: 'mail-outline',
      title: t('parishes.email'),
      detail: email,
      onPress: () => open(`mailto:${email}`),
    });
  }

  return ways;
}
