import { screen } from '@testing-library/react-native';
import { textsMatching } from './support/on-screen';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { openTab, pickDate, tap } from './support/user';

const sectionHeadings = /^(First Reading|Psalm|Second Reading|Gospel Acclamation|Gospel)$/;

test('the Readings tab opens on today', async () => {
  await openApp({ device: guestsPhone({ now: '2027-02-10T09:00-06:00' }) });

  await openTab('Readings');

  expect(await screen.findByText('Joel 2:12-18')).toBeVisible();
});

test('the header gives the rank, season and colour', async () => {
  await openApp({ at: '/readings/2027-03-19' });

  expect(await screen.findByText('Solemnity · Lent · White')).toBeVisible();
});

test('a Sunday has all five sections, in the order they are read', async () => {
  await openApp({ at: '/readings/2027-01-17' });

  await screen.findByRole('heading', { name: 'Gospel' });

  expect(textsMatching(sectionHeadings)).toEqual([
    'First Reading',
    'Psalm',
    'Second Reading',
    'Gospel Acclamation',
    'Gospel',
  ]);
});

test('a weekday has no Second Reading', async () => {
  await openApp({ at: '/readings/2027-01-12' });

  await screen.findByRole('heading', { name: 'Gospel' });

  expect(screen.queryByRole('heading', { name: 'Second Reading' })).toBeNull();
});

test('the date picker leads to another day’s readings', async () => {
  await openApp({ at: '/readings/2027-01-07' });

  await tap('button', /^Thursday, January 7/);
  await pickDate('2027-02-10');

  expect(await screen.findByText('Joel 2:12-18')).toBeVisible();
});

test('a day with an optional memorial opens in the weekday’s colour', async () => {
  await openApp({ at: '/readings/2027-02-03' });

  await screen.findByRole('tab', { name: /Blaise/ });

  expect(screen.getByRole('img', { name: 'Green' })).toBeVisible();
});

test('another celebration’s tab brings its own title and colour', async () => {
  await openApp({ at: '/readings/2027-02-03' });

  await tap('tab', /Blaise/);

  expect(screen.getByRole('heading', { name: /Blaise/ })).toBeVisible();
  expect(screen.getByRole('img', { name: 'Red' })).toBeVisible();
});

test('each Mass of Christmas has a tab with its own readings', async () => {
  await openApp({ at: '/readings/2027-12-25' });

  await tap('tab', 'Mass during the Night');

  expect(screen.getByText('Luke 2:1-14')).toBeVisible();
});

test('a day of the liturgical calendar opens its readings', async () => {
  await openApp({ at: '/liturgical-calendar' });
  await tap('button', 'Next month');

  await tap('button', /^Wednesday, February 10/);

  expect(await screen.findByText('Joel 2:12-18')).toBeVisible();
});
