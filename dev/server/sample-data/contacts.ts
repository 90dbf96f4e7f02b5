import { addDays } from '@parish/liturgy/dates';
import type { Context } from '@parish/server/context';
import { countReach } from '@parish/server/features/messaging/reach/count-reach';
import { addContacts } from '@parish/server/features/people/lists/contact-rows';
import { markEmailDead } from '@parish/server/features/people/lists/dead-addresses';
import { addContactsToGroup } from '@parish/server/features/people/lists/group-contacts';

const firstNames = ['Agnes', 'Bernard', 'Carmen', 'Dominic', 'Inés', 'Joseph', 'Linh', 'Monica'];
const surnames = ['Brennan', 'Delgado', 'Kowalski', 'Mensah', 'Nguyen', 'Rossi', 'Santos', 'Weber'];
const daysOfHistory = 120;

/** Gives St. Mary of the Prairie contacts, some in a group, and an invented history of its reach. */
export async function addSampleContacts(context: Context): Promise<void> {
  const { db } = context;

  const pantry = await db
    .selectFrom('groups')
    .innerJoin('parishes', 'parishes.id', 'parishId')
    .select(['groups.id', 'parishId'])
    .where('parishes.name', '=', 'St. Mary of the Prairie')
    .where('groups.name', '=', 'Food Pantry')
    .executeTakeFirst();
  if (!pantry) return;

  const anyContact = await db
    .selectFrom('contacts')
    .select('id')
    .where('parishId', '=', pantry.parishId)
    .limit(1)
    .executeTakeFirst();
  if (anyContact) return;

  const contacts = await addContacts(context, pantry.parishId, inventContacts(), 'imported');
  const volunteerIds = contacts.filter((_, index) => index % 5 === 0).map(({ id }) => id);
  const phones = contacts.flatMap(({ phone }) => phone ?? []);

  await addContactsToGroup(context, pantry.id, volunteerIds);
  await agreeToTexts(context, pantry.parishId, phones.slice(4));
  await markEmailDead(context, 'a.kowalski@example.org', 'bounced');
  await inventHistory(context, pantry.parishId);
}

function inventContacts() {
  return surnames
    .flatMap((surname) => firstNames.map((firstName) => ({ firstName, surname })))
    .map(({ firstName, surname }, index) => ({
      name: `${firstName} ${surname}`,
      email: `${firstName.charAt(0)}.${surname}@example.org`.toLowerCase(),
      phone: index % 3 === 0 ? `+12175550${110 + index}` : null,
    }));
}

/** Written directly, so that the outbox does not begin with a confirmation to each number. */
async function agreeToTexts({ db }: Context, parishId: string, phones: string[]) {
  const users = await db.selectFrom('users').select('id').where('phone', 'in', phones).execute();

  await db
    .insertInto('parishChoices')
    .values(users.map(({ id }) => ({ userId: id, parishId, sms: true })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Grows by a step each week, up to nearly today's real counts. */
async function inventHistory(context: Context, parishId: string) {
  const now = await countReach(context, { parishId, groupId: null });
  const today = context.clock.now().toISOString().slice(0, 10);

  const days = Array.from({ length: daysOfHistory }, (_, index) => {
    const daysAgo = index + 1;
    const scaled = (count: number) => Math.round(count * 0.94 ** Math.ceil(daysAgo / 7));

    return {
      parishId,
      date: addDays(today, -daysAgo),
      people: scaled(now.people),
      push: scaled(now.push),
      email: scaled(now.email),
      sms: scaled(now.sms),
    };
  });

  await context.db
    .insertInto('reachCounts')
    .values(days)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
