import type { Language } from '../vocabulary';

/** In the order in which they are listed. */
export const occasions = [
  'essentials',
  'morning',
  'night',
  'home',
  'work-and-travel',
  'mass',
  'adoration',
  'confession',
  'need',
  'sick',
  'dead',
  'thanksgiving',
  'church-and-world',
  'our-lord',
  'holy-spirit',
  'our-lady',
  'saints',
  'litanies',
  'advent-and-christmas',
  'lent-and-easter',
] as const;
export type Occasion = (typeof occasions)[number];

interface OccasionDetails {
  name: Record<Language, string>;
  artworkId: string;
  /** What else people search for it by, in any language. */
  otherWords: string;
}

export const occasionDetails: Record<Occasion, OccasionDetails> = {
  essentials: {
    name: { en: 'To know by heart', es: 'Para saber de memoria' },
    artworkId: 'art-ordinary-sermon-on-the-mount',
    otherWords: 'basic common essential básicas comunes',
  },
  morning: {
    name: { en: 'In the morning', es: 'Por la mañana' },
    artworkId: 'art-easter-holy-women-at-the-tomb',
    otherWords: 'waking levantarse despertar',
  },
  night: {
    name: { en: 'At night', es: 'Por la noche' },
    artworkId: 'art-ordinary-angelus',
    otherWords: 'evening bedtime bed before sleep tarde antes dormir acostarse',
  },
  home: {
    name: { en: 'Meals, home and family', es: 'La mesa, el hogar y la familia' },
    artworkId: 'art-christmas-holy-family-with-a-little-bird',
    otherWords:
      'house children mom dad baby pregnant pregnancy casa hijos mamá bebé embarazo comida bendecir',
  },
  'work-and-travel': {
    name: { en: 'Work, study and travel', es: 'Trabajo, estudio y viajes' },
    artworkId: 'art-ordinary-saint-joseph-and-the-christ-child',
    otherWords: 'job empleo',
  },
  mass: {
    name: { en: 'Mass and Communion', es: 'Misa y comunión' },
    artworkId: 'art-triduum-last-supper',
    otherWords: 'Eucharist Eucaristía',
  },
  adoration: {
    name: { en: 'Before the Blessed Sacrament', es: 'Ante el Santísimo' },
    artworkId: 'art-ordinary-saviour',
    otherWords: 'adoration Eucharistic holy hour adoración Eucaristía hora santa',
  },
  confession: {
    name: { en: 'Confession and sorrow for sin', es: 'Confesión y arrepentimiento' },
    artworkId: 'art-lent-return-of-the-prodigal-son',
    otherWords: 'penance reconciliation forgiveness penitencia reconciliación perdón',
  },
  need: {
    name: { en: 'In time of need', es: 'En la necesidad' },
    artworkId: 'art-easter-good-shepherd',
    otherWords:
      'trouble help fear afraid worry anxiety strength protection ayuda miedo ansiedad angustia fortaleza protección',
  },
  sick: {
    name: { en: 'For the sick and dying', es: 'Por los enfermos y moribundos' },
    artworkId: 'art-ordinary-good-samaritan',
    otherWords:
      'sickness illness healing hospital surgery cancer enfermedad enferma salud sanación operación cirugía',
  },
  dead: {
    name: { en: 'For the dead', es: 'Por los difuntos' },
    artworkId: 'art-ordinary-day-of-the-dead',
    otherWords:
      'deceased departed death died funeral wake grief muertos muerte murió falleció fallecidos velorio duelo',
  },
  thanksgiving: {
    name: { en: 'Praise and thanksgiving', es: 'Alabanza y acción de gracias' },
    artworkId: 'art-lent-transfiguration',
    otherWords: 'gratitude gratitud agradecimiento',
  },
  'church-and-world': {
    name: { en: 'For the Church and the world', es: 'Por la Iglesia y el mundo' },
    artworkId: 'art-ordinary-return-of-the-dove-to-the-ark',
    otherWords: 'intercession intercesión',
  },
  'our-lord': {
    name: { en: 'To Our Lord', es: 'A nuestro Señor' },
    artworkId: 'art-ordinary-sacred-heart-of-jesus',
    otherWords: 'Jesus Christ Cristo Jesucristo',
  },
  'holy-spirit': {
    name: { en: 'To the Holy Spirit', es: 'Al Espíritu Santo' },
    artworkId: 'art-easter-pentecost',
    otherWords: 'Ghost Pentecostés',
  },
  'our-lady': {
    name: { en: 'To Our Lady', es: 'A la Virgen María' },
    artworkId: 'art-ordinary-virgin-in-prayer',
    otherWords: 'Blessed Virgin Mother Mary Marian nuestra Señora marianas',
  },
  saints: {
    name: { en: 'Angels and saints', es: 'Ángeles y santos' },
    artworkId: 'art-ordinary-saint-michael-vanquishing-satan',
    otherWords: 'patrons patronos',
  },
  litanies: {
    name: { en: 'Litanies', es: 'Letanías' },
    artworkId: 'art-ordinary-adoration-of-the-trinity',
    otherWords: 'litany',
  },
  'advent-and-christmas': {
    name: { en: 'Advent and Christmas', es: 'Adviento y Navidad' },
    artworkId: 'art-christmas-adoration-of-the-shepherds',
    otherWords: 'Nativity posadas Nochebuena',
  },
  'lent-and-easter': {
    name: { en: 'Lent and Easter', es: 'Cuaresma y Pascua' },
    artworkId: 'art-easter-resurrection',
    otherWords: 'Holy Week Good Friday Semana Santa Viernes Santo',
  },
};
