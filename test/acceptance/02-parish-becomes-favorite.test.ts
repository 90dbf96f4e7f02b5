import { screen } from '@testing-library/react-native';
import { textsMatching } from '../phone/support/on-screen';
import { openApp } from '../phone/support/open-app';
import { newPhone } from '../phone/support/phone';
import { given } from '../phone/support/server';
import { tap, typeInto } from '../phone/support/user';

test('starring a parish in the finder puts its next three events on Home', async () => {
  const parish = await given.parish({ name: 'St. Brendan', city: 'Springfield' });
  await given.event(parish, { title: 'Wednesday Mass', start: '2027-01-06T08:00' });
  await given.event(parish, { title: 'Friday Mass', start: '2027-01-08T08:00' });
  await given.event(parish, { title: 'Saturday Mass', start: '2027-01-09T08:00' });
  await given.event(parish, { title: 'Sunday Mass', start: '2027-01-10T08:00' });
  await given.event(parish, { title: 'Monday Mass', start: '2027-01-11T08:00' });
  await openApp({ device: newPhone({ now: '2027-01-07T09:00-06:00' }) });
  await tap('button', 'Continue as a guest');
  await typeInto('Name, city or ZIP', 'Spr');

  await tap('button', /^Favorite St. Brendan/);
  await tap('button', 'Done');

  await screen.findByText('Friday Mass');
  expect(textsMatching(/day Mass$/)).toEqual(['Friday Mass', 'Saturday Mass', 'Sunday Mass']);
});
