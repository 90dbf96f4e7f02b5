import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startUpgradedServer } from '../../support/upgraded-server';

const releasedRows = sql`
  insert into public.licensed_passages (language, citation, use, text, translation, copyright)
  select language, citation, 'reading', text, 'Test Lectionary', '© Test Press'
  from (values
    ('en', 'PSA 106:6-106:7ab, PSA 106:19-106:22, PSA 106:21-106:22', 'A licensed psalm.'),
    ('en', 'ISA 50:5-50:9a', 'A licensed prophecy.'),
    ('es', 'ISA 50:5-50:9a', 'Bajo la cita errada.'),
    ('es', 'ISA 50:4c-50:9a', 'Bajo la cita correcta.')
  ) as passage (language, citation, text);
`;

const { guest, stop } = await startUpgradedServer(releasedRows);
afterAll(stop);

test.each([
  ['Ps 106:6-7ab, 19-20, 21-22', '2028-02-12', 'A licensed psalm.'],
  ['Is 50:4c-9a', '2027-09-12', 'A licensed prophecy.'],
])('licensed text follows the citation that became %s', async (citation, date, text) => {
  const { sets } = await guest.getReadings(date);

  expect(sets[0].readings).toContainEqual(expect.objectContaining({ citation, text }));
});

test('licensed text that already had the corrected citation is kept', async () => {
  const { sets } = await guest.getReadings('2027-09-12', { language: 'es' });

  expect(sets[0].readings[0].text).toBe('Bajo la cita correcta.');
});
