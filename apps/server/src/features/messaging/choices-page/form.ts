import { channels, limits, type Channel } from '@parish/contract';
import { z } from 'zod';

const mostBoxes = (limits.groupsPerParish + 1) * channels.length;

const Value = z.string().max(100);

/** A browser sends a field once for each of its ticked boxes. */
const Ticked = z
  .union([Value.transform((value) => [value]), z.array(Value).max(mostBoxes)])
  .default([]);

export const ChoicesForm = z.object({
  on: Ticked,
  /** The boxes that were ticked when the page was drawn. */
  wasOn: Ticked,
  join: Ticked,
  leave: Ticked,
  withdraw: Ticked,
});
export type ChoicesForm = z.infer<typeof ChoicesForm>;

/** The value of one channel's box, in `on` and `wasOn`. */
export function boxOf(groupId: string | null, channel: Channel): string {
  return `${channel}:${groupId ?? 'parish'}`;
}
