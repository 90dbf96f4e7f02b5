import { wallTimeAt } from '@parish/contract';
import type { ContactImportQuery, ContactReport } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { IncomingFile } from '../../../files/incoming-file';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { getParish } from '../../parishes/details/get-parish';
import { checkContactCount, countContacts } from '../lists/contact-limit';
import { applyPlan } from './apply-plan';
import type { RowSettings } from './gather-rows';
import { groupKeyOf } from './group-names';
import type { ContactList } from './merge-rows';
import { listGroupNames } from './plan-groups';
import { type Plan, planImport } from './plan-import';
import { addressOf } from './read-row';

const nothingCounted = { added: 0, updated: 0, skipped: [], groups: [] };

/** The report depends on the parish's own list, and never on who has an account. */
export async function importContacts(
  context: Context,
  author: Author,
  parishId: string,
  file: IncomingFile,
  { dryRun, ask, corrections = [] }: ContactImportQuery,
): Promise<ContactReport> {
  const settings = await rowSettingsOf(context, parishId);
  const { list, ...reading } = await context.fileReaders.read(
    'contacts',
    file,
    settings,
    corrections,
  );

  function stopFor(questions: string[]): ContactReport {
    if (dryRun && ask) return { ...reading, ...nothingCounted, questions };

    const advice = 'Nothing was imported. Answer in the office’s preview, or change the file.';
    throw new Refusal('bad_input', [...questions, advice].join(' '));
  }

  if (!list) return stopFor(reading.questions);

  if (dryRun) {
    const plan = await planWithinLimit(context, parishId, list, file.signal);

    return plan.questions.length > 0 ? stopFor(plan.questions) : { ...reading, ...countsOf(plan) };
  }

  return changeParish(context, parishId, async (transaction) => {
    const plan = await planWithinLimit(transaction, parishId, list);
    if (plan.questions.length > 0) return stopFor(plan.questions);

    await applyPlan(transaction, author, parishId, plan);
    await recordActivity(transaction, author, { parishId, action: 'imported contacts' });

    return { ...reading, ...countsOf(plan) };
  });
}

async function rowSettingsOf(context: Context, parishId: string): Promise<RowSettings> {
  const { timezone } = await getParish(context, parishId);
  const groups = await listGroupNames(context, parishId);

  return {
    today: wallTimeAt(context.clock.now(), timezone).slice(0, 10),
    country: context.settings.SMS_COUNTRIES[0],
    groupKeys: new Set(groups.map(({ name }) => groupKeyOf(name))),
  };
}

async function planWithinLimit(
  context: Context,
  parishId: string,
  list: ContactList,
  signal?: AbortSignal,
) {
  // Checked first too, so that a list far over the limit is never unpacked.
  checkContactCount(list.contacts.length);

  const plan = await planImport(context, parishId, list, signal);
  const before = await countContacts(context, parishId);
  checkContactCount(before + plan.added.length - plan.removedIds.length);

  return plan;
}

function countsOf({ added, kept, changed, removedIds, skipped, leftOut, groups }: Plan) {
  const changedAddresses = new Set([...changed, ...groups.flatMap(({ addresses }) => addresses)]);
  const updated = kept.filter((contact) => changedAddresses.has(addressOf(contact))).length;

  return {
    added: added.length,
    updated,
    unchanged: kept.length - updated,
    removed: removedIds.length,
    skipped,
    leftOut,
    groups: groups.map(({ name, state, addresses }) => ({ name, state, added: addresses.length })),
  };
}
