import type { ParishSummary } from '@parish/contract';
import { EditTarget, useEditableEvent } from '@parish/editing';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../../data/use-services';
import { NotFoundScreen } from '../../../../ui/not-found-screen';
import { QueryFallback } from '../../../../ui/query-fallback';
import { Screen } from '../../../../ui/screen';
import { useParish } from '../../../parishes/use-parish';
import { StaffOnlyScreen } from '../../staff-only-screen';
import { useStaffParish } from '../../use-staff-parish';
import { EventEditor } from './event-editor';

export function EditEventScreen() {
  const parish = useStaffParish();
  const target = EditTarget.safeParse(useLocalSearchParams()).data;

  if (!parish) return <StaffOnlyScreen />;

  return target ? <EditEvent parish={parish} target={target} /> : <NotFoundScreen />;
}

function EditEvent({ parish, target }: { parish: ParishSummary; target: EditTarget }) {
  const { t } = useTranslation();
  const { api } = useServices();

  // The form lists the parish's churches, which need not wait for the event.
  useParish(parish.id);

  const query = useEditableEvent(api, target);
  if (query.data && query.data.parishId !== parish.id) return <NotFoundScreen />;
  if (query.data) return <EventEditor parish={parish} target={target} event={query.data} />;

  return (
    <Screen title={t('staffEvents.edit')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
