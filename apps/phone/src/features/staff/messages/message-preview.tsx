import type {
  BilledText,
  Channel,
  Group,
  NewMessage,
  ParishSummary,
  Reach,
  TextPreview,
} from '@parish/contract';
import { costlyCharactersOf, useMessagePreview, useReach } from '@parish/editing';
import { dotted } from '@parish/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../data/use-services';
import { useLanguage } from '../../../i18n/use-language';
import { QueryFallback } from '../../../ui/query-fallback';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { radius, space, useTheme } from '../../../ui/theme';
import { EmailSample } from './email-sample';

interface Props {
  parish: ParishSummary;
  /** Undefined for the whole parish. */
  group: Group | undefined;
  furtherNames: string[];
  message: NewMessage;
}

export function MessagePreview({ parish, group, furtherNames, message }: Props) {
  const { t } = useTranslation();
  const { api } = useServices();
  const language = useLanguage();

  const { groupId, title, body, flyer } = message;
  const preview = useMessagePreview(api, parish.id, { groupId, title, body, flyer, language });
  const { push, sms, email } = preview.data ?? {};

  const reachQuery = useReach(api, parish.id, message);
  const reach = reachQuery.data;

  return (
    <>
      <View>
        <Text role="heading" variant="display">
          {group?.name ?? t('staffMessages.wholeParish')}
        </Text>
        {furtherNames.map((name) => (
          <Text key={name} variant="strong">
            {`+ ${name}`}
          </Text>
        ))}
        {reach ? (
          <Text tone="faded">{t('staffMessages.totalReach', { count: reach.people })}</Text>
        ) : (
          <QueryFallback query={reachQuery} />
        )}
      </View>
      {reach && !preview.data && <QueryFallback query={preview} />}
      {push && (
        <Sample channel="push" reach={reach}>
          <View style={styles.words}>
            <Text variant="label">{push.title}</Text>
            <Text variant="caption" numberOfLines={4}>
              {push.body}
            </Text>
          </View>
        </Sample>
      )}
      {sms && (
        <Sample channel="sms" reach={reach}>
          <Texts sms={sms} />
        </Sample>
      )}
      {email && (
        <Sample channel="email" reach={reach}>
          <EmailSample email={email} parishName={parish.name} groupName={group?.name} body={body} />
        </Sample>
      )}
    </>
  );
}

function Texts({ sms }: { sms: TextPreview }) {
  const { t } = useTranslation();
  const characters = costlyCharactersOf(sms);

  return (
    <View style={styles.words}>
      <TextWithCost {...sms.withApp} />
      {sms.withoutApp && (
        <>
          <Text variant="label" style={styles.apart}>
            {t('channels.smsWithoutApp')}
          </Text>
          <TextWithCost {...sms.withoutApp} />
        </>
      )}
      {characters !== '' && (
        <Text variant="caption" tone="faded" style={styles.apart}>
          {t('channels.costlyCharacters', { characters })}
        </Text>
      )}
    </View>
  );
}

function TextWithCost({ body, segments }: BilledText) {
  const { t } = useTranslation();

  return (
    <>
      <Text variant="caption">{body}</Text>
      <Text variant="label" tone="faded">
        {t('staffMessages.segments', { count: segments })}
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
  const { t } = useTranslation();
  const theme = useTheme();
  const people = reach && t('staffMessages.people', { count: reach[channel] });

  return (
    <Section title={dotted(t(`channels.${channel}`), people)}>
      <View style={[styles.sample, { backgroundColor: theme.raised, borderColor: theme.hairline }]}>
        {children}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  sample: { borderWidth: 1, borderRadius: radius, overflow: 'hidden' },
  words: { gap: space.xs, padding: space.m },
  apart: { marginTop: space.m },
});
