import type { EmptyReason } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { TextLink } from '../../ui/text-link';
import { radiiKm, wholeMilesOf, type Filters } from './use-nearby';

interface Props {
  /** Undefined if the server gave a reason that this app does not know, or every time is over. */
  reason: EmptyReason | undefined;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

/** Why a search found nothing, and the change to it that is most likely to help. */
export function NothingFound({ reason, filters, onChange }: Props) {
  const { t } = useTranslation();
  const router = useRouter();

  function remedyOf(): { label: string; changes: Partial<Filters> } | undefined {
    if (reason === 'language') {
      return { label: t('nearby.showAnyLanguage'), changes: { language: undefined } };
    }
    if (reason === 'days' && filters.occasion) {
      return { label: t('nearby.showSoonest'), changes: { occasion: undefined } };
    }

    const radiusKm = radiiKm.find((km) => km > filters.radiusKm);
    if (!radiusKm) return undefined;

    return {
      label: t('nearby.searchWithin', { miles: wholeMilesOf(radiusKm) }),
      changes: { radiusKm },
    };
  }

  const remedy = remedyOf();
  const miles = wholeMilesOf(filters.radiusKm);

  return (
    <EmptyState
      icon="calendar-clear-outline"
      message={reason ? t(`nearby.whyEmpty.${reason}`, { miles }) : t('nearby.nothingFound')}
    >
      {remedy && (
        <Button
          variant="outlined"
          label={remedy.label}
          onPress={() => onChange({ ...filters, ...remedy.changes })}
        />
      )}
      {(reason === 'no-times' || reason === 'days') && (
        <TextLink label={t('nearby.askAParish')} onPress={() => router.push('/find-parish')} />
      )}
    </EmptyState>
  );
}
