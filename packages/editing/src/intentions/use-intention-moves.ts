import type { Client } from '@parish/client';
import type { WaitingIntention } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';

interface Options {
  api: Client;
  parishId: string;
  onMoved: (count: number) => void;
  /** Also called after a refusal, since the Mass that was offered may have been taken. */
  refresh: () => Promise<unknown>;
}

/** Moves each of the waiting intentions that it is given to the Mass in its `offer`. */
export function useIntentionMoves({ api, parishId, onMoved, refresh }: Options) {
  return useMutation({
    async mutationFn(intentions: WaitingIntention[]) {
      const moves = intentions.flatMap(({ id, offer }) =>
        offer
          ? { intentionId: id, eventId: offer.eventId, originalStart: offer.originalStart }
          : [],
      );
      await api.moveIntentions(parishId, moves);

      return moves.length;
    },
    onSuccess: onMoved,
    onSettled: refresh,
  });
}
