import type { StaffGroup } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../../ui/dotted';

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
