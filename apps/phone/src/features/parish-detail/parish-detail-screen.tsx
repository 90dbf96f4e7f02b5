import { addressOf } from '@parish/presentation';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { QueryFallback } from '../../ui/query-fallback';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useOwnClaim } from '../corrections/use-own-claim';
import { useComingOccurrences } from '../events/use-occurrences';
import { FavoriteStar } from '../favorites/favorite-star';
import { NearestMasses } from '../nearby/nearest-masses';
import { useNearestMasses } from '../nearby/use-nearest-masses';
import { ParishActions } from '../parishes/parish-actions';
import { hasTimesSource, TimesSource } from '../parishes/times-source';
import { UnknownTimesCallout } from '../parishes/unknown-times';
import { useParish } from '../parishes/use-parish';
import { Corrections } from './corrections';
import { monthlyTimeDays, NoticeBoard } from './notice-board';
import { ParishContact } from './parish-contact';
import { ParishPicture } from './parish-picture';
import { ParishSharing } from './parish-sharing';

export function ParishDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const parishQuery = useParish(id);
  const coming = useComingOccurrences([id]);
  // The board does not wait for these, so that a saved week still opens with no signal.
  const withMonthlyTimes = useComingOccurrences([id], monthlyTimeDays);
  const { claim } = useOwnClaim(id);
  const parish = parishQuery.data;

  // Fetched in parallel with the parish, so that the screen takes one round trip.
  const nearest = useNearestMasses(id, { enabled: !parish || parish.massTimesUnknown });

  if (!parish) {
    return (
      <Screen title={t('parishes.detailTitle')}>
        <QueryFallback query={parishQuery} />
      </Screen>
    );
  }

  const { closedAt, massTimesUnknown } = parish;
  const hasTimes = !closedAt && (!massTimesUnknown || hasTimesSource(parish));
  const queries = [parishQuery, withMonthlyTimes, ...(massTimesUnknown ? [nearest] : [])];

  return (
    <Screen
      title={parish.name}
      hasSavedContent
      actions={<FavoriteStar parish={parish} />}
      onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
    >
      <ParishPicture parish={parish} />
      <View>
        <Text role="heading" variant="display">
          {parish.name}
        </Text>
        <Text selectable tone="faded">
          {addressOf(parish)}
        </Text>
        {hasTimes && <TimesSource parish={parish} />}
      </View>
      {closedAt ? (
        <ClosedParish parishId={parish.id} />
      ) : (
        <>
          <ParishActions parish={parish} />
          {massTimesUnknown && <UnknownTimesCallout parish={parish} />}
          {coming.isLoaded ? (
            <NoticeBoard parish={parish} occurrences={withMonthlyTimes.occurrences} />
          ) : (
            <QueryFallback query={coming} />
          )}
          {massTimesUnknown && <NearestMasses parish={parish} query={nearest} />}
          <ParishBulletinsLink parishId={parish.id} />
          <ParishGroupsLink parishId={parish.id} />
          <ParishContact parish={parish} />
          <ParishSharing parish={parish} />
          <Corrections parish={parish} claim={claim} />
        </>
      )}
    </Screen>
  );
}

function ClosedParish({ parishId }: { parishId: string }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <>
      <Notice icon="information-circle-outline">{t('parishes.closed')}</Notice>
      <Button label={t('parishes.findAnother')} onPress={() => router.navigate('/find-parish')} />
      <ParishBulletinsLink parishId={parishId} />
    </>
  );
}

function ParishBulletinsLink({ parishId }: { parishId: string }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Section title={t('bulletins.news')}>
      <Row
        icon="newspaper-outline"
        title={t('bulletins.title')}
        detail={t('bulletins.invitation')}
        onPress={() =>
          router.push({ pathname: '/parishes/[id]/bulletins', params: { id: parishId } })
        }
      />
    </Section>
  );
}

function ParishGroupsLink({ parishId }: { parishId: string }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Section title={t('groups.takePart')}>
      <Row
        icon="people-outline"
        title={t('groups.title')}
        detail={t('groups.invitation')}
        onPress={() => router.push({ pathname: '/parishes/[id]/groups', params: { id: parishId } })}
      />
    </Section>
  );
}
