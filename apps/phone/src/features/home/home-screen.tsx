import type { ParishSummary } from '@parish/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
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

export function HomeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const queryClient = useQueryClient();
  const parishes = useShownParishes();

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
      <View>
        <TodayCard />
        <UnreadMessages />
      </View>
      {parishes.length === 0 ? (
        <>
          <FindYourParish />
          <HolyDayNotices parishes={parishes} />
          <NearbyLink />
          <SaintOfTheDay />
          <DevotionalTeaser />
        </>
      ) : (
        <>
          <ParishSwitcher />
          <ComingUp parishes={parishes} />
          <NearbyLink />
          <SaintOfTheDay />
          <DevotionalTeaser />
          {parishes.map((parish) => (
            <LatestBulletin key={parish.id} parish={parish} isAmongSeveral={parishes.length > 1} />
          ))}
          <ParishLinks parishes={parishes} />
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

function ParishLinks({ parishes }: { parishes: ParishSummary[] }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Section title={t('home.yourParishes', { count: parishes.length })}>
      {parishes.map((parish) => (
        <Row
          key={parish.id}
          title={parish.name}
          detail={t('home.parishDetails')}
          onPress={() => router.push(`/parishes/${parish.id}`)}
        />
      ))}
    </Section>
  );
}
