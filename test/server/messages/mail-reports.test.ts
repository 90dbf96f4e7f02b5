import { describe, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { startContactsServer } from '../contacts/contacts-server';

const password = 'p'.repeat(32);
const server = await startContactsServer({ MAIL_REPORTS_PASSWORD: password });
const { givenOffice, deliver, emailsTo, clock, context, signInAs } = server;

const now = () => clock.now().toISOString();

function post(provider, body, { url = server.url, given = password } = {}) {
  return fetch(`${url}/mail-reports/${provider}`, {
    method: 'POST',
    headers: {
      authorization: `Basic ${btoa(`reports:${given}`)}`,
      'content-type': provider === 'ses' ? 'text/plain; charset=UTF-8' : 'application/json',
    },
    body: JSON.stringify(body),
  });
}

function fromSes({ to, reference }, event) {
  const mail = {
    destination: [to],
    headers: [{ name: 'X-PM-Metadata-reference', value: reference }],
  };

  return { Type: 'Notification', Message: JSON.stringify({ mail, ...event }) };
}

function sesBounce(mail, bounceType, bounceSubType, recipient = {}) {
  const bouncedRecipients = [{ emailAddress: mail.to, ...recipient }];
  const bounce = { timestamp: now(), bounceType, bounceSubType, bouncedRecipients };

  return fromSes(mail, { notificationType: 'Bounce', bounce });
}

function sesComplaint(mail, complaintFeedbackType) {
  const complaint = { timestamp: now(), complaintFeedbackType };

  return fromSes(mail, { notificationType: 'Complaint', complaint });
}

function postmarkBounce({ to, reference }, Type, RecordType = 'Bounce') {
  // Postmark gives seven decimals.
  const BouncedAt = now().replace('Z', '0259Z');

  return { RecordType, Type, Email: to, BouncedAt, Metadata: { reference } };
}

const ses = {
  delivery: (mail) =>
    fromSes(mail, { notificationType: 'Delivery', delivery: { timestamp: now() } }),
  hardBounce: (mail) =>
    sesBounce(mail, 'Permanent', 'General', { action: 'failed', status: '5.1.1' }),
  softBounce: (mail) => sesBounce(mail, 'Transient', 'MailboxFull'),
  outOfOffice: (mail) => sesBounce(mail, 'Transient', 'General'),
  complaint: (mail) => sesComplaint(mail, 'abuse'),
};

const postmark = {
  delivery: ({ to, reference }) => ({
    RecordType: 'Delivery',
    Recipient: to,
    DeliveredAt: now(),
    Metadata: { reference },
  }),
  hardBounce: (mail) => postmarkBounce(mail, 'HardBounce'),
  softBounce: (mail) => postmarkBounce(mail, 'SoftBounce'),
  outOfOffice: (mail) => postmarkBounce(mail, 'AutoResponder'),
  complaint: (mail) => postmarkBounce(mail, 'SpamComplaint', 'SpamComplaint'),
};

async function givenMailedContact() {
  const office = await givenOffice();
  const { email } = await office.add();
  const message = await deliver(office.parish);

  return {
    mail: { to: email, reference: emailsTo(email)[0].headers['x-pm-metadata-reference'] },
    deadCause: async () => (await office.list())[0].emailDeadCause,
    delivery: () =>
      context.db
        .selectFrom('deliveries')
        .select(['state', 'failure'])
        .where('messageId', '=', message.id)
        .executeTakeFirstOrThrow(),
  };
}

describe.each(Object.entries({ ses, postmark }))('from %s', (provider, reports) => {
  test('word of a delivery is recorded', async () => {
    const { mail, delivery } = await givenMailedContact();

    await post(provider, reports.delivery(mail));

    expect(await delivery()).toEqual({ state: 'delivered', failure: null });
  });

  test('a hard bounce fails the delivery, and shows on the contact', async () => {
    const { mail, delivery, deadCause } = await givenMailedContact();

    await post(provider, reports.hardBounce(mail));

    expect(await delivery()).toEqual({ state: 'failed', failure: 'dead_address' });
    expect(await deadCause()).toBe('bounced');
  });

  test('a soft bounce fails only that delivery', async () => {
    const { mail, delivery, deadCause } = await givenMailedContact();

    await post(provider, reports.softBounce(mail));

    expect(await delivery()).toEqual({ state: 'failed', failure: 'refused' });
    expect(await deadCause()).toBeNull();
  });

  test('an out-of-office reply is no bounce', async () => {
    const { mail, delivery } = await givenMailedContact();

    const { status } = await post(provider, reports.outOfOffice(mail));

    expect(status).toBe(200);
    expect(await delivery()).toMatchObject({ state: 'accepted' });
  });

  test('a complaint shows on the contact', async () => {
    const { mail, deadCause } = await givenMailedContact();

    await post(provider, reports.complaint(mail));

    expect(await deadCause()).toBe('complained');
  });

  test('a report with the wrong password is asked for the right one, and changes nothing', async () => {
    const { mail, deadCause } = await givenMailedContact();

    const { status, headers } = await post(provider, reports.hardBounce(mail), { given: 'wrong' });

    expect([status, headers.get('www-authenticate')]).toEqual([401, 'Basic realm="mail-reports"']);
    expect(await deadCause()).toBeNull();
  });
});

test('a message that is still going is held once many of its mails have bounced', async () => {
  const parish = await server.given.parish();
  const [slow, ...dead] = await server.given.crowd(parish, 26);
  server.outbox.defer(slow, 1);
  await deliver(parish);

  for (const to of dead) {
    const reference = emailsTo(to)[0].headers['x-pm-metadata-reference'];
    await post('ses', ses.hardBounce({ to, reference }));
  }
  await server.worker.skipMinutes(1);

  expect(emailsTo(slow)).toEqual([]);
});

test('late word of a delivery does not undo a bounce', async () => {
  const { mail, delivery } = await givenMailedContact();
  await post('ses', ses.hardBounce(mail));

  await post('ses', ses.delivery(mail));

  expect(await delivery()).toMatchObject({ state: 'failed' });
});

test('a mail can bounce after it was delivered', async () => {
  const { mail, delivery } = await givenMailedContact();
  await post('ses', ses.delivery(mail));

  await post('ses', ses.hardBounce(mail));

  expect(await delivery()).toMatchObject({ state: 'failed' });
});

test('a bounce that is repeated after the address was proved leaves it alive', async () => {
  const { mail, deadCause } = await givenMailedContact();
  const bounce = ses.hardBounce(mail);
  await post('ses', bounce);
  clock.skipDays(1);
  await signInAs({ email: mail.to });

  await post('ses', bounce);

  expect(await deadCause()).toBeNull();
});

test('a permanent bounce for our own failed DMARC says nothing against the address', async () => {
  const { mail, deadCause, delivery } = await givenMailedContact();

  await post('ses', sesBounce(mail, 'Permanent', 'General', { status: '5.7.26' }));

  expect([await deadCause(), (await delivery()).failure]).toEqual([null, 'refused']);
});

test('a report that a mail is not spam is no complaint', async () => {
  const { mail, deadCause } = await givenMailedContact();

  await post('ses', sesComplaint(mail, 'not-spam'));

  expect(await deadCause()).toBeNull();
});

test('the bounce of a mail that was no message, such as a code, also marks its address', async () => {
  const { mail, deadCause } = await givenMailedContact();

  await post('postmark', postmark.hardBounce({ to: mail.to }));

  expect(await deadCause()).toBe('bounced');
});

test('the link that confirms an SNS subscription is logged for the operator', async () => {
  const SubscribeURL = 'https://sns.us-east-1.amazonaws.com/?Action=ConfirmSubscription&Token=abc';

  await post('ses', { Type: 'SubscriptionConfirmation', SubscribeURL });

  expect(server.logLines.join()).toContain(SubscribeURL);
});

test('a confirmation whose link is not Amazon’s is refused', async () => {
  const confirmation = { Type: 'SubscriptionConfirmation', SubscribeURL: 'https://sns.invalid/' };

  expect((await post('ses', confirmation)).status).toBe(400);
});

test('no report is taken until the operator has set a password', async () => {
  const { url, stop } = await startTestServer({ PROCESS_ROLE: 'api' });
  onTestFinished(stop);

  const { status } = await post('postmark', { RecordType: 'Open' }, { url, given: 'undefined' });

  expect(status).toBe(401);
});
