import type { Context } from '../../../context';
import { choicesUrl } from '../../people/lists/choices-link';
import { markEmailDead } from '../../people/lists/dead-addresses';
import { prepareEmail } from './compose-email';
import { loadLetterhead } from './letterhead';
import { channelOff, type Attempt, type Notice, type Recipient } from './notice';
import { signLink, urlOfLink } from './unsubscribe-links';

export async function sendEmails(context: Context, notice: Notice, recipients: Recipient[]) {
  const { mailer, settings } = context;
  const { id: messageId, parishId } = notice;
  const compose = prepareEmail(notice, await loadLetterhead(context, parishId));

  async function sendTo({ userId, language, to }: Recipient): Promise<Attempt> {
    const links = {
      choicesUrl: choicesUrl(settings, { parishId, userId, address: to }),
      unsubscribeUrl: urlOfLink(settings, signLink(settings, { messageId, userId }, to)),
    };
    const outcome = await mailer?.send({
      ...compose({ to, language, links }),
      reference: messageId,
    });

    if (outcome?.status === 'refused' && outcome.gone) await markEmailDead(context, to, 'unknown');
    return { userId, outcome: outcome ?? channelOff };
  }

  return Promise.all(recipients.map(sendTo));
}
