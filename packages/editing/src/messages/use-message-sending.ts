import type { Client } from '@parish/client';
import { EventDate, type NewMessage, type SentMessage } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

/** The special day's sheet from which a message was written. */
export const ToldSheet = z.object({ sheetDate: EventDate, sheetVersion: z.string() });
export type ToldSheet = z.infer<typeof ToldSheet>;

interface Options {
  api: Client;
  parishId: string;
  told: ToldSheet | undefined;
  /** Gives the draft a new id, so that it can be sent as a second message. */
  renewId: () => void;
  /** Called whenever the server answers, even if the composer was closed meanwhile. */
  onOutcome: (outcome: SendOutcome) => void;
  /** Called once the draft is sent, if the composer is still open. */
  close: (sent: SentMessage) => void;
}

interface SendOutcome {
  sent: SentMessage;
  /** An earlier try lost its reply, and the draft has been changed since. */
  wentOutEarlier: boolean;
}

export function useMessageSending({ api, parishId, told, renewId, onOutcome, close }: Options) {
  const sending = useMutation({
    async mutationFn(draft: NewMessage): Promise<SendOutcome> {
      const sent = await api.sendMessage(parishId, draft);

      // If this fails, Send can be pressed again: the message's id stops it going out twice.
      if (told && sent.groupId === null) {
        const telling = { messageId: sent.id, version: told.sheetVersion };

        await api.recordTelling(parishId, told.sheetDate, telling);
      }

      return { sent, wentOutEarlier: !isAsDrafted(sent, draft) };
    },
    onSuccess(outcome) {
      if (outcome.wentOutEarlier) renewId();
      onOutcome(outcome);
    },
  });

  function closeIfSent({ sent, wentOutEarlier }: SendOutcome) {
    if (!wentOutEarlier) close(sent);
  }

  const send = (draft: NewMessage) => sending.mutate(draft, { onSuccess: closeIfSent });

  return { sending, send };
}

function isAsDrafted(sent: SentMessage, { groupId = null, title, body }: NewMessage) {
  return sent.groupId === groupId && sent.title === title && sent.body === body;
}
