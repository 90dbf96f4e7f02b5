import type { Parish } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../ui/notice';
import { TextLink } from '../../ui/text-link';
import { nearbyHref } from '../location/starting-point';

/** For Home and the Calendar: those of the parishes shown that have closed. */
export function ClosedParishes({ parishes }: { parishes: Parish[] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const closed = parishes.filter(({ closedAt }) => closedAt !== undefined);

  return closed.map((parish) => (
    <View key={parish.id}>
      <Notice icon="information-circle-outline">
        {t('parishes.closedByName', { name: parish.name })}
      </Notice>
      <TextLink label={t('times.massesNearby')} onPress={() => router.push(nearbyHref(parish))} />
    </View>
  ));
}
