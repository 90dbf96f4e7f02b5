import { placeOf } from '@parish/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Awaiting } from '../../ui/awaiting';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ParishBulletinsLink } from '../bulletins/parish-bulletins-link';
import { useComingOccurrences } from '../events/use-occurrences';
import { FavoriteStar } from '../favorites/favorite-star';
import { ParishGroupsLink } from '../groups/parish-groups-link';
import { ClosedParish } from './closed-parish';
import { NoticeBoard } from './notice-board';
import { ParishContact } from './parish-contact';
import { ParishSharing } from './parish-sharing';
import { TimesConfirmed } from './times-confirmed';
import { useParish } from './use-parish';

export function ParishDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const parishQuery = useParish(id);
  const coming = useComingOccurrences([id]);
  const parish = parishQuery.data;

  if (!parish) {
    return (
      <Screen title={t('parishes.detailTitle')}>
        <Awaiting query={parishQuery} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('parishes.detailTitle')}
      actions={<FavoriteStar parish={parish} />}
      onRefresh={() => Promise.all([parishQuery.refetch(), coming.refetch()])}
    >
      <View>
        <Text role="heading" variant="display">
          {parish.name}
        </Text>
        <Text tone="faded">{placeOf(parish)}</Text>
        {!parish.closedAt && <TimesConfirmed parish={parish} />}
      </View>
      {parish.closedAt ? (
        <ClosedParish parishId={parish.id} />
      ) : (
        <>
          {coming.isWhole ? (
            <NoticeBoard parish={parish} occurrences={coming.occurrences} />
          ) : (
            <Awaiting query={coming} />
          )}
          <ParishContact parish={parish} />
          <ParishBulletinsLink parishId={parish.id} />
          <ParishGroupsLink parishId={parish.id} />
          <ParishSharing parish={parish} />
        </>
      )}
    </Screen>
  );
}
