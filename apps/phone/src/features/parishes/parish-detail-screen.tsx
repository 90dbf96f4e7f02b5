import { placeOf } from '@parish/presentation';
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
import { NearestMasses } from '../nearby/nearest-masses';
import { useNearestMasses } from '../nearby/use-nearest-masses';
import { useOwnClaim } from './claim/use-own-claim';
import { ClosedParish } from './closed-parish';
import { Corrections } from './corrections';
import { monthlyTimeDays, NoticeBoard } from './notice-board';
import { ParishContact } from './parish-contact';
import { ParishSharing } from './parish-sharing';
import { hasTimesSource, TimesSource } from './times-source';
import { UnknownTimesCallout } from './unknown-times';
import { useParish } from './use-parish';

export function ParishDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const parishQuery = useParish(id);
  const coming = useComingOccurrences([id]);
  // The board does not wait for these, so that a saved week still opens with no signal.
  const withMonthlyTimes = useComingOccurrences([id], monthlyTimeDays);
  const { claim } = useOwnClaim(id);
  const parish = parishQuery.data;

  // Asked for beside the parish, so that the screen takes one round trip.
  const nearest = useNearestMasses(id, { enabled: !parish || parish.massTimesUnknown });

  if (!parish) {
    return (
      <Screen title={t('parishes.detailTitle')}>
        <Awaiting query={parishQuery} />
      </Screen>
    );
  }

  const { closedAt, massTimesUnknown } = parish;
  const hasTimes = !closedAt && (!massTimesUnknown || hasTimesSource(parish));
  const queries = [parishQuery, withMonthlyTimes, ...(massTimesUnknown ? [nearest] : [])];

  return (
    <Screen
      title={t('parishes.detailTitle')}
      actions={<FavoriteStar parish={parish} />}
      onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
    >
      <View>
        <Text role="heading" variant="display">
          {parish.name}
        </Text>
        <Text tone="faded">{placeOf(parish)}</Text>
        {hasTimes && <TimesSource parish={parish} />}
      </View>
      {closedAt ? (
        <ClosedParish parishId={parish.id} />
      ) : (
        <>
          {massTimesUnknown && <UnknownTimesCallout parish={parish} />}
          {coming.isWhole ? (
            <NoticeBoard parish={parish} occurrences={withMonthlyTimes.occurrences} />
          ) : (
            <Awaiting query={coming} />
          )}
          {massTimesUnknown && <NearestMasses parish={parish} query={nearest} />}
          <ParishContact parish={parish} />
          <Corrections parish={parish} claim={claim} />
          <ParishBulletinsLink parishId={parish.id} />
          <ParishGroupsLink parishId={parish.id} />
          <ParishSharing parish={parish} />
        </>
      )}
    </Screen>
  );
}
