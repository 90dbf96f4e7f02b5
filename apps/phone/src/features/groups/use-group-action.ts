import { groupDefaultChannels, groupKindOf, type Group } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../data/failures';
import { useServices } from '../../data/use-services';
import { useConfirm } from '../../ui/use-confirm';
import { useMembership } from '../account/use-memberships';
import { useUser } from '../account/use-user';

/** Where the user stands with a group, and what its one button says and does. */
export function useGroupAction(group: Group) {
  const { id, name, byApproval } = group;
  // Someone who sees a private group without being in it has been invited back.
  const mustAsk = groupKindOf(group) === 'byApproval';
  const { t } = useTranslation();
  const { device, guestIntent } = useServices();
  const router = useRouter();
  const user = useUser();
  const { standing, join, leave, withdraw } = useMembership(id);
  const confirm = useConfirm();

  async function offerSignIn() {
    const agreed = await confirm({
      title: t('groups.signInTitle'),
      message: t('groups.signIn'),
      action: t('groups.signInAction'),
      isDestructive: false,
    });
    if (!agreed) return;

    guestIntent.setState({ groupToJoin: group });
    router.push('/sign-in');
  }

  const askForName = () => router.push({ pathname: '/groups/[id]/ask', params: { id } });

  function joinGroup() {
    if (!user) return void offerSignIn();
    if (mustAsk && !user.displayName) return askForName();

    const status = mustAsk ? 'requested' : 'member';

    join(
      { ...groupDefaultChannels, status },
      {
        onSuccess(answer) {
          device.toast(t(answer?.status === 'member' ? 'groups.joined' : 'groups.asked'), 'done');
        },
        // Someone whom staff removed must ask even for an open group.
        onError(error) {
          if (isRefusal(error, 'name_required')) askForName();
        },
      },
    );
  }

  async function leaveGroup() {
    const question = {
      title: t('groups.leaveTitle', { name }),
      message: t('groups.leaveWarning'),
      action: t('groups.leave'),
    };
    if (byApproval && !(await confirm(question))) return;

    leave(() => device.toast(t('groups.left'), 'done'));
  }

  if (standing?.status === 'member') {
    return { standing, label: t('groups.leave'), act: () => void leaveGroup() };
  }

  if (standing?.status === 'requested') {
    const act = () => withdraw(() => device.toast(t('groups.withdrawn'), 'done'));

    return { standing, label: t('groups.withdraw'), act };
  }

  return { standing, label: t(mustAsk ? 'groups.ask' : 'groups.join'), act: joinGroup };
}
