import { dotted, placeOf } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Chips } from '../../ui/chip';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useUser } from '../account/use-user';
import { useSelectedParish } from '../favorites/use-favorites';
import { useParish } from '../parishes/use-parish';
import { ChecksRow } from './checks/checks-row';
import { useStaffGroups } from './groups/use-staff-groups';
import { StaffOnlyScreen } from './staff-only-screen';

export function StaffConsoleScreen() {
  const { t } = useTranslation();
  const grants = useUser()?.grants ?? [];
  const [chosenId, setChosenId] = useState(useSelectedParish()?.id);
  const grant = grants.find(({ parish }) => parish.id === chosenId) ?? grants[0];

  if (!grant) return <StaffOnlyScreen />;

  return (
    <Screen title={t('staff.title')}>
      {grants.length > 1 && (
        <Chips role="tablist">
          {grants.map(({ parish }) => (
            <Chip
              key={parish.id}
              role="tab"
              label={parish.name}
              selected={parish.id === grant.parish.id}
              onPress={() => setChosenId(parish.id)}
            />
          ))}
        </Chips>
      )}
      <View>
        <Text role="heading" variant="display">
          {grant.parish.name}
        </Text>
        <Text tone="faded">{dotted(placeOf(grant.parish), t(`staff.roles.${grant.role}`))}</Text>
      </View>
      <ClosedNotice parishId={grant.parish.id} />
      <Tasks parishId={grant.parish.id} />
    </Screen>
  );
}

function ClosedNotice({ parishId }: { parishId: string }) {
  const { t } = useTranslation();
  const parish = useParish(parishId).data;

  if (!parish?.closedAt) return null;

  return (
    <Notice icon="alert-circle-outline" tone="danger">
      {t('parishes.closedForStaff')}
    </Notice>
  );
}

function Tasks({ parishId }: { parishId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const groups = useStaffGroups(parishId).data?.groups.filter(({ archived }) => !archived) ?? [];
  const requests = groups.reduce((sum, { requestCount }) => sum + requestCount, 0);

  return (
    <View>
      <Row
        icon="create-outline"
        title={t('staffMessages.compose')}
        detail={t('staff.composeDetail')}
        onPress={() => router.push(`/staff/${parishId}/messages/new`)}
      />
      <Row
        icon="paper-plane-outline"
        title={t('staffMessages.sentTitle')}
        detail={t('staff.sentDetail')}
        onPress={() => router.push(`/staff/${parishId}/messages`)}
      />
      <Row
        icon="newspaper-outline"
        title={t('bulletins.title')}
        detail={t('staffBulletins.consoleDetail')}
        onPress={() => router.push(`/staff/${parishId}/bulletins`)}
      />
      <Row
        icon="calendar-outline"
        title={t('staffEvents.consoleTitle')}
        detail={t('staffEvents.consoleDetail')}
        onPress={() => router.push(`/staff/${parishId}/events`)}
      />
      <Row
        icon="star-outline"
        title={t('staffDays.title')}
        detail={t('staffDays.consoleDetail')}
        onPress={() => router.push(`/staff/${parishId}/days`)}
      />
      <ChecksRow parishId={parishId} />
      <Row
        icon="people-outline"
        title={t('groups.title')}
        detail={
          requests > 0
            ? t('staffGroups.requestCount', { count: requests })
            : t('staff.groupsDetail')
        }
        onPress={() => router.push(`/staff/${parishId}/groups`)}
      />
    </View>
  );
}
