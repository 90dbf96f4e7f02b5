import { expect, test } from 'vitest';
import { getCalendarDay } from '../calendar/get-calendar-day';
import { paintingOfDay } from './painting-of-day';

const shownOn = (date, paintings) => paintingOfDay(paintings, getCalendarDay(date, 'us', 'en'));

test('a feast has its own painting, even one that is filed under another season', () => {
  const annunciation = { season: 'advent', subject: 'Hail Mary; Annunciation' };

  expect(shownOn('2026-03-25', [{ season: 'lent' }, annunciation])).toBe(annunciation);
});

test('a painting whose subject is a celebration’s title shows on that day', () => {
  const francis = { season: null, subject: 'Saint Francis of Assisi' };

  expect(shownOn('2027-10-04', [{ season: 'ordinary' }, francis])).toBe(francis);
});

test('the Lord’s Nativity is not shown for that of John the Baptist', () => {
  expect(shownOn('2027-06-24', [{ season: 'christmas', subject: 'Nativity' }])).toBeNull();
});

test('weekdays take the season’s paintings in turn', () => {
  const paintings = [{ season: 'lent' }, { season: 'lent' }];

  expect(shownOn('2027-02-16', paintings)).not.toBe(shownOn('2027-02-15', paintings));
});

test('Pentecost is not shown earlier in Easter', () => {
  expect(shownOn('2027-04-13', [{ season: 'easter', subject: 'Pentecost' }])).toBeNull();
});
