import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { openApp, restartApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { given } from './support/server';
import { leaveApp, setSwitch, tap } from './support/user';

// The server keeps its first reply in memory, so the publisher's work comes before any test.
beforeAll(async () => {
  await given.artwork({
    id: 'art-christmas-baptism-of-christ',
    title: 'The Baptism',
    credit: 'Piero della Francesca',
  });

  const { api } = await given.publisher();
  const edit = { title: 'Our Father', text: 'Our Father, as edited.', artworkId: null, version: 0 };
  await api.editPrayer({ id: 'our-father', language: 'en' }, edit);
  await api.removePrayer({ id: 'fatima-prayer', language: 'en' });
});

const usualScreen = Dimensions.get('window');
beforeEach(() => Dimensions.set({ window: usualScreen }));

async function tapOn(times: number) {
  for (let count = 0; count < times; count += 1) {
    await fireEvent.press(await screen.findByLabelText('Next prayer'));
  }
}

async function openFirstMystery(device = guestsPhone()) {
  await openApp({ device, at: '/rosary' });
  await tap('button', /^The Baptism in the Jordan/);

  return device;
}

async function beLedFromFirstHailMary() {
  const device = await openFirstMystery();
  await tapOn(2);
  await tap('button', 'Lead me aloud');

  return device;
}

test('Pray offers the Rosary with the day’s mysteries', async () => {
  await openApp({ at: '/pray' });

  await tap('button', /The Luminous Mysteries/);

  expect(await screen.findByRole('radio', { name: 'Luminous' })).toBeChecked();
});

test('other mysteries can be chosen', async () => {
  await openApp({ at: '/rosary' });

  await tap('radio', 'Sorrowful');

  expect(await screen.findByText('The Agony in the Garden')).toBeVisible();
});

test('a mystery has its scripture on a first launch with no signal', async () => {
  const device = guestsPhone();
  device.network.setConnected(false);

  await openFirstMystery(device);

  expect(await screen.findByText(/This is my beloved Son/)).toBeVisible();
  expect(screen.getByText('Matthew 3:17')).toBeVisible();
});

test('a mystery’s painting is credited', async () => {
  await openFirstMystery();

  expect(await screen.findByText('Piero della Francesca')).toBeVisible();
});

test('a painting that cannot be loaded is not credited', async () => {
  await openFirstMystery();

  await fireEvent(await screen.findByLabelText('The Baptism'), 'error', { nativeEvent: {} });

  expect(screen.queryByText('Piero della Francesca')).toBeNull();
});

test('a tap on the words moves on, to the prayer as the publisher words it', async () => {
  await openFirstMystery();

  await fireEvent.press(await screen.findByText(/This is my beloved Son/));

  expect(await screen.findByText('Our Father, as edited.')).toBeVisible();
});

test('a prayer that the publisher removed is still prayed', async () => {
  await openFirstMystery();
  await screen.findByText('Piero della Francesca');

  await tapOn(13);

  expect(await screen.findByText(/^O my Jesus, forgive us/)).toBeVisible();
});

test('a tap too many can be taken back', async () => {
  await openFirstMystery();
  await tapOn(3);

  await tap('button', 'Previous prayer');

  expect(await screen.findByText('Hail Mary, 1 of 10')).toBeVisible();
});

test('the tenth Hail Mary and a new mystery each feel unlike a bead', async () => {
  const device = await openFirstMystery();

  await tapOn(14);

  expect(device.haptics).toEqual([...Array(11).fill('light'), 'double', 'light', 'firm']);
});

test('VoiceOver is told each bead', async () => {
  await openFirstMystery();

  await tapOn(3);

  const [said] = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.lastCall;
  expect(said).toMatch(/^Hail Mary, 2\sof\s10$/);
});

test('at twice the size of text, a bead’s prayer has the page to itself', async () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
  await openFirstMystery();

  await tapOn(2);

  expect(await screen.findByText(/^Hail Mary, full of grace/)).toBeVisible();
  expect(screen.queryByText('First Luminous Mystery')).toBeNull();
});

test('the screen stays lit while praying', async () => {
  const device = await openFirstMystery();

  expect(device.isKeptAwake()).toBe(true);
});

test('the bead and its mysteries are kept across a restart on another day', async () => {
  const device = await openFirstMystery();
  await tapOn(4);
  device.clock.set('2027-01-08T15:00:00Z');
  await restartApp(device, { at: '/rosary' });

  await tap('button', 'Continue: First Luminous Mystery');

  expect(await screen.findByText('Hail Mary, 3 of 10')).toBeVisible();
  expect(screen.getByText('The Baptism in the Jordan')).toBeVisible();
});

test('someone with a place may begin again', async () => {
  const device = await openFirstMystery();
  await restartApp(device, { at: '/rosary' });

  await tap('button', 'Begin again');

  expect(await screen.findByText(/^In the name of the Father/)).toBeVisible();
});

test('finished Stations leave no place to go on from', async () => {
  const device = await openApp({ at: '/stations' });
  await tap('button', /^Jesus is laid in the tomb/);
  await tapOn(7);
  await screen.findByRole('heading', { name: 'Amen' });

  await restartApp(device, { at: '/stations' });

  expect(await screen.findByRole('button', { name: 'Begin' })).toBeVisible();
});

test('the voice names a station before its versicle, in Spanish', async () => {
  const device = guestsPhone({ languageTags: ['es-MX'] });
  await openApp({ device, at: '/stations' });
  await setSwitch('Guiarme en voz alta', true);

  await tap('button', /^Jesús carga con la cruz/);

  expect(device.speech.spoken).toEqual([
    {
      text: expect.stringMatching(/^Segunda estación\. Jesús carga con la cruz\.\nTe adoramos/),
      language: 'es',
    },
  ]);
});

test('the voice goes on by itself to the next Hail Mary', async () => {
  const device = await beLedFromFirstHailMary();

  device.speech.finish();

  expect(await screen.findByText('Hail Mary, 2 of 10')).toBeVisible();
  await waitFor(() => expect(device.speech.spoken).toHaveLength(2));
});

test.each([
  ['it is paused', () => tap('button', 'Pause')],
  ['another screen opens', () => act(() => router.push('/prayers/angelus'))],
  ['the app is left', leaveApp],
])('the voice stops when %s', async (_when, interrupt) => {
  const device = await beLedFromFirstHailMary();
  expect(device.speech.isSpeaking()).toBe(true);

  await interrupt();

  await waitFor(() => expect(device.speech.isSpeaking()).toBe(false));
});

test('a voice that fails says so, and stays on its bead', async () => {
  const device = await beLedFromFirstHailMary();

  device.speech.fail();

  await screen.findByRole('button', { name: 'Lead me aloud' });
  expect(device.toasts).toEqual([expect.stringContaining('voice')]);
  expect(screen.getByText('Hail Mary, 1 of 10')).toBeVisible();
});
