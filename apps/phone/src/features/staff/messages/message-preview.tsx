import type { Channel, Group, NewMessage, ParishSummary, Reach } from '@parish/contract';
import { useReach } from '@parish/editing';
import { dotted, pushPreview, smsPreview } from '@parish/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../data/use-services';
import { useLanguage } from '../../../i18n/use-language';
import { QueryFallback } from '../../../ui/query-fallback';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { radius, space, useTheme } from '../../../ui/theme';

interface Props {
  parish: ParishSummary;
  /** Undefined for the whole parish. */
  group: Group | undefined;
  message: NewMessage;
}

export function MessagePreview({ parish, group, message }: Props) {
  const { t } = useTranslation();
  const { api, device } = useServices();
  const words = { ...message, parishName: parish.name, groupName: group?.name };
  const push = pushPreview(words);
  const sms = smsPreview(words, useLanguage(), device.apiUrl);

  const reachQuery = useReach(api, parish.id, message);
  const reach = reachQuery.data;

  return (
    <>
      <View>
        <Text role="heading" variant="display">
          {group?.name ?? t('staffMessages.wholeParish')}
        </Text>
        {reach ? (
          <Text tone="faded">{t('staffMessages.totalReach', { count: reach.people })}</Text>
        ) : (
          <QueryFallback query={reachQuery} />
        )}
      </View>
      <Sample channel="push" reach={reach}>
        <Text variant="label">{push.title}</Text>
        <Text variant="caption" numberOfLines={4}>
          {push.body}
        </Text>
      </Sample>
      <Sample channel="email" reach={reach}>
        <Text variant="caption" tone="faded">
          {parish.name}
        </Text>
        <Text variant="strong">{message.title}</Text>
        <Text>{message.body}</Text>
      </Sample>
      <Sample channel="sms" reach={reach}>
        <Text variant="caption">{sms.text}</Text>
        {sms.withoutApp !== undefined && (
          <>
            <Text variant="label" tone="faded">
              {t('channels.smsWithoutApp')}
            </Text>
            <Text variant="caption">{sms.withoutApp}</Text>
          </>
        )}
        <Text variant="label" tone="faded">
          {t('staffMessages.segments', { count: sms.segments })}
        </Text>
      </Sample>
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
  sample: { gap: space.xs, borderWidth: 1, borderRadius: radius, padding: space.m },
});
