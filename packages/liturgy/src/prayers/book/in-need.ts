import type { BookPrayer } from '../book-prayer';

export const inNeed: BookPrayer[] = [
  {
    id: 'nada-te-turbe',
    artworkId: 'art-ordinary-virgin-in-prayer',
    occasions: ['need', 'saints'],
    otherNames: [
      'Saint Teresa of Avila',
      'Saint Teresa’s Bookmark',
      'Santa Teresa de Jesús',
      'Anxiety',
      'Worry',
      'Ansiedad',
    ],
    en: {
      title: 'Let Nothing Disturb Thee',
      source: 'Saint Teresa of Avila, translated by Henry Wadsworth Longfellow',
      stanzas: [
        'Let nothing disturb thee,\nnothing affright thee;\nall things are passing;\nGod never changeth;\npatient endurance\nattaineth to all things;\nwho God possesseth\nin nothing is wanting;\nalone God sufficeth.',
      ],
    },
    es: {
      title: 'Nada te turbe',
      source: 'Santa Teresa de Jesús',
      stanzas: [
        'Nada te turbe,\nnada te espante;\ntodo se pasa,\nDios no se muda;\nla paciencia\ntodo lo alcanza;\nquien a Dios tiene\nnada le falta:\nsolo Dios basta.',
      ],
    },
  },
  {
    id: 'in-tribulation',
    artworkId: 'art-lent-christ-carrying-the-cross',
    occasions: ['need'],
    en: {
      title: 'In Any Trouble',
      source: 'After the older Roman Missal',
      stanzas: [
        'Despise not, O Almighty God, Thy people who cry to Thee in their affliction; but for the glory of Thy name be appeased, and help them in their tribulation. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'En cualquier tribulación',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'No desprecies, Dios omnipotente, a tu pueblo que clama a Ti en la aflicción; antes bien, por la gloria de tu nombre, socorre aplacado a los atribulados. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'for-enemies',
    artworkId: 'art-ordinary-sermon-on-the-mount',
    occasions: ['need'],
    otherNames: ['To Forgive', 'Para perdonar'],
    en: {
      title: 'For Our Enemies',
      source: 'After the older Roman Missal',
      stanzas: [
        'O God, the lover and guardian of peace and charity, give to all our enemies peace and true charity; grant them the remission of all their sins, and by Thy power deliver us from their snares. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Por los enemigos',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'Oh Dios, que amas y guardas la paz y la caridad: da a todos nuestros enemigos paz y caridad verdadera, concédeles el perdón de todos sus pecados y líbranos con tu poder de sus asechanzas. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'in-drought',
    artworkId: 'art-ordinary-angelus',
    occasions: ['need'],
    otherNames: ['For Rain', 'Farmers', 'Para pedir la lluvia'],
    en: {
      title: 'In Time of Drought',
      source: 'After the older Roman Missal',
      stanzas: [
        'O God, in whom we live, and move, and have our being, grant us seasonable rain, that, being sufficiently helped in our present needs, we may with more confidence seek the things that are eternal. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'En tiempo de sequía',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'Oh Dios, en quien vivimos, nos movemos y somos: concédenos la lluvia oportuna, para que, ayudados suficientemente con los bienes presentes, busquemos con más confianza los eternos. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
];
