import { screen } from '@testing-library/react-native';
import { openApp } from './support/open-app';
import { given } from './support/server';
import { openTab, tap } from './support/user';

async function openAshWednesday() {
  await given.licensedReading('Jl 2:12-18', 'Turn to me with all your heart.');

  return openApp({ at: '/readings/2027-02-10' });
}

const response = 'Keep my soul in peace, Lord, close to you.';

async function openPsalmOfTwoStanzas() {
  await given.licensedReading('Ps 131:1, 2, 3', 'One stanza.\n\nAnother.');

  return openApp({ at: '/readings/2023-11-05' });
}

test('a reading shows the licensed text', async () => {
  await openAshWednesday();

  expect(await screen.findByText('Turn to me with all your heart.')).toBeVisible();
});

test('the readings credit their translation', async () => {
  await openAshWednesday();

  expect(await screen.findByText('Test Lectionary. © Test Press')).toBeVisible();
});

test('a reading is shared as text, with its citation and copyright', async () => {
  const device = await openAshWednesday();

  await tap('button', 'Share First Reading');

  expect(device.shares).toEqual([
    {
      title: 'First Reading: Joel 2:12-18',
      message: 'First Reading: Joel 2:12-18\n\nTurn to me with all your heart.\n\n© Test Press',
    },
  ]);
});

test('"Read aloud" speaks the readings', async () => {
  const device = await openAshWednesday();

  await tap('button', 'Read aloud');

  expect(device.speech.spoken).toEqual([
    { text: expect.stringContaining('Turn to me with all your heart.'), language: 'en' },
  ]);
});

test('a psalm shows its response first and after each stanza', async () => {
  await openPsalmOfTwoStanzas();

  expect(await screen.findAllByLabelText(`Response: ${response}`)).toHaveLength(3);
});

test('"Read aloud" repeats a psalm’s response after each stanza', async () => {
  const device = await openPsalmOfTwoStanzas();

  await tap('button', 'Read aloud');

  expect(device.speech.spoken[0]?.text).toContain(
    [response, 'One stanza.', response, 'Another.', response].join('\n\n'),
  );
});

test('a shared psalm marks its response after each stanza', async () => {
  const device = await openPsalmOfTwoStanzas();

  await tap('button', 'Share Psalm');

  expect(device.shares[0]?.message).toContain(
    `R. ${response}\n\nOne stanza.\n\nR. ${response}\n\nAnother.\n\nR. ${response}`,
  );
});

test('a voice that fails is reported, and can be tried again', async () => {
  const device = await openAshWednesday();
  await tap('button', 'Read aloud');

  device.speech.fail();

  expect(await screen.findByRole('button', { name: 'Read aloud' })).toBeVisible();
  expect(device.toasts).toEqual([expect.stringContaining('voice is not answering')]);
});

test('the voice stops when another day is opened', async () => {
  const device = await openAshWednesday();
  await tap('button', 'Read aloud');

  await tap('button', 'Next day');

  expect(device.speech.isSpeaking()).toBe(false);
});

test.each([
  ['form of a reading', '2027-02-02', /^Shorter form/],
  ['celebration', '2027-01-07', /^Saint Raymond/],
])('the voice stops when another %s is chosen', async (_what, date, tab) => {
  const device = await openApp({ at: `/readings/${date}` });
  await tap('button', 'Read aloud');

  await tap('tab', tab);

  expect(device.speech.isSpeaking()).toBe(false);
});

test('the screen stays lit while the readings are open', async () => {
  const device = await openApp();

  await openTab('Readings');

  expect(device.isKeptAwake()).toBe(true);
});

test('the screen may sleep again once the readings are left', async () => {
  const device = await openApp({ at: '/readings' });

  await openTab('Home');

  expect(device.isKeptAwake()).toBe(false);
});
