import { nameWithCity } from '@parish/presentation';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { getParish } from '../../parishes/details/get-parish';
import { queueMailToStaff } from '../../people/single-mail/queue-mail';

// The report's own words are left out, so that no stranger can write to staff in our name.
const wording = (parish: string) => ({
  en: {
    subject: `Someone reported wrong or missing times at ${parish}`,
    paragraphs: [
      `Someone using the app says that the times of ${parish} are wrong or missing. Nothing has been changed, and the report is not public.`,
      'We send this at most once a day. The office shows every report:',
    ],
  },
  es: {
    subject: `Alguien avisó de horarios incorrectos o incompletos en ${parish}`,
    paragraphs: [
      `Alguien que usa la aplicación dice que los horarios de ${parish} son incorrectos o están incompletos. No se ha cambiado nada, y el aviso no es público.`,
      'Enviamos este correo una vez al día como máximo. La oficina muestra todos los avisos:',
    ],
  },
});

/** However many reports come, the staff get one email a day at most. Call it within `changeParish`. */
export async function tellStaffOfReport(
  transaction: Context,
  { id, parishId }: { id: string; parishId: string },
): Promise<void> {
  const { db, clock } = transaction;

  const parish = await getParish(transaction, parishId);
  if (!parish.hasStaff) return;

  const toldLately = await db
    .selectFrom('timeReports')
    .select('id')
    .where('parishId', '=', parishId)
    .where('staffEmailed', '=', true)
    .where('reportedAt', '>', minutesAgo(clock, 24 * 60))
    .executeTakeFirst();
  if (toldLately) return;

  await db.updateTable('timeReports').set({ staffEmailed: true }).where('id', '=', id).execute();
  await queueMailToStaff(transaction, parishId, {
    wording: wording(nameWithCity(parish)),
    officePath: `/parishes/${parishId}/checks`,
  });
}
