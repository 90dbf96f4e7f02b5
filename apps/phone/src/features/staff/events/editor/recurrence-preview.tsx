import type { Recurrence } from '@parish/contract';
import { useNextStarts } from '@parish/editing';
import { describeRecurrence } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../../../data/use-services';
import { useFormat } from '../../../../i18n/use-format';
import { useLanguage } from '../../../../i18n/use-language';
import { ErrorNotice } from '../../../../ui/error-notice';
import { Section } from '../../../../ui/section';
import { LiveText } from '../../../../ui/live-text';
import { Text } from '../../../../ui/text';
import { space, useTheme } from '../../../../ui/theme';

interface Props {
  parishId: string;
  start: string;
  recurrence: Recurrence;
  season: string | null;
}

/** The recurrence in words, and the dates that the server makes of it. */
export function RecurrencePreview({ parishId, start, recurrence, season }: Props) {
  const { t } = useTranslation();
  const { api } = useServices();
  const theme = useTheme();
  const format = useFormat();
  const language = useLanguage();
  const { data, error, isLoading, isPlaceholderData } = useNextStarts(
    api,
    parishId,
    start,
    recurrence,
    season,
  );

  return (
    <>
      <View style={[styles.box, { backgroundColor: theme.raised, borderColor: theme.accent }]}>
        <LiveText variant="title">{describeRecurrence(recurrence, start, language)}</LiveText>
        {recurrence.kind === 'custom' && (
          <Text variant="caption" tone="faded" selectable>
            {`${recurrence.rrule}\n${t('staffEvents.customHint')}`}
          </Text>
        )}
        {isLoading && <ActivityIndicator aria-label={t('common.loading')} color={theme.accent} />}
        {data && (
          <Section title={t('staffEvents.nextDates')}>
            {data.starts.map((each) => (
              <Text key={each} tone={isPlaceholderData ? 'faded' : 'ink'}>
                {format.date(each.slice(0, 10), 'full')}
                {recurrence.kind === 'custom' && `, ${format.time(each)}`}
              </Text>
            ))}
            {data.starts.length === 0 && <Text>{t('staffEvents.noDatesLeft')}</Text>}
          </Section>
        )}
      </View>
      <ErrorNotice error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.s, borderLeftWidth: space.xs, padding: space.m },
});
