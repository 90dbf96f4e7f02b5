import type { Context } from '../../../context';
import type { Outcome } from '../../../gateways/outcome';
import { sendAtPace, type SingleSend } from '../../../pacing/single-sends';
import type { SingleText } from './queue-text';
import { isStopped, stopTexting } from './stopped-numbers';

/** Resolves to nothing when the text is not to be sent. */
export async function sendQueuedText(
  context: Context,
  text: SingleText & SingleSend,
): Promise<Outcome | undefined> {
  const { smsSender } = context;
  const { kind, to, body } = text;
  if (!smsSender) return undefined;
  if (kind !== 'farewell' && (await isStopped(context, to))) return undefined;

  const outcome = await sendAtPace(context, 'sms', text, () =>
    smsSender.send({ to, body, purpose: 'message' }),
  );

  if (outcome.status === 'refused' && outcome.gone) await stopTexting(context, to);
  return outcome;
}
