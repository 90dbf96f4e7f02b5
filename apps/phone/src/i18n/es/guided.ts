import type { Catalogue } from '../en';

export const guided: Catalogue['guided'] = {
  titles: { rosary: 'Santo Rosario', chaplet: 'Divina Misericordia', stations: 'Vía Crucis' },
  about: {
    chaplet:
      'La oración de santa Faustina para pedir misericordia por el mundo entero. Suele rezarse a las tres de la tarde, la hora de la muerte del Señor.',
    stations:
      'Acompañe a Jesús desde el tribunal de Pilato hasta el sepulcro. Las catorce estaciones se rezan sobre todo los viernes y en Cuaresma.',
  },
  sets: { joyful: 'Gozosos', luminous: 'Luminosos', sorrowful: 'Dolorosos', glorious: 'Gloriosos' },
  days: {
    joyful: 'Lunes y sábado',
    luminous: 'Jueves',
    sorrowful: 'Martes y viernes',
    glorious: 'Miércoles y domingo',
  },
  withBeads: 'Rezarlo cuenta por cuenta',
  byStations: 'Rezarlo estación por estación',
  begin: 'Comenzar',
  beginAgain: 'Comenzar de nuevo',
  beginAt: 'O comience en',
  goOn: 'Continuar: {{part}}',
  lead: 'Guiarme en voz alta',
  leadHint: 'Su teléfono dice cada oración y avanza solo.',
  pause: 'Pausar',
  tapAnywhere: 'Toque en cualquier parte para pasar a la siguiente oración.',
  next: 'Oración siguiente',
  previous: 'Oración anterior',
  counted: '{{name}}, {{number}}\u00A0de\u00A0{{times}}',
  scriptureCredit: 'Adaptada de una traducción de dominio público de eBible.org.',
  amen: 'Amén',
  lastWords: {
    rosary: 'Reina del santísimo Rosario, ruega por nosotros.',
    chaplet: 'Jesús, en ti confío.',
    stations: 'Pasión de Cristo, confórtame.',
  },
};
