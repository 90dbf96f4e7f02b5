import type { BookPrayer } from '../book-prayer';

export const holySpirit: BookPrayer[] = [
  {
    id: 'come-holy-spirit',
    artworkId: 'art-easter-pentecost',
    occasions: ['holy-spirit', 'essentials', 'work-and-travel'],
    otherNames: ['Holy Spirit', 'Holy Ghost', 'Espíritu Santo'],
    en: {
      title: 'Come, Holy Spirit',
      stanzas: [
        'Come, Holy Spirit, fill the hearts of Thy faithful, and kindle in them the fire of Thy love.',
        'V. Send forth Thy Spirit, and they shall be created.\nR. And Thou shalt renew the face of the earth.',
        'Let us pray. O God, who didst instruct the hearts of the faithful by the light of the Holy Spirit, grant us in the same Spirit to be truly wise, and ever to rejoice in His consolation. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Ven, Espíritu Santo',
      stanzas: [
        'Ven, Espíritu Santo, llena los corazones de tus fieles y enciende en ellos el fuego de tu amor.',
        'V. Envía tu Espíritu y serán creados.\nR. Y renovarás la faz de la tierra.',
        'Oremos. Oh Dios, que has instruido los corazones de los fieles con la luz del Espíritu Santo, concédenos, según el mismo Espíritu, conocer las cosas rectas y gozar siempre de su consuelo. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
    la: {
      title: 'Veni, Sancte Spiritus, reple',
      stanzas: [
        'Veni, Sancte Spíritus, reple tuórum corda fidélium, et tui amóris in eis ignem accénde.',
        'V. Emítte Spíritum tuum, et creabúntur.\nR. Et renovábis fáciem terræ.',
        'Orémus. Deus, qui corda fidélium Sancti Spíritus illustratióne docuísti, da nobis in eódem Spíritu recta sápere, et de eius semper consolatióne gaudére. Per Christum Dóminum nostrum. Amen.',
      ],
    },
  },
  {
    id: 'veni-creator',
    artworkId: 'art-easter-pentecost',
    occasions: ['holy-spirit'],
    otherNames: ['Confirmation', 'Confirmación'],
    en: {
      title: 'Come, Holy Ghost, Creator Blest (Veni Creator)',
      source: 'Ninth-century hymn, translated by Edward Caswall and others',
      stanzas: [
        'Come, Holy Ghost, Creator blest,\nand in our souls take up Thy rest;\ncome with Thy grace and heavenly aid\nto fill the hearts which Thou hast made.',
        'Great Paraclete, to Thee we cry,\nO highest gift of God most high,\nO fount of life, O fire of love,\nand sweet anointing from above.',
        'Thou in Thy sevenfold gifts art known;\nthe finger of God’s hand we own;\nthe promise of the Father Thou,\nwho dost the tongue with power endow.',
        'Kindle our senses from above,\nand make our hearts o’erflow with love;\nwith patience firm and virtue high\nthe weakness of our flesh supply.',
        'Far from us drive the foe we dread,\nand grant us Thy true peace instead;\nso shall we not, with Thee for guide,\nturn from the path of life aside.',
        'O may Thy grace on us bestow\nthe Father and the Son to know,\nand Thee, through endless times confessed,\nof both the eternal Spirit blest.',
        'All glory while the ages run\nbe to the Father and the Son,\nwho rose from death; the same to Thee,\nO Holy Ghost, eternally. Amen.',
      ],
    },
    es: {
      title: 'Ven, Espíritu Creador (Veni Creator)',
      source: 'Himno del siglo IX',
      stanzas: [
        'Ven, Espíritu Creador,\nvisita las almas de los tuyos,\ny llena de la gracia de lo alto\nlos corazones que Tú creaste.',
        'Tú, que eres llamado Paráclito,\ndon del Dios altísimo,\nfuente viva, fuego, caridad\ny espiritual unción.',
        'Tú, el de los siete dones,\ndedo de la diestra del Padre;\nTú, su fiel promesa,\nque enriqueces de palabra nuestros labios.',
        'Enciende tu luz en nuestros sentidos,\ninfunde tu amor en nuestros corazones,\ny fortalece con tu perpetuo auxilio\nla flaqueza de nuestra carne.',
        'Aleja de nosotros al enemigo\ny danos pronto la paz;\npara que, siendo Tú nuestro guía,\nevitemos todo mal.',
        'Haz que por Ti conozcamos al Padre,\ny conozcamos también al Hijo,\ny que en Ti, Espíritu de entrambos,\ncreamos en todo tiempo.',
        'Gloria a Dios Padre,\ny al Hijo, que resucitó de entre los muertos,\ny al Espíritu Consolador,\npor los siglos de los siglos. Amén.',
      ],
    },
    la: {
      title: 'Veni, Creator Spiritus',
      stanzas: [
        'Veni, Creátor Spíritus,\nmentes tuórum vísita,\nimple supérna grátia\nquæ tu creásti péctora.',
        'Qui díceris Paráclitus,\naltíssimi donum Dei,\nfons vivus, ignis, cáritas,\net spiritális únctio.',
        'Tu septifórmis múnere,\ndígitus patérnæ déxteræ,\ntu rite promíssum Patris,\nsermóne ditans gúttura.',
        'Accénde lumen sénsibus,\ninfúnde amórem córdibus,\ninfírma nostri córporis\nvirtúte firmans pérpeti.',
        'Hostem repéllas lóngius,\npacémque dones prótinus;\nductóre sic te prǽvio\nvitémus omne nóxium.',
        'Per te sciámus da Patrem,\nnoscámus atque Fílium,\nteque utriúsque Spíritum\ncredámus omni témpore.',
        'Deo Patri sit glória,\net Fílio, qui a mórtuis\nsurréxit, ac Paráclito,\nin sæculórum sǽcula. Amen.',
      ],
    },
  },
  {
    id: 'veni-sancte-spiritus',
    artworkId: 'art-easter-pentecost',
    occasions: ['holy-spirit', 'lent-and-easter'],
    otherNames: ['Pentecost Sequence', 'Golden Sequence'],
    en: {
      title: 'Holy Spirit, Lord of Light',
      source: 'The sequence of Pentecost, translated by Edward Caswall',
      stanzas: [
        'Holy Spirit, Lord of light,\nfrom Thy clear celestial height\nThy pure beaming radiance give.\nCome, Thou Father of the poor,\ncome with treasures which endure,\ncome, Thou light of all that live.',
        'Thou, of all consolers best,\nvisiting the troubled breast,\ndost refreshing peace bestow;\nThou in toil art comfort sweet,\npleasant coolness in the heat,\nsolace in the midst of woe.',
        'Light immortal, light divine,\nvisit Thou these hearts of Thine,\nand our inmost being fill.\nIf Thou take Thy grace away,\nnothing pure in man will stay;\nall his good is turned to ill.',
        'Heal our wounds, our strength renew;\non our dryness pour Thy dew;\nwash the stains of guilt away.\nBend the stubborn heart and will;\nmelt the frozen, warm the chill;\nguide the steps that go astray.',
        'Thou, on those who evermore\nThee confess and Thee adore,\nin Thy sevenfold gifts descend.\nGive them comfort when they die;\ngive them life with Thee on high;\ngive them joys which never end. Amen.',
      ],
    },
    es: {
      title: 'Secuencia de Pentecostés',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'Ven, Espíritu Santo,\ny envía desde el cielo\nun rayo de tu luz.\nVen, Padre de los pobres;\nven, dador de los dones;\nven, luz de los corazones.',
        'Consolador óptimo,\ndulce huésped del alma,\ndulce refrigerio.\nDescanso en el trabajo,\nfrescura en el ardor,\nconsuelo en el llanto.',
        'Oh luz santísima,\nllena lo más íntimo\ndel corazón de tus fieles.\nSin tu ayuda\nnada hay en el hombre,\nnada que sea inocente.',
        'Lava lo que está manchado,\nriega lo que está árido,\nsana lo que está herido.\nDoblega lo que está rígido,\ncalienta lo que está frío,\nendereza lo que está extraviado.',
        'Concede a tus fieles,\nque en Ti confían,\ntus siete sagrados dones.\nDales el mérito de la virtud,\ndales el término de la salvación,\ndales el gozo eterno. Amén.',
      ],
    },
    la: {
      title: 'Veni, Sancte Spiritus',
      stanzas: [
        'Veni, Sancte Spíritus,\net emítte cǽlitus\nlucis tuæ rádium.\nVeni, pater páuperum,\nveni, dator múnerum,\nveni, lumen córdium.',
        'Consolátor óptime,\ndulcis hospes ánimæ,\ndulce refrigérium.\nIn labóre réquies,\nin æstu tempéries,\nin fletu solácium.',
        'O lux beatíssima,\nreple cordis íntima\ntuórum fidélium.\nSine tuo númine\nnihil est in hómine,\nnihil est innóxium.',
        'Lava quod est sórdidum,\nriga quod est áridum,\nsana quod est sáucium.\nFlecte quod est rígidum,\nfove quod est frígidum,\nrege quod est dévium.',
        'Da tuis fidélibus,\nin te confidéntibus,\nsacrum septenárium.\nDa virtútis méritum,\nda salútis éxitum,\nda perénne gáudium. Amen.',
      ],
    },
  },
  {
    id: 'for-a-clean-heart',
    artworkId: 'art-christmas-baptism-of-christ',
    occasions: ['holy-spirit', 'mass', 'confession'],
    otherNames: ['For Purity', 'Por la pureza'],
    en: {
      title: 'For a Clean Heart',
      source: 'After the older Roman Missal',
      stanzas: [
        'O God, to whom every heart is open and every will speaketh, and from whom no secret is hidden, purify the thoughts of our hearts by the inpouring of the Holy Spirit, that we may perfectly love Thee and worthily praise Thee. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Por un corazón limpio',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'Oh Dios, a quien todo corazón está patente y toda voluntad habla, y para quien no hay secreto escondido: purifica, por la infusión del Espíritu Santo, los pensamientos de nuestro corazón, para que merezcamos amarte perfectamente y alabarte dignamente. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
];
