import type { StaffGroup } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-services';
import { useErrorToast } from '../../../i18n/use-error-message';
import { Button } from '../../../ui/button';
import { useConfirm } from '../../../ui/use-confirm';
import { refreshGroups } from './use-staff-groups';

export function ArchiveButton({ group }: { group: StaffGroup }) {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();

  const { mutate: setArchived, isPending } = useMutation({
    mutationFn: (archived: boolean) => services.api.editGroup(group.id, { ...group, archived }),
    onError: useErrorToast(),
    onSettled: () => refreshGroups(services, group.parishId),
  });

  async function archive() {
    const agreed = await confirm({
      title: t('staffGroups.archiveTitle', { name: group.name }),
      message: t('staffGroups.archiveWarning'),
      action: t('staffGroups.archive'),
    });

    if (agreed) setArchived(true);
  }

  if (group.archived) {
    return (
      <Button
        variant="outlined"
        label={t('staffGroups.restore')}
        busy={isPending}
        onPress={() => setArchived(false)}
      />
    );
  }

  return (
    <Button
      variant="plain"
      tone="danger"
      label={t('staffGroups.archiveGroup')}
      busy={isPending}
      onPress={() => void archive()}
    />
  );
}
