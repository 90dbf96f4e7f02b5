// Each SDK is imported only when its channel is set up, to spare memory and start-up time.
import type { Settings } from '../settings';
import type { Mailer } from './mailer';
import type { PushSender } from './push-sender';
import type { SmsSender } from './sms-sender';

/** Each is undefined when the operator has not set its channel up. */
export interface Senders {
  mailer: Mailer | undefined;
  smsSender: SmsSender | undefined;
  pushSender: PushSender | undefined;
}

const timeoutMs = 20_000;

export async function createRealSenders(settings: Settings): Promise<Senders> {
  return {
    mailer: await createMailer(settings),
    smsSender: await createSmsSender(settings),
    pushSender: await createPushSender(settings),
  };
}

async function createMailer({ SMTP_URL: url, MAIL_FROM: fromAddress }: Settings) {
  if (!url || !fromAddress) return undefined;

  const { createSmtpMailer } = await import('./smtp-mailer');
  return createSmtpMailer({ url, fromAddress, codeTimeoutMs: 60_000 });
}

async function createSmsSender({
  TWILIO_ACCOUNT_SID: accountSid,
  TWILIO_AUTH_TOKEN: authToken,
  TWILIO_CODE_SENDER: code,
  TWILIO_MESSAGE_SENDER: message,
}: Settings) {
  if (!accountSid || !authToken || !code || !message) return undefined;

  const { createTwilioSmsSender } = await import('./twilio-sms-sender');
  return createTwilioSmsSender({
    apiUrl: 'https://api.twilio.com',
    accountSid,
    authToken,
    senders: { code, message },
    timeoutMs,
  });
}

async function createPushSender({ EXPO_ACCESS_TOKEN: accessToken }: Settings) {
  if (!accessToken) return undefined;

  const { createExpoPushSender } = await import('./expo-push-sender');
  return createExpoPushSender({ accessToken, timeoutMs });
}
