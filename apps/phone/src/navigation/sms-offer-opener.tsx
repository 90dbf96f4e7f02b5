import { useQuery } from '@tanstack/react-query';
import { usePathname, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../data/use-services';
import { useUser } from '../features/account/use-user';
import { useFavorites } from '../features/favorites/use-favorites';
import { usePreference } from '../features/preferences/use-preference';

/** The offer waits while someone is still signing in or picking their parishes. */
const setUpPaths = ['/welcome', '/sign-in', '/choose-favorites', '/find-parish'];

/** Renders nothing. Offers texts once after a sign-in by phone, as soon as there is a favorite. */
export function SmsOfferOpener() {
  const router = useRouter();
  const { api, preferences } = useServices();
  const [isDue] = usePreference('smsOfferDue');
  const isSignedIn = useUser() !== undefined;
  const hasFavorite = useFavorites().length > 0;
  const isSettingUp = setUpPaths.includes(usePathname());
  const isTime = isDue && isSignedIn && hasFavorite && !isSettingUp;

  const { data: offer } = useQuery({
    queryKey: ['me', 'sms-offer'],
    queryFn: api.getSmsOffer,
    enabled: isTime,
  });

  useEffect(() => {
    if (!isTime || !offer) return;

    preferences.setState({ smsOfferDue: false });
    if (offer.isOpen) router.push('/sms-offer');
  }, [isTime, offer, preferences, router]);

  return null;
}
