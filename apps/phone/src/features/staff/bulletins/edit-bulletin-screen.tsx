import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-services';
import { QueryFallback } from '../../../ui/query-fallback';
import { Screen } from '../../../ui/screen';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useStaffParish } from '../use-staff-parish';
import { BulletinEditor } from './bulletin-editor';
import { staffBulletinQuery, useArtLibrary } from './use-staff-bulletins';

export function EditBulletinScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const parish = useStaffParish();
  const query = useQuery(staffBulletinQuery(useServices(), id));

  // The editor shows the cover's art, which need not wait for the edition.
  useArtLibrary();

  if (!parish) return <StaffOnlyScreen />;
  if (query.data) return <BulletinEditor key={id} parish={parish} bulletin={query.data} />;

  return (
    <Screen title={t('bulletins.readerTitle')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
