import type { Language } from '../vocabulary';

/**
 * The psalm responses that are not a verse of scripture, which the tables cite by their first words
 * in Latin. The wording is model-written from the Latin, and licensed text replaces it.
 */
export const latinResponses: ReadonlyMap<string, Record<Language, string>> = new Map(
  Object.entries({
    Alleluia: { en: 'Alleluia.', es: 'Aleluya.' },
    'Alleluia, alleluia, alleluia': {
      en: 'Alleluia, alleluia, alleluia.',
      es: 'Aleluya, aleluya, aleluya.',
    },
    'Custodi animam meam': {
      en: 'Keep my soul in peace, Lord, close to you.',
      es: 'Guarda mi alma en paz, Señor, a tu lado.',
    },
    'Da pacem, Domine': {
      en: 'Lord, grant peace to all who hope in you.',
      es: 'Concede la paz, Señor, a quienes esperan en ti.',
    },
    'Lux fulgebit hodie': {
      en: 'Today light will shine upon us, for the Lord has been born to us.',
      es: 'Hoy nos alumbrará la luz, porque nos ha nacido el Señor.',
    },
    'Marana tha': { en: 'Maranatha! Come, Lord Jesus!', es: '¡Maranatá! ¡Ven, Señor Jesús!' },
    'Pleni sunt caeli et terra': {
      en: 'Your glory fills the heavens and the earth.',
      es: 'Tu gloria llena los cielos y la tierra.',
    },
  }),
);
