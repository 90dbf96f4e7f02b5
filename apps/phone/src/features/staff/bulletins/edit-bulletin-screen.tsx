import type { ParishSummary } from '@parish/contract';
import { useEditionToOpen, useEmailReach } from '@parish/editing';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-services';
import { QueryFallback } from '../../../ui/query-fallback';
import { Screen } from '../../../ui/screen';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useStaffParish } from '../use-staff-parish';
import { BulletinEditor } from './bulletin-editor';
import { useEditionStorage } from './use-edition-storage';
import { staffBulletinQuery, useArtLibrary } from './use-staff-bulletins';

export function EditBulletinScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const parish = useStaffParish();

  return parish ? <EditorLoader key={id} parish={parish} id={id} /> : <StaffOnlyScreen />;
}

function EditorLoader({ parish, id }: { parish: ParishSummary; id: string }) {
  const { t } = useTranslation();
  const services = useServices();
  const query = useQuery(staffBulletinQuery(services, { id, parishId: parish.id }));
  const storage = useEditionStorage(id);
  const { bulletin, isDeleted } = useEditionToOpen({ id, parish, query, storage });

  // The editor shows the cover's art and the email's reach, which need not wait for the edition.
  useArtLibrary();
  useEmailReach(services.api, parish.id);

  if (bulletin) {
    return (
      <BulletinEditor parish={parish} bulletin={bulletin} storage={storage} isDeleted={isDeleted} />
    );
  }

  return (
    <Screen title={t('bulletins.readerTitle')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
