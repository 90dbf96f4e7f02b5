import type { BookPrayer } from '../book-prayer';

export const praise: BookPrayer[] = [
  {
    id: 'te-deum',
    artworkId: 'art-easter-ascension-of-christ',
    occasions: ['thanksgiving'],
    otherNames: ['Ambrosian Hymn'],
    en: {
      title: 'We Praise Thee, O God (Te Deum)',
      source: 'After the older Roman Breviary',
      stanzas: [
        'We praise Thee, O God: we acknowledge Thee to be the Lord.\nAll the earth doth worship Thee, the Father everlasting.\nTo Thee all angels cry aloud, the heavens and all the powers therein.\nTo Thee cherubim and seraphim continually do cry:\nHoly, holy, holy, Lord God of Sabaoth.\nHeaven and earth are full of the majesty of Thy glory.',
        'The glorious choir of the apostles praise Thee.\nThe admirable company of the prophets praise Thee.\nThe white-robed army of martyrs praise Thee.\nThe holy Church throughout all the world doth acknowledge Thee:\nthe Father of an infinite majesty;\nThine adorable, true, and only Son;\nalso the Holy Ghost, the Comforter.',
        'Thou art the King of glory, O Christ.\nThou art the everlasting Son of the Father.\nWhen Thou tookest upon Thee to deliver man, Thou didst not abhor the Virgin’s womb.\nWhen Thou hadst overcome the sting of death, Thou didst open the kingdom of heaven to all believers.\nThou sittest at the right hand of God, in the glory of the Father.\nWe believe that Thou shalt come to be our Judge.\nWe pray Thee, therefore, help Thy servants, whom Thou hast redeemed with Thy precious Blood.\nMake them to be numbered with Thy saints in glory everlasting.',
        'O Lord, save Thy people, and bless Thine inheritance.\nGovern them, and lift them up for ever.\nDay by day we magnify Thee;\nand we praise Thy name for ever, yea, for ever and ever.\nVouchsafe, O Lord, this day to keep us without sin.\nO Lord, have mercy upon us, have mercy upon us.\nO Lord, let Thy mercy be upon us, as we have hoped in Thee.\nO Lord, in Thee have I hoped: let me never be confounded.',
      ],
    },
    es: {
      title: 'A Ti, oh Dios, te alabamos (Te Deum)',
      source: 'Según el antiguo Breviario Romano',
      stanzas: [
        'A Ti, oh Dios, te alabamos; a Ti, Señor, te confesamos.\nA Ti, eterno Padre, te venera toda la tierra.\nA Ti todos los ángeles, a Ti los cielos y todas las potestades,\na Ti los querubines y serafines te aclaman sin cesar:\nSanto, santo, santo, Señor Dios de los ejércitos.\nLlenos están los cielos y la tierra de la majestad de tu gloria.',
        'A Ti el glorioso coro de los apóstoles,\na Ti la venerable multitud de los profetas,\na Ti te alaba el blanco ejército de los mártires.\nA Ti la santa Iglesia te confiesa por toda la redondez de la tierra:\nPadre de inmensa majestad,\ny a tu adorable, verdadero y único Hijo,\ny también al Espíritu Santo Consolador.',
        'Tú eres el Rey de la gloria, oh Cristo.\nTú eres el Hijo eterno del Padre.\nTú, al hacerte hombre para librar al hombre, no desdeñaste el seno de la Virgen.\nTú, vencido el aguijón de la muerte, abriste a los creyentes el reino de los cielos.\nTú estás sentado a la diestra de Dios, en la gloria del Padre.\nCreemos que has de venir como Juez.\nTe rogamos, pues, que socorras a tus siervos, a quienes redimiste con tu preciosa Sangre.\nHaz que sean contados entre tus santos en la gloria eterna.',
        'Salva, Señor, a tu pueblo, y bendice tu heredad.\nGobiérnalos y ensálzalos para siempre.\nTodos los días te bendecimos,\ny alabamos tu nombre por los siglos de los siglos.\nDígnate, Señor, guardarnos sin pecado en este día.\nTen piedad de nosotros, Señor, ten piedad de nosotros.\nVenga, Señor, tu misericordia sobre nosotros, según hemos esperado en Ti.\nEn Ti, Señor, he esperado: no sea yo confundido para siempre.',
      ],
    },
    la: {
      title: 'Te Deum',
      stanzas: [
        'Te Deum laudámus: te Dóminum confitémur.\nTe ætérnum Patrem omnis terra venerátur.\nTibi omnes ángeli, tibi cæli et univérsæ potestátes,\ntibi chérubim et séraphim incessábili voce proclámant:\nSanctus, Sanctus, Sanctus, Dóminus Deus Sábaoth.\nPleni sunt cæli et terra maiestátis glóriæ tuæ.',
        'Te gloriósus apostolórum chorus,\nte prophetárum laudábilis númerus,\nte mártyrum candidátus laudat exércitus.\nTe per orbem terrárum sancta confitétur Ecclésia:\nPatrem imménsæ maiestátis;\nvenerándum tuum verum et únicum Fílium;\nSanctum quoque Paráclitum Spíritum.',
        'Tu Rex glóriæ, Christe.\nTu Patris sempitérnus es Fílius.\nTu, ad liberándum susceptúrus hóminem, non horruísti Vírginis úterum.\nTu, devícto mortis acúleo, aperuísti credéntibus regna cælórum.\nTu ad déxteram Dei sedes, in glória Patris.\nIudex créderis esse ventúrus.\nTe ergo quǽsumus, tuis fámulis súbveni, quos pretióso sánguine redemísti.\nÆtérna fac cum sanctis tuis in glória numerári.',
        'Salvum fac pópulum tuum, Dómine, et bénedic hereditáti tuæ.\nEt rege eos, et extólle illos usque in ætérnum.\nPer síngulos dies benedícimus te;\net laudámus nomen tuum in sǽculum, et in sǽculum sǽculi.\nDignáre, Dómine, die isto sine peccáto nos custodíre.\nMiserére nostri, Dómine, miserére nostri.\nFiat misericórdia tua, Dómine, super nos, quemádmodum sperávimus in te.\nIn te, Dómine, sperávi: non confúndar in ætérnum.',
      ],
    },
  },
  {
    id: 'gloria-in-excelsis',
    artworkId: 'art-christmas-adoration-of-the-shepherds',
    occasions: ['thanksgiving', 'mass', 'advent-and-christmas'],
    otherNames: ['Greater Doxology'],
    en: {
      title: 'Glory Be to God on High (Gloria in Excelsis)',
      source: 'Roman Missal, in an older translation',
      stanzas: [
        'Glory be to God on high, and on earth peace to men of good will. We praise Thee; we bless Thee; we adore Thee; we glorify Thee. We give Thee thanks for Thy great glory, O Lord God, heavenly King, God the Father Almighty.',
        'O Lord Jesus Christ, the only-begotten Son; O Lord God, Lamb of God, Son of the Father, who takest away the sins of the world, have mercy on us; who takest away the sins of the world, receive our prayer; who sittest at the right hand of the Father, have mercy on us.',
        'For Thou only art holy; Thou only art the Lord; Thou only, O Jesus Christ, with the Holy Ghost, art most high in the glory of God the Father. Amen.',
      ],
    },
    es: {
      title: 'Gloria a Dios en las alturas',
      source: 'Misal Romano, traducido del latín',
      stanzas: [
        'Gloria a Dios en las alturas, y en la tierra paz a los hombres de buena voluntad. Te alabamos, te bendecimos, te adoramos, te glorificamos. Te damos gracias por tu grande gloria, Señor Dios, Rey celestial, Dios Padre omnipotente.',
        'Señor Jesucristo, Hijo unigénito; Señor Dios, Cordero de Dios, Hijo del Padre: Tú que quitas los pecados del mundo, ten piedad de nosotros; Tú que quitas los pecados del mundo, recibe nuestra súplica; Tú que estás sentado a la diestra del Padre, ten piedad de nosotros.',
        'Porque Tú solo eres santo, Tú solo Señor, Tú solo altísimo, Jesucristo, con el Espíritu Santo, en la gloria de Dios Padre. Amén.',
      ],
    },
    la: {
      title: 'Gloria in excelsis Deo',
      stanzas: [
        'Glória in excélsis Deo, et in terra pax homínibus bonæ voluntátis. Laudámus te, benedícimus te, adorámus te, glorificámus te. Grátias ágimus tibi propter magnam glóriam tuam, Dómine Deus, Rex cæléstis, Deus Pater omnípotens.',
        'Dómine Fili unigénite, Iesu Christe; Dómine Deus, Agnus Dei, Fílius Patris, qui tollis peccáta mundi, miserére nobis; qui tollis peccáta mundi, súscipe deprecatiónem nostram; qui sedes ad déxteram Patris, miserére nobis.',
        'Quóniam tu solus Sanctus, tu solus Dóminus, tu solus Altíssimus, Iesu Christe, cum Sancto Spíritu: in glória Dei Patris. Amen.',
      ],
    },
  },
  {
    id: 'divine-praises',
    artworkId: 'art-lent-transfiguration',
    occasions: ['adoration', 'thanksgiving'],
    otherNames: ['Blessed Be God', 'Bendito sea Dios', 'Alabanzas de desagravio'],
    en: {
      title: 'The Divine Praises',
      stanzas: [
        'Blessed be God.\nBlessed be His Holy Name.\nBlessed be Jesus Christ, true God and true man.\nBlessed be the Name of Jesus.\nBlessed be His Most Sacred Heart.\nBlessed be His Most Precious Blood.\nBlessed be Jesus in the Most Holy Sacrament of the Altar.\nBlessed be the Holy Spirit, the Paraclete.\nBlessed be the great Mother of God, Mary most holy.\nBlessed be her holy and Immaculate Conception.\nBlessed be her glorious Assumption.\nBlessed be the name of Mary, Virgin and Mother.\nBlessed be Saint Joseph, her most chaste spouse.\nBlessed be God in His angels and in His saints.',
      ],
    },
    es: {
      title: 'Alabanzas divinas',
      stanzas: [
        'Bendito sea Dios.\nBendito sea su santo Nombre.\nBendito sea Jesucristo, verdadero Dios y verdadero hombre.\nBendito sea el Nombre de Jesús.\nBendito sea su Sacratísimo Corazón.\nBendita sea su Preciosísima Sangre.\nBendito sea Jesús en el Santísimo Sacramento del Altar.\nBendito sea el Espíritu Santo Paráclito.\nBendita sea la excelsa Madre de Dios, María Santísima.\nBendita sea su santa e Inmaculada Concepción.\nBendita sea su gloriosa Asunción.\nBendito sea el nombre de María, Virgen y Madre.\nBendito sea San José, su castísimo esposo.\nBendito sea Dios en sus ángeles y en sus santos.',
      ],
    },
  },
  {
    id: 'trisagion',
    artworkId: 'art-ordinary-holy-trinity',
    occasions: ['need'],
    otherNames: ['Holy Mighty One'],
    en: {
      title: 'Holy God (Trisagion)',
      stanzas: ['Holy God,\nHoly Mighty One,\nHoly Immortal One,\nhave mercy on us.'],
    },
    es: {
      title: 'Santo Dios (Trisagio)',
      stanzas: ['Santo Dios,\nSanto Fuerte,\nSanto Inmortal,\nten piedad de nosotros.'],
    },
    la: {
      title: 'Sanctus Deus',
      stanzas: ['Sanctus Deus,\nSanctus Fortis,\nSanctus Immortális,\nmiserére nobis.'],
    },
  },
  {
    id: 'in-thanksgiving',
    artworkId: 'art-ordinary-angelus',
    occasions: ['thanksgiving'],
    otherNames: ['Thanksgiving', 'Gratitude', 'Dar gracias'],
    en: {
      title: 'In Thanksgiving',
      source: 'After the older Roman Missal',
      stanzas: [
        'O God, whose mercies are without number, and the treasure of whose goodness is infinite, we give thanks to Thy most gracious majesty for the gifts Thou hast bestowed upon us, evermore beseeching Thy clemency, that as Thou grantest the petitions of them that ask Thee, Thou wilt never forsake them, but wilt prepare them for the rewards to come. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'En acción de gracias',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'Oh Dios, cuyas misericordias no tienen número y cuya bondad es un tesoro infinito: damos gracias a tu piadosísima majestad por los dones recibidos, y suplicamos siempre a tu clemencia que, pues concedes lo que te piden, no abandones a los que te ruegan, sino que los dispongas para los premios venideros. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
];
