import { weekdays, type Weekday } from '@parish/contract';
import type { Meaning, Terms } from './meaning';

const day = (...days: Weekday[]): Meaning => ({ kind: 'day', weekdays: days, short: false });
const short = (...days: Weekday[]): Meaning => ({ kind: 'day', weekdays: days, short: true });

export const dayTerms: Terms[] = [
  ['sunday, sundays, sun, suns, domingo, domingos, dominical, dominicales, lords day', day('SU')],
  ['monday, mondays, mon, mons, lunes', day('MO')],
  ['tuesday, tuesdays, tue, tues, martes', day('TU')],
  ['wednesday, wednesdays, wed, weds, wednes, miercoles', day('WE')],
  ['thursday, thursdays, thu, thur, thurs, thr, thrs, jueves', day('TH')],
  ['friday, fridays, fri, fris, viernes', day('FR')],
  ['saturday, saturdays, sat, sats, sabado, sabados, sabatina', day('SA')],
  ['su, dom, d', short('SU')],
  ['m, mo, lun, lu, l', short('MO')],
  ['t, tu, mar, mart', short('TU')],
  ['w, we, mie, mier, mierc, mi', short('WE')],
  ['th, r, jue, juev, ju, j', short('TH')],
  ['f, fr, vie, vier, vi, v', short('FR')],
  ['sa, sab', short('SA')],
  ['mwf', day('MO', 'WE', 'FR')],
  ['tth, tuth', day('TU', 'TH')],
  ['mtthf', day('MO', 'TU', 'TH', 'FR')],
  ['mtwthf, mtwtf, mtwrf, monfri', day('MO', 'TU', 'WE', 'TH', 'FR')],
  ['monsat', day('MO', 'TU', 'WE', 'TH', 'FR', 'SA')],
  [
    'every day, everyday, each day, seven days a week, 7 days a week, todos los dias',
    { kind: 'dayGroup', weekdays: [...weekdays] },
  ],
  // A parish's "daily Mass" may or may not be said on Saturday, so Saturday is left out.
  [
    `weekday, weekdays, week day, week days, weeknights, midweek, mid week, daily, during the week, diaria, diarias,
    diario, diariamente, entre semana, dias de semana, dias de la semana, de semana,
    durante la semana`,
    { kind: 'dayGroup', weekdays: ['MO', 'TU', 'WE', 'TH', 'FR'] },
  ],
  [
    'weekend, weekends, week end, fin de semana, fines de semana',
    { kind: 'dayGroup', weekdays: [] },
  ],
  ['first, 1st, primer, primero, primeros, 1er, 1ro, 1o', { kind: 'ordinal', week: 1 }],
  ['second, 2nd, segundo, segundos, 2do, 2o', { kind: 'ordinal', week: 2 }],
  ['third, 3rd, tercer, tercero, terceros, 3er, 3ro, 3o', { kind: 'ordinal', week: 3 }],
  ['fourth, 4th, cuarto, cuartos, 4to, 4o', { kind: 'ordinal', week: 4 }],
  ['fifth, 5th, quinto, quintos, 5to, 5o', { kind: 'ordinal', week: 5 }],
  ['last, final, ultimo, ultimos', { kind: 'ordinal', week: -1 }],
  [`monthly, month, once a month, mes, mensual, mensualmente, una vez al mes`, { kind: 'monthly' }],
  [
    `vigil, vigils, anticipated, anticipatory, anticipation, vigilia, anticipada, vispera,
    sunday vigil, vigil for sunday, vigil of sunday, vigilia dominical, vigilia del domingo`,
    { kind: 'vigil' },
  ],
  ['morning, mornings, manana, mananas', { kind: 'half', half: 'am' }],
  [
    'afternoon, afternoons, evening, evenings, eve, night, nights, tarde, tardes, noche, vespertina',
    { kind: 'half', half: 'pm' },
  ],
  [
    'noon, midday, mediodia, medio dia',
    { kind: 'clock', clock: { hour: 12, minute: 0, half: 'pm' }, bare: false },
  ],
  [
    'midnight, medianoche, media noche',
    { kind: 'clock', clock: { hour: 12, minute: 0, half: 'am' }, bare: false },
  ],
];
