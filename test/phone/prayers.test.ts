import { screen, waitFor } from '@testing-library/react-native';
import { contentsOf } from './support/account';
import { addressOfPicture } from './support/bulletins';
import { openApp, restartApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { given } from './support/server';
import { openTab, setAirplaneMode, setSwitch, tap, typeInto } from './support/user';

// The server keeps its first reply in memory, so the publisher's work comes before any test.
beforeAll(async () => {
  const painting = await given.artwork({ title: 'The Road to Emmaus' });

  await given.prayer({ title: 'Abide with Us', artworkId: painting.id, occasions: ['night'] });

  const { api } = await given.publisher();
  await api.removePrayer({ id: 'act-of-faith', language: 'en' });
  await api.editPrayer(
    { id: 'before-study', language: 'en' },
    { title: 'Before Study', text: 'Teach me, Lord.', artworkId: null, version: 0 },
  );
});

test('the prayers are there on a first launch with no signal', async () => {
  const device = guestsPhone();
  device.network.setConnected(false);
  await openApp({ device, at: '/pray' });

  await tap('button', 'Act of Contrition');

  expect(await screen.findByText(/^O my God, I am heartily sorry/)).toBeVisible();
});

test('the publisher’s prayers open offline, though Pray was never opened before', async () => {
  const device = await openApp({ device: guestsPhone() });
  await waitFor(() => expect(contentsOf(device.cache)).toContain('Abide with Us'));
  device.network.setConnected(false);

  await restartApp(device);
  await openTab('Pray');

  expect(await screen.findByText('Abide with Us')).toBeVisible();
});

test('a prayer that was never opened has its painting offline', async () => {
  const device = await openApp({ device: guestsPhone(), at: '/pray' });
  await waitFor(() => expect(device.keptPictures.size).toBe(1));
  await setAirplaneMode(device, true);

  await tap('button', 'Abide with Us');

  expect(device.keptPictures).toContain(await addressOfPicture('The Road to Emmaus'));
});

test('a search in Spanish needs no accents', async () => {
  await openApp({ device: guestsPhone({ languageTags: ['es-US'] }), at: '/pray' });

  await typeInto('Buscar oraciones', 'senal');

  expect(await screen.findByText('La señal de la cruz')).toBeVisible();
  expect(screen.queryByText('Acto de fe')).toBeNull();
});

test.each([
  ['way of the cross', /Stations of the Cross/, 'Jesus is condemned to death'],
  ['examination of conscience', /Going to Confession/, 'Examine your conscience'],
  ['st jude novena', /Novena: Saint Jude/, 'Begin today'],
])('a search for "%s" leads to that way to pray', async (typed, result, shown) => {
  await openApp({ device: guestsPhone(), at: '/pray' });
  await typeInto('Search prayers', typed);

  await tap('button', result);

  expect(await screen.findByText(shown)).toBeVisible();
});

test('a prayer is shared as its title and text', async () => {
  const device = await openApp({ device: guestsPhone(), at: '/prayers/jesus-prayer' });

  await tap('button', 'Share The Jesus Prayer');

  expect(device.shares).toMatchObject([
    { message: 'The Jesus Prayer\n\nLord Jesus Christ, Son of God, have mercy on me, a sinner.' },
  ]);
});

test('a share sheet that fails to open is reported', async () => {
  const device = { ...guestsPhone(), share: () => Promise.reject(new Error('No sheet')) };
  await openApp({ device, at: '/prayers/jesus-prayer' });

  await tap('button', 'Share The Jesus Prayer');

  await waitFor(() => expect(device.toasts).toEqual([expect.stringMatching(/went wrong/)]));
});

test('on a Thursday the Rosary points out the Luminous Mysteries', async () => {
  await openApp({ device: guestsPhone(), at: '/prayers/rosary' });

  expect(await screen.findByText('The Luminous Mysteries')).toBeVisible();
});

test('a link to an unknown prayer says so', async () => {
  await openApp({ device: guestsPhone(), at: '/prayers/unknown' });

  expect(await screen.findByText('This prayer is not in the library.')).toBeVisible();
});

test('a prayer that the publisher removed leaves the list', async () => {
  await openApp({ device: guestsPhone(), at: '/pray' });

  await screen.findByText('Abide with Us');

  expect(screen.queryByText('Act of Faith')).toBeNull();
});

test('an occasion lists the publisher’s prayers among the traditional ones', async () => {
  await openApp({ device: guestsPhone(), at: '/pray' });

  await tap('tab', 'By occasion');
  await tap('button', /^At night/);

  expect(await screen.findByText('Abide with Us')).toBeVisible();
  expect(screen.getByText('Night Prayer')).toBeVisible();
});

test('a prayer is credited to its author', async () => {
  await openApp({ device: guestsPhone(), at: '/prayers/before-communion' });

  expect(await screen.findByText('Saint Thomas Aquinas')).toBeVisible();
});

test('a prayer that the publisher reworded is no longer credited to its author', async () => {
  await openApp({ device: guestsPhone(), at: '/prayers/before-study' });

  await screen.findByText('Teach me, Lord.');

  expect(screen.queryByText(/Aquinas/)).toBeNull();
});

test('Latin, once switched on, shows on the next prayer after a restart', async () => {
  const device = await openApp({ device: guestsPhone(), at: '/prayers/hail-mary' });
  await setSwitch('In Latin', true);

  await restartApp(device);
  await openTab('Pray');
  await tap('button', 'Anima Christi');

  expect(await screen.findByText('Corpus Christi, salva me.')).toBeVisible();
});
