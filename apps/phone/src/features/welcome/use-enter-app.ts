import { useRouter } from 'expo-router';
import { useServices } from '../../data/use-services';

/** Leaves the welcome and any sign-in screens behind, so that Back does not return to them. */
export function useEnterApp() {
  const router = useRouter();
  const { favorites, preferences } = useServices();

  function firstScreen() {
    const { parishes, leftOver } = favorites.store.getState();
    if (leftOver.length > 0) return '/choose-favorites';

    return parishes.length > 0 ? '/' : '/find-parish';
  }

  return () => {
    preferences.setState({ welcomed: true });

    if (router.canDismiss()) router.dismissAll();
    router.replace(firstScreen());
  };
}
