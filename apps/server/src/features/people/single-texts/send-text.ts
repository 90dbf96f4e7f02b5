import type { Context } from '../../../context';
import type { SingleText } from './queue-text';
import { isStopped, stopTexting } from './stopped-numbers';

/** Resolves to whether it is worth trying again later. */
export async function sendQueuedText(context: Context, { kind, to, body }: SingleText) {
  if (kind !== 'farewell' && (await isStopped(context, to))) return false;

  const outcome = await context.smsSender?.send({ to, body, purpose: 'message' });
  if (!outcome || outcome.status === 'accepted') return false;

  context.log.warn(outcome, 'a single text was not sent');
  if (outcome.status === 'refused' && outcome.gone) await stopTexting(context, to);

  return outcome.status === 'deferred';
}
