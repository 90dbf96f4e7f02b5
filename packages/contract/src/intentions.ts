import { z } from 'zod';
import { Occurrence } from './events';
import { Id } from './fields';
import { limits } from './limits';
import { WallTime } from './wall-time';

/** What a Mass is offered for. Its other fields describe that Mass as it last stood. */
export const Intention = z.object({
  id: Id,
  text: z.string(),
  eventId: Id,
  originalStart: z.string(),
  /** On the parish's wall clock. */
  start: z.string(),
  title: z.string(),
  churchId: Id.nullable(),
  churchName: z.string().nullable(),
  /** True from when its Mass is cancelled or deleted until staff say where it goes. */
  waiting: z.boolean(),
});
export type Intention = z.infer<typeof Intention>;

const WaitingIntention = Intention.extend({
  /** The next free Mass. No two intentions are offered the same one. */
  offer: Occurrence.nullable(),
});
export type WaitingIntention = z.infer<typeof WaitingIntention>;

export const WaitingIntentions = z.object({ intentions: z.array(WaitingIntention) });

const IntentionText = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .max(limits.intentionLength);

export const IntentionEdit = z.object({
  /** An empty text clears the intention. */
  text: IntentionText,
  /**
   * The texts that the sender saw or sent for this Mass. If it now has any other, the edit is
   * refused.
   */
  replaces: z.array(IntentionText).max(limits.replacedIntentions).optional(),
});
export type IntentionEdit = z.infer<typeof IntentionEdit>;

const IntentionMove = z.object({ intentionId: Id, eventId: Id, originalStart: WallTime });
export type IntentionMove = z.infer<typeof IntentionMove>;

export const IntentionMoves = z.object({
  moves: z.array(IntentionMove).max(limits.listedIntentions),
});

/** Good Friday's liturgy is no Mass, though some parishes list it as one. */
export function takesIntention({ category, passionLiturgy }: Occurrence): boolean {
  return category === 'mass' && !passionLiturgy;
}

/** Equal for a Mass and its intention. */
export function massKeyOf(mass: Pick<Occurrence, 'eventId' | 'originalStart'>): string {
  return `${mass.eventId} ${mass.originalStart}`;
}
