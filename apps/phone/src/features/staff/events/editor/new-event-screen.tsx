import { EventSuggestion } from '@parish/contract';
import { useLocalSearchParams } from 'expo-router';
import { StaffOnlyScreen } from '../../staff-only-screen';
import { useStaffParish } from '../../use-staff-parish';
import { EventEditor } from './event-editor';

export function NewEventScreen() {
  const parish = useStaffParish();
  const suggestion = EventSuggestion.safeParse(useLocalSearchParams()).data;

  return parish ? <EventEditor parish={parish} suggestion={suggestion} /> : <StaffOnlyScreen />;
}
