import type { ParishSummary } from '@parish/contract';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../data/current-time';
import { useServices } from '../../data/use-services';
import { useFormat } from '../../i18n/use-format';
import { useLanguage } from '../../i18n/use-language';
import { Callout } from '../../ui/callout';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { holyDaysAmong, observanceKey, type HolyDay } from '../liturgy/holy-days';
import { phonesCalendar } from '../liturgy/phones-calendar';
import { useReminderChoices } from '../reminders/use-reminder-choices';
import { HolyDayMasses } from './holy-day-masses';

const daysAhead = 6;

interface Props {
  parishes: ParishSummary[];
}

export function useComingHolyDays(parishes: ParishSummary[]) {
  const today = useToday();
  const calendar = phonesCalendar(useServices().device.calendarSource, useLanguage());
  const week = datesBetween(today, addDays(today, daysAhead));

  return holyDaysAmong(week, parishes, calendar);
}

export function HolyDayNotices({ parishes }: Props) {
  return useComingHolyDays(parishes).map((holyDay) => (
    <HolyDayNotice key={holyDay.day.date} {...holyDay} parishes={parishes} />
  ));
}

function HolyDayNotice({ day, regions, parishes }: HolyDay & Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const isReminded = useReminderChoices().holyDays;
  const keepingIt = parishes.filter(({ calendarRegion }) => regions.includes(calendarRegion));

  return (
    <Callout>
      <View>
        <Text role="heading" variant="title">
          {t('home.holyDay.heading', {
            day: format.nearDay(day.date),
            title: day.celebrations[0].title,
          })}
        </Text>
        <Text variant="label" tone="accent">
          {dotted(t(observanceKey(day)), keepingIt.length > 0 && t('home.holyDay.massTimes'))}
        </Text>
      </View>
      {keepingIt.map((parish) => (
        <View key={parish.id}>
          {parishes.length > 1 && <Text variant="strong">{parish.name}</Text>}
          <HolyDayMasses day={day} parish={parish} />
        </View>
      ))}
      {!isReminded && (
        <TextLink label={t('reminders.ofHolyDays')} onPress={() => router.push('/reminders')} />
      )}
    </Callout>
  );
}
