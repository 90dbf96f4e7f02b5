import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const { given, guest, stop } = await startTestServer();
afterAll(stop);

test('Christmas is a white holy day of obligation', async () => {
  const day = await guest.getCalendarDay('2025-12-25');

  expect(day).toMatchObject({ season: 'christmas', weekday: 'thursday', obligation: true });
  expect(day.celebrations[0].colour).toBe('white');
});

test('the region decides whether the Ascension is on Thursday', async () => {
  const inBoston = await guest.getCalendarDay('2027-05-06', { region: 'us-ascension-thursday' });
  const byDefault = await guest.getCalendarDay('2027-05-06');

  expect(inBoston.celebrations[0].title).toContain('Ascension');
  expect(byDefault.celebrations[0].title).not.toContain('Ascension');
});

test('titles come in the language asked for', async () => {
  const day = await guest.getCalendarDay('2027-02-10', { language: 'es' });

  expect(day.celebrations[0].title).toMatch(/ceniza/i);
});

test.each(['2027-02-30', '2027-2-3', 'tomorrow'])('%s is refused as a date', async (date) => {
  await expect(guest.getCalendarDay(date)).rejects.toMatchObject({
    status: 400,
    message: 'The date must be a real date, written like 2027-03-14',
  });
});

test('a date outside the calendar is told which dates there are', async () => {
  await expect(guest.getCalendarDay('1999-12-25')).rejects.toMatchObject({
    status: 404,
    message: 'The date must be within the calendar, from 2020-01-01 to 2040-12-31',
  });
});

test('an unknown region is told which regions there are', async () => {
  await expect(guest.getCalendarDay('2027-05-06', { region: 'mars' })).rejects.toMatchObject({
    status: 400,
    message: 'The state or region must be one of: us, us-ascension-thursday, general',
  });
});

test('a month’s feasts leave out its memorials and its Sundays in Ordinary Time', async () => {
  const { api } = await given.staff(await given.parish());

  const { feasts } = await api.listFeasts('2027-09-01');

  expect(feasts.map(({ date }) => date.slice(5))).toEqual(['09-08', '09-14', '09-21', '09-29']);
});
