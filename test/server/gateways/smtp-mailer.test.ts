import { smtpError } from '@parish/stand-ins/server/mail-sink';
import { startStandInSenders } from '@parish/stand-ins/server/stand-in-senders';
import { addressParser } from 'postal-mime';
import { expect, onTestFinished, test, vi } from 'vitest';
import { mailerFor } from './loopback-mailer';

const mail = {
  to: 'ann@example.org',
  fromName: 'San José',
  subject: 'Misa de sanación',
  text: 'Mañana a las 7\n',
  html: '<p>Mañana a las 7</p>\n',
  purpose: 'message',
};

// With STARTTLS on, smtp-server uses a certificate of its own.
const withSelfSignedTls = { disabledCommands: [] };

async function mailerWithOutbox() {
  const { senders, outbox, stop } = await startStandInSenders();
  onTestFinished(stop);

  return { mailer: senders.mailer, outbox };
}

function refusePassword(_login, _session, reply) {
  reply(smtpError('535 Authentication Credentials Invalid'));
}

test('a mail arrives with its text and its HTML, accents intact', async () => {
  const { mailer, outbox } = await mailerWithOutbox();

  await mailer.send(mail);

  expect(outbox.emails).toMatchObject([
    {
      to: mail.to,
      subject: mail.subject,
      text: expect.stringContaining(mail.text),
      html: expect.stringContaining(mail.html),
    },
  ]);
});

test('an accepted mail is known by its Message-ID', async () => {
  const { mailer, outbox } = await mailerWithOutbox();

  const outcome = await mailer.send(mail);

  expect(outcome).toEqual({
    status: 'accepted',
    providerId: outbox.emails[0].headers['message-id'],
  });
});

test('a mail with an unsubscribe link offers it in one click', async () => {
  const { mailer, outbox } = await mailerWithOutbox();
  const unsubscribeUrl = `https://parish.example.org/unsubscribe?token=${'x'.repeat(200)}`;

  await mailer.send({ ...mail, unsubscribeUrl });

  expect(outbox.emails[0].headers).toMatchObject({
    'list-unsubscribe': `<${unsubscribeUrl}>`,
    'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
  });
});

test("a parish's name stays a name, whatever its punctuation", async () => {
  const { mailer, outbox } = await mailerWithOutbox();
  const fromName = 'Sts. Peter, Paul & "Friends" <office@example.com>';

  await mailer.send({ ...mail, fromName });

  expect(addressParser(outbox.emails[0].headers.from)).toEqual([
    { name: fromName, address: 'parish@example.org' },
  ]);
});

test.each(['fromName', 'subject'])('a line break in %s adds no header', async (field) => {
  const { mailer, outbox } = await mailerWithOutbox();

  await mailer.send({ ...mail, [field]: 'Fish fry\r\nReply-To: eve@example.org' });

  expect(outbox.emails[0].headers).not.toHaveProperty('reply-to');
});

test('an address with a comma in it reaches no second person', async () => {
  const { mailer, outbox } = await mailerWithOutbox();

  await mailer.send({ ...mail, to: 'ann@example.org, eve@example.org' });

  expect(outbox.attemptsFor('eve@example.org')).toBe(0);
});

test('a wrong password is our own fault', async () => {
  const mailer = await mailerFor(
    { ...withSelfSignedTls, onAuth: refusePassword },
    { login: 'parish:secret@', query: '?tls.rejectUnauthorized=false' },
  );

  expect(await mailer.send(mail)).toEqual({
    status: 'unavailable',
    cause: 'rejected',
    reason: 'SMTP 535',
    isCertain: true,
  });
});

test('the password is not given to a server without TLS', async () => {
  const onAuth = vi.fn(refusePassword);
  const mailer = await mailerFor({ allowInsecureAuth: true, onAuth }, { login: 'parish:secret@' });

  expect(await mailer.send(mail)).toMatchObject({ status: 'unavailable' });
  expect(onAuth).not.toHaveBeenCalled();
});

test('the password is not given to a server whose certificate is not trusted', async () => {
  const onAuth = vi.fn(refusePassword);
  const mailer = await mailerFor({ ...withSelfSignedTls, onAuth }, { login: 'parish:secret@' });

  expect(await mailer.send(mail)).toMatchObject({ status: 'unavailable' });
  expect(onAuth).not.toHaveBeenCalled();
});

test('a percent-encoded password is given over TLS', async () => {
  const onAuth = vi.fn((_login, _session, reply) => reply(null, { user: 'parish' }));
  const mailer = await mailerFor(
    { ...withSelfSignedTls, onAuth },
    { login: 'parish:p%40ss@', query: '?tls.rejectUnauthorized=false' },
  );

  await mailer.send(mail);

  const [login, session] = onAuth.mock.lastCall;
  expect([login.password, session.secure]).toEqual(['p@ss', true]);
});

test('mail is unavailable once the server starts hanging up', async () => {
  const { mailer, outbox } = await mailerWithOutbox();
  outbox.dropMailAfter(1);

  const outcomes = [await mailer.send(mail), await mailer.send(mail)];

  expect(outcomes).toMatchObject([{ status: 'accepted' }, { status: 'unavailable' }]);
});

test('mail goes again when an outage ends', async () => {
  const { mailer, outbox } = await mailerWithOutbox();
  outbox.dropMailAfter(0);
  await mailer.send(mail);

  outbox.dropMailAfter(Infinity);

  expect(await mailer.send(mail)).toMatchObject({ status: 'accepted' });
});

test('a code goes out while a broadcast is stuck', async () => {
  const answerOnlyAnn = ({ address }, _session, reply) => address === mail.to && reply();
  const mailer = await mailerFor({ onRcptTo: answerOnlyAnn });
  for (let member = 0; member < 50; member++) {
    void mailer.send({ ...mail, to: `member${member}@example.org` });
  }

  expect(await mailer.send({ ...mail, purpose: 'code' })).toMatchObject({ status: 'accepted' });
});

test('a code that the server leaves unanswered is given up', async () => {
  const mailer = await mailerFor({ onRcptTo: () => undefined }, { codeTimeoutMs: 50 });

  expect(await mailer.send({ ...mail, purpose: 'code' })).toMatchObject({ status: 'unavailable' });
});
