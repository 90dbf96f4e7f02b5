import { dayOfWeek } from '../dates';
import type { Language, Season } from '../vocabulary';

const mysteries = {
  en: {
    joyful: {
      title: 'The Joyful Mysteries',
      days: 'Monday and Saturday; in Advent, also Sunday',
      names: [
        'The Annunciation',
        'The Visitation',
        'The Nativity',
        'The Presentation in the Temple',
        'The Finding in the Temple',
      ],
    },
    luminous: {
      title: 'The Luminous Mysteries',
      days: 'Thursday',
      names: [
        'The Baptism in the Jordan',
        'The Wedding at Cana',
        'The Proclamation of the Kingdom',
        'The Transfiguration',
        'The Institution of the Eucharist',
      ],
    },
    sorrowful: {
      title: 'The Sorrowful Mysteries',
      days: 'Tuesday and Friday; in Lent, also Sunday',
      names: [
        'The Agony in the Garden',
        'The Scourging at the Pillar',
        'The Crowning with Thorns',
        'The Carrying of the Cross',
        'The Crucifixion',
      ],
    },
    glorious: {
      title: 'The Glorious Mysteries',
      days: 'Wednesday and other Sundays',
      names: [
        'The Resurrection',
        'The Ascension',
        'The Descent of the Holy Spirit',
        'The Assumption of Mary',
        'The Coronation of Mary',
      ],
    },
  },
  es: {
    joyful: {
      title: 'Misterios gozosos',
      days: 'lunes y sábados; en Adviento, también los domingos',
      names: [
        'La Anunciación',
        'La Visitación',
        'El Nacimiento de Jesús',
        'La Presentación en el Templo',
        'El Niño perdido y hallado en el Templo',
      ],
    },
    luminous: {
      title: 'Misterios luminosos',
      days: 'jueves',
      names: [
        'El Bautismo en el Jordán',
        'Las bodas de Caná',
        'El anuncio del Reino de Dios',
        'La Transfiguración',
        'La institución de la Eucaristía',
      ],
    },
    sorrowful: {
      title: 'Misterios dolorosos',
      days: 'martes y viernes; en Cuaresma, también los domingos',
      names: [
        'La oración en el huerto',
        'La flagelación del Señor',
        'La coronación de espinas',
        'Jesús con la cruz a cuestas',
        'La crucifixión y muerte del Señor',
      ],
    },
    glorious: {
      title: 'Misterios gloriosos',
      days: 'miércoles y los demás domingos',
      names: [
        'La Resurrección',
        'La Ascensión',
        'La venida del Espíritu Santo',
        'La Asunción de María',
        'La Coronación de María',
      ],
    },
  },
};

const numbered = (names: string[]) =>
  names.map((name, index) => `${index + 1}. ${name}`).join('\n');

export function mysteryStanzas(language: Language): string[] {
  return Object.values(mysteries[language]).map(
    ({ title, days, names }) => `${title} (${days})\n${numbered(names)}`,
  );
}

/** The week of Rosarium Virginis Mariae, 38, with the older custom for Sundays of Advent and Lent. */
export function mysteriesOn(date: string, season: Season, language: Language) {
  const { joyful, luminous, sorrowful, glorious } = mysteries[language];

  const onSundaysOf: Partial<Record<Season, typeof joyful>> = { advent: joyful, lent: sorrowful };
  const week = [onSundaysOf[season], joyful, sorrowful, glorious, luminous, sorrowful, joyful];
  const { title, names } = week[dayOfWeek(date)] ?? glorious;

  return { title, text: numbered(names) };
}
