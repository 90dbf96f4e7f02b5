import { screen } from '@testing-library/react-native';
import { textsMatching } from './support/on-screen';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { given } from './support/server';
import { switchParishTo } from './support/user';

async function listedParish(fields = {}) {
  const parish = await given.parish(fields);
  const mass = await given.event(parish, { start: '2027-01-07T12:00', rrule: 'FREQ=WEEKLY' });
  await given.timesListed(parish, '2027-01-05T03:00:00Z');

  return { parish, mass };
}

const screens = [
  ['Home', () => '/'],
  ['the Calendar', () => '/calendar'],
  ['Parish Detail', ({ parish }) => `/parishes/${parish.id}`],
  ['near me', () => '/nearby?name=Springfield&lat=39.77&lng=-89.68'],
  [
    'Event Detail',
    ({ parish, mass }) => `/events/${mass.id}?parishId=${parish.id}&date=2027-01-07&time=12:00`,
  ],
];

test.each(screens)(
  '%s says that times are the directory’s, and of what date',
  async (_, pathOf) => {
    const listed = await listedParish();

    await openApp({ device: guestsPhone({ favorites: [listed.parish] }), at: pathOf(listed) });

    expect(await screen.findByText('Times from the directory, as of Jan 4, 2027')).toBeVisible();
  },
);

test.each(screens)(
  '%s says when the parish has confirmed the directory’s times',
  async (_, pathOf) => {
    const listed = await listedParish();
    await given.timesConfirmed(listed.parish, '2027-01-06T18:00:00Z');

    await openApp({ device: guestsPhone({ favorites: [listed.parish] }), at: pathOf(listed) });

    expect(await screen.findByText('Times confirmed by the parish on Jan 6, 2027')).toBeVisible();
  },
);

test('under "All" each source names its parish', async () => {
  const { parish: first } = await listedParish({ name: 'St. Anne' });
  const { parish: second } = await listedParish({ name: 'St. Rita' });
  await given.timesConfirmed(second, '2027-01-06T18:00:00Z');
  await openApp({ device: guestsPhone({ favorites: [first, second] }) });
  await screen.findByText(/^Times confirmed/);

  await switchParishTo('All');
  await screen.findByText(/^St. Anne · Times/);

  expect(textsMatching(/ · Times/)).toEqual([
    'St. Anne · Times from the directory, as of Jan 4, 2027',
    'St. Rita · Times confirmed by the parish on Jan 6, 2027',
  ]);
});

test('the directory’s silence about a holy day is not taken for the parish’s', async () => {
  const { parish } = await listedParish();

  await openApp({ device: guestsPhone({ favorites: [parish], now: '2027-02-08T09:00-06:00' }) });
  await screen.findByText(/^Times from the directory/);

  expect(await screen.findByText(/^The Mass times for this day are not known/)).toBeVisible();
});
