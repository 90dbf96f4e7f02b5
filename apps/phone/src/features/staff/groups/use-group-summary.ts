import { groupKindOf, type StaffGroup } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useTranslation } from 'react-i18next';

export function useGroupSummary() {
  const { t } = useTranslation();

  return ({ archived, memberCount, byApproval, isPrivate, requestCount }: StaffGroup) =>
    dotted(
      archived && t('groups.archived'),
      t('staffGroups.memberCount', { count: memberCount }),
      byApproval && t(`staffGroups.kinds.${groupKindOf({ byApproval, isPrivate })}`),
      requestCount > 0 && t('staffGroups.requestCount', { count: requestCount }),
    );
}
