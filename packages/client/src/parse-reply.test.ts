import {
  Block,
  Favorites,
  Occurrences,
  ScheduleChecks,
  Session,
  type Occurrence,
} from '@parish/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { ReplyMismatchError } from './errors';
import { parseReply } from './parse-reply';

const mass: Occurrence = {
  eventId: 'sunday',
  parishId: 'st-clare',
  title: 'Sunday Mass',
  category: 'mass',
  start: '2027-03-14T08:00:00-05:00',
  end: '2027-03-14T09:00:00-05:00',
  localDate: '2027-03-14',
  originalStart: '2027-03-14T08:00',
  allDay: false,
  repeats: true,
  routine: true,
  cancelled: false,
  church: null,
  location: null,
  notes: null,
  language: null,
};

const parish = {
  id: 'st-clare',
  name: 'St. Clare',
  city: 'Peoria',
  region: 'IL',
  postalCode: '61602',
  timezone: 'America/Chicago',
  calendarRegion: 'us',
};

const user = {
  id: 'anne',
  displayName: 'Anne',
  email: 'anne@example.org',
  phone: null,
  phoneVerified: false,
  smsStopped: false,
  language: 'es',
  createdAt: '2027-01-07T15:00:00.000Z',
  isPublisher: false,
  grants: [],
};

const parseOccurrences = (...occurrences) => parseReply(Occurrences, { occurrences }).occurrences;

const parseUser = (changes) =>
  parseReply(Session, { token: 'token', user: { ...user, ...changes } }).user;

test('exactly the occurrences of an unknown category are dropped', () => {
  const categories = fc.array(fc.constantFrom('mass', 'event', 'procession'));

  fc.assert(
    fc.property(categories, (sent) => {
      const occurrences = sent.map((category, id) => ({ ...mass, eventId: `${id}`, category }));
      const known = occurrences.filter(({ category }) => category !== 'procession');

      expect(parseOccurrences(...occurrences)).toEqual(known);
    }),
    { seed: 14 },
  );
});

test('an item with two unknown values takes no neighbour with it', () => {
  const novel = { ...mass, category: 'procession', cancelReason: 'weather', weekOfMonth: 9 };

  expect(parseOccurrences(novel, mass)).toEqual([mass]);
});

test('a Mass cancelled for an unknown reason stays listed and cancelled', () => {
  const snowedOff = { ...mass, cancelled: true, cancelReason: 'weather' };

  expect(parseOccurrences(snowedOff)).toEqual([{ ...mass, cancelled: true }]);
});

test('a favorite in an unknown calendar region is kept, with the national calendar', () => {
  const favorite = { ...parish, channels: { push: true, email: true, sms: false } };

  const reply = parseReply(Favorites, { parishes: [{ ...favorite, calendarRegion: 'guam' }] });

  expect(reply.parishes).toEqual([favorite]);
});

test('a user whose language is unknown can still sign in', () => {
  expect(parseUser({ language: 'vi' }).language).toBe('en');
});

test('a role that is unknown grants nothing', () => {
  expect(parseUser({ grants: [{ parish, role: 'sacristan' }] }).grants).toEqual([]);
});

test('a check of an unknown kind is dropped', () => {
  const known = { kind: 'unconfirmed', confirmedOn: null };

  const reply = parseReply(ScheduleChecks, { checks: [{ kind: 'noConfession' }, known] });

  expect(reply.checks).toEqual([known]);
});

test('a block of an unknown type is dropped, whatever else it holds', () => {
  const heading = { type: 'heading', text: 'News' };

  expect(parseReply(z.array(Block), [{ type: 'video', rows: 3 }, heading])).toEqual([heading]);
});

const { category, ...withoutCategory } = mass;

test.each([
  ['a field of the wrong type', { ...mass, cancelled: 'yes' }],
  ['a missing enum', withoutCategory],
  ['an enum that has become an object', { ...mass, category: { name: 'mass' } }],
])('%s is a mismatch, not an empty list', (_fault, occurrence) => {
  expect(() => parseOccurrences(occurrence)).toThrow(ReplyMismatchError);
});

test('a mismatch names each field once, and quotes none of the reply', () => {
  const broken = { ...mass, start: 'Pray for Anne' };

  expect(() => parseOccurrences(broken, broken)).toThrow(
    /^Unexpected reply at occurrences\.start$/,
  );
});
