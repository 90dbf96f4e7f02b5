import type { Group, SignInProof } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { membershipsKey } from '../account/use-memberships';
import type { GuestWishes } from './guest-wishes';

/** Spends a code or a link on a session, and brings the guest's favorites and wishes into the account. */
export function useSignIn() {
  const { t } = useTranslation();
  const { api, session, device, preferences, guestWishes, favorites, stars, readMarks } =
    useServices();
  const fulfilWishes = useFulfilWishes();

  return async (proof: SignInProof) => {
    const wishes = guestWishes.getState();
    const { token, user } = await api.signIn(proof);

    session.begin({ token, user });
    preferences.setState({ welcomed: true });

    // The next screen depends on the favorites. The rest can arrive behind it.
    void stars.joinAccount(user);
    void readMarks.joinAccount(user);
    await favorites.joinAccount(user);

    device.toast(t('signIn.done'), 'done');
    await fulfilWishes(wishes);
  };
}

/** A wish that fails is reported, and the sign-in stands. */
function useFulfilWishes() {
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

  return async ({ name, groupToJoin }: GuestWishes) => {
    await saveName(name.trim()).catch(() => device.toast(t('signIn.name.notSaved'), 'error'));
    if (groupToJoin) await join(groupToJoin).catch(showError);
  };
}
