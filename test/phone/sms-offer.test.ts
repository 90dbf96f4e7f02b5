import { waitFor } from '@testing-library/react-native';
import { openApp } from './support/open-app';
import { newPhone } from './support/phone';
import { given, server } from './support/server';
import { askForTextCode, enterCodeSentTo } from './support/sign-in';
import { tap, typeInto } from './support/user';

async function signInByPhone(phone) {
  const device = await openApp({ device: newPhone() });

  await tap('button', 'Sign in with phone');
  await askForTextCode(phone);
  await enterCodeSentTo(phone);

  return device;
}

test('one tap after a sign-in by phone turns on the texts of every favorite', async () => {
  const member = await given.member(await given.parish(), { phone: '+12175550170' });
  await given.favorite(member, await given.parish());
  await signInByPhone(member.phone);

  await tap('button', 'Yes, text me');

  const textsOn = { channels: { sms: true } };
  await waitFor(async () =>
    expect((await member.api.listFavorites()).parishes).toMatchObject([textsOn, textsOn]),
  );
});

test('a no to the offer is kept in the account', async () => {
  const member = await given.member(await given.parish(), { phone: '+12175550171' });
  await signInByPhone(member.phone);

  await tap('button', 'No, thanks');

  await waitFor(async () => expect(await member.api.getSmsOffer()).toEqual({ isOpen: false }));
});

test('a newcomer is offered texts, with their terms, after picking a first parish', async () => {
  await given.parish({ name: 'St. Zenobius' });
  const device = await signInByPhone('+12175550172');
  await typeInto('Name, city or ZIP', 'Zenobius');
  await tap('button', /Favorite St. Zenobius/);
  await tap('button', 'Done');

  await tap('link', 'Text message terms');

  expect(device.openedLinks).toEqual([`${server.url}/terms?language=en`]);
});
