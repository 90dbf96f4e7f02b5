import type { BookPrayer } from '../book-prayer';

export const churchAndWorld: BookPrayer[] = [
  {
    id: 'for-the-church',
    artworkId: 'art-easter-pentecost',
    occasions: ['church-and-world'],
    otherNames: ['Conversion of Sinners', 'Conversión de los pecadores'],
    en: {
      title: 'For the Church',
      source: 'Pope Leo XIII',
      stanzas: [
        'O God, our refuge and our strength, look down in mercy on Thy people who cry to Thee; and by the intercession of the glorious and immaculate Virgin Mary, Mother of God, of Saint Joseph her spouse, of Thy blessed Apostles Peter and Paul, and of all the saints, in mercy and goodness hear our prayers for the conversion of sinners, and for the liberty and exaltation of our holy Mother the Church. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Por la Iglesia',
      source: 'León XIII',
      stanzas: [
        'Oh Dios, refugio y fortaleza nuestra, mira propicio al pueblo que a Ti clama; y por la intercesión de la gloriosa e inmaculada Virgen María, Madre de Dios, de San José, su esposo, de tus santos Apóstoles Pedro y Pablo y de todos los santos, escucha misericordioso y benigno las súplicas que te dirigimos por la conversión de los pecadores y por la libertad y exaltación de la santa Madre Iglesia. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'for-the-pope',
    artworkId: 'art-easter-good-shepherd',
    occasions: ['church-and-world'],
    otherNames: ['For the Holy Father', 'Por el Santo Padre'],
    en: {
      title: 'For the Pope',
      source: 'After the older Roman Missal',
      stanzas: [
        'O God, the Shepherd and Ruler of all the faithful, look down in mercy upon Thy servant, whom Thou hast been pleased to set as pastor over Thy Church. Grant him, we beseech Thee, by word and example to profit those over whom he is set, that together with the flock committed to his care he may attain to life everlasting. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Por el Papa',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'Oh Dios, Pastor y guía de todos los fieles, mira propicio a tu siervo, a quien has querido poner como pastor al frente de tu Iglesia. Concédele, te rogamos, aprovechar con la palabra y el ejemplo a los que gobierna, para que llegue a la vida eterna junto con la grey que le ha sido confiada. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'for-the-clergy',
    artworkId: 'art-triduum-last-supper',
    occasions: ['church-and-world'],
    otherNames: [
      'For Vocations',
      'Bishops',
      'Deacons',
      'Por las vocaciones',
      'Obispos',
      'Diáconos',
    ],
    en: {
      title: 'For Priests and All the Clergy',
      source: 'Matthew 9:37–38, and the older Roman Missal',
      stanzas: [
        'The harvest indeed is great, but the laborers are few. Pray ye therefore the Lord of the harvest, that He send forth laborers into His harvest.',
        'Let us pray. Almighty and everlasting God, by whose Spirit the whole body of the Church is sanctified and governed, hear our supplications for all its orders, that by the gift of Thy grace all, in their several degrees, may faithfully serve Thee. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Por los sacerdotes y todo el clero',
      source: 'Mateo 9, 37–38, y el antiguo Misal Romano',
      stanzas: [
        'La mies es verdaderamente mucha, mas los obreros son pocos. Rueguen, pues, al dueño de la mies que envíe obreros a su mies.',
        'Oremos. Dios omnipotente y eterno, cuyo Espíritu santifica y gobierna todo el cuerpo de la Iglesia: escucha nuestras súplicas por todos sus órdenes, para que, con el don de tu gracia, todos te sirvan fielmente, cada uno en su grado. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'for-peace',
    artworkId: 'art-ordinary-return-of-the-dove-to-the-ark',
    occasions: ['church-and-world', 'need'],
    otherNames: ['Da pacem', 'In Time of War', 'En tiempo de guerra'],
    en: {
      title: 'For Peace',
      source: 'After the older Roman Breviary',
      stanzas: [
        'Give peace, O Lord, in our days; for there is none other that fighteth for us, but only Thou, our God.',
        'Let us pray. O God, from whom are holy desires, right counsels, and just works, give to Thy servants that peace which the world cannot give, that, our hearts being devoted to the keeping of Thy commandments, and the fear of enemies being taken away, our times, by Thy protection, may be peaceful. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Por la paz',
      source: 'Según el antiguo Breviario Romano',
      stanzas: [
        'Da la paz, Señor, en nuestros días, porque no hay otro que pelee por nosotros sino Tú, Dios nuestro.',
        'Oremos. Oh Dios, de quien proceden los santos deseos, los rectos consejos y las obras justas: da a tus siervos aquella paz que el mundo no puede dar, para que, entregados nuestros corazones a tus mandamientos y alejado el temor de los enemigos, sean tranquilos nuestros tiempos bajo tu protección. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'for-our-country',
    artworkId: 'art-advent-immaculate-conception-of-los-venerables',
    occasions: ['church-and-world'],
    otherNames: [
      'For the Nation',
      'For Government',
      'United States of America',
      'Estados Unidos',
      'Por los gobernantes',
    ],
    en: {
      title: 'For Our Country',
      source: 'From a prayer of Archbishop John Carroll, 1791',
      stanzas: [
        'We pray Thee, O God of might, wisdom, and justice, through whom authority is rightly administered, laws are enacted, and judgment decreed, assist with Thy Holy Spirit of counsel and fortitude the President of these United States.',
        'Let the light of Thy divine wisdom direct the deliberations of Congress, and shine forth in all the proceedings and laws framed for our rule and government, so that they may tend to the preservation of peace, the promotion of national happiness, the increase of industry, sobriety, and useful knowledge, and may perpetuate to us the blessing of equal liberty.',
        'We recommend likewise to Thy unbounded mercy all our brethren and fellow citizens throughout the United States, that they may be blessed in the knowledge and sanctified in the observance of Thy most holy law; that they may be preserved in union, and in that peace which the world cannot give; and after enjoying the blessings of this life, be admitted to those which are eternal. Amen.',
      ],
    },
    es: {
      title: 'Por nuestro país',
      source: 'De una oración del arzobispo John Carroll, 1791',
      stanzas: [
        'Te rogamos, Dios de poder, sabiduría y justicia, por quien la autoridad se ejerce rectamente, se dictan las leyes y se pronuncian los juicios, que asistas con tu Santo Espíritu de consejo y fortaleza al Presidente de estos Estados Unidos.',
        'Que la luz de tu divina sabiduría dirija las deliberaciones del Congreso y resplandezca en todos los actos y leyes dispuestos para nuestro gobierno, a fin de que tiendan a conservar la paz, a promover la felicidad de la nación y a acrecentar el trabajo, la sobriedad y el saber útil, y nos perpetúen el bien de una libertad igual para todos.',
        'Encomendamos también a tu infinita misericordia a todos nuestros hermanos y conciudadanos de los Estados Unidos, para que sean dichosos en el conocimiento de tu santísima ley y se santifiquen al guardarla; para que se conserven en la unión y en aquella paz que el mundo no puede dar; y para que, después de gozar de los bienes de esta vida, sean admitidos a los eternos. Amén.',
      ],
    },
  },
];
