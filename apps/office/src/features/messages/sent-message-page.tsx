import { Text } from '@mantine/core';
import type { SentMessage } from '@parish/contract';
import { totalTally } from '@parish/editing';
import { useParams } from 'react-router';
import { useGrant } from '../../data/use-grant';
import { Page } from '../../ui/page';
import { ParishTime } from '../../ui/parish-time';
import { QueryState } from '../../ui/query-state';
import { Section } from '../../ui/section';
import { ChannelCounts } from './report/channel-counts';
import { MissedSection } from './report/missed-section';
import { StatusPanel } from './report/status-panel';
import { useReport } from './report/use-report';
import { audienceWords } from './report/words';
import { senderOf } from './sender-of';
import { SentFlyer } from './sent-flyer';

export function SentMessagePage() {
  const { parish } = useGrant();
  const { messageId = '' } = useParams();
  const query = useReport(parish.id, messageId);

  return <QueryState query={query}>{(message) => <Report message={message} />}</QueryState>;
}

function Report({ message }: { message: SentMessage }) {
  const byline = (
    <>
      {audienceWords(message)} · by {senderOf(message)} on <ParishTime instant={message.sentAt} />
    </>
  );

  return (
    <Page title={message.title} description={byline} back={{ to: '..', label: 'Messages' }}>
      <StatusPanel message={message} />
      {totalTally(message).failed > 0 && <MissedSection message={message} />}

      <Section title="What it said">
        <Text ff="heading" size="lg" maw="42rem" style={{ whiteSpace: 'pre-wrap' }}>
          {message.isBulletin ? 'The edition’s opening, with a link to the rest.' : message.body}
        </Text>
        <SentFlyer pages={message.flyer} />
      </Section>

      <ChannelCounts message={message} />
    </Page>
  );
}
