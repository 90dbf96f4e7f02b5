import type { Context } from '../../../context';
import type { HoldCause, MessageKind } from '../../../db/tables';
import { queueMail, type SingleMail } from '../../people/single-mail/queue-mail';

interface HeldMessage {
  id: string;
  kind: MessageKind;
  parishId: string;
  title: string;
  sentBy: string | null;
}

const why = {
  late: {
    en: 'It had not gone to everyone 12 hours after it was due, and may now be out of date.',
    es: 'No se había enviado a todos 12 horas después de lo previsto, y puede que ya no esté al día.',
  },
  dead_addresses: {
    en: 'Many of its email addresses do not exist. Mailing such a list can get the parish’s email treated as spam.',
    es: 'Muchas de sus direcciones de correo no existen. Escribir a una lista así puede hacer que el correo de la parroquia se trate como spam.',
  },
};

export async function tellStaffOfHold(
  transaction: Context,
  { id, kind, parishId, title, sentBy }: HeldMessage,
  cause: HoldCause,
): Promise<void> {
  const what =
    kind === 'message'
      ? { en: 'the message', es: 'el mensaje' }
      : { en: 'the email of the bulletin', es: 'el correo del boletín' };

  const wording = {
    en: {
      subject: `“${title}” has not gone to everyone`,
      paragraphs: [
        `We have put ${what.en} “${title}” on hold. ${why[cause].en}`,
        'Open it to send it to the rest, or to stop it.',
      ],
    },
    es: {
      subject: `“${title}” no se ha enviado a todos`,
      paragraphs: [
        `Hemos puesto en espera ${what.es} “${title}”. ${why[cause].es}`,
        'Ábralo para enviarlo a los demás o para detenerlo.',
      ],
    },
  };
  const mail = { wording, officePath: `/parishes/${parishId}/messages/${id}`, orText: true };

  await mailSenderAndAdmins(transaction, { parishId, sentBy }, mail);
}

export async function tellStaffOfDroppedPush(
  transaction: Context,
  { parishId, title, sentBy }: Omit<HeldMessage, 'id' | 'kind'>,
): Promise<void> {
  const wording = {
    en: {
      subject: `Not everyone was notified of “${title}”`,
      paragraphs: [
        `The notification of the bulletin “${title}” had not reached every phone 12 hours after it was due, so we have sent no more. The edition itself is not affected.`,
      ],
    },
    es: {
      subject: `No se avisó a todos de “${title}”`,
      paragraphs: [
        `La notificación del boletín “${title}” no había llegado a todos los teléfonos 12 horas después de lo previsto, así que no enviamos más. Esto no afecta a la edición.`,
      ],
    },
  };
  const mail = { wording, officePath: `/parishes/${parishId}/bulletins` };

  await mailSenderAndAdmins(transaction, { parishId, sentBy }, mail);
}

export async function mailSenderAndAdmins(
  transaction: Context,
  { parishId, sentBy }: Pick<HeldMessage, 'parishId' | 'sentBy'>,
  mail: SingleMail,
): Promise<void> {
  const admins = await transaction.db
    .selectFrom('grants')
    .select('userId')
    .where('parishId', '=', parishId)
    .where('role', '=', 'admin')
    .execute();

  const userIds = new Set(admins.map(({ userId }) => userId));
  if (sentBy) userIds.add(sentBy);

  for (const userId of userIds) await queueMail(transaction, userId, mail);
}
