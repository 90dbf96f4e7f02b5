import type { BookPrayer } from '../book-prayer';

export const penance: BookPrayer[] = [
  {
    id: 'act-of-contrition',
    artworkId: 'art-lent-return-of-the-prodigal-son',
    occasions: ['essentials', 'confession', 'night'],
    otherNames: ['Señor mío Jesucristo'],
    en: {
      title: 'Act of Contrition',
      stanzas: [
        'O my God, I am heartily sorry for having offended Thee, and I detest all my sins, because I dread the loss of heaven and the pains of hell; but most of all because they offend Thee, my God, who art all good and deserving of all my love.',
        'I firmly resolve, with the help of Thy grace, to confess my sins, to do penance, and to amend my life. Amen.',
      ],
    },
    es: {
      title: 'Acto de contrición',
      stanzas: [
        'Señor mío Jesucristo, Dios y hombre verdadero, Creador, Padre y Redentor mío; por ser Vos quien sois, bondad infinita, y porque os amo sobre todas las cosas, me pesa de todo corazón haberos ofendido; también me pesa porque podéis castigarme con las penas del infierno.',
        'Ayudado de vuestra divina gracia, propongo firmemente nunca más pecar, confesarme y cumplir la penitencia que me fuere impuesta. Amén.',
      ],
    },
  },
  {
    id: 'confiteor',
    artworkId: 'art-lent-return-of-the-prodigal-son',
    occasions: ['confession', 'mass', 'night'],
    otherNames: ['I Confess', 'Yo confieso', 'Mea culpa'],
    en: {
      title: 'The Confiteor',
      stanzas: [
        'I confess to Almighty God, to blessed Mary ever Virgin, to blessed Michael the Archangel, to blessed John the Baptist, to the holy Apostles Peter and Paul, and to all the saints, that I have sinned exceedingly in thought, word, and deed, through my fault, through my fault, through my most grievous fault.',
        'Therefore I beseech blessed Mary ever Virgin, blessed Michael the Archangel, blessed John the Baptist, the holy Apostles Peter and Paul, and all the saints, to pray to the Lord our God for me. Amen.',
      ],
    },
    es: {
      title: 'Yo, pecador',
      stanzas: [
        'Yo, pecador, me confieso a Dios todopoderoso, a la bienaventurada siempre Virgen María, al bienaventurado San Miguel Arcángel, al bienaventurado San Juan Bautista, a los santos Apóstoles San Pedro y San Pablo y a todos los santos, que pequé gravemente con el pensamiento, palabra y obra, por mi culpa, por mi culpa, por mi grandísima culpa.',
        'Por tanto, ruego a la bienaventurada siempre Virgen María, al bienaventurado San Miguel Arcángel, al bienaventurado San Juan Bautista, a los santos Apóstoles San Pedro y San Pablo y a todos los santos, que rueguen por mí a Dios nuestro Señor. Amén.',
      ],
    },
    la: {
      title: 'Confiteor',
      stanzas: [
        'Confíteor Deo omnipoténti, beátæ Maríæ semper Vírgini, beáto Michaéli Archángelo, beáto Ioánni Baptístæ, sanctis Apóstolis Petro et Paulo, et ómnibus sanctis, quia peccávi nimis cogitatióne, verbo et ópere: mea culpa, mea culpa, mea máxima culpa.',
        'Ídeo precor beátam Maríam semper Vírginem, beátum Michaélem Archángelum, beátum Ioánnem Baptístam, sanctos Apóstolos Petrum et Paulum, et omnes sanctos, oráre pro me ad Dóminum Deum nostrum. Amen.',
      ],
    },
  },
  {
    id: 'before-confession',
    artworkId: 'art-lent-christ-in-the-wilderness',
    occasions: ['confession'],
    en: {
      title: 'Before Confession',
      source: 'From the prayers after the Litany of the Saints',
      stanzas: [
        'V. O Lord, deal not with us according to our sins.\nR. Neither requite us according to our iniquities.',
        'Graciously hear, we beseech Thee, O Lord, the prayers of Thy suppliants, and forgive the sins of them that confess to Thee, that in Thy bounty Thou mayest grant us both pardon and peace.',
        'Show forth upon us, O Lord, in Thy clemency, Thine unspeakable mercy, that Thou mayest both loose us from all our sins, and deliver us from the punishments which we deserve for them. Through Christ our Lord. Amen.',
      ],
    },
    es: {
      title: 'Antes de la confesión',
      source: 'De las preces de las Letanías de los Santos',
      stanzas: [
        'V. Señor, no nos trates según nuestros pecados.\nR. Ni nos pagues según nuestras iniquidades.',
        'Escucha, Señor, los ruegos de los que te suplican, y perdona los pecados de los que te los confiesan, para que en tu bondad nos concedas juntamente el perdón y la paz.',
        'Muéstranos, Señor, con clemencia tu inefable misericordia, para que nos libres a la vez de todos nuestros pecados y de las penas que por ellos merecemos. Por Jesucristo, nuestro Señor. Amén.',
      ],
    },
  },
  {
    id: 'after-confession',
    artworkId: 'art-easter-good-shepherd',
    occasions: ['confession', 'thanksgiving'],
    otherNames: ['Psalm 103', 'Salmo 103'],
    en: {
      title: 'After Confession',
      source: 'From Psalm 103, Douay-Rheims Bible',
      stanzas: [
        'Bless the Lord, O my soul: and let all that is within me bless His holy name.\nBless the Lord, O my soul, and never forget all He hath done for thee.',
        'Who forgiveth all thy iniquities: who healeth all thy diseases.\nWho redeemeth thy life from destruction: who crowneth thee with mercy and compassion.',
        'He hath not dealt with us according to our sins: nor rewarded us according to our iniquities.\nAs far as the east is from the west, so far hath He removed our iniquities from us.\nAs a father hath compassion on his children, so hath the Lord compassion on them that fear Him.',
      ],
    },
    es: {
      title: 'Después de la confesión',
      source: 'Del Salmo 103',
      stanzas: [
        'Bendice, alma mía, al Señor, y bendigan todas mis entrañas su santo nombre.\nBendice al Señor, alma mía, y no olvides ninguno de sus beneficios.',
        'Él es quien perdona todas tus maldades, quien sana todas tus dolencias;\nquien rescata de la muerte tu vida, quien te corona de misericordia y de gracia.',
        'No nos ha tratado según merecían nuestros pecados, ni nos ha pagado según nuestras iniquidades.\nCuanto dista el oriente del occidente, tanto ha alejado de nosotros nuestras maldades.\nComo un padre se compadece de sus hijos, así se compadece el Señor de los que le temen.',
      ],
    },
  },
];
