import type { BookPrayer } from '../book-prayer';
import { hailHolyQueen, prayForUs } from '../shared-stanzas';

export const marianHymns: BookPrayer[] = [
  {
    id: 'hail-holy-queen',
    artworkId: 'art-ordinary-coronation-of-the-virgin',
    occasions: ['our-lady', 'essentials', 'night'],
    otherNames: ['Dios te salve, Reina'],
    en: {
      title: 'Hail, Holy Queen (Salve Regina)',
      stanzas: [hailHolyQueen.en, prayForUs.en],
    },
    es: {
      title: 'La Salve (Salve Regina)',
      stanzas: [hailHolyQueen.es, prayForUs.es],
    },
    la: {
      title: 'Salve Regina',
      stanzas: [
        'Salve, Regína, Mater misericórdiæ, vita, dulcédo et spes nostra, salve. Ad te clamámus, éxsules fílii Evæ; ad te suspirámus, geméntes et flentes in hac lacrimárum valle.\nEia ergo, advocáta nostra, illos tuos misericórdes óculos ad nos convérte; et Iesum, benedíctum fructum ventris tui, nobis post hoc exsílium osténde.\nO clemens, o pia, o dulcis Virgo María.',
        prayForUs.la,
      ],
    },
  },
  {
    id: 'regina-caeli',
    artworkId: 'art-easter-resurrection',
    occasions: ['our-lady', 'lent-and-easter'],
    otherNames: ['Queen of Heaven', 'Regina Coeli'],
    en: {
      title: 'Regina Caeli',
      stanzas: [
        'V. Queen of Heaven, rejoice, alleluia.\nR. For He whom thou didst merit to bear, alleluia.',
        'V. Hath risen as He said, alleluia.\nR. Pray for us to God, alleluia.',
        'V. Rejoice and be glad, O Virgin Mary, alleluia.\nR. For the Lord is truly risen, alleluia.',
        'Let us pray. O God, who through the Resurrection of Thy Son, our Lord Jesus Christ, didst vouchsafe to give joy to the world, grant, we beseech Thee, that through His Mother, the Virgin Mary, we may obtain the joys of everlasting life. Through the same Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Reina del cielo (Regina caeli)',
      stanzas: [
        'V. Reina del cielo, alégrate, aleluya.\nR. Porque el Señor, a quien mereciste llevar, aleluya.',
        'V. Resucitó según su palabra, aleluya.\nR. Ruega a Dios por nosotros, aleluya.',
        'V. Gózate y alégrate, Virgen María, aleluya.\nR. Porque verdaderamente resucitó el Señor, aleluya.',
        'Oremos. Oh Dios, que por la Resurrección de tu Hijo, nuestro Señor Jesucristo, te has dignado alegrar al mundo, concédenos que, por su Madre, la Virgen María, alcancemos los gozos de la vida eterna. Por el mismo Jesucristo, nuestro Señor. Amén.',
      ],
    },
    la: {
      title: 'Regina cæli',
      stanzas: [
        'V. Regína cæli, lætáre, allelúia.\nR. Quia quem meruísti portáre, allelúia.',
        'V. Resurréxit, sicut dixit, allelúia.\nR. Ora pro nobis Deum, allelúia.',
        'V. Gaude et lætáre, Virgo María, allelúia.\nR. Quia surréxit Dóminus vere, allelúia.',
        'Orémus. Deus, qui per resurrectiónem Fílii tui, Dómini nostri Iesu Christi, mundum lætificáre dignátus es, præsta, quǽsumus, ut per eius Genetrícem Vírginem Maríam perpétuæ capiámus gáudia vitæ. Per eúndem Christum Dóminum nostrum. Amen.',
      ],
    },
  },
  {
    id: 'alma-redemptoris',
    artworkId: 'art-advent-annunciation',
    occasions: ['our-lady', 'advent-and-christmas', 'night'],
    otherNames: ['Loving Mother of the Redeemer'],
    en: {
      title: 'Mother of Christ (Alma Redemptoris Mater)',
      source: 'Roman Breviary, translated by Edward Caswall',
      stanzas: [
        'Mother of Christ, hear thou thy people’s cry,\nStar of the deep, and Portal of the sky!\nMother of Him who thee from nothing made,\nsinking we strive, and call to thee for aid.\nO, by that joy which Gabriel brought to thee,\nthou Virgin first and last, let us thy mercy see.',
      ],
    },
    es: {
      title: 'Madre del Redentor (Alma Redemptoris Mater)',
      source: 'Según el antiguo Breviario Romano',
      stanzas: [
        'Santa Madre del Redentor, puerta del cielo siempre abierta,\nestrella del mar, socorre al pueblo que cae y procura levantarse.\nTú que, ante el asombro de la naturaleza,\nengendraste a tu santo Creador,\nVirgen antes y después, que de labios de Gabriel recibiste aquel saludo,\nten piedad de los pecadores.',
      ],
    },
    la: {
      title: 'Alma Redemptoris Mater',
      stanzas: [
        'Alma Redemptóris Mater, quæ pérvia cæli\nporta manes, et stella maris, succúrre cadénti,\nsúrgere qui curat, pópulo: tu quæ genuísti,\nnatúra miránte, tuum sanctum Genitórem,\nVirgo prius ac postérius, Gabriélis ab ore\nsumens illud Ave, peccatórum miserére.',
      ],
    },
  },
  {
    id: 'ave-regina-caelorum',
    artworkId: 'art-ordinary-assumption-of-the-virgin',
    occasions: ['our-lady', 'lent-and-easter', 'night'],
    en: {
      title: 'Hail, O Queen of Heaven (Ave Regina Caelorum)',
      source: 'Roman Breviary, translated by Edward Caswall',
      stanzas: [
        'Hail, O Queen of heaven enthroned!\nHail, by angels Mistress owned!\nRoot of Jesse, Gate of morn,\nwhence the world’s true Light was born.',
        'Glorious Virgin, joy to thee,\nloveliest whom in heaven they see;\nfairest thou where all are fair,\nplead with Christ our sins to spare.',
      ],
    },
    es: {
      title: 'Salve, Reina de los cielos (Ave Regina caelorum)',
      source: 'Según el antiguo Breviario Romano',
      stanzas: [
        'Salve, Reina de los cielos;\nsalve, Señora de los ángeles;\nsalve, raíz; salve, puerta,\npor quien nació la luz al mundo.',
        'Alégrate, Virgen gloriosa,\nhermosa sobre todas;\nsalve, oh bellísima,\ny ruega a Cristo por nosotros.',
      ],
    },
    la: {
      title: 'Ave Regina cælorum',
      stanzas: [
        'Ave, Regína cælórum,\nave, Dómina angelórum;\nsalve, radix, salve, porta,\nex qua mundo lux est orta.',
        'Gaude, Virgo gloriósa,\nsuper omnes speciósa;\nvale, o valde decóra,\net pro nobis Christum exóra.',
      ],
    },
  },
  {
    id: 'ave-maris-stella',
    artworkId: 'art-christmas-sistine-madonna',
    occasions: ['our-lady', 'work-and-travel'],
    otherNames: ['Star of the Sea'],
    en: {
      title: 'Hail, Thou Star of Ocean (Ave Maris Stella)',
      source: 'Roman Breviary, translated by Edward Caswall',
      stanzas: [
        'Hail, thou Star of ocean,\nPortal of the sky,\never Virgin Mother\nof the Lord most high!',
        'O, by Gabriel’s Ave,\nuttered long ago,\nEva’s name reversing,\nstablish peace below.',
        'Break the captive’s fetters,\nlight on blindness pour;\nall our ills expelling,\nevery bliss implore.',
        'Show thyself a Mother;\noffer Him our sighs,\nwho for us incarnate\ndid not thee despise.',
        'Virgin of all virgins,\nto thy shelter take us;\ngentlest of the gentle,\nchaste and gentle make us.',
        'Still, as on we journey,\nhelp our weak endeavor,\ntill with thee and Jesus\nwe rejoice for ever.',
        'Through the highest heaven,\nto the Almighty Three,\nFather, Son, and Spirit,\none same glory be. Amen.',
      ],
    },
    es: {
      title: 'Salve, Estrella del mar (Ave maris stella)',
      source: 'Según el antiguo Breviario Romano',
      stanzas: [
        'Salve, Estrella del mar,\nsanta Madre de Dios\ny siempre Virgen,\nfeliz puerta del cielo.',
        'Tú que recibiste aquel Ave\nde labios de Gabriel,\nafiánzanos en la paz,\nmudando el nombre de Eva.',
        'Suelta las cadenas a los reos,\nda luz a los ciegos,\naleja nuestros males,\nalcánzanos todos los bienes.',
        'Muestra que eres Madre;\nreciba por ti nuestros ruegos\nel que, nacido por nosotros,\nquiso ser tuyo.',
        'Virgen singular,\nmansa entre todas,\nlíbranos de nuestras culpas\ny haznos mansos y castos.',
        'Danos una vida pura,\nprepáranos un camino seguro,\npara que, viendo a Jesús,\nnos alegremos siempre contigo.',
        'Alabanza a Dios Padre,\ngloria a Cristo soberano\ny al Espíritu Santo:\na los tres un mismo honor. Amén.',
      ],
    },
    la: {
      title: 'Ave maris stella',
      stanzas: [
        'Ave, maris stella,\nDei Mater alma,\natque semper Virgo,\nfelix cæli porta.',
        'Sumens illud Ave\nGabriélis ore,\nfunda nos in pace,\nmutans Evæ nomen.',
        'Solve vincla reis,\nprofer lumen cæcis,\nmala nostra pelle,\nbona cuncta posce.',
        'Monstra te esse matrem;\nsumat per te preces,\nqui pro nobis natus\ntulit esse tuus.',
        'Virgo singuláris,\ninter omnes mitis,\nnos culpis solútos\nmites fac et castos.',
        'Vitam præsta puram,\niter para tutum,\nut vidéntes Iesum\nsemper collætémur.',
        'Sit laus Deo Patri,\nsummo Christo decus,\nSpirítui Sancto,\ntribus honor unus. Amen.',
      ],
    },
  },
];
