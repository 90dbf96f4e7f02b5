import type { ParishSummary, SpecialDay } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { DateField } from '../../../ui/picker-fields';
import { QueryFallback } from '../../../ui/query-fallback';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { useParishToday } from '../events/use-parish-today';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useStaffParish } from '../use-staff-parish';
import { useSpecialDays } from './queries';

const icons = {
  closed: 'snow-outline',
  confirmed: 'checkmark-circle',
  toPlan: 'calendar-outline',
} as const;

export function SpecialDaysScreen() {
  const parish = useStaffParish();

  return parish ? <SpecialDays parish={parish} /> : <StaffOnlyScreen />;
}

function SpecialDays({ parish }: { parish: ParishSummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const today = useParishToday(parish);
  const query = useSpecialDays(parish.id);

  const open = (date: string) => router.push(`/staff/${parish.id}/days/${date}`);

  function datesOf({ firstDate, date }: SpecialDay) {
    const last = format.date(date, 'shortDate');

    return firstDate === date ? last : `${format.date(firstDate, 'shortMonthAndDay')} – ${last}`;
  }

  return (
    <Screen title={t('staffDays.title')} onRefresh={query.refetch}>
      <DateField label={t('staffDays.anyDay')} value={today} onChange={open} />
      <Section title={t('staffDays.yearAhead')}>
        {!query.data && <QueryFallback query={query} />}
        {query.data?.days.map((day) => (
          <Row
            key={day.date}
            icon={icons[statusOf(day)]}
            title={day.name ?? format.date(day.date, 'day')}
            detail={dotted(datesOf(day), t(`staffDays.status.${statusOf(day)}`))}
            onPress={() => open(day.date)}
          />
        ))}
      </Section>
    </Screen>
  );
}

function statusOf({ closed, confirmed }: SpecialDay) {
  if (closed) return 'closed';

  return confirmed ? 'confirmed' : 'toPlan';
}
