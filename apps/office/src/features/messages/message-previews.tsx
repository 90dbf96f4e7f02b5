import { Box, Divider, Paper, Stack, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import {
  limits,
  type Audience,
  type BilledText,
  type Channel,
  type Group,
  type Reach,
  type TextPreview,
} from '@parish/contract';
import { costlyCharactersOf, useMessagePreview, useReach } from '@parish/editing';
import { clip } from '@parish/presentation';
import type { ReactNode } from 'react';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { ErrorText } from '../../ui/error-text';
import { formatCount } from '../../ui/numbers';
import { Section } from '../../ui/section';
import { channelNames } from './channel-names';
import { EmailFrame } from './email-frame';

interface MessagePreviewsProps {
  /** Undefined for the whole parish. */
  group: Group | undefined;
  alsoTo?: Audience[];
  title: string;
  body: string;
  flyer: string[];
}

const typingPauseMs = 400;

export function MessagePreviews({ group, alsoTo, title, body, flyer }: MessagePreviewsProps) {
  const { api } = useServices();
  const { parish } = useGrant();
  const { data: reach, error } = useReach(api, parish.id, { groupId: group?.id, alsoTo });

  // The form reports a text that is too long. Meanwhile the preview shows what fits.
  const [debouncedTitle] = useDebouncedValue(clip(title, limits.titleLength), typingPauseMs);
  const [debouncedBody] = useDebouncedValue(clip(body, limits.messageLength), typingPauseMs);
  const preview = useMessagePreview(api, parish.id, {
    groupId: group?.id,
    title: debouncedTitle,
    body: debouncedBody,
    flyer,
    language: 'en',
  });
  const { push, sms, email } = preview.data ?? {};

  return (
    <Stack>
      <Text role="status" ff="heading" fz="xl">
        {reach ? `This goes to ${people(reach.people)}` : 'How it will look'}
      </Text>
      <ErrorText error={error ?? preview.error} />

      {push && (
        <Sample channel="push" reach={reach}>
          <Box p="sm">
            <Text size="sm" fw={600}>
              {push.title}
            </Text>
            <Text size="sm" lineClamp={4}>
              {push.body}
            </Text>
          </Box>
        </Sample>
      )}

      {sms && (
        <Sample channel="sms" reach={reach}>
          <Texts sms={sms} />
        </Sample>
      )}

      {email && (
        <Sample channel="email" reach={reach}>
          <Box p="sm">
            <Text size="sm" c="dimmed">
              From: {email.fromName}
            </Text>
            <Text fw={600}>{email.subject}</Text>
          </Box>
          <Divider />
          <EmailFrame html={email.html} />
        </Sample>
      )}
    </Stack>
  );
}

function Texts({ sms }: { sms: TextPreview }) {
  const characters = costlyCharactersOf(sms);

  return (
    <Stack p="sm" gap={4}>
      <TextWithCost {...sms.withApp} />
      {sms.withoutApp && (
        <>
          <Text size="sm" fw={600} mt="sm">
            For someone without the app
          </Text>
          <TextWithCost {...sms.withoutApp} />
        </>
      )}
      {characters && (
        <Text size="sm" c="dimmed" mt="sm">
          Carriers charge more for a text that has any of these: {characters}
        </Text>
      )}
    </Stack>
  );
}

function TextWithCost({ body, segments }: BilledText) {
  return (
    <>
      <Text size="sm">{body}</Text>
      <Text size="sm" c="dimmed">
        Each is billed as {segments === 1 ? 'one text' : `${segments} texts`}
      </Text>
    </>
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
      <Paper withBorder bg="var(--raised)" style={{ whiteSpace: 'pre-wrap', overflow: 'hidden' }}>
        {children}
      </Paper>
    </Section>
  );
}

function people(count: number): string {
  return count === 1 ? '1 person' : `${formatCount(count)} people`;
}
