import type { Catalogue } from '../en';

export const staffChecks: Catalogue['staffChecks'] = {
  title: 'Revisión de horarios',
  consoleDetail: 'Días de precepto, series que terminan y confirmación de horarios',
  count_one: '{{count}} asunto por revisar',
  count_other: '{{count}} asuntos por revisar',
  allClear: 'No hay nada que revisar en las próximas tres semanas.',
  offline: 'Para responder necesita conexión.',
  usualTimesOnly: {
    detail: 'Este día no tiene ningún horario especial de Misa.',
    add: 'Agregar una Misa',
    confirm: 'El horario habitual es correcto',
  },
  missingLiturgy: {
    detail: 'Falta el horario de la {{title}}.',
    add: 'Agregar su horario',
    confirm: 'Nada que agregar',
  },
  dayConfirmed: 'Día confirmado',
  endingTitle: 'A punto de terminar',
  endingDetail: 'Su última fecha es el {{date, midSentence}}.',
  extend: 'Extender sin fecha final',
  extended: 'Serie extendida',
  letEnd: 'Dejar que termine',
  willEnd: 'La serie terminará',
  timesTitle: 'Sus horarios',
  timesQuestion: '¿Siguen siendo correctos?',
  lastConfirmed: 'La gente ve que se confirmaron por última vez el {{date, midSentence}}.',
  neverConfirmed: 'La gente ve que la parroquia aún no los ha confirmado.',
  confirmTimes: 'Confirmar los horarios',
  reviewTimes: 'Revisarlos',
  timesConfirmed: 'Horarios confirmados',
};
