import type { StaffGroup } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useTranslation } from 'react-i18next';

export function useGroupSummary() {
  const { t } = useTranslation();

  return ({ archived, memberCount, byApproval, requestCount }: StaffGroup) =>
    dotted(
      archived && t('groups.archived'),
      t('staffGroups.memberCount', { count: memberCount }),
      byApproval && t('groups.byApproval'),
      requestCount > 0 && t('staffGroups.requestCount', { count: requestCount }),
    );
}
