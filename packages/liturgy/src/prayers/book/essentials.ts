import type { BookPrayer } from '../book-prayer';
import { hailMary } from '../shared-stanzas';

export const essentials: BookPrayer[] = [
  {
    id: 'sign-of-the-cross',
    artworkId: 'art-triduum-christ-crucified',
    occasions: ['essentials'],
    otherNames: ['Por la señal', 'Persignarse', 'Santiguarse', 'In nomine Patris'],
    en: {
      title: 'The Sign of the Cross',
      stanzas: ['In the name of the Father, and of the Son, and of the Holy Spirit. Amen.'],
    },
    es: {
      title: 'La señal de la cruz',
      stanzas: [
        'Por la señal de la Santa Cruz, de nuestros enemigos líbranos, Señor, Dios nuestro.',
        'En el nombre del Padre, y del Hijo, y del Espíritu Santo. Amén.',
      ],
    },
    la: {
      title: 'Signum Crucis',
      stanzas: ['In nómine Patris, et Fílii, et Spíritus Sancti. Amen.'],
    },
  },
  {
    id: 'our-father',
    artworkId: 'art-ordinary-sermon-on-the-mount',
    occasions: ['essentials'],
    otherNames: ['Oración dominical'],
    en: {
      title: 'Our Father (The Lord’s Prayer)',
      stanzas: [
        'Our Father, who art in heaven,\nhallowed be Thy name;\nThy kingdom come;\nThy will be done on earth as it is in heaven.',
        'Give us this day our daily bread;\nand forgive us our trespasses,\nas we forgive those who trespass against us;\nand lead us not into temptation,\nbut deliver us from evil. Amen.',
      ],
    },
    es: {
      title: 'Padre nuestro',
      stanzas: [
        'Padre nuestro, que estás en el cielo,\nsantificado sea tu nombre;\nvenga a nosotros tu reino;\nhágase tu voluntad en la tierra como en el cielo.',
        'Danos hoy nuestro pan de cada día;\nperdona nuestras ofensas,\ncomo también nosotros perdonamos a los que nos ofenden;\nno nos dejes caer en la tentación,\ny líbranos del mal. Amén.',
      ],
    },
    la: {
      title: 'Pater noster',
      stanzas: [
        'Pater noster, qui es in cælis,\nsanctificétur nomen tuum;\nadvéniat regnum tuum;\nfiat volúntas tua, sicut in cælo, et in terra.',
        'Panem nostrum cotidiánum da nobis hódie;\net dimítte nobis débita nostra,\nsicut et nos dimíttimus debitóribus nostris;\net ne nos indúcas in tentatiónem,\nsed líbera nos a malo. Amen.',
      ],
    },
  },
  {
    id: 'hail-mary',
    artworkId: 'art-advent-annunciation',
    occasions: ['essentials', 'our-lady'],
    otherNames: ['Angelic Salutation', 'Dios te salve, María'],
    en: {
      title: 'Hail Mary',
      stanzas: [hailMary.en],
    },
    es: {
      title: 'Ave María',
      stanzas: [hailMary.es],
    },
    la: {
      title: 'Ave Maria',
      stanzas: [hailMary.la],
    },
  },
  {
    id: 'glory-be',
    artworkId: 'art-ordinary-holy-trinity',
    occasions: ['essentials', 'thanksgiving'],
    otherNames: ['Doxology', 'Gloria'],
    en: {
      title: 'Glory Be',
      stanzas: [
        'Glory be to the Father, and to the Son, and to the Holy Spirit.',
        'As it was in the beginning, is now, and ever shall be, world without end. Amen.',
      ],
    },
    es: {
      title: 'Gloria al Padre',
      stanzas: [
        'Gloria al Padre, y al Hijo, y al Espíritu Santo.',
        'Como era en el principio, ahora y siempre, por los siglos de los siglos. Amén.',
      ],
    },
    la: {
      title: 'Gloria Patri',
      stanzas: [
        'Glória Patri, et Fílio, et Spirítui Sancto.',
        'Sicut erat in princípio, et nunc, et semper, et in sǽcula sæculórum. Amen.',
      ],
    },
  },
  {
    id: 'apostles-creed',
    artworkId: 'art-ordinary-adoration-of-the-trinity',
    occasions: ['essentials'],
    otherNames: ['Creed', 'Credo'],
    en: {
      title: 'The Apostles’ Creed',
      stanzas: [
        'I believe in God, the Father Almighty, Creator of heaven and earth; and in Jesus Christ, His only Son, our Lord; who was conceived by the Holy Spirit, born of the Virgin Mary, suffered under Pontius Pilate, was crucified, died, and was buried.',
        'He descended into hell; the third day He rose again from the dead; He ascended into heaven, and sitteth at the right hand of God, the Father Almighty; from thence He shall come to judge the living and the dead.',
        'I believe in the Holy Spirit, the holy Catholic Church, the communion of saints, the forgiveness of sins, the resurrection of the body, and life everlasting. Amen.',
      ],
    },
    es: {
      title: 'Credo de los Apóstoles',
      stanzas: [
        'Creo en Dios Padre todopoderoso, Creador del cielo y de la tierra; y en Jesucristo, su único Hijo, nuestro Señor, que fue concebido por obra y gracia del Espíritu Santo, nació de Santa María Virgen, padeció bajo el poder de Poncio Pilato, fue crucificado, muerto y sepultado.',
        'Descendió a los infiernos; al tercer día resucitó de entre los muertos; subió a los cielos y está sentado a la diestra de Dios Padre todopoderoso; desde allí ha de venir a juzgar a los vivos y a los muertos.',
        'Creo en el Espíritu Santo, la santa Iglesia católica, la comunión de los santos, el perdón de los pecados, la resurrección de la carne y la vida eterna. Amén.',
      ],
    },
    la: {
      title: 'Symbolum Apostolorum',
      stanzas: [
        'Credo in Deum Patrem omnipoténtem, Creatórem cæli et terræ; et in Iesum Christum, Fílium eius únicum, Dóminum nostrum, qui concéptus est de Spíritu Sancto, natus ex María Vírgine, passus sub Póntio Piláto, crucifíxus, mórtuus, et sepúltus.',
        'Descéndit ad ínferos; tértia die resurréxit a mórtuis; ascéndit ad cælos, sedet ad déxteram Dei Patris omnipoténtis; inde ventúrus est iudicáre vivos et mórtuos.',
        'Credo in Spíritum Sanctum, sanctam Ecclésiam cathólicam, sanctórum communiónem, remissiónem peccatórum, carnis resurrectiónem, vitam ætérnam. Amen.',
      ],
    },
  },
  {
    id: 'nicene-creed',
    artworkId: 'art-christmas-baptism-of-christ',
    occasions: ['essentials', 'mass'],
    otherNames: ['Profession of Faith', 'Profesión de fe'],
    en: {
      title: 'The Nicene Creed',
      source: 'Roman Missal, in an older translation',
      stanzas: [
        'I believe in one God, the Father Almighty, Maker of heaven and earth, and of all things visible and invisible.',
        'And in one Lord Jesus Christ, the only-begotten Son of God, born of the Father before all ages; God of God, Light of Light, true God of true God; begotten, not made; consubstantial with the Father, by whom all things were made. Who for us men, and for our salvation, came down from heaven, and was incarnate by the Holy Ghost of the Virgin Mary, and was made man.',
        'He was crucified also for us, suffered under Pontius Pilate, and was buried. And the third day He rose again according to the Scriptures, and ascended into heaven, and sitteth at the right hand of the Father; and He shall come again with glory to judge both the living and the dead; of whose kingdom there shall be no end.',
        'And I believe in the Holy Ghost, the Lord and Giver of life, who proceedeth from the Father and the Son; who together with the Father and the Son is adored and glorified; who spoke by the prophets. And one, holy, Catholic, and Apostolic Church. I confess one baptism for the remission of sins. And I look for the resurrection of the dead, and the life of the world to come. Amen.',
      ],
    },
    es: {
      title: 'Credo niceno',
      source: 'Misal Romano, traducido del latín',
      stanzas: [
        'Creo en un solo Dios, Padre todopoderoso, Creador del cielo y de la tierra, de todas las cosas visibles e invisibles.',
        'Y en un solo Señor Jesucristo, Hijo unigénito de Dios, nacido del Padre antes de todos los siglos; Dios de Dios, Luz de Luz, Dios verdadero de Dios verdadero; engendrado, no hecho; consubstancial al Padre, por quien todas las cosas fueron hechas. El cual, por nosotros los hombres y por nuestra salvación, bajó de los cielos, y se encarnó por obra del Espíritu Santo de María Virgen, y se hizo hombre.',
        'Fue también crucificado por nosotros bajo el poder de Poncio Pilato; padeció y fue sepultado. Y resucitó al tercer día, según las Escrituras, y subió al cielo, y está sentado a la diestra del Padre; y otra vez ha de venir con gloria a juzgar a los vivos y a los muertos, y su reino no tendrá fin.',
        'Creo en el Espíritu Santo, Señor y vivificador, que procede del Padre y del Hijo; que con el Padre y el Hijo juntamente es adorado y glorificado; que habló por los profetas. Creo en la Iglesia, que es una, santa, católica y apostólica. Confieso un solo bautismo para el perdón de los pecados. Y espero la resurrección de los muertos y la vida del siglo venidero. Amén.',
      ],
    },
    la: {
      title: 'Symbolum Nicænum',
      stanzas: [
        'Credo in unum Deum, Patrem omnipoténtem, factórem cæli et terræ, visibílium ómnium et invisibílium.',
        'Et in unum Dóminum Iesum Christum, Fílium Dei unigénitum, et ex Patre natum ante ómnia sǽcula. Deum de Deo, lumen de lúmine, Deum verum de Deo vero, génitum, non factum, consubstantiálem Patri: per quem ómnia facta sunt. Qui propter nos hómines et propter nostram salútem descéndit de cælis. Et incarnátus est de Spíritu Sancto ex María Vírgine, et homo factus est.',
        'Crucifíxus étiam pro nobis sub Póntio Piláto; passus et sepúltus est, et resurréxit tértia die, secúndum Scriptúras, et ascéndit in cælum, sedet ad déxteram Patris. Et íterum ventúrus est cum glória, iudicáre vivos et mórtuos, cuius regni non erit finis.',
        'Et in Spíritum Sanctum, Dóminum et vivificántem: qui ex Patre Filióque procédit. Qui cum Patre et Fílio simul adorátur et conglorificátur: qui locútus est per prophétas. Et unam, sanctam, cathólicam et apostólicam Ecclésiam. Confíteor unum baptísma in remissiónem peccatórum. Et exspécto resurrectiónem mortuórum, et vitam ventúri sǽculi. Amen.',
      ],
    },
  },
  {
    id: 'act-of-faith',
    artworkId: 'art-easter-incredulity-of-saint-thomas',
    occasions: ['essentials', 'morning'],
    en: {
      title: 'Act of Faith',
      stanzas: [
        'O my God, I firmly believe that Thou art one God in three Divine Persons, Father, Son, and Holy Spirit. I believe that Thy Divine Son became man and died for our sins, and that He will come to judge the living and the dead.',
        'I believe these and all the truths which the holy Catholic Church teaches, because Thou hast revealed them, who canst neither deceive nor be deceived. Amen.',
      ],
    },
    es: {
      title: 'Acto de fe',
      stanzas: [
        'Dios mío, creo firmemente que eres un solo Dios en tres Personas divinas: Padre, Hijo y Espíritu Santo. Creo que tu divino Hijo se hizo hombre y murió por nuestros pecados, y que vendrá a juzgar a los vivos y a los muertos.',
        'Creo estas y todas las verdades que enseña la santa Iglesia católica, porque las has revelado Tú, que no puedes engañarte ni engañarnos. Amén.',
      ],
    },
  },
  {
    id: 'act-of-hope',
    artworkId: 'art-ordinary-return-of-the-dove-to-the-ark',
    occasions: ['essentials', 'morning'],
    en: {
      title: 'Act of Hope',
      stanzas: [
        'O my God, relying on Thy infinite goodness and promises, I hope to obtain pardon of my sins, the help of Thy grace, and life everlasting, through the merits of Jesus Christ, my Lord and Redeemer. Amen.',
      ],
    },
    es: {
      title: 'Acto de esperanza',
      stanzas: [
        'Dios mío, confiando en tu infinita bondad y en tus promesas, espero alcanzar el perdón de mis pecados, el auxilio de tu gracia y la vida eterna, por los méritos de Jesucristo, mi Señor y Redentor. Amén.',
      ],
    },
  },
  {
    id: 'act-of-love',
    artworkId: 'art-ordinary-good-samaritan',
    occasions: ['essentials', 'morning'],
    otherNames: ['Act of Charity', 'Acto de amor'],
    en: {
      title: 'Act of Love',
      stanzas: [
        'O my God, I love Thee above all things, with my whole heart and soul, because Thou art all good and worthy of all love. I love my neighbor as myself for the love of Thee. I forgive all who have injured me, and ask pardon of all whom I have injured. Amen.',
      ],
    },
    es: {
      title: 'Acto de caridad',
      stanzas: [
        'Dios mío, te amo sobre todas las cosas, con todo mi corazón y con toda mi alma, porque eres infinitamente bueno y digno de todo amor. Amo a mi prójimo como a mí mismo por amor a Ti. Perdono a todos los que me han ofendido y pido perdón a todos los que he ofendido. Amén.',
      ],
    },
  },
];
