import { channels, type SentMessage } from '@parish/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryFallback } from '../../../ui/query-fallback';
import { Ruled } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { MessageText } from '../../messages/message-text';
import { SendingStatus } from './sending-status';
import { TallyText } from './tally-text';
import { useSentMessage } from './use-sent-messages';

export function SentMessageScreen() {
  const { t } = useTranslation();
  const { parishId, id } = useLocalSearchParams<{ parishId: string; id: string }>();
  const query = useSentMessage(parishId, id);

  return (
    <Screen
      title={t('staffMessages.sentDetailTitle')}
      hasSavedContent={query.data !== undefined}
      onRefresh={query.refetch}
    >
      {query.data ? <Report message={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

function Report({ message }: { message: SentMessage }) {
  const { t } = useTranslation();
  const { sentBy, byLeader, read, recipients, deliveries } = message;
  const alsoTo = [
    ...message.alsoTo.map(({ groupName }) => groupName ?? t('staffMessages.wholeParish')),
    ...message.otherParishes,
  ];

  return (
    <>
      <SendingStatus message={message} />
      <MessageText message={message} />
      <Text variant="caption" tone="faded">
        {t(byLeader ? 'staff.sentByLeader' : 'staffMessages.sentBy', { name: sentBy })}
      </Text>
      {alsoTo.length > 0 && (
        <Text variant="caption" tone="faded">
          {t('staffReports.alsoTo', { names: alsoTo.join(', ') })}
        </Text>
      )}
      <Section title={t('staffMessages.delivery')}>
        {recipients > 0 && (
          <Line title={t('staffMessages.inApp')}>
            <Text variant="caption" tone="faded">
              {t('staffMessages.readBy', { read, recipients })}
            </Text>
          </Line>
        )}
        {channels.map((channel) => (
          <Line key={channel} title={t(`channels.${channel}`)}>
            <TallyText tally={deliveries[channel]} />
          </Line>
        ))}
      </Section>
    </>
  );
}

function Line({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Ruled>
      <View accessible style={{ paddingVertical: space.s }}>
        <Text variant="strong">{title}</Text>
        {children}
      </View>
    </Ruled>
  );
}
