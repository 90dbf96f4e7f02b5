import type { CalendarSource } from '@parish/phone/src/device/calendar-source';

export const failingCalendarSource: CalendarSource = {
  day() {
    throw new Error('The calendar file could not be read');
  },
};
