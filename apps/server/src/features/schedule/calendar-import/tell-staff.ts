import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { getParish } from '../../parishes/details/get-parish';
import { queueMailToStaff } from '../../people/single-mail/queue-mail';
import { labelOf, type StoredFeed } from './feeds';

const wording = (calendar: string, parish: string) => ({
  en: {
    subject: `A calendar that ${parish} follows cannot be read`,
    paragraphs: [
      `“${calendar}” could not be read. Its events stay in the app as they last were, but changes to it are not arriving. We will try again every hour. The office shows the cause:`,
    ],
  },
  es: {
    subject: `No se puede leer un calendario que sigue ${parish}`,
    paragraphs: [
      `No se pudo leer “${calendar}”. Sus eventos siguen en la aplicación como estaban, pero los cambios no están llegando. Lo intentaremos de nuevo cada hora. La oficina muestra la causa:`,
    ],
  },
});

/** One email to each of the staff, and no more until the feed has worked again. */
export function tellStaffOnce(context: Context, feed: StoredFeed): Promise<void> {
  return inTransaction(context, async (transaction) => {
    const isNews = await transaction.db
      .updateTable('calendarFeeds')
      .set({ staffTold: true })
      .where('id', '=', feed.id)
      .where('staffTold', '=', false)
      .returning('id')
      .executeTakeFirst();
    if (!isNews) return;

    const parish = await getParish(transaction, feed.parishId);

    await queueMailToStaff(transaction, parish.id, {
      wording: wording(labelOf(feed), parish.name),
      officePath: `/parishes/${parish.id}/events/import`,
    });
  });
}
