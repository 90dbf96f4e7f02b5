import { Email } from '@parish/contract';
import { addPublisher, removePublisher } from '../features/people/staff/publishers';
import { Refusal } from '../refusal';
import type { Command } from './command';

export const addPublisherCommand: Command = {
  parameters: ['EMAIL'],
  summary: 'Make someone a publisher editor, who creates parishes and appoints their staff',

  async run(context, typed) {
    const email = readEmail(typed);
    await addPublisher(context, email);
    return `Whoever signs in as ${email} is now a publisher editor.`;
  },
};

export const removePublisherCommand: Command = {
  parameters: ['EMAIL'],
  summary: 'Take the role of publisher editor away',

  async run(context, typed) {
    const email = readEmail(typed);
    await removePublisher(context, email);
    return `${email} is no longer a publisher editor.`;
  },
};

function readEmail(typed: string): string {
  const email = Email.safeParse(typed).data;
  if (!email) throw new Refusal('bad_input', `${typed} is not an email address`);
  return email;
}
