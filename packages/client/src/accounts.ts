import {
  Challenge,
  Channels,
  DeletionPreview,
  Done,
  Session,
  SmsOffer,
  User,
  type AddressProof,
  type DeviceRegistration,
  type NewChallenge,
  type SignInProof,
  type SignInQuery,
  type UserChanges,
} from '@parish/contract';
import type { Send } from './send';

/** On the church's Wi-Fi, a code waits behind those that the other pews asked for. */
const codeTimeouts = { timeout: 60_000, totalTimeout: 60_000 };

export function accountRequests(send: Send) {
  return {
    getChannels: () => send('/v1/channels', Channels),

    requestCode: (json: NewChallenge) =>
      send('/v1/auth/challenges', Challenge, { method: 'post', json, ...codeTimeouts }),

    signIn: (json: SignInProof, searchParams?: SignInQuery) =>
      send('/v1/auth/sessions', Session, { method: 'post', json, searchParams }),

    signOut: () => send('/v1/auth/sessions/current', Done, { method: 'delete' }),

    signOutElsewhere: () => send('/v1/auth/sessions/others', Done, { method: 'delete' }),

    getMe: () => send('/v1/me', User),

    updateMe: (json: UserChanges) => send('/v1/me', User, { method: 'patch', json }),

    getSmsOffer: () => send('/v1/me/sms-offer', SmsOffer),

    declineSmsOffer: () => send('/v1/me/sms-offer', Done, { method: 'delete' }),

    previewDeletion: () => send('/v1/me/deletion-preview', DeletionPreview),

    deleteMe: () => send('/v1/me', Done, { method: 'delete' }),

    requestAddressCode: (json: NewChallenge) =>
      send('/v1/me/addresses/challenges', Challenge, { method: 'post', json, ...codeTimeouts }),

    verifyAddress: (json: AddressProof) => send('/v1/me/addresses', User, { method: 'post', json }),

    removeAddress: (kind: 'email' | 'phone') =>
      send(`/v1/me/addresses/${kind}`, User, { method: 'delete' }),

    registerDevice: (json: DeviceRegistration) =>
      send('/v1/me/devices', Done, { method: 'put', json }),
  };
}
