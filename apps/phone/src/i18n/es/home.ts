import type { Catalogue } from '../en';

export const home: Catalogue['home'] = {
  todaysReadings: 'Lecturas de hoy',
  saintOfTheDay_one: 'Santo del día',
  saintOfTheDay_other: 'Santos del día',
  feastOfTheDay: 'Hoy en la Iglesia',
  nextMass: 'Próxima Misa',
  comingUp: 'Lo que viene',
  holyDay: {
    heading: '{{day}}: {{title}}',
    massTimes: 'Horario de Misas',
    vigil: 'Vigilia, {{weekday, midSentence}}',
    noneListed: 'La parroquia no ha publicado Misas para este día.',
    unknown: 'No tenemos el horario de Misas de este día. Consulte a la parroquia.',
    over: 'Las Misas del día ya terminaron.',
    notLoaded: 'No se pudo cargar el horario de Misas.',
    noneComing: 'No hay días de precepto en los próximos siete días, aparte del domingo.',
  },
  fullCalendar: 'Calendario completo',
  yourParishes_one: 'Su parroquia',
  yourParishes_other: 'Sus parroquias',
  parishDetails: 'Horarios, cómo llegar y contacto',
};
