import type { MessageDraft } from '@parish/contract';
import { missedCauseWords } from '@parish/presentation';
import type { Context } from '../../../context';
import { recordActivity } from '../../parishes/activity/record-activity';
import { mailSenderAndAdmins } from '../delivery/tell-staff';
import type { StoredDraft } from './read-drafts';

/** Makes a scheduled message a draft again, and tells staff why it did not go. */
export async function recordMiss(
  transaction: Context,
  { id, parishId, title, savedById }: StoredDraft,
  missed: NonNullable<MessageDraft['missed']>,
): Promise<void> {
  await transaction.db
    .updateTable('messageDrafts')
    .set({ status: 'draft', sendAt: null, missed: JSON.stringify(missed) })
    .where('id', '=', id)
    .execute();

  await recordActivity(
    transaction,
    { userId: null },
    { parishId, action: 'could not send the scheduled message', subject: title },
  );

  const why = missedCauseWords[missed.cause];
  const wording = {
    en: {
      subject: `“${title}” did not go`,
      paragraphs: [
        `The scheduled message “${title}” has gone to nobody. ${why.en}`,
        'It is a draft again. Open it to send it, or to delete it.',
      ],
    },
    es: {
      subject: `«${title}» no se envió`,
      paragraphs: [
        `El mensaje programado «${title}» no se envió a nadie. ${why.es}`,
        'Vuelve a ser un borrador. Ábralo para enviarlo o para eliminarlo.',
      ],
    },
  };
  const officePath = `/parishes/${parishId}/messages/drafts/${id}`;

  await mailSenderAndAdmins(
    transaction,
    { parishId, sentBy: savedById },
    { wording, officePath, orText: true },
  );
}
