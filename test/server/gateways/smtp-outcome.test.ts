import { expect, test } from 'vitest';
import { answering, mailerFor } from './loopback-mailer';

const mail = { fromName: 'St. Anne', subject: 'Hi', text: 'Hi', html: 'Hi', purpose: 'message' };

async function outcomeOf(step, reply) {
  const mailer = await mailerFor(answering(step, () => reply));

  return mailer.send({ ...mail, to: 'ann@example.org' });
}

test.each([
  '550 5.1.1 <ann@example.org>: Recipient address rejected: User unknown in relay recipient table',
  '550 5.1.1 The email account that you tried to reach does not exist',
  '550 5.1.1 <sender@example.org>: Recipient address rejected: User unknown',
  '556 5.1.10 <ann@example.org>: Recipient address rejected: Domain example.org does not accept mail',
  '550 No such user here',
])('the address is dead after "%s"', async (reply) => {
  expect(await outcomeOf('RCPT', reply)).toMatchObject({ status: 'refused', gone: true });
});

test.each([
  ['RCPT', '550 Requested action not taken: mailbox unavailable'],
  ['RCPT', '552 5.2.2 The email account that you tried to reach is over quota'],
  ['RCPT', '550 5.2.1 The email account that you tried to reach is disabled'],
  ['DATA', '552 Message is too long.'],
  ['DATA', '554 5.7.1 Looks like spam'],
  ['DATA', '554 Transaction failed: Illegal address'],
])('only this mail fails when %s is answered "%s"', async (step, reply) => {
  expect(await outcomeOf(step, reply)).toMatchObject({ status: 'refused', gone: false });
});

test.each([
  ['RCPT', '450 4.2.0 <ann@example.org>: Recipient address rejected: Greylisted'],
  ['RCPT', '450 4.7.1 <parish@example.org>: Sender address rejected: Greylisting in action'],
  ['RCPT', '452 4.2.2 The email account that you tried to reach is over quota'],
  ['RCPT', '450 4.2.1 The user is receiving mail at a rate that prevents delivery'],
  ['RCPT', '450 4.1.2 <ann@example.org>: Recipient address rejected: Domain not found'],
  ['RCPT', '451 Try again later'],
  ['DATA', '451 4.7.1 Greylisted, try again later'],
])('only this mail is deferred when %s is answered "%s"', async (step, reply) => {
  expect(await outcomeOf(step, reply)).toMatchObject({ status: 'deferred' });
});

test.each([
  ['DATA', '454 Throttling failure: Maximum sending rate exceeded'],
  ['RCPT', '454 Throttling failure: Maximum sending rate exceeded'],
  ['MAIL', '421 Too many concurrent SMTP connections'],
  ['MAIL', '450 4.7.1 Error: too much mail from 127.0.0.1'],
  ['RCPT', '450 4.7.1 Error: too many recipients from 127.0.0.1'],
])('we are throttled when %s is answered "%s"', async (step, reply) => {
  expect(await outcomeOf(step, reply)).toMatchObject({ status: 'unavailable', cause: 'throttled' });
});

test.each([
  ['DATA', '454 Throttling failure: Daily message quota exceeded'],
  ['DATA', '550 5.4.5 Daily sending quota exceeded'],
  ['RCPT', '451 Temporary service failure'],
  ['RCPT', '421 4.3.2 Service shutting down'],
  ['RCPT', '451 4.3.0 <ann@example.org>: Temporary lookup failure'],
  ['RCPT', '451 4.3.5 Server configuration error'],
  ['RCPT', '503 5.5.1 Error: need MAIL command'],
  ['DATA', '451 4.3.0 Error: queue file write error'],
])('the provider is down when %s is answered "%s"', async (step, reply) => {
  expect(await outcomeOf(step, reply)).toMatchObject({ status: 'unavailable', cause: 'down' });
});

test.each([
  ['DATA', '554 Message rejected: Email address is not verified.'],
  ['DATA', '554 Access denied: User is not authorized to perform ses:SendRawEmail'],
  ['MAIL', '553 No'],
  ['RCPT', '530 Authentication required'],
  ['RCPT', '553 5.7.1 <parish@example.org>: Sender address rejected: not logged in'],
  ['RCPT', '550 5.1.0 <parish@example.org>: Sender address rejected: User unknown'],
  ['RCPT', '450 4.1.8 <parish@example.org>: Sender address rejected: Domain not found'],
  ['RCPT', '454 4.7.1 <ann@example.org>: Relay access denied'],
  ['RCPT', '554 5.7.1 <ann@example.org>: Recipient address rejected: Access denied'],
  ['RCPT', '550 5.1.1 <ann@example.org>: Recipient address rejected: example.org'],
  ['RCPT', '504 5.5.2 <worker>: Helo command rejected: need fully-qualified hostname'],
  ['RCPT', '550 relay not permitted'],
])('we ourselves are rejected when %s is answered "%s"', async (step, reply) => {
  expect(await outcomeOf(step, reply)).toMatchObject({ status: 'unavailable', cause: 'rejected' });
});

test('a reason keeps the numbers of the reply, and not the address that it quotes', async () => {
  const { reason } = await outcomeOf('RCPT', '550 5.1.1 <ann@example.org>: User unknown');

  expect(reason).toBe('SMTP 550 5.1.1');
});
