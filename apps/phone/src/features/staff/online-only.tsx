import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/connection';
import { Notice } from '../../ui/notice';

/** Wraps the controls that change something on the server. Offline, a notice takes their place. */
export function OnlineOnly({ children }: { children: ReactNode }) {
  const { t } = useTranslation();

  if (useIsOffline()) return <Notice icon="cloud-offline-outline">{t('staff.offline')}</Notice>;

  return children;
}
