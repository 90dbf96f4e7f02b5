import { limits } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import { sql } from 'kysely';
import { Temporal } from 'temporal-polyfill';
import type { Context } from '../../context';
import { inBatches } from '../../files/in-batches';
import { Refusal } from '../../refusal';
import { recordActivity } from '../activity/record-activity';
import { changeParish } from '../parishes/change-parish';
import { getParish } from '../parishes/get-parish';
import { hashAddress } from '../sign-in/address';
import { countContacts, removeContactsAt, selectContacts } from './contacts';
import { unsubscribeContacts } from './opt-outs';
import { readContacts, type ListedContact } from './read-contacts';

/** The report depends on the parish's own list, and never on who has an account. */
export async function importContacts(
  context: Context,
  parishId: string,
  bytes: Uint8Array,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  const { timezone } = await getParish(context, parishId);
  const now = Temporal.Instant.fromEpochMilliseconds(context.clock.now().getTime());
  const today = now.toZonedDateTimeISO(timezone).toPlainDate().toString();
  const { contacts, unsubscribed, gone, skipped } = await readContacts(bytes, today);

  return changeParish(context, parishId, async (transaction) => {
    const room = limits.contactsPerParish - (await countContacts(transaction, parishId));
    const report = { added: 0, updated: 0, skipped };

    for await (const batch of inBatches(contacts)) {
      const { fresh, known, barred } = await sortOut(transaction, parishId, batch);
      report.added += fresh.length;
      report.updated += known.length;
      skipped.push(...barred);

      if (report.added > room) {
        throw new Refusal('too_large', `A parish can have ${limits.contactsPerParish} contacts.`);
      }
      if (dryRun) continue;

      await addContacts(transaction, parishId, fresh);
      await renameContacts(transaction, parishId, known);
    }

    if (!dryRun) {
      await unsubscribeContacts(transaction, parishId, unsubscribed);
      await removeContactsAt(transaction, parishId, gone);
      await recordActivity(transaction, { parishId, action: 'imported contacts' });
    }

    skipped.sort((a, b) => a.row - b.row);
    return report;
  });
}

async function sortOut(context: Context, parishId: string, batch: ListedContact[]) {
  const emails = batch.map(({ email }) => email);
  const deleted = await findDeleted(context, emails);
  const stored = await selectContacts(context, parishId).where('email', 'in', emails).execute();
  const storedByEmail = new Map(stored.map((contact) => [contact.email, contact]));

  const fresh: ListedContact[] = [];
  const known: ListedContact[] = [];
  const barred: ImportReport['skipped'] = [];

  for (const contact of batch) {
    const before = storedByEmail.get(contact.email);
    const isBarred = deleted.has(contact.email) || before?.unsubscribed;

    if (isBarred) barred.push({ row: contact.row, reason: 'Unsubscribed' });
    else if (before) known.push(contact);
    else fresh.push(contact);
  }
  return { fresh, known, barred };
}

async function findDeleted(context: Context, emails: string[]) {
  const emailsByHash = new Map(emails.map((email) => [hashAddress(context, email), email]));

  const rows = await context.db
    .selectFrom('deletedAddresses')
    .select('addressHash')
    .where('addressHash', 'in', [...emailsByHash.keys()])
    .execute();

  return new Set(rows.map(({ addressHash }) => emailsByHash.get(addressHash)));
}

async function addContacts({ db, clock }: Context, parishId: string, contacts: ListedContact[]) {
  // Neighbouring parishes share people, and could each be left waiting for the other's new rows.
  await sql`select pg_advisory_xact_lock(hashtext('add contacts'))`.execute(db);

  await sql`
    insert into users (email, has_signed_in, created_at)
    select email, false, ${clock.now()} from ${asTable(contacts)}
    on conflict (email) do nothing
  `.execute(db);

  await sql`
    insert into contacts (parish_id, user_id, name, email)
    select ${parishId}, users.id, listed.name, email
    from ${asTable(contacts)} join users using (email)
  `.execute(db);
}

async function renameContacts({ db }: Context, parishId: string, contacts: ListedContact[]) {
  await sql`
    update contacts set name = listed.name
    from ${asTable(contacts)}
    where parish_id = ${parishId} and contacts.email = listed.email
      and listed.name not in ('', contacts.name)
      -- A blank first or last name leaves a part of the name that we have, and changes nothing.
      and strpos(' ' || contacts.name || ' ', ' ' || listed.name || ' ') = 0
  `.execute(db);
}

function asTable(contacts: ListedContact[]) {
  const names = contacts.map(({ name }) => name);
  const emails = contacts.map(({ email }) => email);

  return sql`unnest(${names}::text[], ${emails}::text[]) as listed (name, email)`;
}
