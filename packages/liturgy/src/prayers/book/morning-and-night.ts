import type { BookPrayer } from '../book-prayer';

export const morningAndNight: BookPrayer[] = [
  {
    id: 'morning-offering',
    artworkId: 'art-ordinary-sacred-heart-of-jesus',
    occasions: ['morning', 'essentials'],
    otherNames: ['Morning Prayer', 'Oración de la mañana', 'Ofrecimiento de obras'],
    en: {
      title: 'Morning Offering',
      stanzas: [
        'O Jesus, through the Immaculate Heart of Mary, I offer Thee my prayers, works, joys, and sufferings of this day, for all the intentions of Thy Sacred Heart, in union with the Holy Sacrifice of the Mass throughout the world, in reparation for my sins, for the intentions of all my relatives and friends, and in particular for the intentions of the Holy Father. Amen.',
      ],
    },
    es: {
      title: 'Ofrecimiento del día',
      stanzas: [
        'Oh Jesús, por el Inmaculado Corazón de María, te ofrezco mis oraciones, obras, alegrías y sufrimientos de este día, por todas las intenciones de tu Sagrado Corazón, en unión con el Santo Sacrificio de la Misa en todo el mundo, en reparación de mis pecados, por las intenciones de todos mis parientes y amigos, y en particular por las intenciones del Santo Padre. Amén.',
      ],
    },
  },
  {
    id: 'beginning-of-the-day',
    artworkId: 'art-easter-holy-women-at-the-tomb',
    occasions: ['morning'],
    otherNames: ['On Waking', 'Al despertar'],
    en: {
      title: 'At the Beginning of the Day',
      source: 'After the older Roman Breviary',
      stanzas: [
        'O Lord God Almighty, who hast brought us to the beginning of this day, defend us in the same by Thy power, that this day we may fall into no sin, but that all our thoughts, words, and works may be directed to the doing of what is just in Thy sight. Through Christ our Lord. Amen.',
        'May the Lord bless us, and defend us from all evil, and bring us to life everlasting. Amen.',
      ],
    },
    es: {
      title: 'Al comenzar el día',
      source: 'Según el antiguo Breviario Romano',
      stanzas: [
        'Señor, Dios omnipotente, que nos has hecho llegar al principio de este día: sálvanos hoy con tu poder, para que no caigamos en ningún pecado, sino que todos nuestros pensamientos, palabras y obras se dirijan a cumplir tu justicia. Por Jesucristo, nuestro Señor. Amén.',
        'El Señor nos bendiga, nos guarde de todo mal y nos lleve a la vida eterna. Amén.',
      ],
    },
  },
  {
    id: 'saint-patricks-breastplate',
    artworkId: 'art-ordinary-christ-blessing',
    occasions: ['morning', 'need', 'saints'],
    otherNames: ['Lorica', 'Christ Be with Me'],
    en: {
      title: 'Saint Patrick’s Breastplate',
      source: 'From the Old Irish hymn, translated by Cecil Frances Alexander',
      stanzas: [
        'I bind unto myself today\nthe strong Name of the Trinity,\nby invocation of the same,\nthe Three in One and One in Three.',
        'Christ be with me, Christ within me,\nChrist behind me, Christ before me,\nChrist beside me, Christ to win me,\nChrist to comfort and restore me.',
        'Christ beneath me, Christ above me,\nChrist in quiet, Christ in danger,\nChrist in hearts of all that love me,\nChrist in mouth of friend and stranger.',
      ],
    },
    es: {
      title: 'Coraza de San Patricio',
      source: 'Del antiguo himno irlandés',
      stanzas: [
        'Me ciño hoy\ncon el fuerte Nombre de la Trinidad,\ninvocando al Dios\nque es Tres en Uno y Uno en Tres.',
        'Cristo conmigo, Cristo dentro de mí,\nCristo detrás de mí, Cristo delante de mí,\nCristo a mi lado, Cristo para ganarme,\nCristo para consolarme y restaurarme.',
        'Cristo debajo de mí, Cristo sobre mí,\nCristo en la calma, Cristo en el peligro,\nCristo en el corazón de cuantos me aman,\nCristo en la boca del amigo y del extraño.',
      ],
    },
  },
  {
    id: 'visit-this-house',
    artworkId: 'art-ordinary-guardian-angel',
    occasions: ['night', 'home'],
    otherNames: [
      'Evening Prayer',
      'Compline',
      'Completas',
      'Blessing of the House',
      'Bendición de la casa',
    ],
    en: {
      title: 'Night Prayer',
      source: 'After the older Roman Breviary',
      stanzas: [
        'Visit, we beseech Thee, O Lord, this dwelling, and drive far from it all the snares of the enemy; let Thy holy angels dwell herein to preserve us in peace, and may Thy blessing be upon us always. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Oración de la noche',
      source: 'Según el antiguo Breviario Romano',
      stanzas: [
        'Visita, te rogamos, Señor, esta morada, y aleja de ella todas las asechanzas del enemigo; habiten en ella tus santos ángeles para guardarnos en paz, y tu bendición sea siempre sobre nosotros. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'te-lucis',
    artworkId: 'art-ordinary-angelus',
    occasions: ['night'],
    otherNames: ['Te lucis ante terminum'],
    en: {
      title: 'Before the Ending of the Day',
      source: 'Roman Breviary, translated by John Mason Neale',
      stanzas: [
        'Before the ending of the day,\nCreator of the world, we pray\nthat with Thy wonted favor Thou\nwouldst be our guard and keeper now.',
        'From all ill dreams defend our eyes,\nfrom nightly fears and fantasies;\ntread under foot our ghostly foe,\nthat no pollution we may know.',
        'O Father, that we ask be done,\nthrough Jesus Christ, Thine only Son,\nwho, with the Holy Ghost and Thee,\ndoth live and reign eternally. Amen.',
      ],
    },
    es: {
      title: 'Antes que la luz termine',
      source: 'Según el antiguo Breviario Romano',
      stanzas: [
        'Antes que la luz termine,\nte pedimos, Creador de todo,\nque con tu acostumbrada clemencia\nseas nuestro amparo y custodia.',
        'Huyan lejos los malos sueños\ny los fantasmas de la noche;\nreprime a nuestro enemigo,\npara que nada manche nuestros cuerpos.',
        'Concédelo, Padre omnipotente,\npor Jesucristo, el Señor,\nque contigo y con el Espíritu Santo\nreina por todos los siglos. Amén.',
      ],
    },
  },
  {
    id: 'salva-nos',
    artworkId: 'art-easter-good-shepherd',
    occasions: ['night'],
    otherNames: ['Protect Us, Lord', 'Into Thy Hands', 'En tus manos'],
    en: {
      title: 'Save Us, O Lord, While Waking',
      source: 'After the older Roman Breviary',
      stanzas: [
        'V. Into Thy hands, O Lord, I commend my spirit.\nR. Thou hast redeemed us, O Lord, God of truth.',
        'Save us, O Lord, while waking, and guard us while sleeping, that we may watch with Christ, and rest in peace.',
        'May the Lord Almighty grant us a quiet night and a perfect end. Amen.',
      ],
    },
    es: {
      title: 'Sálvanos, Señor, despiertos',
      source: 'Según el antiguo Breviario Romano',
      stanzas: [
        'V. En tus manos, Señor, encomiendo mi espíritu.\nR. Tú nos has redimido, Señor, Dios de la verdad.',
        'Sálvanos, Señor, despiertos; guárdanos dormidos, para que velemos con Cristo y descansemos en paz.',
        'El Señor omnipotente nos conceda una noche tranquila y un fin perfecto. Amén.',
      ],
    },
    la: {
      title: 'Salva nos, Domine',
      stanzas: [
        'V. In manus tuas, Dómine, comméndo spíritum meum.\nR. Redemísti nos, Dómine, Deus veritátis.',
        'Salva nos, Dómine, vigilántes, custódi nos dormiéntes, ut vigilémus cum Christo, et requiescámus in pace.',
        'Noctem quiétam et finem perféctum concédat nobis Dóminus omnípotens. Amen.',
      ],
    },
  },
  {
    id: 'childs-bedtime',
    artworkId: 'art-ordinary-guardian-angel',
    occasions: ['night', 'home'],
    otherNames: ['A Child’s Bedtime Prayer', 'For Children', 'Para los niños', 'Antes de dormir'],
    en: {
      title: 'Now I Lay Me Down to Sleep',
      stanzas: [
        'Now I lay me down to sleep,\nI pray the Lord my soul to keep;\nif I should die before I wake,\nI pray the Lord my soul to take. Amen.',
      ],
    },
    es: {
      title: 'Con Dios me acuesto',
      stanzas: [
        'Con Dios me acuesto,\ncon Dios me levanto,\ncon la Virgen María\ny el Espíritu Santo. Amén.',
      ],
    },
  },
  {
    id: 'all-the-day-long',
    artworkId: 'art-ordinary-angelus',
    occasions: ['night', 'sick'],
    otherNames: ['Cardinal Newman', 'Cardenal Newman'],
    en: {
      title: 'Support Us All the Day Long',
      source: 'After Saint John Henry Newman',
      stanzas: [
        'O Lord, support us all the day long, until the shadows lengthen and the evening comes, and the busy world is hushed, and the fever of life is over, and our work is done.',
        'Then in Thy mercy grant us a safe lodging, and a holy rest, and peace at the last. Amen.',
      ],
    },
    es: {
      title: 'Sostennos, Señor, todo el día',
      source: 'Según San Juan Enrique Newman',
      stanzas: [
        'Sostennos, Señor, todo el día, hasta que se alarguen las sombras y llegue la tarde, y calle el mundo afanoso, y pase la fiebre de la vida, y esté concluida nuestra labor.',
        'Danos entonces, por tu misericordia, albergue seguro, santo descanso y, al fin, la paz. Amén.',
      ],
    },
  },
];
