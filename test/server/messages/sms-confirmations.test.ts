import { expect, test } from 'vitest';
import { startMessagingServer } from './messaging-server';

const { url, given, clock, worker, outbox, textUs, textsTo, newPhone } = await startMessagingServer(
  {
    SMS_REPLIES_PER_DAY: '0',
  },
);

async function givenMemberWithPhone() {
  const parish = await given.parish({ name: 'St. Odo' });
  const { phone, api } = await given.member(parish, { phone: newPhone() });

  async function setTexts(sms) {
    await api.setParishChannels(parish.id, { sms });
    await worker.finish();
  }

  return { parish, phone, api, setTexts };
}

test("a parish's switch is confirmed with what carriers ask for", async () => {
  const { phone, setTexts } = await givenMemberWithPhone();

  await setTexts(true);

  expect(textsTo(phone).map(({ body }) => body)).toEqual([
    `Parish Community: You now get news and notices from St. Odo. Msg frequency varies. Msg & data rates may apply. Reply HELP for help, STOP to stop, LEAVE to leave this parish. ${url}/terms`,
  ]);
});

test("a group's switch is confirmed too", async () => {
  const { parish, phone, api } = await givenMemberWithPhone();
  const group = await given.group(parish);

  await api.setMembership(group.id, { sms: true });
  await worker.finish();

  expect(textsTo(phone)).toHaveLength(1);
});

test('flipping the switch back and forth is confirmed once', async () => {
  const { phone, setTexts } = await givenMemberWithPhone();

  for (const sms of [true, false, true, false, true]) await setTexts(sms);

  expect(textsTo(phone)).toHaveLength(1);
});

test('texts that are turned on again a day later are confirmed again', async () => {
  const { phone, setTexts } = await givenMemberWithPhone();
  await setTexts(true);
  await setTexts(false);
  clock.skipDays(1);

  await setTexts(true);

  expect(textsTo(phone)).toHaveLength(2);
});

test('a confirmation that meets a fault is sent later', async () => {
  const { phone, setTexts } = await givenMemberWithPhone();
  outbox.defer(phone, 1);

  await setTexts(true);
  await worker.skipMinutes(1);

  expect(textsTo(phone)).toHaveLength(1);
});

test('nobody is answered once SMS_REPLIES_PER_DAY is reached', async () => {
  const phone = newPhone();

  await textUs(phone, 'HELP');

  expect(textsTo(phone)).toEqual([]);
});

test('texts are offered to someone with a number', async () => {
  const { api } = await givenMemberWithPhone();

  expect(await api.getSmsOffer()).toEqual({ isOpen: true });
});

test('texts are not offered after a no', async () => {
  const { api } = await givenMemberWithPhone();

  await api.declineSmsOffer();

  expect(await api.getSmsOffer()).toEqual({ isOpen: false });
});

test('texts are not offered to someone who has turned them off', async () => {
  const { api, setTexts } = await givenMemberWithPhone();
  await setTexts(true);

  await setTexts(false);

  expect(await api.getSmsOffer()).toEqual({ isOpen: false });
});

test('texts are not offered after a STOP', async () => {
  const { api, phone } = await givenMemberWithPhone();

  await textUs(phone, 'STOP');

  expect(await api.getSmsOffer()).toEqual({ isOpen: false });
});
