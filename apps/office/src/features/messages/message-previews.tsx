import { Paper, Stack, Text } from '@mantine/core';
import type { Audience, Channel, Group, Reach } from '@parish/contract';
import { useReach } from '@parish/editing';
import { pushPreview, smsPreview } from '@parish/presentation';
import type { ReactNode } from 'react';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { ErrorText } from '../../ui/error-text';
import { formatCount } from '../../ui/numbers';
import { Section } from '../../ui/section';
import { channelNames } from './channel-names';

interface MessagePreviewsProps {
  /** Undefined for the whole parish. */
  group: Group | undefined;
  alsoTo?: Audience[];
  title: string;
  body: string;
}

export function MessagePreviews({ group, alsoTo, title, body }: MessagePreviewsProps) {
  const { api } = useServices();
  const { parish } = useGrant();
  const { data: reach, error } = useReach(api, parish.id, { groupId: group?.id, alsoTo });

  const words = { title, body, parishName: parish.name, groupName: group?.name };
  const push = pushPreview(words);
  const sms = smsPreview(words, 'en', window.location.origin);

  return (
    <Stack>
      <Text role="status" ff="heading" fz="xl">
        {reach ? `This goes to ${people(reach.people)}` : 'How it will look'}
      </Text>
      <ErrorText error={error} />

      <Sample channel="push" reach={reach}>
        <Text size="sm" fw={600}>
          {push.title}
        </Text>
        <Text size="sm" lineClamp={4}>
          {push.body}
        </Text>
      </Sample>

      <Sample channel="email" reach={reach}>
        <Text size="sm" c="dimmed">
          {parish.name}
        </Text>
        <Text fw={600} mb="xs">
          {title}
        </Text>
        <Text>{body}</Text>
      </Sample>

      <Sample channel="sms" reach={reach}>
        <Text size="sm">{sms.text}</Text>
        {sms.withoutApp && (
          <>
            <Text size="sm" c="dimmed" mt="xs">
              For someone without the app
            </Text>
            <Text size="sm">{sms.withoutApp}</Text>
          </>
        )}
        <Text size="sm" c="dimmed" mt="xs">
          Each is billed as {sms.segments === 1 ? 'one text' : `${sms.segments} texts`}
        </Text>
      </Sample>
    </Stack>
  );
}

interface SampleProps {
  channel: Channel;
  reach: Reach | undefined;
  children: ReactNode;
}

function Sample({ channel, reach, children }: SampleProps) {
  return (
    <Section
      title={channelNames[channel]}
      actions={
        reach && (
          <Text size="sm" c="dimmed">
            {people(reach[channel])}
          </Text>
        )
      }
    >
      <Paper withBorder p="sm" bg="var(--raised)" style={{ whiteSpace: 'pre-wrap' }}>
        {children}
      </Paper>
    </Section>
  );
}

function people(count: number): string {
  return count === 1 ? '1 person' : `${formatCount(count)} people`;
}
