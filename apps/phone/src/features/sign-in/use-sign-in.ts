import type { SignInProof } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';

/** Spends a code or a link on a session, and brings the guest's favorites into the account. */
export function useSignIn() {
  const { t } = useTranslation();
  const { api, session, favorites, preferences, device } = useServices();

  return async (proof: SignInProof) => {
    session.begin(await api.signIn(proof));
    preferences.setState({ welcomed: true });
    await favorites.mergeIntoAccount();

    device.toast(t('signIn.done'), 'done');
  };
}
