import type { Context } from '../../../context';
import { choicesUrl } from '../../people/lists/choices-link';
import { markEmailDead } from '../../people/lists/dead-addresses';
import { prepareEditionEmail } from './compose-edition';
import { prepareEmail } from './compose-email';
import { loadLetterhead } from './letterhead';
import { loadEdition } from './load-edition';
import { channelOff, type Attempt, type Notice, type Recipient } from './notice';
import { signLink, urlOfLink } from './unsubscribe-links';

export async function sendEmails(context: Context, notice: Notice, recipients: Recipient[]) {
  const { mailer, settings } = context;
  const { id: messageId, parishId } = notice;

  const compose = await prepare(context, notice);
  if (!compose) return [];

  const sendTo = async ({ userId, language, to }: Recipient): Promise<Attempt> => {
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
  };

  return Promise.all(recipients.map(sendTo));
}

/** Undefined for an edition that has been withdrawn since its batch was claimed. */
async function prepare(context: Context, notice: Notice) {
  const letterhead = await loadLetterhead(context, notice.parishId);
  if (notice.kind === 'message') return prepareEmail(notice, letterhead);

  const edition = await loadEdition(context, notice.id);
  return edition && prepareEditionEmail(notice, edition, letterhead);
}
