import { Email, TypedPhone, type Address } from '@parish/contract';
import { useLocalSearchParams } from 'expo-router';

export const addressKinds = {
  email: {
    schema: Email,
    channel: 'email',
    icon: 'mail-outline',
    keyboard: { inputMode: 'email', autoComplete: 'email' },
    toAddress: (email: string): Address => ({ email }),
  },
  phone: {
    schema: TypedPhone,
    channel: 'sms',
    icon: 'call-outline',
    keyboard: { inputMode: 'tel', autoComplete: 'tel' },
    toAddress: (phone: string): Address => ({ phone }),
  },
} as const;

export type AddressKind = keyof typeof addressKinds;

/** The route's `?kind=`. */
export function useAddressKind(): AddressKind {
  return useLocalSearchParams().kind === 'phone' ? 'phone' : 'email';
}
