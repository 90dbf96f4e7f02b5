import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { groupNames } from '../../people/contacts/contacts';
import { isUnsubscribed, selectMarks } from '../../people/lists/noes';

const flyerFiles = sql<string | null>`(
  select string_agg('pictures/' || image_id || '.jpg', ' ' order by position)
  from flyer_pages where message_id = messages.id
)`;

/** The query behind each spreadsheet of an export. No parishioner's own data is among them. */
export function sheetsOf(db: Database, parishId: string) {
  return {
    'contacts.csv': db
      .selectFrom('contacts')
      .select(['name', 'email', 'phone as mobile', isUnsubscribed.as('unsubscribed')])
      .select([groupNames.as('groups'), 'source', 'addedAt'])
      .where('parishId', '=', parishId)
      .orderBy('name'),

    'do-not-mail.csv': selectMarks(db, parishId).orderBy('markedEmail'),

    'reach.csv': db
      .selectFrom('reachCounts')
      .select(['date', 'people', 'push as app', 'email', 'sms as text'])
      .where('parishId', '=', parishId)
      .orderBy('date'),

    'events.csv': db
      .selectFrom('events')
      .select(['id', 'title', 'category', 'localStart as start', 'localEnd as end', 'allDay'])
      .select(['rrule', 'season', 'churchId', 'location', 'language', 'notes', 'occasion'])
      .where('parishId', '=', parishId)
      .orderBy('localStart'),

    'changed-dates.csv': db
      .selectFrom('occurrenceChanges')
      .innerJoin('events', 'events.id', 'eventId')
      .select([
        'eventId',
        'title',
        'originalStart',
        'cancelled',
        'movedStart',
        'movedEnd',
        'details',
      ])
      .select(['answeredFor', 'countsForFeast', 'passionLiturgy', 'daysOff', 'daysOn'])
      .where('events.parishId', '=', parishId)
      .orderBy('originalStart'),

    'special-days.csv': db
      .selectFrom('specialDays')
      .select(['date', 'closed', 'savedAt', 'toldAt'])
      .where('parishId', '=', parishId)
      .orderBy('date'),

    'mass-intentions.csv': db
      .selectFrom('massIntentions')
      .select(['start', 'title', 'churchId', 'text', 'waiting', 'eventId'])
      .where('parishId', '=', parishId)
      .orderBy('start'),

    'time-reports.csv': db
      .selectFrom('timeReports')
      .select(['reportedAt', 'text', 'doneAt'])
      .where('parishId', '=', parishId)
      .orderBy('reportedAt'),

    'groups.csv': db
      .selectFrom('groups')
      .select(['name', 'description', 'byApproval', 'archived', 'isPrivate', 'email'])
      .where('parishId', '=', parishId)
      .orderBy('name'),

    'leaders.csv': db
      .selectFrom('groupLeaders')
      .innerJoin('groups', 'groups.id', 'groupId')
      .innerJoin('users', 'users.id', 'userId')
      .select(['groups.name as group', 'users.email'])
      .where('parishId', '=', parishId)
      .orderBy('groups.name')
      .orderBy('users.email'),

    'message-drafts.csv': db
      .selectFrom('messageDrafts')
      .leftJoin('groups', 'groups.id', 'groupId')
      .select(['savedAt', 'status', 'sendAt', 'groups.name as group', 'title', 'body'])
      .where('messageDrafts.parishId', '=', parishId)
      .where('status', '!=', 'deleted')
      .orderBy('savedAt'),

    'messages.csv': db
      .selectFrom('messages')
      .leftJoin('groups', 'groups.id', 'groupId')
      .select(['sentAt', 'groups.name as group', 'title', 'body', flyerFiles.as('flyer')])
      .where('messages.parishId', '=', parishId)
      .where('kind', '=', 'message')
      .orderBy('number'),
  };
}

/** Excel needs the byte order mark to read accents, and would run a cell that starts like a formula. */
export function toCsv(rows: object[]): string {
  return stringify(rows, {
    header: true,
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    cast: { boolean: (value) => (value ? 'yes' : 'no'), date: (value) => value.toISOString() },
  });
}
