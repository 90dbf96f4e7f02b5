import type {
  DayCheck,
  EndingCheck,
  ParishSummary,
  ScheduleCheck,
  UnconfirmedCheck,
} from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../data/use-services';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { Ruled } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { useEventWords } from '../events/use-event-words';
import { AnswerButton } from './answer-button';

interface Props<Check> {
  parish: ParishSummary;
  check: Check;
}

export function CheckEntry({ parish, check }: Props<ScheduleCheck>) {
  if (check.kind === 'seriesEnding') return <EndingEntry parish={parish} check={check} />;
  if (check.kind === 'unconfirmed') return <UnconfirmedEntry parish={parish} check={check} />;

  return <DayEntry parish={parish} check={check} />;
}

function DayEntry({ parish, check: { date, name, newTimes } }: Props<DayCheck>) {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();

  return (
    <Entry
      rubric={format.date(date, 'day')}
      title={name}
      detail={t(newTimes ? 'staffChecks.newTimes' : 'staffChecks.dayUnconfirmed')}
    >
      <Button
        variant="outlined"
        label={t('staffChecks.setTimes')}
        spokenLabel={`${t('staffChecks.setTimes')}: ${name}`}
        onPress={() => router.push(`/staff/${parish.id}/days/${date}`)}
      />
    </Entry>
  );
}

function EndingEntry({ parish, check: { event, lastDate } }: Props<EndingCheck>) {
  const { t } = useTranslation();
  const { api } = useServices();
  const format = useFormat();
  const words = useEventWords(parish);
  const ending = t('staffChecks.endingDetail', { date: format.date(lastDate, 'day') });

  return (
    <Entry
      rubric={t('staffChecks.endingTitle')}
      title={event.title}
      detail={`${dotted(words.times(event), words.place(event))}\n${ending}`}
    >
      <AnswerButton
        variant="outlined"
        label={t('staffChecks.extend')}
        spokenLabel={`${t('staffChecks.extend')}: ${event.title}`}
        parishId={parish.id}
        send={() => api.extendSeries(event)}
        done={t('staffChecks.extended')}
      />
      <AnswerButton
        variant="plain"
        label={t('staffChecks.letEnd')}
        spokenLabel={`${t('staffChecks.letEnd')}: ${event.title}`}
        parishId={parish.id}
        send={() => api.confirmEnding(event.id, lastDate)}
        done={t('staffChecks.willEnd')}
      />
    </Entry>
  );
}

function UnconfirmedEntry({ parish, check: { confirmedOn } }: Props<UnconfirmedCheck>) {
  const { t } = useTranslation();
  const { api } = useServices();
  const format = useFormat();
  const router = useRouter();
  const detail = confirmedOn
    ? t('staffChecks.lastConfirmed', { date: format.date(confirmedOn, 'shortDate') })
    : t('staffChecks.neverConfirmed');

  return (
    <Entry
      rubric={t('staffChecks.timesTitle')}
      title={t('staffChecks.timesQuestion')}
      detail={detail}
    >
      <AnswerButton
        variant="outlined"
        label={t('staffChecks.confirmTimes')}
        parishId={parish.id}
        send={() => api.confirmTimes(parish.id)}
        done={t('staffChecks.timesConfirmed')}
      />
      <Button
        variant="plain"
        label={t('staffChecks.reviewTimes')}
        onPress={() => router.push(`/staff/${parish.id}/events`)}
      />
    </Entry>
  );
}

interface EntryProps {
  rubric: string;
  title: string;
  detail: string;
  children: ReactNode;
}

function Entry({ rubric, title, detail, children }: EntryProps) {
  return (
    <Ruled>
      <Section title={rubric}>
        <Text variant="title">{title}</Text>
        <Text tone="faded">{detail}</Text>
        <View style={{ gap: space.xs, paddingVertical: space.m }}>{children}</View>
      </Section>
    </Ruled>
  );
}
