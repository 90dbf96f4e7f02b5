import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startUpgradedServer } from '../../support/upgraded-server';

const releasedRows = sql`
  insert into parishes (id, name, street, city, region, postal_code, lat, lng, timezone,
    calendar_region, search_name, search_place)
  select id, 'St. Ann', '', '', 'IL', '', 39.8, -89.6, 'America/Chicago', 'us', '', ''
  from unnest(array['awaiting', 'at-work', 'handed-over']) as id;

  insert into users (id, email, is_publisher, has_signed_in, created_at) values
    ('publisher', 'publisher@example.org', true, true, now()),
    ('ana', 'ana@example.org', false, false, now()),
    ('tom', 'tom@example.org', false, true, now());

  insert into users (id, email, phone, has_signed_in, created_at)
  values ('office', 'office@example.org', '+12175550100', true, now());

  insert into grants (user_id, parish_id, role, appointed_email) values
    ('ana', 'awaiting', 'admin', 'ana@example.org'),
    ('tom', 'at-work', 'admin', 'tom@example.org');

  insert into activity (parish_id, author_id, action, subject, person_id, at) values
    ('awaiting', 'publisher', 'appointed the admin', 'ana@example.org', 'ana', now()),
    ('handed-over', 'publisher', 'removed from the staff', 'office@example.org', 'office', now());
`;

const { context, given, stop } = await startUpgradedServer(releasedRows);
afterAll(stop);

test('someone whom the publisher appointed before an upgrade is awaited after it', async () => {
  const { api } = await given.publisher();

  const { invitations } = await api.listInvitations();

  expect(invitations).toMatchObject([{ email: 'ana@example.org', invitedAt: null }]);
});

test('a parish that was at work before an upgrade gets no checklist, even with a new admin', async () => {
  const publisher = await given.publisher();
  const { api, email } = await given.user();

  await publisher.api.removeStaff('at-work', 'tom');
  await publisher.api.appointStaff('at-work', { email, role: 'admin' });

  expect((await api.getChecklist('at-work')).isOpen).toBe(false);
});

test('staff are listed by their email after an upgrade', async () => {
  const { api } = await given.publisher();

  const { staff } = await api.listStaff('awaiting');

  expect(staff).toMatchObject([{ email: 'ana@example.org', phone: null }]);
});

test('an address that was removed before an upgrade loses its phone when it is appointed again', async () => {
  const { api } = await given.publisher();

  await api.appointStaff('handed-over', { email: 'office@example.org', role: 'admin' });

  const phones = context.db.selectFrom('users').select('phone').where('id', '=', 'office');
  expect(await phones.execute()).toEqual([{ phone: null }]);
});
