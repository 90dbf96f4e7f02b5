// What a merge does with each table that refers to a parish. A test fails on one that is not here.
import { sql } from 'kysely';
import type { DB } from '../../../db/tables';

/** A parish with a row in one of these cannot be merged away. Each label is for the refusal. */
export const staffTables: { [Table in keyof DB]?: string } = {
  grants: 'staff',
  bulletins: 'bulletins',
  groups: 'groups',
  messages: 'messages',
  contacts: 'contacts',
  churches: 'other churches',
  calendarFeeds: 'followed calendars',
  importedEvents: 'imported events',
  specialDays: 'special days',
  massIntentions: 'Mass intentions',
};

/**
 * These rows go to the kept parish, unless it has the same row already. The columns are those that
 * tell one parish's rows apart.
 */
export const movedTables: { [Table in keyof DB]?: (keyof DB[Table])[] } = {
  favorites: ['userId'],
  parishChoices: ['userId'],
  smsConsents: ['id'],
  activity: ['id'],
  images: ['id'],
  formerStaff: ['userId'],
  claims: ['userId'],
  timeReports: ['id'],
  mergedParishes: ['formerId'],
  shortNames: ['name'],
};

/** Each of these has a step of its own. */
export const combinedTables: (keyof DB)[] = [
  'events',
  'standingNotes',
  'distinctParishes',
  'directoryNames',
];

/** These mean nothing without the parish's staff, and go with it. */
export const droppedTables: (keyof DB)[] = [
  'allowances',
  'bulletinImports',
  'checklists',
  'joinForms',
  'messageDrafts',
  'reachCounts',
];

const kindsOfStaffWork = [
  ...Object.entries(staffTables).map(
    ([table, words]) =>
      sql`(select ${words}::text from ${sql.table(table)} where parish_id = parishes.id limit 1)`,
  ),
  sql`(select 'events' from events where parish_id = parishes.id and not listed limit 1)`,
];

/** For a query of `parishes`: what keeps each from being merged away, such as staff and bulletins. */
export const staffWork = sql<string[]>`array_remove(array[${sql.join(kindsOfStaffWork)}], null)`;
