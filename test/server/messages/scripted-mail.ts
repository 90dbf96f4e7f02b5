import type { Mail } from '@parish/server/gateways/mailer';
import type { ChannelFault, Outcome } from '@parish/server/gateways/outcome';
import { onTestFinished } from 'vitest';
import type { TestServer } from '../../support/test-server';

export const accepted: Outcome = { status: 'accepted' };
export const down: ChannelFault = { status: 'unavailable', cause: 'down', reason: 'SMTP 421' };
export const rejected: ChannelFault = { ...down, cause: 'rejected', reason: 'SMTP 554' };
export const throttled: ChannelFault = { ...down, cause: 'throttled', reason: 'SMTP 454' };

type Answer = (mail: Mail) => Outcome | Promise<Outcome>;

/** Until the test ends, the mail provider answers as told. What is then unsent is let through. */
export function scriptMail({ context, worker }: TestServer, answer: Answer) {
  const { mailer } = context;
  const offered: Mail[] = [];
  const taken: Mail[] = [];
  let isRecovered = false;

  const recover = () => void (isRecovered = true);

  async function send(mail: Mail) {
    offered.push(mail);

    const outcome = isRecovered ? accepted : await answer(mail);
    if (outcome.status === 'accepted') taken.push(mail);
    return outcome;
  }

  context.mailer = mailer && { ...mailer, send };

  onTestFinished(async () => {
    recover();
    await worker.skipMinutes(60);
    context.mailer = mailer;
  });

  return {
    offered,
    taken,
    recover,
    subjectsTo: (address: string) =>
      taken.filter(({ to }) => to === address).map(({ subject }) => subject),
  };
}
