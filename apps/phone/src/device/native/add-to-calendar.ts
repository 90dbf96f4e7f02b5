import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEntry } from '../device';

export async function addToCalendar({ start, end, ...details }: CalendarEntry): Promise<void> {
  // Android and later iPhones show the sheet with no permission. After a refusal it rejects.
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) {
    await requestCalendarPermissionsAsync();
  }

  await createEventInCalendarAsync({ ...details, startDate: start, endDate: end });
}
