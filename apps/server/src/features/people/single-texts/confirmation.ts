import { termsPath } from '@parish/contract';
import type { Context } from '../../../context';
import { queueText } from './queue-text';

// Operators file these words with the carriers, so a change to them belongs in the changelog.
// They avoid á, í, ó and ú, with which two segments would become five.
const wording = {
  en: {
    welcome: (parish: string) => `Parish Community: You now get news and notices from ${parish}.`,
    seesNumber: 'The parish can see your number.',
    conditions:
      'Msg frequency varies. Msg & data rates may apply. Reply HELP for help, STOP to stop, LEAVE to leave this parish.',
  },
  es: {
    welcome: (parish: string) => `Parish Community: Ya recibe los avisos de ${parish}.`,
    seesNumber: 'La parroquia ve su teléfono.',
    conditions:
      'Frecuencia variable. Pueden aplicarse tarifas de mensajes y datos. Responda HELP para ayuda, STOP para cancelar, SALIR para dejar esta parroquia.',
  },
};

/** The text that US carriers ask for when someone's texts begin. */
export async function queueConfirmation(transaction: Context, phone: string, parishId: string) {
  const { db, settings } = transaction;

  const { language } = await db
    .selectFrom('users')
    .select('language')
    .where('phone', '=', phone)
    .executeTakeFirstOrThrow();

  const contacts = db
    .selectFrom('contacts')
    .select('id')
    .where((eb) => eb.and({ parishId, phone }));
  const parish = await db
    .selectFrom('parishes')
    .select(({ exists }) => ['name', exists(contacts).as('hasNumber')])
    .where('id', '=', parishId)
    .executeTakeFirstOrThrow();

  const words = wording[language];
  const sentences = [
    words.welcome(parish.name),
    parish.hasNumber && words.seesNumber,
    words.conditions,
    settings.PUBLIC_URL + termsPath,
  ];
  const body = sentences.filter(Boolean).join(' ');

  await queueText(transaction, { kind: 'confirmation', to: phone, body });
}
