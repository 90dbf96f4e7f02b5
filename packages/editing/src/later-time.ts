import { wallTimeAt } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';

interface Options {
  /** A time on the parish's clock, perhaps half typed. Null means now. */
  value: string | null;
  onChange: (value: string | null) => void;
  now: Date;
  timezone: string;
}

/** The behaviour of a field that puts something off until a date and a time. */
export function laterTimeField({ value, onChange, now, timezone }: Options) {
  const parishNow = wallTimeAt(now, timezone);
  const today = parishNow.slice(0, 10);
  const [date = '', time = ''] = value?.split('T') ?? [];

  return {
    today,
    date,
    time,
    isOn: value !== null,
    hasPassed: date !== '' && time !== '' && `${date}T${time}` < parishNow,
    setIsOn: (isOn: boolean) => onChange(isOn ? `${addDays(today, 1)}T09:00` : null),
    setDate: (chosen: string) => onChange(`${chosen}T${time}`),
    setTime: (chosen: string) => onChange(`${date}T${chosen}`),
  };
}
