import { describe, expect, test } from 'vitest';
import { sundayMass } from '../../support/icalendar';
import { startImportingServer } from './importing-parish';

const { importingParish } = await startImportingServer();

const oneMass = { ...sundayMass, RRULE: undefined };
const firstSunday = { ...oneMass, 'RECURRENCE-ID': sundayMass.DTSTART };

describe.each([
  ['a file', 'importEvents'],
  ['a followed calendar', 'follow'],
])('in %s', (_, way) => {
  test('a Mass that is renamed as cancelled stays in view, struck through', async () => {
    const { [way]: bring, occurrences } = await importingParish();
    await bring(oneMass);

    await bring({ ...oneMass, SUMMARY: 'Canceled: Sunday Mass' });

    expect(await occurrences()).toMatchObject([{ title: 'Sunday Mass', cancelled: true }]);
  });

  test.each(['NO MASS', 'Communion Service', 'Mass cancelled, Confessions as usual'])(
    'a date that is renamed “%s” has no Mass',
    async (SUMMARY) => {
      const { [way]: bring, occurrences } = await importingParish();

      await bring(sundayMass, { ...firstSunday, SUMMARY });

      const held = (await occurrences()).map((each) => each.category === 'mass' && !each.cancelled);
      expect(held).toEqual([false, true, true]);
    },
  );

  test('a series that is renamed as cancelled leaves the calendar', async () => {
    const { [way]: bring, calendar } = await importingParish();
    await bring(sundayMass);

    await bring({ ...sundayMass, SUMMARY: 'Misa suspendida' });

    expect(await calendar()).toEqual([]);
  });
});
