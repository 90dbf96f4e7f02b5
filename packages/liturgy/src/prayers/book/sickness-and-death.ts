import type { BookPrayer } from '../book-prayer';

export const sicknessAndDeath: BookPrayer[] = [
  {
    id: 'for-the-sick',
    artworkId: 'art-ordinary-good-samaritan',
    occasions: ['sick'],
    otherNames: [
      'For Healing',
      'Before Surgery',
      'Sanación',
      'Por la salud',
      'Antes de una operación',
    ],
    en: {
      title: 'For the Sick',
      source: 'After the older Roman Missal',
      stanzas: [
        'Almighty and everlasting God, the eternal salvation of them that believe, hear us on behalf of Thy servants who are sick, for whom we implore the help of Thy mercy, that, their health being restored, they may give thanks to Thee in Thy Church. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Por los enfermos',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'Dios omnipotente y eterno, salud perpetua de los creyentes: escúchanos en favor de tus siervos enfermos, por quienes imploramos el auxilio de tu misericordia, para que, recobrada la salud, te den gracias en tu Iglesia. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'jesus-mary-joseph',
    artworkId: 'art-christmas-holy-family-with-a-little-bird',
    occasions: ['sick', 'night'],
    en: {
      title: 'Jesus, Mary, and Joseph',
      stanzas: [
        'Jesus, Mary, and Joseph, I give you my heart and my soul.\nJesus, Mary, and Joseph, assist me in my last agony.\nJesus, Mary, and Joseph, may I breathe forth my soul in peace with you. Amen.',
      ],
    },
    es: {
      title: 'Jesús, José y María',
      stanzas: [
        'Jesús, José y María, os doy el corazón y el alma mía.\nJesús, José y María, asistidme en mi última agonía.\nJesús, José y María, con vosotros descanse en paz el alma mía. Amén.',
      ],
    },
  },
  {
    id: 'for-a-happy-death',
    artworkId: 'art-ordinary-saint-joseph-and-the-christ-child',
    occasions: ['sick'],
    en: {
      title: 'For a Happy Death',
      source: 'Saint John Henry Newman',
      stanzas: [
        'O my Lord and Savior, support me in that hour in the strong arms of Thy Sacraments, and by the fresh fragrance of Thy consolations. Let the absolving words be said over me, and the holy oil sign and seal me, and Thy own Body be my food, and Thy Blood my sprinkling.',
        'And let my sweet Mother, Mary, breathe on me, and my Angel whisper peace to me, and my glorious Saints smile upon me; that in them all, and through them all, I may receive the gift of perseverance, and die, as I desire to live, in Thy faith, in Thy Church, in Thy service, and in Thy love. Amen.',
      ],
    },
    es: {
      title: 'Por una buena muerte',
      source: 'San Juan Enrique Newman',
      stanzas: [
        'Señor y Salvador mío, sostenme en aquella hora con los fuertes brazos de tus sacramentos y con la fresca fragancia de tus consuelos. Que se pronuncien sobre mí las palabras de la absolución, que el santo óleo me signe y me selle, que tu Cuerpo sea mi alimento y tu Sangre me rocíe.',
        'Que mi dulce Madre, María, me dé su aliento, que mi ángel me susurre la paz y que mis gloriosos santos me sonrían; para que, en todos ellos y por todos ellos, reciba el don de la perseverancia y muera, como deseo vivir, en tu fe, en tu Iglesia, en tu servicio y en tu amor. Amén.',
      ],
    },
  },
  {
    id: 'for-the-dying',
    artworkId: 'art-easter-ascension-of-christ',
    occasions: ['sick'],
    otherNames: [
      'Commendation of the Soul',
      'Proficiscere',
      'Recomendación del alma',
      'Moribundos',
    ],
    en: {
      title: 'For the Dying',
      source: 'After the older Roman Ritual',
      stanzas: [
        'Go forth, O Christian soul, out of this world, in the name of God the Father Almighty, who created thee; in the name of Jesus Christ, the Son of the living God, who suffered for thee; in the name of the Holy Spirit, who was poured out upon thee.',
        'In the name of the glorious and holy Virgin Mary, Mother of God; in the name of blessed Joseph, her spouse; in the name of the angels and archangels; in the name of the patriarchs and prophets, of the holy apostles and evangelists, of the holy martyrs and confessors, of the holy virgins, and of all the saints of God.',
        'May thy place be this day in peace, and thine abode in holy Sion. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Por los agonizantes',
      source: 'Según el antiguo Ritual Romano',
      stanzas: [
        'Sal, alma cristiana, de este mundo, en el nombre de Dios Padre omnipotente, que te creó; en el nombre de Jesucristo, Hijo de Dios vivo, que padeció por ti; en el nombre del Espíritu Santo, que en ti fue derramado.',
        'En el nombre de la gloriosa y santa Virgen María, Madre de Dios; en el nombre del bienaventurado José, su esposo; en el nombre de los ángeles y arcángeles; en el nombre de los patriarcas y profetas, de los santos apóstoles y evangelistas, de los santos mártires y confesores, de las santas vírgenes y de todos los santos de Dios.',
        'Sea hoy tu lugar en la paz, y tu morada en la santa Sion. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'subvenite',
    artworkId: 'art-ordinary-adoration-of-the-trinity',
    occasions: ['dead'],
    otherNames: ['Subvenite', 'Saints of God'],
    en: {
      title: 'At the Moment of Death',
      source: 'After the older Roman Ritual',
      stanzas: [
        'Come to the aid of this soul, ye saints of God; come forth to meet it, ye angels of the Lord, receiving it, and offering it in the sight of the Most High.',
        'May Christ, who has called thee, receive thee, and may the angels lead thee into the bosom of Abraham. Amen.',
      ],
    },
    es: {
      title: 'Al momento de la muerte',
      source: 'Según el antiguo Ritual Romano',
      stanzas: [
        'Vengan en ayuda de esta alma, santos de Dios; salgan a su encuentro, ángeles del Señor. Recíbanla y preséntenla ante el Altísimo.',
        'Cristo, que te llamó, te reciba, y los ángeles te conduzcan al seno de Abraham. Amén.',
      ],
    },
  },
  {
    id: 'eternal-rest',
    artworkId: 'art-ordinary-day-of-the-dead',
    occasions: ['dead', 'essentials'],
    otherNames: [
      'For the Dead',
      'Por los difuntos',
      'Por los muertos',
      'Rest in Peace',
      'Dale, Señor, el descanso eterno',
    ],
    en: {
      title: 'Eternal Rest',
      stanzas: [
        'Eternal rest grant unto them, O Lord,\nand let perpetual light shine upon them.',
        'May their souls, and the souls of all the faithful departed, through the mercy of God, rest in peace. Amen.',
      ],
    },
    es: {
      title: 'El descanso eterno',
      stanzas: [
        'Dales, Señor, el descanso eterno,\ny brille para ellos la luz perpetua.',
        'Que sus almas y las de todos los fieles difuntos, por la misericordia de Dios, descansen en paz. Amén.',
      ],
    },
    la: {
      title: 'Requiem æternam',
      stanzas: [
        'Réquiem ætérnam dona eis, Dómine,\net lux perpétua lúceat eis.',
        'Ánimæ eórum, et ánimæ ómnium fidélium defunctórum, per misericórdiam Dei requiéscant in pace. Amen.',
      ],
    },
  },
  {
    id: 'for-the-faithful-departed',
    artworkId: 'art-ordinary-day-of-the-dead',
    occasions: ['dead'],
    otherNames: [
      'All Souls',
      'Holy Souls in Purgatory',
      'Ánimas del purgatorio',
      'Almas del purgatorio',
    ],
    en: {
      title: 'For the Faithful Departed',
      source: 'After the older Roman Missal',
      stanzas: [
        'O God, the Creator and Redeemer of all the faithful, grant to the souls of Thy servants departed the remission of all their sins, that through pious supplications they may obtain the pardon which they have always desired. Who livest and reignest, world without end. Amen.',
      ],
    },
    es: {
      title: 'Por los fieles difuntos',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'Oh Dios, Creador y Redentor de todos los fieles: concede a las almas de tus siervos y siervas la remisión de todos sus pecados, para que por nuestras piadosas súplicas alcancen el perdón que siempre desearon. Tú que vives y reinas por los siglos de los siglos. Amén.',
      ],
    },
  },
  {
    id: 'for-departed-parents',
    artworkId: 'art-ordinary-day-of-the-dead',
    occasions: ['dead', 'home'],
    otherNames: ['Father and Mother', 'Padre y madre'],
    en: {
      title: 'For Parents Who Have Died',
      source: 'After the older Roman Missal',
      stanzas: [
        'O God, who hast commanded us to honor our father and our mother, in Thy mercy have pity on the souls of my father and mother, and forgive them their trespasses; and make me to see them again in the joy of everlasting brightness. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Por los padres difuntos',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'Oh Dios, que nos mandaste honrar al padre y a la madre: apiádate clemente de las almas de mi padre y de mi madre, perdona sus pecados, y haz que yo los vea en el gozo de la eterna claridad. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'in-paradisum',
    artworkId: 'art-easter-holy-women-at-the-tomb',
    occasions: ['dead'],
    otherNames: ['Burial', 'Entierro'],
    en: {
      title: 'May the Angels Lead Thee (In Paradisum)',
      source: 'After the older Roman Ritual',
      stanzas: [
        'May the angels lead thee into paradise; may the martyrs receive thee at thy coming, and lead thee into the holy city, Jerusalem.',
        'May the choir of angels receive thee, and with Lazarus, who once was poor, mayest thou have eternal rest.',
      ],
    },
    es: {
      title: 'Al paraíso te lleven los ángeles (In paradisum)',
      source: 'Según el antiguo Ritual Romano',
      stanzas: [
        'Al paraíso te lleven los ángeles; a tu llegada te reciban los mártires, y te conduzcan a la ciudad santa de Jerusalén.',
        'El coro de los ángeles te reciba, y con Lázaro, pobre en otro tiempo, tengas el descanso eterno.',
      ],
    },
    la: {
      title: 'In paradisum',
      stanzas: [
        'In paradísum dedúcant te ángeli; in tuo advéntu suscípiant te mártyres, et perdúcant te in civitátem sanctam Ierúsalem.',
        'Chorus angelórum te suscípiat, et cum Lázaro quondam páupere ætérnam hábeas réquiem.',
      ],
    },
  },
];
