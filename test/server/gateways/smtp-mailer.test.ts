import { once } from 'node:events';
import { createSmtpMailer } from '@parish/server/gateways/smtp-mailer';
import { startStandInSenders } from '@parish/stand-ins/server/stand-in-senders';
import { addressParser } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';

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

async function mailerFor(serverOptions, { login = '', query = '', codeTimeoutMs = 60_000 } = {}) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...serverOptions,
  });
  // A sender that distrusts the certificate hangs up, which the server reports as an error.
  server.on('error', () => undefined);

  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const url = `smtp://${login}127.0.0.1:${listener.address().port}${query}`;
  const mailer = createSmtpMailer({ url, fromAddress: 'parish@example.org', codeTimeoutMs });
  onTestFinished(() => {
    mailer.close();
    server.close();
  });
  return mailer;
}

function replyWith(responseCode, words) {
  return (_given, _session, reply) => reply(Object.assign(new Error(words), { responseCode }));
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

test.each([
  ['an unknown mailbox', 'refused', 550, '5.1.1'],
  ['a full mailbox', 'deferred', 452, '4.2.2'],
  ['a server that is shutting down', 'deferred', 421, '4.3.2'],
  ["the operator's spent quota", 'deferred', 550, '5.4.5'],
  ['a demand that the operator sign in', 'deferred', 530, '5.7.0'],
  ['a session that has lost its place', 'deferred', 503, '5.5.1'],
])(
  'mail that meets %s is %s, for a reason with no address',
  async (_case, status, code, detail) => {
    const mailer = await mailerFor({ onRcptTo: replyWith(code, `${detail} <${mail.to}>: no`) });

    expect(await mailer.send(mail)).toEqual({ status, reason: `SMTP ${code} ${detail}` });
  },
);

test('mail whose content is rejected is refused', async () => {
  const reject = replyWith(554, '5.7.1 Looks like spam');
  const mailer = await mailerFor({
    onData: (stream, session, reply) =>
      stream.resume().on('end', () => reject(stream, session, reply)),
  });

  expect(await mailer.send(mail)).toEqual({ status: 'refused', reason: 'SMTP 554 5.7.1' });
});

test("mail is deferred while the operator's own address is rejected", async () => {
  const mailer = await mailerFor({ onMailFrom: replyWith(553, 'Sender not verified') });

  expect(await mailer.send(mail)).toEqual({ status: 'deferred', reason: 'SMTP 553' });
});

test('the password is not given to a server without TLS', async () => {
  const onAuth = vi.fn(replyWith(535, 'Wrong password'));
  const mailer = await mailerFor({ allowInsecureAuth: true, onAuth }, { login: 'parish:secret@' });

  expect(await mailer.send(mail)).toMatchObject({ status: 'deferred' });
  expect(onAuth).not.toHaveBeenCalled();
});

test('the password is not given to a server whose certificate is not trusted', async () => {
  const onAuth = vi.fn(replyWith(535, 'Wrong password'));
  const mailer = await mailerFor({ ...withSelfSignedTls, onAuth }, { login: 'parish:secret@' });

  expect(await mailer.send(mail)).toMatchObject({ status: 'deferred' });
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

test('mail is deferred once the server starts hanging up', async () => {
  const { mailer, outbox } = await mailerWithOutbox();
  outbox.dropMailAfter(1);

  const outcomes = [await mailer.send(mail), await mailer.send(mail)];

  expect(outcomes).toMatchObject([{ status: 'accepted' }, { status: 'deferred' }]);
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

  expect(await mailer.send({ ...mail, purpose: 'code' })).toMatchObject({ status: 'deferred' });
});
