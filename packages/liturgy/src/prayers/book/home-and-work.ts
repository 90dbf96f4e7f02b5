import type { BookPrayer } from '../book-prayer';

export const homeAndWork: BookPrayer[] = [
  {
    id: 'grace-before-meals',
    artworkId: 'art-easter-supper-at-emmaus',
    occasions: ['home', 'essentials'],
    otherNames: [
      'Grace',
      'Bless Us, O Lord',
      'Dinner',
      'Food',
      'Antes de comer',
      'Bendición de los alimentos',
    ],
    en: {
      title: 'Grace before Meals',
      stanzas: [
        'Bless us, O Lord, and these Thy gifts, which we are about to receive from Thy bounty, through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Bendición de la mesa',
      stanzas: [
        'Bendícenos, Señor, y bendice estos alimentos que por tu bondad vamos a recibir. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
    la: {
      title: 'Benedic, Domine',
      stanzas: [
        'Bénedic, Dómine, nos et hæc tua dona, quæ de tua largitáte sumus sumptúri. Per Christum Dóminum nostrum. Amen.',
      ],
    },
  },
  {
    id: 'grace-after-meals',
    artworkId: 'art-easter-supper-at-emmaus',
    occasions: ['home', 'thanksgiving'],
    en: {
      title: 'Grace after Meals',
      stanzas: [
        'We give Thee thanks for all Thy benefits, O Almighty God, who livest and reignest for ever; and may the souls of the faithful departed, through the mercy of God, rest in peace. Amen.',
      ],
    },
    es: {
      title: 'Gracias después de comer',
      stanzas: [
        'Te damos gracias, Dios omnipotente, por todos tus beneficios, a Ti que vives y reinas por los siglos de los siglos. Que las almas de los fieles difuntos, por la misericordia de Dios, descansen en paz. Amén.',
      ],
    },
    la: {
      title: 'Agimus tibi gratias',
      stanzas: [
        'Ágimus tibi grátias, omnípotens Deus, pro univérsis benefíciis tuis, qui vivis et regnas in sǽcula sæculórum. Fidélium ánimæ, per misericórdiam Dei, requiéscant in pace. Amen.',
      ],
    },
  },
  {
    id: 'holy-family',
    artworkId: 'art-christmas-holy-family-with-a-little-bird',
    occasions: ['home', 'advent-and-christmas'],
    otherNames: ['Holy Family', 'Sagrada Familia'],
    en: {
      title: 'For the Family',
      source: 'After the older Roman Missal',
      stanzas: [
        'O Lord Jesus Christ, who, being subject to Mary and Joseph, didst hallow the life of the home with ineffable virtues, grant that, by the help of them both, we may be taught by the example of Thy Holy Family, and may attain to its everlasting fellowship. Who livest and reignest, world without end. Amen.',
      ],
    },
    es: {
      title: 'Por la familia',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'Señor Jesucristo, que, sujeto a María y a José, consagraste la vida del hogar con inefables virtudes: haz que, con el auxilio de ambos, aprendamos de los ejemplos de tu Sagrada Familia y alcancemos su eterna compañía. Tú que vives y reinas por los siglos de los siglos. Amén.',
      ],
    },
  },
  {
    id: 'for-a-married-couple',
    artworkId: 'art-christmas-holy-family-with-a-little-bird',
    occasions: ['home'],
    otherNames: ['Marriage', 'Wedding', 'Husband and Wife', 'Matrimonio', 'Boda'],
    en: {
      title: 'For a Married Couple',
      source: 'Tobit 7:15, Douay-Rheims Bible',
      stanzas: [
        'The God of Abraham, and the God of Isaac, and the God of Jacob be with you, and may He join you together, and fulfill His blessing in you. Amen.',
      ],
    },
    es: {
      title: 'Por los esposos',
      source: 'Tobías 7, 15, según la Vulgata',
      stanzas: [
        'El Dios de Abraham, el Dios de Isaac y el Dios de Jacob esté con ustedes; Él los una, y cumpla en ustedes su bendición. Amén.',
      ],
    },
  },
  {
    id: 'for-friends',
    artworkId: 'art-advent-visitation',
    occasions: ['home'],
    otherNames: ['For Loved Ones', 'Por los seres queridos'],
    en: {
      title: 'For Relatives and Friends',
      source: 'After the older Roman Missal',
      stanzas: [
        'O God, who by the grace of the Holy Spirit hast poured the gifts of charity into the hearts of Thy faithful, grant to Thy servants and handmaids, for whom we entreat Thy mercy, health of mind and body, that they may love Thee with all their strength, and with all their love may do what is pleasing to Thee. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Por los parientes y amigos',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'Oh Dios, que por la gracia del Espíritu Santo infundiste los dones de la caridad en los corazones de tus fieles: da a tus siervos y siervas, por quienes imploramos tu clemencia, salud de alma y cuerpo, para que te amen con todas sus fuerzas y cumplan con todo amor lo que te agrada. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'the-lord-bless-thee',
    artworkId: 'art-ordinary-christ-blessing',
    occasions: ['home'],
    otherNames: [
      'Blessing of Aaron',
      'Blessing of Children',
      'Birthday',
      'Bendición de los hijos',
      'Cumpleaños',
    ],
    en: {
      title: 'The Lord Bless Thee',
      source: 'Numbers 6:24–26, Douay-Rheims Bible',
      stanzas: [
        'The Lord bless thee, and keep thee.\nThe Lord show His face to thee, and have mercy on thee.\nThe Lord turn His countenance to thee, and give thee peace.',
      ],
    },
    es: {
      title: 'El Señor te bendiga',
      source: 'Números 6, 24–26',
      stanzas: [
        'El Señor te bendiga y te guarde.\nEl Señor te muestre su rostro y tenga misericordia de ti.\nVuelva el Señor su rostro hacia ti y te conceda la paz.',
      ],
    },
  },
  {
    id: 'direct-our-actions',
    artworkId: 'art-ordinary-saint-joseph-and-the-christ-child',
    occasions: ['work-and-travel', 'morning'],
    otherNames: ['Before a Meeting', 'Antes de una reunión'],
    en: {
      title: 'Before Work',
      source: 'After the older Roman Missal',
      stanzas: [
        'Direct, we beseech Thee, O Lord, our actions by Thy holy inspirations, and carry them on by Thy gracious assistance, that every prayer and work of ours may begin always from Thee, and by Thee be happily ended. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Antes del trabajo',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'Te rogamos, Señor, que prevengas nuestras acciones con tu inspiración y las acompañes con tu auxilio, para que toda nuestra oración y obra comience siempre en Ti, y por Ti comenzada, llegue a su fin. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
    la: {
      title: 'Actiones nostras',
      stanzas: [
        'Actiónes nostras, quǽsumus, Dómine, aspirándo prǽveni et adiuvándo proséquere, ut cuncta nostra orátio et operátio a te semper incípiat, et per te cœpta finiátur. Per Christum Dóminum nostrum. Amen.',
      ],
    },
  },
  {
    id: 'before-study',
    artworkId: 'art-advent-prophet-isaiah',
    occasions: ['work-and-travel'],
    otherNames: ['Students', 'Exams', 'School', 'Estudiantes', 'Exámenes', 'Creator ineffabilis'],
    en: {
      title: 'Before Study',
      source: 'From a prayer of Saint Thomas Aquinas',
      stanzas: [
        'Ineffable Creator, who art called the true fountain of light and wisdom, vouchsafe to pour upon the darkness of my understanding a ray of Thy brightness, and take from me the twofold darkness in which I was born, of sin and of ignorance.',
        'Thou who makest eloquent the tongues of infants, instruct my tongue, and pour upon my lips the grace of Thy blessing. Give me keenness to understand, capacity to retain, method and ease in learning, subtlety in interpreting, and abundant grace in speaking.',
        'Order the beginning, direct the progress, and perfect the end: Thou who art true God and true man, who livest and reignest, world without end. Amen.',
      ],
    },
    es: {
      title: 'Antes del estudio',
      source: 'De una oración de Santo Tomás de Aquino',
      stanzas: [
        'Creador inefable, que eres llamado verdadera fuente de luz y de sabiduría: dígnate infundir sobre las tinieblas de mi entendimiento un rayo de tu claridad, y aparta de mí la doble oscuridad en que he nacido, el pecado y la ignorancia.',
        'Tú, que haces elocuentes las lenguas de los niños, instruye mi lengua y derrama en mis labios la gracia de tu bendición. Dame agudeza para entender, capacidad para retener, método y facilidad para aprender, sutileza para interpretar y gracia abundante para hablar.',
        'Dispón el comienzo, dirige el progreso y corona el fin: Tú, que eres verdadero Dios y verdadero hombre, y vives y reinas por los siglos de los siglos. Amén.',
      ],
    },
  },
  {
    id: 'before-a-journey',
    artworkId: 'art-christmas-adoration-of-the-magi',
    occasions: ['work-and-travel'],
    otherNames: [
      'For Travelers',
      'Safe Travel',
      'Trip',
      'Saint Raphael',
      'Por los viajeros',
      'San Rafael',
    ],
    en: {
      title: 'Before a Journey',
      source: 'After the older Roman Breviary',
      stanzas: [
        'May the almighty and merciful Lord direct us in the way of peace and prosperity; and may the Angel Raphael accompany us on the way, that we may return to our home in peace, safety, and joy.',
        'Let us pray. Hear, we beseech Thee, O Lord, our supplications, and dispose the way of Thy servants in the blessedness of Thy salvation, that amidst all the changes of this our life and pilgrimage we may ever be protected by Thy help. Through Christ our Lord. Amen.',
        'V. Let us go forth in peace.\nR. In the name of the Lord. Amen.',
      ],
    },
    es: {
      title: 'Antes de un viaje',
      source: 'Según el antiguo Breviario Romano',
      stanzas: [
        'El Señor omnipotente y misericordioso nos dirija por el camino de la paz y de la prosperidad, y el Ángel Rafael nos acompañe en el camino, para que volvamos a nuestro hogar con paz, salud y alegría.',
        'Oremos. Atiende, Señor, nuestras súplicas, y dispón el camino de tus siervos en la prosperidad de tu salvación, para que, entre todas las mudanzas de este viaje y de esta vida, nos proteja siempre tu auxilio. Por Jesucristo, nuestro Señor. Amén.',
        'V. Vayamos en paz.\nR. En el nombre del Señor. Amén.',
      ],
    },
  },
];
