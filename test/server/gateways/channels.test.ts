import { availableChannels } from '@parish/server/features/messaging/channels/available-channels';
import { createRealSenders } from '@parish/server/gateways/senders';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { productionContextWith } from './production-context';

const allOff = { push: false, email: false, sms: false };

test('anyone can ask which channels are off', async () => {
  const server = await startTestServer({}, { sms: false });
  onTestFinished(server.stop);

  const response = await fetch(`${server.url}/v1/channels`);

  expect(await response.json()).toEqual({ push: true, email: true, sms: false });
});

test('production has no channel that the operator has not set up', async () => {
  const context = await productionContextWith({});
  onTestFinished(context.close);

  expect(availableChannels(context)).toEqual(allOff);
});

test.each([
  ['email', { SMTP_URL: 'smtp://mail.invalid', MAIL_FROM: 'parish@example.org' }],
  ['push', { EXPO_ACCESS_TOKEN: 'access-token' }],
  [
    'sms',
    {
      TWILIO_ACCOUNT_SID: 'ACtest',
      TWILIO_AUTH_TOKEN: 'auth-token',
      TWILIO_MESSAGE_SENDER: '+12175550100',
      TWILIO_CODE_SENDER: '+12175550101',
    },
  ],
])('the settings for %s turn on that channel alone', async (channel, settings) => {
  // Making a sender connects to nothing.
  const senders = await createRealSenders(settings);

  expect(availableChannels(senders)).toEqual({ ...allOff, [channel]: true });
});
