import type { Catalogue } from '../en';

export const times: Catalogue['times'] = {
  confirmed: 'Horarios confirmados por la parroquia el {{date, midSentence}}',
  listed: 'Horarios del directorio, con fecha del {{date, midSentence}}',
  unconfirmed: 'La parroquia aún no ha confirmado sus horarios',
  weekOfMonth: {
    '1': 'Primer {{weekday, midSentence}}',
    '2': 'Segundo {{weekday, midSentence}}',
    '3': 'Tercer {{weekday, midSentence}}',
    '4': 'Cuarto {{weekday, midSentence}}',
    '5': 'Quinto {{weekday, midSentence}}',
    '-1': 'Último {{weekday, midSentence}} del mes',
  },
  unknown: 'Aún no tenemos el horario de Misas',
  askTheParish: 'Eso no significa que no haya Misa. La parroquia puede informarle.',
  tellUs: '¿Sabe el horario? Avísenos',
  nearest: 'Misas más cercanas',
  seeNearest: 'Ver las Misas más cercanas',
  massesNearby: 'Misas cerca de esta iglesia',
  corrections: 'Ayúdenos a estar al día',
  wordsKept: '{{reason}} Lo que escribió queda guardado en este teléfono.',
  report: {
    title: 'Avisar de un error',
    missingTitle: 'Enviar el horario',
    detail: 'Si un horario está mal o falta. No necesita cuenta.',
    label: '¿Qué horario está mal o falta?',
    missingLabel: '¿Cuándo hay Misa?',
    invalid: 'Escriba unas palabras, hasta {{limit, number}} caracteres.',
    readByStaff: 'Lo leerá el personal de la parroquia.',
    readByPublisher:
      'Lo leerá la editorial de la aplicación, pues la parroquia aún no tiene personal aquí.',
    private: 'Se envía sin su nombre y nunca se publica.',
    send: 'Enviar aviso',
    sent: 'Aviso enviado. Gracias.',
    tooMany: 'Ya hay muchos avisos por leer. Inténtelo más tarde.',
  },
};
