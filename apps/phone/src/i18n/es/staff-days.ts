import type { Catalogue } from '../en';

export const staffDays: Catalogue['staffDays'] = {
  title: 'Días especiales',
  consoleDetail: 'Navidad, Semana Santa, días de precepto y nevadas',
  anyDay: 'Una nevada, o cualquier otro día',
  yearAhead: 'Los próximos doce meses',
  status: { closed: 'Cerrado', confirmed: 'Confirmado', toPlan: 'Por planear' },
  openDay: 'Cambiar o cerrar',

  sheetTitle: 'Día especial',
  fromLastYear: 'Ya están puestos los horarios del año pasado. Revíselos y guarde.',
  hint: 'Se celebra lo que está marcado.',
  continues: 'Continúa',
  eve: 'La víspera',
  closed: 'Cerrado todo el día',
  closedHint: 'Solo se celebra lo que está marcado abajo.',
  regular: 'Horario habitual',
  cancelled: 'Se canceló',
  toBeCancelled: 'Se cancelará al guardar',
  cancelRegular: 'Cancelar los horarios habituales',
  countsForFeast: 'Vale para la fiesta',
  passionLiturgy: 'Liturgia del Viernes Santo',
  addTimes: 'Agregar horarios el {{date, midSentence}}',
  addExample: '4pm, 6pm inglés, medianoche',
  unread: 'No se pudo leer. Empiece cada horario con su hora y am o pm, como en “7pm”.',
  add: 'Agregar',
  pickTime: 'Elegir una hora',
  remove: 'Quitar este horario',
  putBack: 'Volver a poner “{{title}}”',

  noFeastMass: 'Ninguna Misa vale para la fiesta.',
  unconfirmed: 'Aún sin confirmar. Si estos horarios son correctos, guárdelos como están.',
  changedMeanwhile:
    'Estos horarios cambiaron mientras usted trabajaba. Ahora ve esos cambios junto con los suyos. Revíselos y guarde.',
  problems: {
    unread: 'Aún no se ha guardado. Corrija o borre los horarios que no se pudieron leer.',
    untitled: 'Aún no se ha guardado. Revise el título de cada horario.',
    tooMany: 'Aún no se ha guardado. Se pueden agregar {{limit}} horarios como máximo.',
  },
  saved: 'Horarios guardados',

  notTold: 'Los feligreses solo reciben un aviso si usted lo envía.',
  told: 'Se avisó a la parroquia el {{date, midSentence}} ({{time}}).',
  changedSinceTold:
    'Se avisó a la parroquia el {{date, midSentence}} ({{time}}), pero los horarios cambiaron después.',
  tellAgain: 'Avisar de nuevo a la parroquia',
};
