import { screen } from '@testing-library/react-native';
import { openApp } from './support/open-app';
import { signedInPhone } from './support/phone';
import { given } from './support/server';
import { tap } from './support/user';

test('an editor opens the Staff Console from Home', async () => {
  const editor = await given.staff(await given.parish({ name: 'St. Anne' }), 'editor');
  await openApp({ device: await signedInPhone(editor) });

  await tap('button', 'Staff Console');

  expect(await screen.findByRole('heading', { name: 'St. Anne' })).toBeVisible();
});

test('a parishioner’s Home has no Staff Console', async () => {
  await openApp({
    device: await signedInPhone(await given.member(await given.parishWithKnownTimes())),
  });

  await screen.findByText('Nothing scheduled.');

  expect(screen.queryByRole('button', { name: 'Staff Console' })).toBeNull();
});

test('a link to another parish’s composer shows no form', async () => {
  const staff = await given.staff(await given.parish());
  const other = await given.parish();

  await openApp({ device: await signedInPhone(staff), at: `/staff/${other.id}/messages/new` });

  expect(await screen.findByText(/^This is for the staff/)).toBeVisible();
});

test('the staff of two parishes choose between them', async () => {
  const staff = await given.staff(await given.parish({ name: 'St. Anne' }));
  const mission = await given.parish({ name: 'St. Zita' });
  const admin = await given.staff(mission);
  await admin.api.appointStaff(mission.id, { email: staff.email, role: 'editor' });
  await openApp({ device: await signedInPhone(staff), at: '/staff' });

  await tap('tab', 'St. Zita');

  expect(screen.getByRole('heading', { name: 'St. Zita' })).toBeVisible();
});
