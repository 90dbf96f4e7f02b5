import type { Catalogue } from '../en';

export const home: Catalogue['home'] = {
  todaysReadings: 'Lecturas de hoy',
  nextMass: 'Próxima Misa',
  comingUp: 'Lo que viene',
  fullCalendar: 'Calendario completo',
  yourParishes_one: 'Su parroquia',
  yourParishes_other: 'Sus parroquias',
  parishDetails: 'Horarios, cómo llegar y contacto',
};
