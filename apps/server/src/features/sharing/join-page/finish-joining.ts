import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { chooseChannels } from '../../people/choices/choose-channels';
import { joinParish } from '../../people/choices/join-parish';
import { findChallengeByCode } from '../../people/codes/challenges';
import { setMembership } from '../../people/groups/memberships';
import { checkOpen, type Invitation } from './invitation';
import { formExpired, selectJoinForm, type JoinForm } from './join-forms';

/**
 * Puts the person on the parish's list, once. The code is good for nothing but this form, and is not
 * spent, so that a double tap's second request can prove it too.
 */
export async function finishJoining(
  context: Context,
  invitation: Invitation,
  { id, challengeIds }: JoinForm,
  { code, language }: { code: string; language: Language },
): Promise<void> {
  checkOpen(invitation);
  await checkCode(context, challengeIds, code);

  await inTransaction(context, async (transaction) => {
    const form = await selectJoinForm(transaction, id)
      .forUpdate()
      .executeTakeFirstOrThrow(formExpired);
    if (form.userId) return;

    const { parishId, kind, address, name } = form;
    const newcomer = { kind, address, name, language, source: 'join-page' } as const;
    const userId = await joinParish(transaction, parishId, newcomer);

    await subscribe(transaction, userId, form, invitation);
    await transaction.db.updateTable('joinForms').set({ userId }).where('id', '=', id).execute();
  });
}

/** Accepts the code of any of the challenges. A refusal is that of the first, which is the newest. */
async function checkCode(context: Context, challengeIds: string[], code: string): Promise<void> {
  let refusal: Refusal | undefined;

  for (const challengeId of challengeIds) {
    try {
      await findChallengeByCode(context, { purpose: 'join' }, { challengeId, code });
      return;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusal ??= error;
    }
  }
  throw refusal ?? formExpired();
}

/** A number gets this far only with its owner's agreement to texts. */
async function subscribe(context: Context, userId: string, form: JoinForm, invitation: Invitation) {
  const channel = form.kind === 'phone' ? { sms: true } : { email: true };
  const groups = invitation.openGroups.filter(({ id }) => form.groupIds.includes(id));

  await chooseChannels(context, userId, { parishId: form.parishId, groupId: null }, channel);
  for (const group of groups) await setMembership(context, userId, group.id, channel);
}
