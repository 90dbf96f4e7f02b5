import type { Context } from '../../context';
import { html } from '../../pages/html';
import { getParish } from '../parishes/get-parish';
import { labelOf, type StoredFeed } from './feeds';

const wording = {
  en: (calendar: string, parish: string) => ({
    subject: `A calendar that ${parish} follows cannot be read`,
    body: `“${calendar}” could not be read. Its events stay in the app as they last were, but changes to it are not arriving. We will try again every hour. The office shows the cause:`,
  }),
  es: (calendar: string, parish: string) => ({
    subject: `No se puede leer un calendario que sigue ${parish}`,
    body: `No se pudo leer “${calendar}”. Sus eventos siguen en la aplicación como estaban, pero los cambios no están llegando. Lo intentaremos de nuevo cada hora. La oficina muestra la causa:`,
  }),
};

/** One email to each of the staff, and no more until the feed has worked again. */
export async function tellStaffOnce(context: Context, feed: StoredFeed): Promise<void> {
  const { db, mailer, settings } = context;
  if (!mailer) return;

  const ofFeed = db.updateTable('calendarFeeds').where('id', '=', feed.id);
  const isNews = await ofFeed
    .set({ staffTold: true })
    .where('staffTold', '=', false)
    .returning('id')
    .executeTakeFirst();
  if (!isNews) return;

  const parish = await getParish(context, feed.parishId);
  const link = `${settings.PUBLIC_URL}/office/parishes/${parish.id}/events/import`;
  const staff = await db
    .selectFrom('grants')
    .innerJoin('users', 'users.id', 'grants.userId')
    .select(['email', 'language'])
    .where('parishId', '=', parish.id)
    .execute();

  const outcomes = [];
  for (const { email, language } of staff) {
    if (!email) continue;

    const { subject, body } = wording[language](labelOf(feed), parish.name);
    const outcome = await mailer.send({
      to: email,
      fromName: 'Parish Community',
      subject,
      text: `${body}\n${link}`,
      html: String(html`<p lang="${language}">${body} <a href="${link}">${link}</a></p>`),
      purpose: 'message',
    });
    outcomes.push(outcome);
  }

  // If the mail server was down as well, the next failure tells them.
  if (outcomes.every(({ status }) => status === 'deferred')) {
    await ofFeed.set({ staffTold: false }).execute();
  }
}
