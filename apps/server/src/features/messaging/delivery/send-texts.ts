import type { Context } from '../../../context';
import { stopTexting } from '../../people/single-texts/stopped-numbers';
import { composeText, leavesSomethingOut } from './compose-text';
import { createMessageLinks } from './message-links';
import { channelOff, type Attempt, type Notice, type Recipient } from './notice';

export async function sendTexts(context: Context, notice: Notice, recipients: Recipient[]) {
  const { smsSender, settings } = context;
  const links = leavesSomethingOut(notice)
    ? await createMessageLinks(context, notice.id, recipients)
    : undefined;

  async function sendTo({ userId, language, to }: Recipient): Promise<Attempt> {
    const outcome = await smsSender?.send({
      to,
      body: composeText(notice, language, links?.get(userId)),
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
