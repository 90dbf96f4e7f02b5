import type { BookPrayer } from '../book-prayer';

const otherNames = ['Chaplet of Divine Mercy', 'Coronilla de la Divina Misericordia'];

/** In the words by which the Chaplet of Divine Mercy is commonly said. */
export const chaplet: BookPrayer[] = [
  {
    id: 'eternal-father',
    artworkId: 'art-ordinary-holy-trinity',
    occasions: ['our-lord'],
    otherNames,
    en: {
      title: 'Eternal Father (Divine Mercy)',
      source: 'Saint Faustina Kowalska',
      stanzas: [
        'Eternal Father, I offer You the Body and Blood, Soul and Divinity of Your dearly beloved Son, our Lord Jesus Christ, in atonement for our sins and those of the whole world.',
      ],
    },
    es: {
      title: 'Padre eterno (Divina Misericordia)',
      source: 'Santa Faustina Kowalska',
      stanzas: [
        'Padre eterno, te ofrezco el Cuerpo y la Sangre, el Alma y la Divinidad de tu amadísimo Hijo, nuestro Señor Jesucristo, como propiciación de nuestros pecados y los del mundo entero.',
      ],
    },
  },
  {
    id: 'sorrowful-passion',
    artworkId: 'art-triduum-christ-crucified',
    occasions: ['our-lord'],
    otherNames,
    en: {
      title: 'His Sorrowful Passion (Divine Mercy)',
      source: 'Saint Faustina Kowalska',
      stanzas: ['For the sake of His sorrowful Passion,\nhave mercy on us and on the whole world.'],
    },
    es: {
      title: 'Por su dolorosa Pasión (Divina Misericordia)',
      source: 'Santa Faustina Kowalska',
      stanzas: ['Por su dolorosa Pasión,\nten misericordia de nosotros y del mundo entero.'],
    },
  },
  {
    id: 'holy-god',
    artworkId: 'art-ordinary-holy-trinity',
    occasions: ['our-lord'],
    otherNames,
    en: {
      title: 'Holy God (Divine Mercy)',
      source: 'Saint Faustina Kowalska',
      stanzas: [
        'Holy God, Holy Mighty One, Holy Immortal One,\nhave mercy on us and on the whole world.',
      ],
    },
    es: {
      title: 'Santo Dios (Divina Misericordia)',
      source: 'Santa Faustina Kowalska',
      stanzas: [
        'Santo Dios, Santo Fuerte, Santo Inmortal,\nten misericordia de nosotros y del mundo entero.',
      ],
    },
  },
];
