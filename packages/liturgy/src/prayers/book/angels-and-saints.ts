import type { BookPrayer } from '../book-prayer';
import { collectOfSaintJoseph } from '../shared-stanzas';

export const angelsAndSaints: BookPrayer[] = [
  {
    id: 'angel-of-god',
    artworkId: 'art-ordinary-guardian-angel',
    occasions: ['saints', 'essentials', 'morning', 'night'],
    otherNames: ['Ángel de mi guarda', 'Ángel custodio'],
    en: {
      title: 'Angel of God (Guardian Angel)',
      stanzas: [
        'Angel of God, my guardian dear,\nto whom God’s love commits me here,\never this day be at my side,\nto light and guard, to rule and guide. Amen.',
      ],
    },
    es: {
      title: 'Ángel de la guarda',
      stanzas: [
        'Ángel de mi guarda, dulce compañía,\nno me desampares ni de noche ni de día;\nno me dejes solo, que me perdería.',
        'Ángel de Dios, que eres mi custodio,\npues la bondad divina me ha encomendado a ti,\nilumíname, guárdame, defiéndeme y gobiérname. Amén.',
      ],
    },
    la: {
      title: 'Angele Dei',
      stanzas: [
        'Ángele Dei, qui custos es mei,\nme, tibi commíssum pietáte supérna,\nhódie illúmina, custódi,\nrege et gubérna. Amen.',
      ],
    },
  },
  {
    id: 'saint-michael',
    artworkId: 'art-ordinary-saint-michael-vanquishing-satan',
    occasions: ['saints', 'essentials', 'need'],
    otherNames: ['Saint Michael', 'San Miguel', 'For Protection', 'De protección'],
    en: {
      title: 'Saint Michael the Archangel',
      source: 'Pope Leo XIII',
      stanzas: [
        'Saint Michael the Archangel, defend us in battle; be our protection against the wickedness and snares of the devil.',
        'May God rebuke him, we humbly pray; and do thou, O Prince of the heavenly host, by the power of God, cast into hell Satan and all the evil spirits who prowl about the world seeking the ruin of souls. Amen.',
      ],
    },
    es: {
      title: 'San Miguel Arcángel',
      source: 'León XIII',
      stanzas: [
        'San Miguel Arcángel, defiéndenos en la batalla; sé nuestro amparo contra la perversidad y asechanzas del demonio.',
        'Reprímale Dios, pedimos suplicantes; y tú, Príncipe de la milicia celestial, arroja al infierno con el divino poder a Satanás y a los demás espíritus malignos que andan dispersos por el mundo para la perdición de las almas. Amén.',
      ],
    },
    la: {
      title: 'Sancte Michael Archangele',
      stanzas: [
        'Sancte Míchael Archángele, defénde nos in prœlio; contra nequítiam et insídias diáboli esto præsídium.',
        'Ímperet illi Deus, súpplices deprecámur; tuque, Princeps milítiæ cæléstis, Sátanam aliósque spíritus malígnos, qui ad perditiónem animárum pervagántur in mundo, divína virtúte in inférnum detrúde. Amen.',
      ],
    },
  },
  {
    id: 'saint-joseph',
    artworkId: 'art-ordinary-saint-joseph-and-the-christ-child',
    occasions: ['saints', 'work-and-travel'],
    en: {
      title: 'Saint Joseph',
      stanzas: [collectOfSaintJoseph.en],
    },
    es: {
      title: 'San José',
      stanzas: [collectOfSaintJoseph.es],
    },
  },
  {
    id: 'to-thee-blessed-joseph',
    artworkId: 'art-ordinary-saint-joseph-and-the-christ-child',
    occasions: ['saints', 'church-and-world', 'home'],
    otherNames: [
      'Saint Joseph, after the Rosary',
      'A ti, bienaventurado San José',
      'Ad te, beate Ioseph',
    ],
    en: {
      title: 'To Thee, O Blessed Joseph',
      source: 'Pope Leo XIII',
      stanzas: [
        'To thee, O blessed Joseph, do we have recourse in our tribulation, and having implored the help of thy thrice-holy Spouse, we confidently invoke thy patronage also. By that charity wherewith thou wast united to the immaculate Virgin Mother of God, and by that fatherly love with which thou didst cherish the Child Jesus, we beseech thee and we humbly pray that thou wilt look down with gracious eye upon that inheritance which Jesus Christ purchased by His Blood, and wilt succor us in our need by thy power and strength.',
        'Defend, O most watchful guardian of the Holy Family, the chosen offspring of Jesus Christ. Keep from us, O most loving father, all blight of error and corruption. Aid us from on high, most valiant defender, in this conflict with the powers of darkness.',
        'And even as of old thou didst rescue the Child Jesus from the peril of His life, so now defend God’s holy Church from the snares of the enemy and from all adversity. Shield us ever under thy patronage, that, following thine example and strengthened by thy help, we may live a holy life, die a happy death, and attain to everlasting bliss in heaven. Amen.',
      ],
    },
    es: {
      title: 'Bienaventurado San José',
      source: 'León XIII',
      stanzas: [
        'A ti, bienaventurado San José, acudimos en nuestra tribulación, y después de implorar el auxilio de tu santísima Esposa, solicitamos también confiadamente tu patrocinio. Por aquella caridad que con la Inmaculada Virgen María, Madre de Dios, te tuvo unido, y por el paterno amor con que abrazaste al Niño Jesús, humildemente te suplicamos que vuelvas benigno los ojos a la herencia que con su Sangre adquirió Jesucristo, y con tu poder y auxilio socorras nuestras necesidades.',
        'Protege, oh providentísimo custodio de la divina Familia, a la escogida descendencia de Jesucristo. Aparta de nosotros, padre amantísimo, toda mancha de error y de corrupción. Asístenos propicio desde el cielo, fortísimo libertador nuestro, en esta lucha con el poder de las tinieblas.',
        'Y como en otro tiempo libraste al Niño Jesús del inminente peligro de la vida, así ahora defiende a la santa Iglesia de Dios de las asechanzas de sus enemigos y de toda adversidad. Y a cada uno de nosotros protégenos con perpetuo patrocinio, para que, a ejemplo tuyo y sostenidos por tu auxilio, podamos santamente vivir, piadosamente morir y alcanzar en los cielos la eterna bienaventuranza. Amén.',
      ],
    },
  },
  {
    id: 'saint-anthony',
    artworkId: 'art-easter-good-shepherd',
    occasions: ['saints', 'need'],
    otherNames: [
      'Si quaeris miracula',
      'Lost Things',
      'Cosas perdidas',
      'Responsorio de San Antonio',
    ],
    en: {
      title: 'Saint Anthony of Padua',
      source: 'The responsory of Julian of Speyer',
      stanzas: [
        'If then you ask for miracles,\ndeath, error, all calamities,\nthe leprosy and demons fly,\nand health succeeds infirmities.',
        'The sea obeys, and fetters break,\nand lifeless limbs thou dost restore;\nwhilst treasures lost are found again,\nwhen young or old thine aid implore.',
        'All dangers vanish at thy prayer,\nand direst need doth quickly flee;\nlet those who know thy power proclaim,\nlet Paduans say: these are of thee.',
        'V. Pray for us, blessed Anthony.\nR. That we may be made worthy of the promises of Christ.',
      ],
    },
    es: {
      title: 'San Antonio de Padua',
      source: 'Responsorio de Julián de Espira',
      stanzas: [
        'Si buscas milagros, mira:\nmuerte y error desterrados,\nmiseria y demonio huidos,\nleprosos y enfermos sanos.',
        'El mar sosiega su ira,\nredímense encarcelados,\nmiembros y bienes perdidos\nrecobran mozos y ancianos.',
        'El peligro se retira,\nlos pobres van remediados;\ncuéntenlo los socorridos,\ndíganlo los paduanos.',
        'V. Ruega por nosotros, bienaventurado Antonio.\nR. Para que seamos dignos de alcanzar las promesas de nuestro Señor Jesucristo.',
      ],
    },
  },
  {
    id: 'saint-jude',
    artworkId: 'art-easter-pentecost',
    occasions: ['saints', 'need'],
    otherNames: ['Hopeless Cases', 'Lost Causes', 'Casos difíciles y desesperados'],
    en: {
      title: 'Saint Jude Thaddeus',
      source: 'After the older Roman Missal, for Saints Simon and Jude',
      stanzas: [
        'V. Pray for us, Saint Jude, Apostle of the Lord.\nR. That we may be made worthy of the promises of Christ.',
        'Let us pray. O God, who through Thy blessed Apostles Simon and Jude hast granted us to come to the knowledge of Thy name, grant that we may celebrate their everlasting glory by advancing in virtue, and by celebrating it may advance the more. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'San Judas Tadeo',
      source: 'Según el antiguo Misal Romano, fiesta de los santos Simón y Judas',
      stanzas: [
        'V. Ruega por nosotros, San Judas Tadeo, Apóstol del Señor.\nR. Para que seamos dignos de alcanzar las promesas de nuestro Señor Jesucristo.',
        'Oremos. Oh Dios, que por medio de tus bienaventurados Apóstoles Simón y Judas nos concediste llegar al conocimiento de tu nombre: haz que celebremos su gloria eterna adelantando en la virtud, y que adelantemos al celebrarla. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'saint-anne',
    artworkId: 'art-advent-tree-of-jesse',
    occasions: ['saints', 'home'],
    otherNames: ['For Mothers and Grandmothers', 'Por las madres y las abuelas'],
    en: {
      title: 'Saint Anne',
      source: 'After the older Roman Missal',
      stanzas: [
        'O God, who didst vouchsafe to bestow on blessed Anne the grace to be the mother of the Mother of Thine only-begotten Son, mercifully grant that we who keep her memory may be helped by her patronage with Thee. Through the same Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Santa Ana',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'Oh Dios, que te dignaste conceder a Santa Ana la gracia de ser madre de la Madre de tu Hijo unigénito: concédenos propicio que, pues celebramos su memoria, nos ayude ante Ti su patrocinio. Por el mismo Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'saint-benedict',
    artworkId: 'art-lent-christ-in-the-wilderness',
    occasions: ['saints', 'need'],
    otherNames: ['Vade retro, Satana', 'In Temptation', 'En la tentación'],
    en: {
      title: 'Saint Benedict’s Medal',
      stanzas: [
        'May the holy Cross be my light;\nlet not the dragon be my guide.\nBegone, Satan!\nNever tempt me with thy vanities.\nWhat thou offerest is evil;\ndrink thou thine own poison.',
      ],
    },
    es: {
      title: 'Medalla de San Benito',
      stanzas: [
        'La santa Cruz sea mi luz;\nno sea el dragón mi guía.\n¡Apártate, Satanás!\nNo me sugieras cosas vanas.\nMalo es lo que me ofreces;\nbebe tú mismo tu veneno.',
      ],
    },
    la: {
      title: 'Crux sacra sit mihi lux',
      stanzas: [
        'Crux sacra sit mihi lux;\nnon draco sit mihi dux.\nVade retro, Sátana!\nNumquam suáde mihi vana.\nSunt mala quæ libas;\nipse venéna bibas.',
      ],
    },
  },
];
