import type { BookPrayer } from '../book-prayer';

const tantumErgo = {
  en: [
    'Down in adoration falling,\nlo! the sacred Host we hail;\nlo! o’er ancient forms departing,\nnewer rites of grace prevail;\nfaith for all defects supplying,\nwhere the feeble senses fail.',
    'To the everlasting Father,\nand the Son who reigns on high,\nwith the Holy Ghost proceeding\nforth from each eternally,\nbe salvation, honor, blessing,\nmight, and endless majesty. Amen.',
  ],
  es: [
    'Veneremos, pues, postrados\ntan grande Sacramento;\ny la antigua figura\nceda el puesto al nuevo rito;\nla fe supla\nla incapacidad de los sentidos.',
    'Al Padre y al Hijo\nsean dadas alabanza y júbilo,\nsalud, honor,\npoder y bendición;\nuna gloria igual sea dada\nal que de uno y de otro procede. Amén.',
  ],
  la: [
    'Tantum ergo Sacraméntum\nvenerémur cérnui,\net antíquum documéntum\nnovo cedat rítui;\npræstet fides suppleméntum\nsénsuum deféctui.',
    'Genitóri Genitóque\nlaus et iubilátio,\nsalus, honor, virtus quoque\nsit et benedíctio;\nprocedénti ab utróque\ncompar sit laudátio. Amen.',
  ],
};

export const adoration: BookPrayer[] = [
  {
    id: 'o-sacrament-most-holy',
    artworkId: 'art-ordinary-saviour',
    occasions: ['adoration'],
    en: {
      title: 'O Sacrament Most Holy',
      stanzas: [
        'O Sacrament most holy,\nO Sacrament divine,\nall praise and all thanksgiving\nbe every moment Thine.',
      ],
    },
    es: {
      title: 'Alabanza al Santísimo Sacramento',
      stanzas: [
        'Alabanzas y gracias sean dadas\nen todo momento\nal santísimo y divinísimo Sacramento.',
      ],
    },
  },
  {
    id: 'o-salutaris',
    artworkId: 'art-ordinary-saviour',
    occasions: ['adoration'],
    otherNames: ['Exposition', 'Exposición del Santísimo'],
    en: {
      title: 'O Saving Victim (O Salutaris)',
      source: 'Saint Thomas Aquinas, translated by Edward Caswall',
      stanzas: [
        'O saving Victim, opening wide\nthe gate of heaven to man below,\nour foes press on from every side;\nThine aid supply, Thy strength bestow.',
        'To Thy great name be endless praise,\nimmortal Godhead, One in Three;\nO grant us endless length of days\nin our true native land with Thee. Amen.',
      ],
    },
    es: {
      title: 'Oh saludable Hostia (O salutaris)',
      source: 'Santo Tomás de Aquino',
      stanzas: [
        'Oh saludable Hostia,\nque abres la puerta del cielo:\nnos apremian las guerras del enemigo;\ndanos fortaleza, préstanos auxilio.',
        'Al Señor, uno y trino,\nsea la gloria sempiterna;\nque Él nos dé en la patria\nla vida que no tiene fin. Amén.',
      ],
    },
    la: {
      title: 'O salutaris Hostia',
      stanzas: [
        'O salutáris Hóstia,\nquæ cæli pandis óstium,\nbella premunt hostília:\nda robur, fer auxílium.',
        'Uni trinóque Dómino\nsit sempitérna glória,\nqui vitam sine término\nnobis donet in pátria. Amen.',
      ],
    },
  },
  {
    id: 'tantum-ergo',
    artworkId: 'art-triduum-last-supper',
    occasions: ['adoration'],
    otherNames: ['Benediction', 'Bendición con el Santísimo'],
    en: {
      title: 'Down in Adoration Falling (Tantum Ergo)',
      source: 'Saint Thomas Aquinas, translated by Edward Caswall',
      stanzas: [...tantumErgo.en],
    },
    es: {
      title: 'Veneremos, pues (Tantum ergo)',
      source: 'Santo Tomás de Aquino',
      stanzas: [...tantumErgo.es],
    },
    la: {
      title: 'Tantum ergo',
      stanzas: [...tantumErgo.la],
    },
  },
  {
    id: 'pange-lingua',
    artworkId: 'art-triduum-last-supper',
    occasions: ['adoration', 'lent-and-easter'],
    otherNames: ['Holy Thursday', 'Jueves Santo', 'Corpus Christi'],
    en: {
      title: 'Sing, My Tongue (Pange Lingua)',
      source: 'Saint Thomas Aquinas, translated by Edward Caswall',
      stanzas: [
        'Sing, my tongue, the Savior’s glory,\nof His Flesh the mystery sing;\nof the Blood, all price exceeding,\nshed by our immortal King,\ndestined, for the world’s redemption,\nfrom a noble womb to spring.',
        'Of a pure and spotless Virgin\nborn for us on earth below,\nHe, as Man with man conversing,\nstayed, the seeds of truth to sow;\nthen He closed in solemn order\nwondrously His life of woe.',
        'On the night of that Last Supper,\nseated with His chosen band,\nHe, the Paschal victim eating,\nfirst fulfills the Law’s command;\nthen as Food to all His brethren\ngives Himself with His own hand.',
        'Word made Flesh, the bread of nature\nby His word to Flesh He turns;\nwine into His Blood He changes:\nwhat though sense no change discerns?\nOnly be the heart in earnest,\nfaith her lesson quickly learns.',
        ...tantumErgo.en,
      ],
    },
    es: {
      title: 'Canta, lengua (Pange lingua)',
      source: 'Santo Tomás de Aquino',
      stanzas: [
        'Canta, lengua, el misterio\ndel Cuerpo glorioso\ny de la Sangre preciosa\nque el Rey de las naciones,\nfruto de un vientre generoso,\nderramó en rescate del mundo.',
        'Nos fue dado, nos nació\nde una Virgen sin mancha;\ny después de vivir en el mundo\ny esparcir la semilla de su palabra,\nterminó con orden admirable\nel tiempo de su destierro.',
        'En la noche de la última Cena,\nsentado a la mesa con sus hermanos,\ncumplida plenamente la ley\ncon los manjares prescritos,\nse da con sus propias manos\ncomo alimento a los Doce.',
        'El Verbo hecho carne, con su palabra,\nconvierte en su Carne el pan verdadero,\ny el vino se hace Sangre de Cristo;\ny aunque fallen los sentidos,\npara afirmar al corazón sincero\nbasta la sola fe.',
        ...tantumErgo.es,
      ],
    },
    la: {
      title: 'Pange lingua',
      stanzas: [
        'Pange, lingua, gloriósi\nCórporis mystérium,\nSanguinísque pretiósi,\nquem in mundi prétium\nfructus ventris generósi\nRex effúdit géntium.',
        'Nobis datus, nobis natus\nex intácta Vírgine,\net in mundo conversátus,\nsparso verbi sémine,\nsui moras incolátus\nmiro clausit órdine.',
        'In suprémæ nocte cenæ\nrecúmbens cum frátribus,\nobserváta lege plene\ncibis in legálibus,\ncibum turbæ duodénæ\nse dat suis mánibus.',
        'Verbum caro panem verum\nverbo carnem éfficit,\nfitque sanguis Christi merum;\net si sensus déficit,\nad firmándum cor sincérum\nsola fides súfficit.',
        ...tantumErgo.la,
      ],
    },
  },
  {
    id: 'adoro-te',
    artworkId: 'art-easter-incredulity-of-saint-thomas',
    occasions: ['adoration', 'mass'],
    otherNames: ['Hidden God'],
    en: {
      title: 'O Godhead Hid (Adoro Te Devote)',
      source: 'Saint Thomas Aquinas, translated by Edward Caswall',
      stanzas: [
        'O Godhead hid, devoutly I adore Thee,\nwho truly art within the forms before me;\nto Thee my heart I bow with bended knee,\nas failing quite in contemplating Thee.',
        'Sight, touch, and taste in Thee are each deceived;\nthe ear alone most safely is believed:\nI believe all the Son of God has spoken;\nthan Truth’s own word there is no truer token.',
        'God only on the Cross lay hid from view,\nbut here lies hid at once the Manhood too;\nand I, in both professing my belief,\nmake the same prayer as the repentant thief.',
        'Thy wounds, as Thomas saw, I do not see,\nyet Thee confess my Lord and God to be;\nmake me believe Thee ever more and more,\nin Thee my hope, in Thee my love to store.',
        'O Thou Memorial of our Lord’s own dying!\nO living Bread, to mortals life supplying!\nMake Thou my soul henceforth on Thee to live;\never a taste of heavenly sweetness give.',
        'O loving Pelican! O Jesu, Lord!\nUnclean I am, but cleanse me in Thy Blood;\nof which a single drop, for sinners spilt,\ncan purge the entire world from all its guilt.',
        'Jesu, whom for the present veiled I see,\nwhat I so thirst for, O vouchsafe to me:\nthat I may see Thy countenance unfolding,\nand may be blest Thy glory in beholding. Amen.',
      ],
    },
    es: {
      title: 'Te adoro devotamente (Adoro te devote)',
      source: 'Santo Tomás de Aquino',
      stanzas: [
        'Te adoro devotamente, Deidad escondida,\nque bajo estas figuras en verdad te ocultas;\na Ti se somete todo mi corazón,\nporque al contemplarte todo él desfallece.',
        'La vista, el tacto y el gusto en Ti se engañan;\nsolo por el oído se cree con seguridad.\nCreo cuanto dijo el Hijo de Dios:\nnada hay más verdadero que esta palabra de la Verdad.',
        'En la cruz se ocultaba solo la divinidad,\nmas aquí se oculta también la humanidad;\ny yo, creyendo y confesando una y otra,\npido lo que pidió el ladrón arrepentido.',
        'No veo tus llagas, como Tomás,\ny, sin embargo, te confieso por mi Dios;\nhaz que crea siempre más en Ti,\nque en Ti espere y que te ame.',
        '¡Oh memorial de la muerte del Señor,\nPan vivo que das la vida al hombre!\nConcede a mi alma vivir de Ti\ny gustar siempre de tu dulzura.',
        'Piadoso pelícano, Jesús, Señor,\nlímpiame a mí, manchado, con tu Sangre,\nde la cual una sola gota puede salvar\nal mundo entero de todo pecado.',
        'Jesús, a quien ahora miro velado,\nte ruego que se cumpla lo que tanto ansío:\nque, viéndote a cara descubierta,\nsea yo dichoso con la vista de tu gloria. Amén.',
      ],
    },
    la: {
      title: 'Adoro te devote',
      stanzas: [
        'Adóro te devóte, latens Déitas,\nquæ sub his figúris vere látitas;\ntibi se cor meum totum súbicit,\nquia te contémplans totum déficit.',
        'Visus, tactus, gustus in te fállitur,\nsed audítu solo tuto créditur;\ncredo quidquid dixit Dei Fílius:\nnil hoc verbo Veritátis vérius.',
        'In cruce latébat sola Déitas,\nat hic latet simul et humánitas;\nambo tamen credens atque cónfitens,\npeto quod petívit latro pǽnitens.',
        'Plagas, sicut Thomas, non intúeor,\nDeum tamen meum te confíteor;\nfac me tibi semper magis crédere,\nin te spem habére, te dilígere.',
        'O memoriále mortis Dómini!\nPanis vivus, vitam præstans hómini!\nPræsta meæ menti de te vívere,\net te illi semper dulce sápere.',
        'Pie pellicáne, Iesu Dómine,\nme immúndum munda tuo sánguine,\ncuius una stilla salvum fácere\ntotum mundum quit ab omni scélere.',
        'Iesu, quem velátum nunc aspício,\noro fiat illud quod tam sítio:\nut te reveláta cernens fácie,\nvisu sim beátus tuæ glóriæ. Amen.',
      ],
    },
  },
  {
    id: 'ave-verum',
    artworkId: 'art-ordinary-saviour',
    occasions: ['adoration', 'mass'],
    en: {
      title: 'Hail, True Body (Ave Verum)',
      source: 'Medieval hymn, translated by Edward Caswall',
      stanzas: [
        'Hail to Thee, true Body, sprung\nfrom the Virgin Mary’s womb!\nThe same that on the Cross was hung,\nand bore for man the bitter doom!',
        'Thou whose side was pierced, and flowed\nboth with water and with blood;\nsuffer us to taste of Thee\nin our life’s last agony.',
        'O kind, O loving One!\nO sweet Jesu, Mary’s Son!',
      ],
    },
    es: {
      title: 'Salve, Cuerpo verdadero (Ave verum)',
      source: 'Himno medieval',
      stanzas: [
        'Salve, Cuerpo verdadero,\nnacido de María Virgen,\nque de verdad padeciste\ny fuiste inmolado en la cruz por el hombre.',
        'De tu costado traspasado\nmanó agua y sangre;\nhaz que te gustemos\nen el trance de la muerte.',
        '¡Oh Jesús dulce, oh Jesús piadoso,\noh Jesús, Hijo de María!',
      ],
    },
    la: {
      title: 'Ave verum Corpus',
      stanzas: [
        'Ave, verum Corpus, natum\nde María Vírgine,\nvere passum, immolátum\nin cruce pro hómine.',
        'Cuius latus perforátum\nfluxit aqua et sánguine;\nesto nobis prægustátum\nmortis in exámine.',
        'O Iesu dulcis, o Iesu pie,\no Iesu, fili Maríæ.',
      ],
    },
  },
  {
    id: 'panis-angelicus',
    artworkId: 'art-easter-supper-at-emmaus',
    occasions: ['adoration', 'mass'],
    en: {
      title: 'Bread of Angels (Panis Angelicus)',
      source: 'Saint Thomas Aquinas',
      stanzas: [
        'Thus Angels’ Bread is made\nthe Bread of man today;\nthe living Bread from heaven\nwith figures doth away.\nO wondrous gift indeed!\nThe poor and lowly may\nupon their Lord and Master feed.',
        'Thee, therefore, we implore,\nO Godhead, One in Three,\nso may Thou visit us\nas we now worship Thee;\nand lead us on Thy way,\nthat we at last may see\nthe light wherein Thou dwellest aye. Amen.',
      ],
    },
    es: {
      title: 'Pan de los ángeles (Panis angelicus)',
      source: 'Santo Tomás de Aquino',
      stanzas: [
        'El Pan de los ángeles\nse hace Pan de los hombres;\nel Pan del cielo\npone fin a las figuras.\n¡Oh cosa admirable!\nSe alimenta de su Señor\nel pobre, el siervo y el humilde.',
        'A Ti, Deidad trina y una,\nte pedimos\nque nos visites\nasí como te adoramos;\nllévanos por tus sendas\nadonde nos encaminamos,\na la luz en que habitas. Amén.',
      ],
    },
    la: {
      title: 'Panis angelicus',
      stanzas: [
        'Panis angélicus\nfit panis hóminum;\ndat panis cǽlicus\nfigúris términum.\nO res mirábilis!\nMandúcat Dóminum\npauper, servus et húmilis.',
        'Te, trina Déitas\núnaque, póscimus:\nsic nos tu vísita,\nsicut te cólimus;\nper tuas sémitas\nduc nos quo téndimus,\nad lucem quam inhábitas. Amen.',
      ],
    },
  },
];
