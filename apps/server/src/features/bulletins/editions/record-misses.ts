// What could not be done at an edition's set time is logged, and staff are told of it.
import type { Bulletin, RefusalCode } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { missedCauseWords } from '@parish/presentation';
import type { Context } from '../../../context';
import { mailSenderAndAdmins } from '../../messaging/delivery/tell-staff';
import type { SingleMail } from '../../people/single-mail/queue-mail';
import { recordBulletinActivity, writeNextVersion } from './change-bulletin';
import { unscheduled } from './publish-bulletin';

const reasons: Partial<Record<RefusalCode, Record<Language, string>>> = {
  parish_closed: missedCauseWords.parish_closed,
  not_permitted: {
    en: 'Whoever scheduled it is no longer on the parish’s staff.',
    es: 'Quien lo programó ya no es parte del personal de la parroquia.',
  },
};

/** Makes the edition a plain draft again. */
export async function recordNotPublished(
  transaction: Context,
  bulletin: Bulletin,
  scheduledBy: string | null,
  code: RefusalCode,
): Promise<void> {
  const { title } = bulletin;
  const why = reasons[code] ?? missedCauseWords.refused;

  await writeNextVersion(transaction, bulletin, unscheduled);
  await record(transaction, bulletin, scheduledBy, 'could not publish the scheduled bulletin', {
    en: {
      subject: `“${title}” was not published`,
      paragraphs: [
        `The scheduled bulletin “${title}” has not been published. ${why.en}`,
        'It is a draft again, which only staff can see.',
      ],
    },
    es: {
      subject: `«${title}» no se publicó`,
      paragraphs: [
        `El boletín programado «${title}» no se publicó. ${why.es}`,
        'Vuelve a ser un borrador, que solo ve el personal.',
      ],
    },
  });
}

export function recordNotEmailed(
  transaction: Context,
  bulletin: Bulletin,
  scheduledBy: string | null,
): Promise<void> {
  const { title } = bulletin;
  const why = missedCauseWords.over_allowance;

  return record(transaction, bulletin, scheduledBy, 'could not email the bulletin', {
    en: {
      subject: `“${title}” was published, but not emailed`,
      paragraphs: [
        `The scheduled bulletin “${title}” is published, but its email has gone to nobody. ${why.en}`,
        'Once the allowance has been raised, open the edition to email it.',
      ],
    },
    es: {
      subject: `«${title}» se publicó, pero no se envió por correo`,
      paragraphs: [
        `El boletín programado «${title}» está publicado, pero su correo no se envió a nadie. ${why.es}`,
        'Cuando se amplíe el límite, abra la edición para enviarla.',
      ],
    },
  });
}

async function record(
  transaction: Context,
  bulletin: Bulletin,
  sentBy: string | null,
  action: string,
  wording: SingleMail['wording'],
) {
  const { id, parishId } = bulletin;
  const mail = { wording, officePath: `/parishes/${parishId}/bulletins/${id}`, orText: true };

  await recordBulletinActivity(transaction, { userId: null }, bulletin, action);
  await mailSenderAndAdmins(transaction, { parishId, sentBy }, mail);
}
