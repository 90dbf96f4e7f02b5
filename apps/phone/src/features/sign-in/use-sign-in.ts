import type { SignInProof } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { useFulfilWishes } from './use-fulfil-wishes';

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
