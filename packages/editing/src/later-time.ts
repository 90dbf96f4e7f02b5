import { WallTime, wallTimeAt } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';

interface Options {
  /** A time on the parish's clock, perhaps half typed. Null means now. */
  value: string | null;
  onChange: (value: string | null) => void;
  now: Date;
  timezone: string;
}

/** False for now, and for a time that is only half typed. */
export function hasTimePassed(value: string | null, now: Date, timezone: string): boolean {
  const time = WallTime.safeParse(value);

  return time.success && time.data < wallTimeAt(now, timezone);
}

/** The behaviour of a field that puts something off until a date and a time. */
export function laterTimeField({ value, onChange, now, timezone }: Options) {
  const today = wallTimeAt(now, timezone).slice(0, 10);
  const [date = '', time = ''] = value?.split('T') ?? [];

  return {
    today,
    date,
    time,
    isOn: value !== null,
    hasPassed: hasTimePassed(value, now, timezone),
    setIsOn: (isOn: boolean) => onChange(isOn ? `${addDays(today, 1)}T09:00` : null),
    setDate: (chosen: string) => onChange(`${chosen}T${time}`),
    setTime: (chosen: string) => onChange(`${date}T${chosen}`),
  };
}
