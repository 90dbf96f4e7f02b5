import { addMinutes, minutesBetween } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { EventDraft } from './event-draft';
import { faultOfWhen, type When } from './event-form';
import { movedRecurrence } from './repeat-choices';

/** An event's start and end, as the separate dates and times that an editor shows. */
export function useWhenField(control: Control<EventDraft>) {
  const { field } = useController({ control, name: 'when' });
  const { field: recurrence } = useController({ control, name: 'recurrence' });

  const { allDay, start, end } = field.value;
  const [startDate, startTime] = [start.slice(0, 10), start.slice(11)];
  const [endDate, endTime] = [end.slice(0, 10), end.slice(11)];

  // Shown unasked, the end date is taken for a series' last date. Once edited it stays, since a
  // date that is being typed may pass through the start date.
  const [wantsEndDate, setWantsEndDate] = useState(false);

  const change = (changes: Partial<When>) => field.onChange({ ...field.value, ...changes });

  /** The event keeps its length. */
  function moveTo(moved: string) {
    change({ start: moved, end: addMinutes(moved, minutesBetween(start, end)) });
    recurrence.onChange(movedRecurrence(recurrence.value, start, moved));
  }

  function setEndDate(date: string) {
    setWantsEndDate(true);
    change({ end: `${date}T${endTime}` });
  }

  function setEndsLater(endsLater: boolean) {
    setWantsEndDate(endsLater);
    change({ end: `${addDays(startDate, endsLater ? 1 : 0)}T${endTime}` });
  }

  return {
    allDay,
    startDate,
    startTime,
    endDate,
    endTime,
    endsLater: wantsEndDate || endDate !== startDate,
    repeats: recurrence.value.kind !== 'once',
    fault: faultOfWhen(field.value),
    setAllDay: (isOn: boolean) => change({ allDay: isOn }),
    setStartDate: (date: string) => moveTo(`${date}T${startTime}`),
    setStartTime: (time: string) => moveTo(`${startDate}T${time}`),
    setEndTime: (time: string) => change({ end: `${endDate}T${time}` }),
    setEndDate,
    setEndsLater,
  };
}
