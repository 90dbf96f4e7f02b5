import type { Parish } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '../../ui/callout';
import { Chip, Chips } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { nearbyHref } from '../location/starting-point';
import { useWaysToAsk } from './use-ways-to-ask';

interface Props {
  parishes: Parish[];
  /** Under "All", where each gets a row that names it. */
  isAmongSeveral: boolean;
}

/** For Home and the Calendar: those of the parishes shown whose Mass times we do not know. */
export function UnknownTimes({ parishes, isAmongSeveral }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const unknown = parishes.filter(
    ({ massTimesUnknown, closedAt }) => massTimesUnknown && !closedAt,
  );
  const [first] = unknown;

  if (!first) return null;

  if (!isAmongSeveral) {
    return (
      <UnknownTimesCallout parish={first}>
        <TextLink label={t('times.massesNearby')} onPress={() => router.push(nearbyHref(first))} />
      </UnknownTimesCallout>
    );
  }

  return (
    <Section title={t('times.unknown')}>
      {unknown.map((parish) => (
        <UnknownTimesRow key={parish.id} parish={parish} />
      ))}
    </Section>
  );
}

export function UnknownTimesCallout({
  parish,
  children,
}: {
  parish: Parish;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const router = useRouter();
  const waysToAsk = useWaysToAsk(parish);

  return (
    <Callout>
      <View>
        <Text role="heading" variant="title">
          {t('times.unknown')}
        </Text>
        <Text tone="faded">{t('times.askTheParish')}</Text>
      </View>
      <View>
        <Chips>
          {waysToAsk.map(({ icon, title, onPress }) => (
            <Chip
              key={icon}
              label={title}
              leading={<Icon name={icon} size={18} />}
              onPress={onPress}
            />
          ))}
        </Chips>
        {children}
        <TextLink
          label={t('times.tellUs')}
          onPress={() =>
            router.push({ pathname: '/parishes/[id]/report', params: { id: parish.id } })
          }
        />
      </View>
    </Callout>
  );
}

function UnknownTimesRow({ parish }: { parish: Parish }) {
  const { t } = useTranslation();
  const router = useRouter();
  const waysToAsk = useWaysToAsk(parish);

  return (
    <Row
      title={parish.name}
      detail={t('times.seeNearest')}
      onPress={() => router.push(`/parishes/${parish.id}`)}
      accessory={waysToAsk.map(({ icon, title, onPress }) => (
        <IconButton key={icon} icon={icon} label={dotted(title, parish.name)} onPress={onPress} />
      ))}
    />
  );
}
