import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button';
import { useParishRoles } from './use-staff-parish';

export function StaffConsoleButton() {
  const { t } = useTranslation();
  const router = useRouter();
  const roles = useParishRoles();

  if (roles.length === 0) return null;

  return (
    <IconButton icon="key-outline" label={t('staff.title')} onPress={() => router.push('/staff')} />
  );
}
