import type { Channels } from '@parish/contract';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { chooseChannels } from '../../people/choices/choose-channels';
import { leaveGroup } from '../../people/choices/leave-group';
import { setMembership } from '../../people/groups/memberships';
import { boxOf, type ChoicesForm } from './form';
import type { LinkHolder } from './link-holder';
import { loadChoices, type Choices, type List } from './load-choices';

/**
 * Saves only what was changed on the page, so a page left open undoes nothing done since. Resolves
 * to `some` if it asked for something that is no longer offered.
 */
export function saveChoices(context: Context, holder: LinkHolder, form: ChoicesForm) {
  const { userId, parishId } = holder;

  return inTransaction(context, async (transaction) => {
    const choices = await loadChoices(transaction, holder);

    for (const list of choices.lists) {
      const { groupId, isWaiting } = list;
      const endedIds = isWaiting ? form.withdraw : form.leave;
      const changes = changesTo(list, form);

      if (groupId && endedIds.includes(groupId)) {
        await leaveGroup(transaction, userId, groupId);
      } else if (Object.keys(changes).length > 0) {
        await chooseChannels(transaction, userId, { parishId, groupId }, changes);
      }
    }

    // A group's messages come the way that the link did.
    const channel = holder.wasMailed ? { email: true } : { sms: true };
    for (const { id } of choices.openGroups) {
      if (form.join.includes(id)) await setMembership(transaction, userId, id, channel);
    }

    return isAllOffered(choices, form) ? 'all' : 'some';
  });
}

function changesTo({ groupId, offered }: List, { on, wasOn }: ChoicesForm): Partial<Channels> {
  const changes: Partial<Channels> = {};

  for (const channel of offered) {
    const box = boxOf(groupId, channel);
    if (on.includes(box) !== wasOn.includes(box)) changes[channel] = on.includes(box);
  }
  return changes;
}

function isAllOffered({ lists, openGroups }: Choices, form: ChoicesForm): boolean {
  const { on, wasOn, join, withdraw } = form;
  const joinedIds = lists.filter(({ isWaiting }) => !isWaiting).map(({ groupId }) => groupId);
  const boxes = lists.flatMap(({ groupId, offered }) => offered.map((one) => boxOf(groupId, one)));
  const groupIds = [...lists.map(({ groupId }) => groupId), ...openGroups.map(({ id }) => id)];

  return (
    on.every((box) => wasOn.includes(box) || boxes.includes(box)) &&
    join.every((id) => groupIds.includes(id)) &&
    withdraw.every((id) => !joinedIds.includes(id))
  );
}
