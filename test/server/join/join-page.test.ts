import { randomUUID } from 'node:crypto';
import { setClosed } from '@parish/server/features/directory/import/entries';
import { clearExpired } from '@parish/server/features/operations/housekeeping/clear-expired';
import { listSmsSubscriptions } from '@parish/server/features/people/accounts/sms-consents';
import { sendCode as requestCode } from '@parish/server/features/people/codes/send-code';
import { stopTexting } from '@parish/server/features/people/single-texts/stopped-numbers';
import { noAuthor } from '@parish/stand-ins/server/no-author';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { newEmail, newPhone, outcomesOf } from '../accounts/codes';
import { visitorOf } from './visitor';

const appStore = 'https://apps.example.org/parish';
const server = await startTestServer({ APP_STORE_URL: appStore, PROCESS_ROLE: 'api' });
const { given, context, clock, outbox } = server;
afterAll(server.stop);

const { open, addressOf, sendDetails, sendCode, lastCodeTo, resend, join } = visitorOf(server);

const mailsTo = (email) => outbox.emails.filter(({ to }) => to === email);
const skipMinutes = (minutes) => clock.set(new Date(clock.now().getTime() + minutes * 60_000));

async function givenParish(fields) {
  const parish = await given.parish(fields);
  const { api } = await given.staff(parish);
  const contacts = async () => (await api.listContacts(parish.id)).contacts;

  return { parish, api, contacts };
}

function switchOff(sender) {
  const kept = context[sender];
  context[sender] = undefined;

  onTestFinished(() => {
    context[sender] = kept;
  });
}

describe('the form', () => {
  test.each([
    ['Alton', '/StAnnAlton'],
    ['Pekin', '/st ann pekin'],
    ['Salem', '/stannsalem/'],
  ])('of St. Ann in %s opens at %s', async (city, path) => {
    await givenParish({ name: 'St. Ann', city });

    expect((await open(server.url + path)).text).toContain('Send me a code');
  });

  test('is in Spanish when asked, with a way back to English', async () => {
    const { parish } = await givenParish();

    const { text } = await open(`${await addressOf(parish)}?language=es`);

    expect(text).toMatch(/language=en.*English.*Enviarme un código/s);
  });

  test('keeps what was typed when the language is switched', async () => {
    const { parish } = await givenParish();
    const email = newEmail();

    const page = await sendDetails(parish, { email, switchesLanguage: 'yes' });

    expect(page.text).toContain(`value="${email}"`);
    expect(mailsTo(email)).toEqual([]);
  });

  test('suggests email to someone whose text does not come', async () => {
    const { parish } = await givenParish();

    expect((await sendDetails(parish, { phone: newPhone() })).text).toContain('join by email');
  });

  test('suggests no email where none can be sent', async () => {
    const { parish } = await givenParish();
    switchOff('mailer');

    expect((await sendDetails(parish, { phone: newPhone() })).text).not.toContain('join by email');
  });

  test('is linked from the parish’s page', async () => {
    const { parish } = await givenParish({ name: 'St. Ann', city: 'Quincy' });

    expect((await open(`${server.url}/parishes/${parish.id}`)).text).toContain('/stannquincy');
  });

  test('offers only the open groups', async () => {
    const { parish } = await givenParish();
    await given.group(parish, { name: 'Choir' });
    await given.group(parish, { name: 'Youth', byApproval: true });

    const { text } = await open(await addressOf(parish));

    expect(text.match(/Choir|Youth/g)).toEqual(['Choir']);
  });

  test.each([
    ['smsSender', 'type="email"'],
    ['mailer', 'type="tel"'],
  ])('of a server with no %s asks only for %s', async (sender, field) => {
    const { parish } = await givenParish();
    switchOff(sender);

    const { text } = await open(await addressOf(parish));

    expect(text.match(/type="(tel|email)"/g)).toEqual([field]);
  });

  test('keeps what was typed beside a mistake, as text', async () => {
    const { parish } = await givenParish();

    const { text } = await sendDetails(parish, { name: '"><b>Rosa', email: 'rosa@' });

    expect(text).toMatch(/value="&quot;&gt;&lt;b&gt;Rosa".*Enter an email address.*value="rosa@"/s);
  });

  test('sends no code to a number without an agreement to texts', async () => {
    const { parish } = await givenParish();
    const phone = newPhone();

    const { text } = await sendDetails(parish, { phone, agreesToTexts: undefined });

    expect(text).toContain('Check this box');
    expect(lastCodeTo({ phone })).toBeUndefined();
  });

  test('answers a known and an unknown address alike', async () => {
    const { parish } = await givenParish();
    const answerTo = async (email) =>
      (await sendDetails(parish, { email })).text
        .replace(email, '')
        .replaceAll(/join\/[\w-]+/g, '');

    expect(await answerTo((await given.member(parish)).email)).toBe(await answerTo(newEmail()));
  });
});

describe('nobody can join', () => {
  test('at an address that no parish has', async () => {
    const page = await open(`${server.url}/stnobody`);

    expect(page).toMatchObject({ status: 404, text: expect.stringContaining('against the card') });
  });

  test('a parish with no staff', async () => {
    const page = await sendDetails(await given.parish(), { email: newEmail() });

    expect(page).toMatchObject({ status: 409, text: expect.stringContaining('no list to join') });
  });

  test('a closed parish', async () => {
    const { parish } = await givenParish();
    await setClosed(context, noAuthor, parish.id, true);

    expect((await open(await addressOf(parish))).text).toContain('has closed');
  });
});

describe('joining', () => {
  test('makes the person a contact', async () => {
    const { parish, contacts } = await givenParish();
    const email = newEmail();

    await join(parish, { name: 'Rosa Vega', email });

    expect(await contacts()).toMatchObject([{ name: 'Rosa Vega', email }]);
  });

  test('needs the right code', async () => {
    const { parish, contacts } = await givenParish();

    await sendCode(await sendDetails(parish, { email: newEmail() }), 'wrong');

    expect(await contacts()).toEqual([]);
  });

  test('by number starts the texts of the parish and the chosen groups', async () => {
    const { parish } = await givenParish();
    const choir = await given.group(parish);
    const { id, phone } = await given.user({ phone: newPhone() });

    await join(parish, { phone, groupId: choir.id });

    const lists = await listSmsSubscriptions(context, id);
    expect(lists).toMatchObject([{ groupId: null }, { groupId: choir.id }]);
  });

  test('gives the email of the chosen groups, if they are open', async () => {
    const { parish } = await givenParish();
    const choir = await given.group(parish);
    const youth = await given.group(parish, { name: 'Youth', byApproval: true });
    const { email, api } = await given.user();

    await join(parish, { email, groupId: [choir.id, youth.id] });

    const { memberships } = await api.listMemberships();
    expect(memberships).toMatchObject([{ groupId: choir.id, email: true }]);
  });

  test('leaves an account its name', async () => {
    const { parish } = await givenParish();
    const { email, api } = await given.user({ displayName: 'Rosario' });

    await join(parish, { name: 'Rosa Vega', email });

    expect(await api.getMe()).toMatchObject({ displayName: 'Rosario' });
  });

  test('opens no session', async () => {
    const { parish } = await givenParish();
    const sessions = context.db.selectFrom('sessions').selectAll();
    const before = await sessions.execute();

    await join(parish, { email: newEmail() });

    expect(await sessions.execute()).toHaveLength(before.length);
  });

  test('ends with the ways to the app and to the person’s choices', async () => {
    const { parish } = await givenParish();

    const { text } = await join(parish, { email: newEmail() });

    expect(text).toContain(appStore);
    expect(text).toContain('/choices/');
  });

  test('ends on a page that the form’s address alone does not open', async () => {
    const { parish } = await givenParish();
    const { url } = await join(parish, { email: newEmail() });

    expect(await open(url.replace(/welcome\/.*/, 'welcome/guess'))).toMatchObject({ status: 404 });
  });

  test('from a number that sent STOP says how to get texts again', async () => {
    const { parish } = await givenParish();
    const phone = newPhone();
    await stopTexting(context, phone);

    expect((await join(parish, { phone })).text).toContain('text START');
  });

  test('twice makes one contact', async () => {
    const { parish, contacts } = await givenParish();
    const phone = newPhone();

    await join(parish, { phone });
    await join(parish, { phone });

    expect(await contacts()).toHaveLength(1);
  });
});

describe('a slip', () => {
  test('the right code still works after a wrong one', async () => {
    const { parish } = await givenParish();
    const email = newEmail();
    const again = await sendCode(await sendDetails(parish, { email }), 'wrong');

    expect((await sendCode(again, lastCodeTo({ email }))).text).toContain('Welcome, Rosa Vega');
  });

  test('a browser may keep a refused form, to show it again on Back', async () => {
    const { parish } = await givenParish();

    const { headers } = await sendDetails(parish, { email: 'rosa@' });

    expect(headers.get('cache-control')).toBe('private, no-cache');
  });

  test('a double tap on the form sends one code', async () => {
    const { parish } = await givenParish();
    const details = { nonce: 'one-form', email: newEmail() };

    await Promise.all([sendDetails(parish, details), sendDetails(parish, details)]);

    expect(mailsTo(details.email)).toHaveLength(1);
  });

  test('a double tap on the code is welcomed both times', async () => {
    const { parish } = await givenParish();
    const email = newEmail();
    const page = await sendDetails(parish, { email });
    const code = lastCodeTo({ email });

    const answers = await Promise.all([sendCode(page, code), sendCode(page, code)]);

    expect(answers.map(({ text }) => text.includes('Welcome'))).toEqual([true, true]);
  });

  test('a name corrected after Back is the one kept', async () => {
    const { parish, contacts } = await givenParish();
    const details = { nonce: 'one-form', email: newEmail() };
    await sendDetails(parish, { ...details, name: 'Rsoa' });

    await join(parish, { ...details, name: 'Rosa' });

    expect(await contacts()).toMatchObject([{ name: 'Rosa' }]);
  });

  test('changing the address keeps the name and the groups', async () => {
    const { parish } = await givenParish();
    const choir = await given.group(parish);
    const { url } = await sendDetails(parish, { email: newEmail(), groupId: choir.id });

    const { text } = await open(url.replace('?', '/details?'));

    expect(text).toMatch(new RegExp(`value="Rosa Vega".*value="${choir.id}"\\s+checked`, 's'));
  });

  test.each([
    ['first', 0],
    ['second', 1],
  ])('after a resend, the %s code works', async (_, index) => {
    const { parish } = await givenParish();
    const email = newEmail();
    const page = await sendDetails(parish, { email });
    skipMinutes(1);
    await resend(page);

    const { text } = await sendCode(page, mailsTo(email)[index].subject.slice(0, 6));

    expect(text).toContain('Welcome');
  });
});

test('an unfinished form is erased after an hour', async () => {
  const { parish } = await givenParish();
  await sendDetails(parish, { email: newEmail() });
  skipMinutes(60);

  await clearExpired(context);

  expect(await context.db.selectFrom('joinForms').selectAll().execute()).toEqual([]);
});

// Each limit is tried by itself, since 300 whole joinings take ten seconds. The benchmark runs those.
describe('on one network', () => {
  test('300 forms that are sent at once are all read', async () => {
    const { parish } = await givenParish();
    const address = await addressOf(parish);
    const emptyForm = { method: 'POST', body: new URLSearchParams({ nonce: 'a', by: 'email' }) };

    const pages = await Promise.all(Array.from({ length: 300 }, () => open(address, emptyForm)));

    expect(pages.filter(({ text }) => text.includes('id="name-mistake"'))).toHaveLength(300);
  });

  test('300 codes can wait for their turn to be sent', async () => {
    // Without a sender, each turn ends at once as `channel_off`. A full queue would answer `busy`.
    const withoutSender = { ...context, smsSender: undefined };
    const wifi = { ip: '192.0.2.1', socket: { destroyed: false } };

    const outcomes = await outcomesOf(300, () =>
      requestCode(withoutSender, wifi, { purpose: 'join' }, { phone: newPhone(), language: 'en' }),
    );

    expect(new Set(outcomes)).toEqual(new Set(['channel_off']));
  });

  test.each([
    ['email', newEmail],
    ['phone', newPhone],
  ])('someone joins by %s after 300 others got codes', async (kind, newAddress) => {
    const [{ parish }, first] = [await givenParish(), newAddress()];
    await sendDetails(parish, { [kind]: first });
    await copyCodeForOthers(first, 299);

    const page = await join(parish, { [kind]: newAddress() });

    expect(page.text).toContain('Welcome');
  });

  test('people who join at once are all listed', async () => {
    const { parish, contacts } = await givenParish();
    const people = Array.from({ length: 4 }, () => [{ email: newEmail() }, { phone: newPhone() }]);

    await Promise.all(people.flat().map((person) => join(parish, person)));

    expect(await contacts()).toHaveLength(8);
  });
});

async function copyCodeForOthers(address: string, count: number) {
  const { db } = context;
  const code = await db
    .selectFrom('challenges')
    .selectAll()
    .where('address', '=', address)
    .executeTakeFirstOrThrow();
  const ids = Array.from({ length: count }, () => randomUUID());

  await db
    .insertInto('challenges')
    .values(ids.map((id) => ({ ...code, id, addressHash: id, linkTokenHash: null })))
    .execute();
}
