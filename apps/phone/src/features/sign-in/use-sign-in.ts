import type { SignInProof } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { useFulfilWishes } from './use-fulfil-wishes';

/** Spends a code or a link on a session, and brings the guest's favorites and wishes into the account. */
export function useSignIn() {
  const { t } = useTranslation();
  const { api, session, favorites, preferences, guestWishes, device, stars } = useServices();
  const fulfilWishes = useFulfilWishes();

  return async (proof: SignInProof) => {
    const wishes = guestWishes.getState();

    session.begin(await api.signIn(proof));
    preferences.setState({ welcomed: true });

    // The next screen depends on the favorites. The stars can arrive behind it.
    void stars.mergeIntoAccount();
    await favorites.mergeIntoAccount();

    device.toast(t('signIn.done'), 'done');
    await fulfilWishes(wishes);
  };
}
