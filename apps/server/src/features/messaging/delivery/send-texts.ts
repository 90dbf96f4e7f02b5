import { smsText } from '@parish/presentation';
import type { Context } from '../../../context';
import { channelOff, type Attempt, type Notice, type Recipient } from './notice';
import { stopTexting } from './stopped-numbers';

export function sendTexts(context: Context, notice: Notice, recipients: Recipient[]) {
  const { smsSender, settings } = context;

  async function sendTo({ userId, language, to }: Recipient): Promise<Attempt> {
    const outcome = await smsSender?.send({
      to,
      body: smsText(notice, language),
      purpose: 'message',
      // The URL identifies the delivery, since a callback can come before we know Twilio's id for
      // it.
      statusCallbackUrl: `${settings.PUBLIC_URL}/twilio/status/${notice.id}/${userId}`,
    });

    if (outcome?.status === 'refused' && outcome.gone) await stopTexting(context, to);
    return { userId, outcome: outcome ?? channelOff };
  }

  return Promise.all(recipients.map(sendTo));
}
