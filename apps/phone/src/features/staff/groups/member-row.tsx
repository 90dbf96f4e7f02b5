import type { GroupMember, StaffGroup } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../../data/connection';
import { useServices } from '../../../data/use-services';
import { useErrorToast } from '../../../i18n/use-error-message';
import { Button } from '../../../ui/button';
import { Ruled } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { useConfirm } from '../../../ui/use-confirm';
import { refreshGroups } from './use-staff-groups';

type Decision = 'approve' | 'decline' | 'remove';

export function MemberRow({ group, member }: { group: StaffGroup; member: GroupMember }) {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const name = member.displayName ?? t('staffGroups.unnamed');
  const isRequest = member.status === 'requested';
  const decisions: Decision[] = isRequest ? ['decline', 'approve'] : ['remove'];

  const { api } = services;
  const requests = {
    approve: api.approveGroupMember,
    decline: api.declineRequest,
    remove: api.removeGroupMember,
  };

  const { mutate, isPending } = useMutation({
    mutationFn: (decision: Decision) => requests[decision](group.id, member.userId),
    onError: useErrorToast(),
    onSettled: () => refreshGroups(services, group.parishId),
  });

  async function decide(decision: Decision) {
    const question = {
      title: t('staffGroups.removeTitle', { name }),
      action: t('staffGroups.remove'),
    };
    if (decision === 'remove' && !(await confirm(question))) return;

    mutate(decision);
  }

  return (
    <Ruled>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant={isRequest ? 'strong' : 'body'}>{name}</Text>
          {isRequest && (
            <Text variant="caption" tone="faded">
              {t('staffGroups.asksToJoin')}
            </Text>
          )}
        </View>
        <View style={styles.decisions}>
          {decisions.map((decision) => (
            <Button
              key={decision}
              variant="plain"
              tone={decision === 'approve' ? 'accent' : 'faded'}
              label={t(`staffGroups.${decision}`)}
              spokenLabel={t('groups.actionOn', { action: t(`staffGroups.${decision}`), name })}
              disabled={isOffline || isPending}
              onPress={() => void decide(decision)}
            />
          ))}
        </View>
      </View>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    paddingVertical: space.s,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  decisions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.l },
});
