import type { BookPrayer } from '../book-prayer';
import { mysteryStanzas } from '../rosary';
import { hailHolyQueen, hailMary, prayForUs } from '../shared-stanzas';

const rosaryCollect = {
  en: 'Let us pray. O God, whose only-begotten Son, by His life, death, and resurrection, has purchased for us the rewards of eternal life, grant, we beseech Thee, that meditating upon these mysteries of the most holy Rosary of the Blessed Virgin Mary, we may imitate what they contain and obtain what they promise. Through the same Christ our Lord. Amen.',
  es: 'Oremos. Oh Dios, cuyo Hijo unigénito, con su vida, muerte y resurrección, nos alcanzó el premio de la vida eterna, concédenos que, meditando estos misterios del santísimo Rosario de la bienaventurada Virgen María, imitemos lo que contienen y alcancemos lo que prometen. Por el mismo Jesucristo, nuestro Señor. Amén.',
};

export const ourLady: BookPrayer[] = [
  {
    id: 'angelus',
    artworkId: 'art-ordinary-angelus',
    occasions: ['our-lady', 'essentials', 'morning'],
    otherNames: ['Noon', 'Mediodía'],
    en: {
      title: 'The Angelus',
      stanzas: [
        'V. The Angel of the Lord declared unto Mary.\nR. And she conceived of the Holy Spirit.',
        hailMary.en,
        'V. Behold the handmaid of the Lord.\nR. Be it done unto me according to thy word.',
        hailMary.en,
        'V. And the Word was made flesh.\nR. And dwelt among us.',
        hailMary.en,
        prayForUs.en,
        'Let us pray. Pour forth, we beseech Thee, O Lord, Thy grace into our hearts, that we, to whom the Incarnation of Christ, Thy Son, was made known by the message of an angel, may by His Passion and Cross be brought to the glory of His Resurrection. Through the same Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'El Ángelus',
      stanzas: [
        'V. El Ángel del Señor anunció a María.\nR. Y concibió por obra y gracia del Espíritu Santo.',
        hailMary.es,
        'V. He aquí la esclava del Señor.\nR. Hágase en mí según tu palabra.',
        hailMary.es,
        'V. Y el Verbo se hizo carne.\nR. Y habitó entre nosotros.',
        hailMary.es,
        prayForUs.es,
        'Oremos. Infunde, Señor, tu gracia en nuestras almas, para que los que hemos conocido, por el anuncio del Ángel, la Encarnación de tu Hijo Jesucristo, lleguemos, por su Pasión y su Cruz, a la gloria de la Resurrección. Por el mismo Jesucristo, nuestro Señor. Amén.',
      ],
    },
    la: {
      title: 'Angelus Domini',
      stanzas: [
        'V. Ángelus Dómini nuntiávit Maríæ.\nR. Et concépit de Spíritu Sancto.',
        hailMary.la,
        'V. Ecce ancílla Dómini.\nR. Fiat mihi secúndum verbum tuum.',
        hailMary.la,
        'V. Et Verbum caro factum est.\nR. Et habitávit in nobis.',
        hailMary.la,
        prayForUs.la,
        'Orémus. Grátiam tuam, quǽsumus, Dómine, méntibus nostris infúnde, ut qui, Ángelo nuntiánte, Christi Fílii tui incarnatiónem cognóvimus, per passiónem eius et crucem ad resurrectiónis glóriam perducámur. Per eúndem Christum Dóminum nostrum. Amen.',
      ],
    },
  },
  {
    id: 'rosary',
    artworkId: 'art-ordinary-virgin-and-child-with-a-rosary',
    occasions: ['our-lady'],
    otherNames: ['Holy Rosary', 'Santo Rosario', 'Mysteries', 'Misterios'],
    en: {
      title: 'The Rosary',
      stanzas: [
        'Make the Sign of the Cross and say the Apostles’ Creed, one Our Father, three Hail Marys, and a Glory Be.',
        'For each of the five decades, name the mystery and dwell on it through one Our Father, ten Hail Marys, a Glory Be, and the Fatima Prayer.',
        ...mysteryStanzas('en'),
        'After the fifth decade:',
        hailHolyQueen.en,
        prayForUs.en,
        rosaryCollect.en,
      ],
    },
    es: {
      title: 'El Rosario',
      stanzas: [
        'Se hace la señal de la cruz y se rezan el Credo de los Apóstoles, un padrenuestro, tres avemarías y un gloria.',
        'En cada una de las cinco decenas se anuncia el misterio y se medita mientras se rezan un padrenuestro, diez avemarías, un gloria y la oración de Fátima.',
        ...mysteryStanzas('es'),
        'Después de la quinta decena:',
        hailHolyQueen.es,
        prayForUs.es,
        rosaryCollect.es,
      ],
    },
  },
  {
    id: 'after-the-rosary',
    artworkId: 'art-ordinary-virgin-and-child-with-a-rosary',
    occasions: ['our-lady'],
    en: { title: 'After the Rosary', stanzas: [rosaryCollect.en] },
    es: { title: 'Después del Rosario', stanzas: [rosaryCollect.es] },
  },
  {
    id: 'memorare',
    artworkId: 'art-ordinary-virgin-in-prayer',
    occasions: ['our-lady', 'essentials', 'need'],
    otherNames: ['Acuérdate'],
    en: {
      title: 'The Memorare',
      stanzas: [
        'Remember, O most gracious Virgin Mary, that never was it known that anyone who fled to thy protection, implored thy help, or sought thy intercession was left unaided.',
        'Inspired by this confidence, I fly unto thee, O Virgin of virgins, my Mother. To thee do I come; before thee I stand, sinful and sorrowful.',
        'O Mother of the Word Incarnate, despise not my petitions, but in thy mercy hear and answer me. Amen.',
      ],
    },
    es: {
      title: 'Acordaos',
      stanzas: [
        'Acordaos, oh piadosísima Virgen María, que jamás se ha oído decir que ninguno de los que han acudido a vuestra protección, implorado vuestra asistencia y reclamado vuestro socorro haya sido abandonado de Vos.',
        'Animado con esta confianza, a Vos también acudo, oh Madre, Virgen de las vírgenes, y aunque gimiendo bajo el peso de mis pecados, me atrevo a comparecer ante vuestra presencia soberana.',
        'No desechéis mis súplicas, oh Madre del Verbo divino; antes bien, escuchadlas y acogedlas benignamente. Amén.',
      ],
    },
    la: {
      title: 'Memorare',
      stanzas: [
        'Memoráre, o piíssima Virgo María, non esse audítum a sǽculo, quemquam ad tua curréntem præsídia, tua implorántem auxília, tua peténtem suffrágia, esse derelíctum.',
        'Ego tali animátus confidéntia, ad te, Virgo vírginum, Mater, curro; ad te vénio; coram te gemens peccátor assísto.',
        'Noli, Mater Verbi, verba mea despícere, sed audi propítia et exáudi. Amen.',
      ],
    },
  },
  {
    id: 'sub-tuum',
    artworkId: 'art-christmas-sistine-madonna',
    occasions: ['our-lady', 'need'],
    otherNames: ['We Fly to Thy Protection'],
    en: {
      title: 'We Fly to Thy Patronage (Sub Tuum)',
      stanzas: [
        'We fly to thy patronage, O holy Mother of God; despise not our petitions in our necessities, but deliver us always from all dangers, O glorious and blessed Virgin. Amen.',
      ],
    },
    es: {
      title: 'Bajo tu amparo',
      stanzas: [
        'Bajo tu amparo nos acogemos, Santa Madre de Dios; no deseches las súplicas que te dirigimos en nuestras necesidades; antes bien, líbranos siempre de todo peligro, oh Virgen gloriosa y bendita. Amén.',
      ],
    },
    la: {
      title: 'Sub tuum præsidium',
      stanzas: [
        'Sub tuum præsídium confúgimus, sancta Dei Génetrix; nostras deprecatiónes ne despícias in necessitátibus, sed a perículis cunctis líbera nos semper, Virgo gloriósa et benedícta. Amen.',
      ],
    },
  },
  {
    id: 'my-queen-my-mother',
    artworkId: 'art-ordinary-assumption-of-the-virgin',
    occasions: ['our-lady', 'morning'],
    otherNames: ['Consecration to Mary', 'Consagración a la Virgen María'],
    en: {
      title: 'My Queen, My Mother',
      stanzas: [
        'My Queen, my Mother, I give myself entirely to thee; and to show my devotion to thee, I consecrate to thee this day my eyes, my ears, my mouth, my heart, my whole being without reserve.',
        'Wherefore, good Mother, as I am thine own, keep me and guard me as thy property and possession. Amen.',
      ],
    },
    es: {
      title: 'Oh Señora mía',
      stanzas: [
        '¡Oh Señora mía! ¡Oh Madre mía! Yo me ofrezco enteramente a ti, y en prueba de mi filial afecto te consagro en este día mis ojos, mis oídos, mi lengua, mi corazón; en una palabra, todo mi ser.',
        'Ya que soy todo tuyo, oh Madre de bondad, guárdame y defiéndeme como cosa y posesión tuya. Amén.',
      ],
    },
  },
  {
    id: 'bendita-sea-tu-pureza',
    artworkId: 'art-advent-immaculate-conception-of-los-venerables',
    occasions: ['our-lady'],
    en: {
      title: 'Blessed Be Thy Purity',
      source: 'Traditional, translated from the Spanish',
      stanzas: [
        'Blessed be thy purity,\nand blessed be it for ever,\nfor God Himself takes delight\nin so gracious a beauty.\nTo thee, heavenly Princess,\nholy Virgin Mary,\nI offer on this day\nmy soul, my life, and my heart.\nLook on me with compassion;\ndo not leave me, my Mother. Amen.',
      ],
    },
    es: {
      title: 'Bendita sea tu pureza',
      stanzas: [
        'Bendita sea tu pureza,\ny eternamente lo sea,\npues todo un Dios se recrea\nen tan graciosa belleza.\nA ti, celestial Princesa,\nVirgen sagrada María,\nyo te ofrezco en este día\nalma, vida y corazón.\nMírame con compasión;\nno me dejes, Madre mía. Amén.',
      ],
    },
  },
  {
    id: 'maria-mater-gratiae',
    artworkId: 'art-ordinary-virgin-and-child-with-a-rosary',
    occasions: ['our-lady', 'night'],
    en: {
      title: 'Mary, Mother of Grace',
      stanzas: [
        'Mary, Mother of grace,\nMother of mercy,\nshield us from the enemy,\nand receive us at the hour of death. Amen.',
      ],
    },
    es: {
      title: 'María, Madre de gracia',
      stanzas: [
        'María, Madre de gracia,\nMadre de misericordia,\nen la vida y en la muerte\nampáranos, gran Señora. Amén.',
      ],
    },
    la: {
      title: 'Maria, Mater gratiæ',
      stanzas: [
        'María, Mater grátiæ,\nMater misericórdiæ,\ntu nos ab hoste prótege,\net hora mortis súscipe. Amen.',
      ],
    },
  },
  {
    id: 'succurre-miseris',
    artworkId: 'art-ordinary-virgin-in-prayer',
    occasions: ['our-lady', 'need'],
    otherNames: ['Sancta Maria, succurre miseris'],
    en: {
      title: 'Holy Mary, Help the Helpless',
      source: 'After the older Roman Breviary',
      stanzas: [
        'Holy Mary, be thou a help to the helpless, a strength to the fearful, a comfort to the sorrowful; pray for the people, plead for the clergy, make intercession for all women vowed to God; may all who keep thy holy remembrance feel the might of thine assistance. Amen.',
      ],
    },
    es: {
      title: 'Santa María, socorre a los desvalidos',
      source: 'Según el antiguo Breviario Romano',
      stanzas: [
        'Santa María, socorre a los desvalidos, ayuda a los de poco ánimo, consuela a los que lloran; ruega por el pueblo, aboga por el clero, intercede por las mujeres consagradas a Dios; sientan tu auxilio todos los que celebran tu santa memoria. Amén.',
      ],
    },
  },
];
