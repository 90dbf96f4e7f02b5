import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { space } from '../../ui/theme';
import { DevotionalTeaser } from '../devotional/devotional-teaser';
import { FindYourParish } from '../favorites/find-your-parish';
import { ParishSwitcher } from '../favorites/parish-switcher';
import { useShownParishes } from '../favorites/use-favorites';
import { useUnreadCount } from '../messages/use-inbox';
import { NearbyLink } from '../nearby/nearby-link';
import { StaffConsoleButton } from '../staff/staff-console-button';
import { ComingUp } from './coming-up';
import { HolyDayNotices } from './holy-day-notices';
import { LatestBulletin } from './latest-bulletin';
import { SaintOfTheDay } from './saint-of-the-day';
import { TodayCard } from './today-card';
import { FavoriteActions, YourParishes } from './your-parishes';

export function HomeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const queryClient = useQueryClient();
  const parishes = useShownParishes();
  const onlyParish = parishes.length === 1 ? parishes[0] : undefined;

  return (
    <Screen
      title={t('common.appName')}
      hasSavedContent={parishes.length > 0}
      actions={
        <>
          <StaffConsoleButton />
          <IconButton
            icon="search"
            label={t('parishes.finderTitle')}
            onPress={() => router.push('/find-parish')}
          />
          <IconButton
            icon="person-circle-outline"
            label={t('profile.title')}
            onPress={() => router.push('/profile')}
          />
        </>
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <View style={{ gap: space.xs }}>
        <TodayCard />
        {parishes.length > 0 && <ParishSwitcher />}
      </View>
      {parishes.length === 0 ? (
        <>
          <UnreadMessages />
          <FindYourParish />
          <HolyDayNotices parishes={parishes} />
          <NearbyLink />
          <SaintOfTheDay />
          <DevotionalTeaser />
        </>
      ) : (
        <>
          <ComingUp parishes={parishes}>
            {onlyParish && <FavoriteActions parishId={onlyParish.id} />}
            <UnreadMessages />
          </ComingUp>
          {parishes.map((parish) => (
            <LatestBulletin key={parish.id} parish={parish} isAmongSeveral={!onlyParish} />
          ))}
          <SaintOfTheDay />
          <DevotionalTeaser />
          <NearbyLink />
          <YourParishes parishes={parishes} />
        </>
      )}
    </Screen>
  );
}

function UnreadMessages() {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useUnreadCount();

  if (count === 0) return null;

  return (
    <Row
      icon="mail-unread-outline"
      title={t('messages.unreadCount', { count })}
      onPress={() => router.navigate('/messages')}
    />
  );
}
