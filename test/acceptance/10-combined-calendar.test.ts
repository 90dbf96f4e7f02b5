import { screen } from '@testing-library/react-native';
import { openApp } from '../phone/support/open-app';
import { guestsPhone } from '../phone/support/phone';
import { given } from '../phone/support/server';
import { openTab, switchParishTo } from '../phone/support/user';

test('"All" shows the events of both favorites, each labelled with its parish', async () => {
  const brendan = await given.parish({ name: 'St. Brendan' });
  const clare = await given.parish({ name: 'St. Clare' });
  await given.event(brendan, { title: 'Noon Mass', start: '2027-01-07T12:00' });
  await given.event(clare, { title: 'Evening Mass', start: '2027-01-07T18:00' });
  await openApp({ device: guestsPhone({ favorites: [brendan, clare] }) });
  await openTab('Calendar');

  await switchParishTo('All');

  expect(await screen.findByRole('button', { name: /Noon Mass/ })).toHaveTextContent(/St. Brendan/);
  expect(await screen.findByRole('button', { name: /Evening Mass/ })).toHaveTextContent(
    /St. Clare/,
  );
});
