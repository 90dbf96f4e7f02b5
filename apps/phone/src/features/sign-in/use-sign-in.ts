import type { Group, SignInProof } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { membershipsKey } from '../account/use-memberships';
import type { GuestIntent } from './guest-intent';

/** Signs in with a code or a link, moves the guest's data to the account, and runs their intent. */
export function useSignIn() {
  const { t } = useTranslation();
  const { api, session, device, preferences, guestIntent, favorites, stars, readMarks } =
    useServices();
  const runIntent = useRunIntent();

  return async (proof: SignInProof) => {
    const intent = guestIntent.getState();
    const { token, user } = await api.signIn(proof);

    session.begin({ token, user });
    preferences.setState({ welcomed: true });

    // The next screen depends on the favorites. The rest can arrive behind it.
    void stars.joinAccount(user);
    void readMarks.joinAccount(user);
    await favorites.joinAccount(user);

    device.toast(t('signIn.done'), 'done');
    await runIntent(intent);
  };
}

/** A step that fails shows an error, and the user stays signed in. */
function useRunIntent() {
  const { t } = useTranslation();
  const { api, session, queryClient, device } = useServices();
  const showError = useErrorToast();
  const hasName = () => Boolean(session.store.getState().user?.displayName);

  async function saveName(displayName: string) {
    if (displayName === '' || hasName()) return;

    session.updateUser(await api.updateMe({ displayName }));
  }

  async function join(group: Group) {
    if (group.byApproval && !hasName()) return device.toast(t('groups.notAsked'), 'error');

    const { status } = await api.setMembership(group.id);
    device.toast(t(status === 'member' ? 'groups.joined' : 'groups.asked'), 'done');

    // Signing in began the first read of the memberships, which invalidating would not restart.
    await queryClient.cancelQueries({ queryKey: membershipsKey });
    await queryClient.invalidateQueries({ queryKey: membershipsKey });
  }

  return async ({ name, groupToJoin }: GuestIntent) => {
    await saveName(name.trim()).catch(() => device.toast(t('signIn.name.notSaved'), 'error'));
    if (groupToJoin) await join(groupToJoin).catch(showError);
  };
}
