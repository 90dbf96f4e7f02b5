import type { BookPrayer } from '../book-prayer';

export const seasons: BookPrayer[] = [
  {
    id: 'advent',
    artworkId: 'art-advent-prophet-isaiah',
    occasions: ['advent-and-christmas'],
    otherNames: ['Advent Wreath', 'Corona de Adviento', 'Rorate caeli'],
    en: {
      title: 'In Advent',
      source: 'After the older Roman Missal',
      stanzas: [
        'V. Drop down dew, ye heavens, from above, and let the clouds rain the Just One.\nR. Let the earth be opened, and bud forth a Savior.',
        'Let us pray. Stir up Thy power, we beseech Thee, O Lord, and come, that by Thy protection we may be rescued from the threatening dangers of our sins, and by Thy deliverance be saved. Who livest and reignest, world without end. Amen.',
      ],
    },
    es: {
      title: 'En Adviento',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'V. Destilen, cielos, el rocío de lo alto, y lluevan las nubes al Justo.\nR. Ábrase la tierra y brote el Salvador.',
        'Oremos. Despierta, Señor, tu poder y ven, para que con tu protección seamos librados de los peligros con que nos amenazan nuestros pecados, y con tu auxilio seamos salvos. Tú que vives y reinas por los siglos de los siglos. Amén.',
      ],
    },
  },
  {
    id: 'o-antiphons',
    artworkId: 'art-advent-tree-of-jesse',
    occasions: ['advent-and-christmas'],
    otherNames: ['Antífonas mayores'],
    en: {
      title: 'The O Antiphons',
      source: 'After the older Roman Breviary: one for each day from December 17 to 23',
      stanzas: [
        'O Wisdom, that camest out of the mouth of the Most High, reaching from end to end, and ordering all things mightily and sweetly: come and teach us the way of prudence.',
        'O Adonai, and Leader of the house of Israel, who didst appear to Moses in the fire of the burning bush, and didst give him the law on Sinai: come and redeem us with an outstretched arm.',
        'O Root of Jesse, who standest for an ensign of the peoples, before whom kings shall keep silence, and unto whom the Gentiles shall make supplication: come to deliver us, and tarry not.',
        'O Key of David, and Scepter of the house of Israel, who openest and no man shutteth, who shuttest and no man openeth: come and bring forth from his prison the captive that sitteth in darkness and in the shadow of death.',
        'O Dayspring, Brightness of light eternal, and Sun of justice: come and enlighten them that sit in darkness and in the shadow of death.',
        'O King of the Gentiles, and their Desire, the Cornerstone that makest both one: come and save man, whom Thou didst form out of the dust of the earth.',
        'O Emmanuel, our King and Lawgiver, the Expected of the nations and their Savior: come to save us, O Lord our God.',
      ],
    },
    es: {
      title: 'Antífonas de la O',
      source: 'Según el antiguo Breviario Romano: una para cada día, del 17 al 23 de diciembre',
      stanzas: [
        'Oh Sabiduría, que saliste de la boca del Altísimo, que alcanzas de un confín al otro y lo dispones todo con fuerza y suavidad: ven a enseñarnos el camino de la prudencia.',
        'Oh Adonai, Caudillo de la casa de Israel, que te apareciste a Moisés en el fuego de la zarza y le diste la ley en el Sinaí: ven a redimirnos con brazo extendido.',
        'Oh Raíz de Jesé, que te alzas como estandarte de los pueblos, ante quien los reyes guardarán silencio y a quien suplicarán las naciones: ven a librarnos, no tardes ya.',
        'Oh Llave de David y Cetro de la casa de Israel, que abres y nadie cierra, cierras y nadie abre: ven y saca de la cárcel al cautivo, sentado en tinieblas y en sombra de muerte.',
        'Oh Oriente, Resplandor de la luz eterna y Sol de justicia: ven y alumbra a los que están sentados en tinieblas y en sombra de muerte.',
        'Oh Rey de las naciones y Deseado de ellas, Piedra angular que haces de dos pueblos uno: ven y salva al hombre, que formaste del barro.',
        'Oh Emmanuel, Rey y Legislador nuestro, Esperanza de las naciones y su Salvador: ven a salvarnos, Señor, Dios nuestro.',
      ],
    },
  },
  {
    id: 'christmas-novena',
    artworkId: 'art-christmas-adoration-of-the-shepherds',
    occasions: ['advent-and-christmas'],
    otherNames: ['Saint Andrew Christmas Novena', 'Novena de Navidad de San Andrés'],
    en: {
      title: 'Hail and Blessed Be the Hour',
      stanzas: [
        'Hail and blessed be the hour and moment in which the Son of God was born of the most pure Virgin Mary, at midnight, in Bethlehem, in piercing cold.',
        'In that hour vouchsafe, O my God, to hear my prayer and grant my desires, through the merits of our Savior Jesus Christ, and of His Blessed Mother. Amen.',
      ],
    },
    es: {
      title: 'Bendita sea la hora',
      stanzas: [
        'Bendita y alabada sea la hora y el momento en que el Hijo de Dios nació de la purísima Virgen María, a medianoche, en Belén, en medio de un frío penetrante.',
        'En esa hora dígnate, Dios mío, escuchar mi oración y conceder mis deseos, por los méritos de nuestro Salvador Jesucristo y de su santísima Madre. Amén.',
      ],
    },
  },
  {
    id: 'stabat-mater',
    artworkId: 'art-triduum-christ-crucified',
    occasions: ['lent-and-easter', 'our-lady'],
    otherNames: ['Our Lady of Sorrows', 'Virgen de los Dolores', 'La Dolorosa'],
    en: {
      title: 'At the Cross Her Station Keeping (Stabat Mater)',
      source: 'Thirteenth-century hymn, translated by Edward Caswall',
      stanzas: [
        'At the Cross her station keeping,\nstood the mournful Mother weeping,\nclose to Jesus to the last.\nThrough her heart, His sorrow sharing,\nall His bitter anguish bearing,\nnow at length the sword had passed.',
        'O how sad and sore distressed\nwas that Mother highly blest\nof the sole-begotten One!\nChrist above in torment hangs;\nshe beneath beholds the pangs\nof her dying glorious Son.',
        'Is there one who would not weep,\nwhelmed in miseries so deep,\nChrist’s dear Mother to behold?\nCan the human heart refrain\nfrom partaking in her pain,\nin that Mother’s pain untold?',
        'Bruised, derided, cursed, defiled,\nshe beheld her tender Child,\nall with bloody scourges rent;\nfor the sins of His own nation,\nsaw Him hang in desolation,\ntill His spirit forth He sent.',
        'O thou Mother, fount of love,\ntouch my spirit from above,\nmake my heart with thine accord;\nmake me feel as thou hast felt;\nmake my soul to glow and melt\nwith the love of Christ my Lord.',
        'Holy Mother, pierce me through;\nin my heart each wound renew\nof my Savior crucified.\nLet me share with thee His pain,\nwho for all my sins was slain,\nwho for me in torments died.',
        'Let me mingle tears with thee,\nmourning Him who mourned for me,\nall the days that I may live.\nBy the Cross with thee to stay,\nthere with thee to weep and pray,\nis all I ask of thee to give.',
        'Virgin of all virgins blest,\nlisten to my fond request:\nlet me share thy grief divine;\nlet me, to my latest breath,\nin my body bear the death\nof that dying Son of thine.',
        'Wounded with His every wound,\nsteep my soul till it hath swooned\nin His very Blood away.\nBe to me, O Virgin, nigh,\nlest in flames I burn and die,\nin His awful judgment day.',
        'Christ, when Thou shalt call me hence,\nbe Thy Mother my defense,\nbe Thy Cross my victory;\nwhile my body here decays,\nmay my soul Thy goodness praise,\nsafe in paradise with Thee. Amen.',
      ],
    },
    es: {
      title: 'La Madre piadosa (Stabat Mater)',
      source: 'Himno del siglo XIII, en la versión de Lope de Vega',
      stanzas: [
        'La Madre piadosa estaba\njunto a la cruz, y lloraba\nmientras el Hijo pendía;\ncuya alma, triste y llorosa,\ntraspasada y dolorosa,\nfiero cuchillo tenía.',
        '¡Oh, cuán triste y cuán aflicta\nse vio la Madre bendita,\nde tantos tormentos llena,\ncuando triste contemplaba\ny dolorosa miraba\ndel Hijo amado la pena!',
        'Y ¿cuál hombre no llorara,\nsi a la Madre contemplara\nde Cristo, en tanto dolor?\nY ¿quién no se entristeciera,\nMadre piadosa, si os viera\nsujeta a tanto rigor?',
        'Por los pecados del mundo\nvio a Jesús en tan profundo\ntormento la dulce Madre.\nVio morir al Hijo amado,\nque rindió desamparado\nel espíritu a su Padre.',
        '¡Oh dulce fuente de amor!,\nhazme sentir tu dolor\npara que llore contigo.\nY que, por mi Cristo amado,\nmi corazón abrasado\nmás viva en Él que conmigo.',
        'Y, porque a amarle me anime,\nen mi corazón imprime\nlas llagas que tuvo en sí.\nY de tu Hijo, Señora,\ndivide conmigo ahora\nlas que padeció por mí.',
        'Hazme contigo llorar\ny de veras lastimar\nde sus penas mientras vivo;\nporque acompañar deseo\nen la cruz, donde le veo,\ntu corazón compasivo.',
        '¡Virgen de vírgenes santas!,\nllore yo con ansias tantas\nque el llanto dulce me sea;\nporque su pasión y muerte\ntenga en mi alma, de suerte\nque siempre sus penas vea.',
        'Haz que su cruz me enamore\ny que en ella viva y more,\nde mi fe y amor indicio;\nporque me inflame y encienda,\ny contigo me defienda\nen el día del juicio.',
        'Haz que me ampare la muerte\nde Cristo, cuando en tan fuerte\ntrance vida y alma estén;\nporque, cuando quede en calma\nel cuerpo, vaya mi alma\na su eterna gloria. Amén.',
      ],
    },
  },
  {
    id: 'victimae-paschali',
    artworkId: 'art-easter-resurrection',
    occasions: ['lent-and-easter'],
    otherNames: ['Easter Sequence', 'Victimae paschali laudes'],
    en: {
      title: 'Christ the Lord Is Risen Today',
      source: 'The sequence of Easter, translated by Jane Leeson',
      stanzas: [
        'Christ the Lord is risen today;\nChristians, haste your vows to pay;\noffer ye your praises meet\nat the Paschal Victim’s feet.\nFor the sheep the Lamb hath bled,\nsinless in the sinner’s stead;\nChrist the Lord is risen on high,\nnow He lives, no more to die.',
        'Christ, the Victim undefiled,\nman to God hath reconciled,\nwhilst in strange and awful strife\nmet together Death and Life.\nChristians, on this happy day\nhaste with joy your vows to pay;\nChrist the Lord is risen on high,\nnow He lives, no more to die.',
        'Say, O wondering Mary, say,\nwhat thou sawest on thy way.\n“I beheld, where Christ had lain,\nempty tomb and angels twain;\nI beheld the glory bright\nof the rising Lord of light.\nChrist my hope is risen again;\nnow He lives, and lives to reign.”',
        'Christ, who once for sinners bled,\nnow the firstborn from the dead,\nthroned in endless might and power,\nlives and reigns for evermore.\nHail, eternal Hope on high!\nHail, Thou King of victory!\nHail, Thou Prince of life adored!\nHelp and save us, gracious Lord. Amen.',
      ],
    },
    es: {
      title: 'Secuencia de Pascua',
      source: 'Según el antiguo Misal Romano',
      stanzas: [
        'A la Víctima pascual\nofrezcan alabanzas los cristianos.\nEl Cordero redimió a las ovejas;\nCristo, inocente,\nreconcilió con el Padre a los pecadores.',
        'La muerte y la vida lucharon\nen duelo admirable;\nel Señor de la vida, que murió,\nreina vivo.',
        'Dinos, María,\n¿qué viste en el camino?\n«Vi el sepulcro de Cristo vivo\ny la gloria del Resucitado;\na los ángeles por testigos,\nel sudario y los lienzos.\nResucitó Cristo, mi esperanza;\nirá delante de los suyos a Galilea».',
        'Sabemos que Cristo resucitó\nverdaderamente de entre los muertos.\nTú, Rey vencedor,\nten piedad de nosotros. Amén.',
      ],
    },
  },
];
