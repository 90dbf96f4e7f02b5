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
import { useSelectedParish } from '../favorites/use-favorites';
import { useParish } from '../parishes/use-parish';
import { ChecksRow } from './checks/checks-row';
import { LedGroups } from './groups/led-groups';
import { useStaffGroups } from './groups/use-staff-groups';
import { StaffOnlyScreen } from './staff-only-screen';
import { useParishRoles } from './use-staff-parish';

export function StaffConsoleScreen() {
  const { t } = useTranslation();
  const grants = useParishRoles();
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
      {grant.role === 'leader' ? (
        <LeaderTasks parishId={grant.parish.id} />
      ) : (
        <StaffTasks parishId={grant.parish.id} />
      )}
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

function LeaderTasks({ parishId }: { parishId: string }) {
  const { t } = useTranslation();

  return (
    <View>
      <MessageRows parishId={parishId} composeDetail={t('staff.leaderComposeDetail')} />
      <LedGroups parishId={parishId} />
    </View>
  );
}

function StaffTasks({ parishId }: { parishId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const groups = useStaffGroups(parishId).data?.groups.filter(({ archived }) => !archived) ?? [];
  const requests = groups.reduce((sum, { requestCount }) => sum + requestCount, 0);

  return (
    <View>
      <MessageRows parishId={parishId} composeDetail={t('staff.composeDetail')} />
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

function MessageRows({ parishId, composeDetail }: { parishId: string; composeDetail: string }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <>
      <Row
        icon="create-outline"
        title={t('staffMessages.compose')}
        detail={composeDetail}
        onPress={() => router.push(`/staff/${parishId}/messages/new`)}
      />
      <Row
        icon="paper-plane-outline"
        title={t('staffMessages.sentTitle')}
        detail={t('staff.sentDetail')}
        onPress={() => router.push(`/staff/${parishId}/messages`)}
      />
    </>
  );
}
