import type { ParishSummary } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Chips } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import { space } from '../../../ui/theme';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useStaffParish } from '../use-staff-parish';
import { ComingList } from './coming-list';
import { SeriesList } from './series-list';
import { WaitingIntentions } from './waiting-intentions';

const tabs = ['coming', 'series'] as const;

export function StaffEventsScreen() {
  const parish = useStaffParish();

  return parish ? <StaffEvents parish={parish} /> : <StaffOnlyScreen />;
}

function StaffEvents({ parish }: { parish: ParishSummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  const [shown, setShown] = useState<(typeof tabs)[number]>('coming');
  const List = shown === 'coming' ? ComingList : SeriesList;

  return (
    <List
      parish={parish}
      actions={
        <IconButton
          icon="add"
          label={t('staffEvents.new')}
          onPress={() => router.push(`/staff/${parish.id}/events/new`)}
        />
      }
      header={
        <View style={{ gap: space.m }}>
          <WaitingIntentions parishId={parish.id} />
          <Chips role="tablist">
            {tabs.map((tab) => (
              <Chip
                key={tab}
                role="tab"
                label={t(`staffEvents.${tab}Tab`)}
                selected={tab === shown}
                onPress={() => setShown(tab)}
              />
            ))}
          </Chips>
        </View>
      }
    />
  );
}
