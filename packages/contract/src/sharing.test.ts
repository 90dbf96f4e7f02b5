import { expect, test } from 'vitest';
import { appleCalendarLink, googleCalendarLink } from './sharing';

test('Apple’s Calendar is given the feed as a webcal address', () => {
  expect(appleCalendarLink('https://example.org/a.ics')).toBe('webcal://example.org/a.ics');
});

test('Google Calendar is given the webcal address as the calendar to add', () => {
  const { searchParams } = new URL(googleCalendarLink('https://example.org/a.ics'));

  expect(searchParams.get('cid')).toBe('webcal://example.org/a.ics');
});
