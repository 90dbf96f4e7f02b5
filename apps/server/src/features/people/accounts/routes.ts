import {
  AddressKindParams,
  AddressProof,
  Challenge,
  DeletionPreview,
  DeviceRegistration,
  Done,
  NewChallenge,
  SmsOffer,
  User,
  UserChanges,
} from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { sendCode, waitToBeRead } from '../codes/send-code';
import { removeAddress, verifyAddress } from './addresses';
import { deleteAccount } from './delete-account';
import { previewDeletion } from './deletion-preview';
import { getUser, updateUser } from './profile';
import { registerDevice } from './register-device';
import { declineSmsOffer, isSmsOfferOpen } from './sms-offer';

export function accountRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/me',
    { config: { access: 'signed-in' }, schema: { summary: 'My account', response: { 200: User } } },
    (request) => getUser(context, callerOf(request).userId),
  );

  api.patch(
    '/v1/me',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Change my name or language', body: UserChanges, response: { 200: User } },
    },
    (request) => updateUser(context, callerOf(request).userId, request.body),
  );

  api.get(
    '/v1/me/deletion-preview',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'The parishes that deleting my account would leave with no admin',
        response: { 200: DeletionPreview },
      },
    },
    (request) => previewDeletion(context, callerOf(request).userId),
  );

  api.delete(
    '/v1/me',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Delete my account', response: { 200: Done } },
    },
    async (request) => {
      await deleteAccount(context, callerOf(request).userId);
      return {};
    },
  );

  api.post(
    '/v1/me/addresses/challenges',
    {
      config: { access: 'signed-in' },
      onRequest: waitToBeRead,
      schema: {
        summary: 'Send a code to a new email address or phone of mine',
        body: NewChallenge,
        response: { 200: Challenge },
      },
    },
    (request) => {
      const askedBy = callerOf(request).userId;
      return sendCode(context, request, { purpose: 'add-address', askedBy }, request.body);
    },
  );

  api.post(
    '/v1/me/addresses',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Verify a new address', body: AddressProof, response: { 200: User } },
    },
    async (request) => {
      const caller = callerOf(request);
      await verifyAddress(context, caller, request.body);
      return getUser(context, caller.userId);
    },
  );

  api.delete(
    '/v1/me/addresses/:kind',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Remove my email address or my phone',
        params: AddressKindParams,
        response: { 200: User },
      },
    },
    async (request) => {
      const caller = callerOf(request);
      await removeAddress(context, caller, request.params.kind);
      return getUser(context, caller.userId);
    },
  );

  api.get(
    '/v1/me/sms-offer',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Whether the app should offer me texts', response: { 200: SmsOffer } },
    },
    async (request) => ({ isOpen: await isSmsOfferOpen(context, callerOf(request).userId) }),
  );

  api.delete(
    '/v1/me/sms-offer',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Decline the offer of texts for good', response: { 200: Done } },
    },
    async (request) => {
      await declineSmsOffer(context, callerOf(request).userId);
      return {};
    },
  );

  api.put(
    '/v1/me/devices',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Send my pushes to this device',
        body: DeviceRegistration,
        response: { 200: Done },
      },
    },
    async (request) => {
      await registerDevice(context, callerOf(request), request.body);
      return {};
    },
  );
}
