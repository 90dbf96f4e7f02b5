import { massKeyOf } from '@parish/contract';
import type { IntentionWeek } from '@parish/contract/office';
import { dotted, startLabel } from '@parish/presentation';
import { createPortal } from 'react-dom';
import { useGrant } from '../../data/use-grant';
import { useParishToday } from '../../data/use-parish-today';
import { dateWithYear, dayName } from '../../ui/dates';
import classes from './sacristy-list.module.css';
import { massDetails, weekName } from './words';

/** What the browser prints in place of the page. */
export function SacristyList({ monday, week }: { monday: string; week: IntentionWeek }) {
  const { parish } = useGrant();
  const today = useParishToday();

  return createPortal(
    <div className={classes.printed}>
      <h1>Mass intentions</h1>
      <p>
        {parish.name} · {weekName(monday)} <small>Printed {dateWithYear(today)}</small>
      </p>
      <table>
        <thead>
          <tr>
            <th>Mass</th>
            <th>Intention</th>
            <th>Celebrant</th>
          </tr>
        </thead>
        {week.days
          .filter(({ masses }) => masses.length > 0)
          .map(({ date, celebration, masses }) => (
            <tbody key={date}>
              <tr>
                <th colSpan={3}>
                  {dayName(date)} <small>{celebration}</small>
                </th>
              </tr>
              {masses.map((mass) => (
                <tr key={massKeyOf(mass)}>
                  <td>
                    {startLabel(mass, 'en')}{' '}
                    <small>{dotted(massDetails(mass), mass.unconfirmed && 'not confirmed')}</small>
                  </td>
                  <td>{mass.cancelled ? <em>Cancelled</em> : mass.intention}</td>
                  <td />
                </tr>
              ))}
            </tbody>
          ))}
      </table>
    </div>,
    document.body,
  );
}
