import {
  Challenge,
  Channels,
  DeletionOutcome,
  DeletionPreview,
  Done,
  Session,
  User,
  type AddressProof,
  type DeviceRegistration,
  type NewChallenge,
  type SignInProof,
  type UserChanges,
} from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function accountRequests(send: Send) {
  return {
    getChannels: () => send('/v1/channels', Channels),

    requestCode: (json: NewChallenge) =>
      send('/v1/auth/challenges', Challenge, { method: 'post', json }),

    signIn: (json: SignInProof) => send('/v1/auth/sessions', Session, { method: 'post', json }),

    signOut: () => send('/v1/auth/sessions/current', Done, { method: 'delete' }),

    signOutElsewhere: () => send('/v1/auth/sessions/others', Done, { method: 'delete' }),

    getMe: () => send('/v1/me', User),

    updateMe: (json: UserChanges) => send('/v1/me', User, { method: 'patch', json }),

    previewDeletion: () => send('/v1/me/deletion-preview', DeletionPreview),

    deleteMe: () => send('/v1/me', Done, { method: 'delete' }),

    getDeletionOutcome: (userId: string) => send(path`/v1/deletions/${userId}`, DeletionOutcome),

    requestAddressCode: (json: NewChallenge) =>
      send('/v1/me/addresses/challenges', Challenge, { method: 'post', json }),

    verifyAddress: (json: AddressProof) => send('/v1/me/addresses', User, { method: 'post', json }),

    removeAddress: (kind: 'email' | 'phone') =>
      send(`/v1/me/addresses/${kind}`, User, { method: 'delete' }),

    registerDevice: (json: DeviceRegistration) =>
      send('/v1/me/devices', Done, { method: 'put', json }),
  };
}
