import type { Terms } from './meaning';

export const doubtTerms: Terms[] = [
  [
    `holy day, holy days, holyday, holydays, holy day of obligation, holy days of obligation,
    day of obligation, days of obligation, holiday, holidays, feast, feasts, feast day, feast days,
    solemnity, solemnities, dia de precepto, dias de precepto, dia santo, dias santos,
    dia de obligacion, dias de obligacion, festivo, festivos, feriados, fiesta, fiestas, solemnidad,
    solemnidades`,
    { kind: 'doubt', doubt: 'holyDay' },
  ],
  [
    `christmas, christmas eve, new year, new years, ash wednesday, palm sunday, holy week,
    holy thursday, good friday, holy saturday, triduum, easter, easter sunday, easter vigil,
    divine mercy sunday, pentecost, thanksgiving, all saints day, all souls day, ascension thursday,
    mothers day, fathers day, ordinary time, today, tomorrow, tonight, this week, this weekend,
    next week, this sunday, this saturday, next sunday, next saturday, navidad, nochebuena,
    noche buena, ano nuevo, miercoles de ceniza, domingo de ramos, semana santa, jueves santo,
    viernes santo, sabado santo, sabado de gloria, vigilia pascual, pascua, domingo de pascua,
    domingo de resurreccion, accion de gracias, tiempo ordinario, hoy, esta semana, este domingo`,
    { kind: 'doubt', doubt: 'date' },
  ],
  [
    `summer, summers, summertime, winter, winters, spring, fall, autumn, season, seasonal,
    seasonally, lent, lenten, advent, school year, school days, academic year, semester, semesters,
    in session, daylight, dst, standard time, memorial day, labor day, columbus day, verano,
    invierno, primavera, otono, temporada, cuaresma, adviento, ano escolar, ciclo escolar, january,
    february, march, april, may, june, july, august, september, october, november, december, jan,
    feb, apr, jun, jul, aug, sep, sept, oct, nov, dec, enero, febrero, marzo, abril, mayo, junio,
    julio, agosto, septiembre, octubre, noviembre, diciembre`,
    { kind: 'doubt', doubt: 'season' },
  ],
  [
    `every other, alternate, alternates, alternating, rotates, rotating, rotation, biweekly,
    bi weekly, twice a month, quarterly, odd, even months, even numbered, even years, months,
    occasional, occasionally, sometimes, some, select, selected, most, when available, if available,
    when scheduled, if scheduled, when announced, tentative, cada dos, cada quince, cada otro,
    alternos, quincenal, a veces, algunos, meses`,
    { kind: 'doubt', doubt: 'irregular' },
  ],
  [
    `cancelled, canceled, suspended, discontinued, postponed, paused, on hold, closed, no longer,
    formerly, previously, cancelada, canceladas, cancelado, suspendida, suspendidas, suspendido,
    cerrada, cerrado`,
    { kind: 'doubt', doubt: 'notHeld' },
  ],
  ['may be, may also, you may', { kind: 'word' }],
];
