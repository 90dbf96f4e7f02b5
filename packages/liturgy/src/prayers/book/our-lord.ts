import type { BookPrayer } from '../book-prayer';

export const ourLord: BookPrayer[] = [
  {
    id: 'jesus-prayer',
    artworkId: 'art-ordinary-christ-blessing',
    occasions: ['our-lord', 'confession'],
    otherNames: ['Prayer of the Heart', 'Oración del corazón'],
    en: {
      title: 'The Jesus Prayer',
      stanzas: ['Lord Jesus Christ, Son of God, have mercy on me, a sinner.'],
    },
    es: {
      title: 'Oración de Jesús',
      stanzas: ['Señor Jesucristo, Hijo de Dios, ten piedad de mí, pecador.'],
    },
  },
  {
    id: 'fatima-prayer',
    artworkId: 'art-easter-good-shepherd',
    occasions: ['our-lord', 'our-lady'],
    otherNames: ['O My Jesus', 'Decade Prayer'],
    en: {
      title: 'Fatima Prayer',
      stanzas: [
        'O my Jesus, forgive us our sins, save us from the fires of hell, and lead all souls to heaven, especially those in most need of Thy mercy. Amen.',
      ],
    },
    es: {
      title: 'Oh Jesús mío (oración de Fátima)',
      stanzas: [
        'Oh Jesús mío, perdona nuestros pecados, líbranos del fuego del infierno, lleva al cielo a todas las almas, especialmente a las más necesitadas de tu misericordia. Amén.',
      ],
    },
  },
  {
    id: 'before-a-crucifix',
    artworkId: 'art-triduum-christ-crucified',
    occasions: ['our-lord', 'mass', 'lent-and-easter'],
    otherNames: ['En ego', 'Look Down upon Me', 'Mírame, oh mi amado y buen Jesús'],
    en: {
      title: 'Before a Crucifix',
      stanzas: [
        'Behold, O kind and most sweet Jesus, I cast myself upon my knees in Thy sight, and with the most fervent desire of my soul I pray and beseech Thee that Thou wouldst impress upon my heart lively sentiments of faith, hope, and charity, with true repentance for my sins and a firm desire of amendment, while with deep affection and grief of soul I ponder within myself and mentally contemplate Thy five most precious wounds, having before my eyes that which David spoke in prophecy of Thee, O good Jesus:',
        '“They have pierced my hands and my feet; they have numbered all my bones.” Amen.',
      ],
    },
    es: {
      title: 'Ante el crucifijo',
      stanzas: [
        'Miradme, ¡oh mi amado y buen Jesús!, postrado en vuestra santísima presencia; os ruego con el mayor fervor imprimáis en mi corazón vivos sentimientos de fe, esperanza y caridad, verdadero dolor de mis pecados y firmísimo propósito de jamás ofenderos; mientras que yo, con todo el amor y compasión de que soy capaz, voy considerando vuestras cinco llagas, teniendo presente aquello que dijo de Vos, oh buen Jesús, el santo profeta David:',
        '«Han taladrado mis manos y mis pies, y se pueden contar todos mis huesos». Amén.',
      ],
    },
  },
  {
    id: 'we-adore-thee',
    artworkId: 'art-lent-christ-carrying-the-cross',
    occasions: ['our-lord', 'lent-and-easter'],
    en: {
      title: 'We Adore Thee, O Christ',
      stanzas: [
        'V. We adore Thee, O Christ, and we bless Thee.\nR. Because by Thy holy Cross Thou hast redeemed the world.',
      ],
    },
    es: {
      title: 'Te adoramos, oh Cristo',
      stanzas: [
        'V. Te adoramos, oh Cristo, y te bendecimos.\nR. Porque por tu santa Cruz redimiste al mundo.',
      ],
    },
    la: {
      title: 'Adoramus te, Christe',
      stanzas: [
        'V. Adorámus te, Christe, et benedícimus tibi.\nR. Quia per sanctam Crucem tuam redemísti mundum.',
      ],
    },
  },
  {
    id: 'suscipe',
    artworkId: 'art-ordinary-christ-blessing',
    occasions: ['our-lord', 'mass'],
    otherNames: ['Saint Ignatius', 'San Ignacio', 'Toma, Señor, y recibe'],
    en: {
      title: 'Take, Lord, and Receive (Suscipe)',
      source: 'Saint Ignatius of Loyola',
      stanzas: [
        'Take, Lord, and receive all my liberty, my memory, my intellect, and all my will, all that I have and possess. Thou gavest it to me: to Thee, Lord, I return it.',
        'All is Thine; dispose of it according to all Thy will. Give me Thy love and grace, for this is enough for me. Amen.',
      ],
    },
    es: {
      title: 'Tomad, Señor, y recibid',
      source: 'San Ignacio de Loyola',
      stanzas: [
        'Tomad, Señor, y recibid toda mi libertad, mi memoria, mi entendimiento y toda mi voluntad, todo mi haber y mi poseer. Vos me lo disteis; a Vos, Señor, lo torno.',
        'Todo es vuestro; disponed a toda vuestra voluntad. Dadme vuestro amor y gracia, que esta me basta. Amén.',
      ],
    },
  },
  {
    id: 'saint-francis-before-the-crucifix',
    artworkId: 'art-triduum-christ-crucified',
    occasions: ['our-lord', 'saints', 'need'],
    otherNames: [
      'Saint Francis of Assisi',
      'San Francisco de Asís',
      'Discernment',
      'Guidance',
      'Discernimiento',
    ],
    en: {
      title: 'Saint Francis before the Crucifix',
      source: 'Saint Francis of Assisi',
      stanzas: [
        'O most high and glorious God, enlighten the darkness of my heart. Give me right faith, certain hope, and perfect charity, sense and knowledge, O Lord, that I may do Thy holy and true commandment. Amen.',
      ],
    },
    es: {
      title: 'San Francisco ante el crucifijo',
      source: 'San Francisco de Asís',
      stanzas: [
        'Oh alto y glorioso Dios, ilumina las tinieblas de mi corazón. Dame fe recta, esperanza cierta y caridad perfecta, sentido y conocimiento, Señor, para que cumpla tu santo y verdadero mandamiento. Amén.',
      ],
    },
  },
  {
    id: 'consecration-to-the-sacred-heart',
    artworkId: 'art-ordinary-sacred-heart-of-jesus',
    occasions: ['our-lord'],
    otherNames: ['Sacred Heart', 'Sagrado Corazón', 'First Friday', 'Primer viernes'],
    en: {
      title: 'Consecration to the Sacred Heart',
      source: 'Saint Margaret Mary Alacoque',
      stanzas: [
        'I give and consecrate to the Sacred Heart of our Lord Jesus Christ my person and my life, my actions, pains, and sufferings, so that I may be unwilling to make use of any part of my being save to honor, love, and glorify the Sacred Heart. This is my unchanging purpose: to be all His, and to do all things for the love of Him, renouncing with all my heart whatever is displeasing to Him.',
        'I therefore take Thee, O Sacred Heart, to be the only object of my love, the guardian of my life, my assurance of salvation, the remedy of my weakness and inconstancy, the atonement for all the faults of my life, and my sure refuge at the hour of death.',
        'Be then, O Heart of goodness, my justification before God Thy Father, and turn away from me the strokes of His righteous anger. O Heart of love, I put all my confidence in Thee, for I fear everything from my own wickedness and frailty, but I hope for all things from Thy goodness.',
        'Consume in me all that can displease Thee or resist Thy holy will. Let Thy pure love imprint Thee so deeply upon my heart that I shall never be able to forget Thee or to be separated from Thee. May my name be written in Thee, for in Thee I desire to place all my happiness and all my glory, living and dying in Thy service. Amen.',
      ],
    },
    es: {
      title: 'Consagración al Sagrado Corazón',
      source: 'Santa Margarita María de Alacoque',
      stanzas: [
        'Entrego y consagro al Sagrado Corazón de nuestro Señor Jesucristo mi persona y mi vida, mis acciones, penas y sufrimientos, para no querer ya servirme de ninguna parte de mi ser sino para honrarlo, amarlo y glorificarlo. Esta es mi irrevocable voluntad: ser todo suyo y hacerlo todo por su amor, renunciando de todo corazón a cuanto pueda desagradarle.',
        'Te tomo, pues, oh Sagrado Corazón, por único objeto de mi amor, protector de mi vida, seguridad de mi salvación, remedio de mi fragilidad y de mi inconstancia, reparador de todas las faltas de mi vida y asilo seguro en la hora de mi muerte.',
        'Sé, pues, oh Corazón de bondad, mi justificación ante Dios, tu Padre, y aparta de mí los rayos de su justa indignación. Oh Corazón de amor, en Ti pongo toda mi confianza, porque todo lo temo de mi malicia y debilidad, pero todo lo espero de tu bondad.',
        'Consume en mí todo lo que pueda desagradarte o resistirte. Que tu puro amor te imprima tan hondo en mi corazón, que jamás pueda olvidarte ni separarme de Ti. Que mi nombre quede escrito en Ti, pues quiero poner toda mi dicha y toda mi gloria en vivir y morir en tu servicio. Amén.',
      ],
    },
  },
  {
    id: 'christ-the-king',
    artworkId: 'art-ordinary-christ-blessing',
    occasions: ['our-lord', 'church-and-world'],
    otherNames: [
      'Iesu dulcissime Redemptor',
      'Consecration of the Human Race',
      'Consagración del género humano',
    ],
    en: {
      title: 'Dedication to Christ the King',
      source: 'Pope Leo XIII, in its shorter form',
      stanzas: [
        'Most sweet Jesus, Redeemer of the human race, look down upon us humbly prostrate before Thee. We are Thine, and Thine we wish to be; but to be more surely united with Thee, behold, each one of us freely consecrates himself today to Thy most Sacred Heart.',
        'Many indeed have never known Thee; many too, despising Thy precepts, have rejected Thee. Have mercy on them all, most merciful Jesus, and draw them to Thy Sacred Heart.',
        'Be Thou King, O Lord, not only of the faithful who have never forsaken Thee, but also of the prodigal children who have abandoned Thee; grant that they may quickly return to their Father’s house, lest they die of wretchedness and hunger.',
        'Be Thou King of those who are deceived by erroneous opinions, or whom discord keeps aloof, and call them back to the harbor of truth and unity of faith, so that soon there may be but one flock and one Shepherd.',
        'Grant, O Lord, to Thy Church assurance of freedom and immunity from harm; give peace and order to all nations, and make the earth resound from pole to pole with one cry: Praise to the divine Heart that wrought our salvation; to It be glory and honor for ever. Amen.',
      ],
    },
    es: {
      title: 'Consagración a Cristo Rey',
      source: 'León XIII, en su forma breve',
      stanzas: [
        'Dulcísimo Jesús, Redentor del género humano, míranos humildemente postrados ante Ti. Tuyos somos y tuyos queremos ser; y para vivir más estrechamente unidos contigo, todos y cada uno nos consagramos hoy espontáneamente a tu Sacratísimo Corazón.',
        'Muchos jamás te han conocido; muchos, despreciando tus mandamientos, te han desechado. Oh Jesús benignísimo, compadécete de los unos y de los otros, y atráelos a todos a tu Corazón santísimo.',
        'Sé Rey, Señor, no solo de los hijos fieles que jamás se han alejado de Ti, sino también de los pródigos que te han abandonado; haz que vuelvan pronto a la casa paterna, para que no perezcan de hambre y de miseria.',
        'Sé Rey de aquellos que, por seducción del error o por espíritu de discordia, viven separados de Ti; devuélvelos al puerto de la verdad y a la unidad de la fe, para que en breve se forme un solo rebaño bajo un solo Pastor.',
        'Concede, Señor, incolumidad y libertad segura a tu Iglesia; otorga a todos los pueblos la tranquilidad en el orden; haz que del uno al otro confín de la tierra no resuene sino esta voz: Alabado sea el Corazón divino, causa de nuestra salvación; a Él se entonen cánticos de honor y de gloria por los siglos de los siglos. Amén.',
      ],
    },
  },
  {
    id: 'jesu-dulcis-memoria',
    artworkId: 'art-ordinary-christ-blessing',
    occasions: ['our-lord', 'adoration'],
    otherNames: ['Jesu dulcis memoria', 'Iesu dulcis memoria'],
    en: {
      title: 'Jesus, the Very Thought of Thee',
      source: 'Medieval hymn, translated by Edward Caswall',
      stanzas: [
        'Jesus, the very thought of Thee\nwith sweetness fills my breast;\nbut sweeter far Thy face to see,\nand in Thy presence rest.',
        'Nor voice can sing, nor heart can frame,\nnor can the memory find\na sweeter sound than Thy blest name,\nO Savior of mankind!',
        'O hope of every contrite heart,\nO joy of all the meek,\nto those who fall, how kind Thou art!\nHow good to those who seek!',
        'But what to those who find? Ah, this\nnor tongue nor pen can show:\nthe love of Jesus, what it is,\nnone but His loved ones know.',
        'Jesus, our only joy be Thou,\nas Thou our prize wilt be;\nJesus, be Thou our glory now,\nand through eternity. Amen.',
      ],
    },
    es: {
      title: 'Dulce es el recuerdo de Jesús',
      source: 'Himno medieval',
      stanzas: [
        'Dulce es el recuerdo de Jesús,\nque da al corazón el gozo verdadero;\npero más que la miel y que todo\nes dulce su presencia.',
        'Nada se canta más suave,\nnada se oye más grato,\nnada se piensa más dulce\nque Jesús, el Hijo de Dios.',
        'Jesús, esperanza de los penitentes,\n¡qué piadoso eres con los que te ruegan!\n¡Qué bueno con los que te buscan!\n¿Y qué serás para los que te hallan?',
        'Ni la lengua alcanza a decirlo,\nni la letra a expresarlo:\nsolo quien lo ha probado puede creer\nlo que es amar a Jesús.',
        'Sé, Jesús, nuestro gozo,\nTú que has de ser nuestro premio;\nesté en Ti nuestra gloria\nsiempre, por todos los siglos. Amén.',
      ],
    },
  },
  {
    id: 'no-me-mueve',
    artworkId: 'art-triduum-christ-crucified',
    occasions: ['our-lord', 'lent-and-easter', 'confession'],
    otherNames: ['Soneto a Cristo crucificado', 'Sonnet to Christ Crucified'],
    en: {
      title: 'My God, I Love Thee',
      source: 'From a Spanish sonnet, by way of Latin, translated by Edward Caswall',
      stanzas: [
        'My God, I love Thee, not because\nI hope for heaven thereby,\nnor yet because who love Thee not\nare lost eternally.',
        'Thou, O my Jesus, Thou didst me\nupon the Cross embrace;\nfor me didst bear the nails and spear,\nand manifold disgrace,',
        'And griefs and torments numberless,\nand sweat of agony,\ne’en death itself; and all for one\nwho was Thine enemy.',
        'Then why, O blessed Jesus Christ,\nshould I not love Thee well?\nNot for the sake of winning heaven,\nor of escaping hell;',
        'Not with the hope of gaining aught,\nnot seeking a reward;\nbut as Thyself hast loved me,\nO ever-loving Lord!',
        'E’en so I love Thee, and will love,\nand in Thy praise will sing,\nsolely because Thou art my God,\nand my eternal King.',
      ],
    },
    es: {
      title: 'No me mueve, mi Dios',
      source: 'Soneto anónimo del Siglo de Oro',
      stanzas: [
        'No me mueve, mi Dios, para quererte\nel cielo que me tienes prometido,\nni me mueve el infierno tan temido\npara dejar por eso de ofenderte.',
        'Tú me mueves, Señor; muéveme el verte\nclavado en una cruz y escarnecido;\nmuéveme ver tu cuerpo tan herido;\nmuévenme tus afrentas y tu muerte.',
        'Muéveme, en fin, tu amor, y en tal manera,\nque aunque no hubiera cielo, yo te amara,\ny aunque no hubiera infierno, te temiera.',
        'No me tienes que dar porque te quiera,\npues aunque lo que espero no esperara,\nlo mismo que te quiero te quisiera.',
      ],
    },
  },
];
