import type { BookPrayer } from '../book-prayer';

export const psalmsAndCanticles: BookPrayer[] = [
  {
    id: 'magnificat',
    artworkId: 'art-advent-visitation',
    occasions: ['our-lady', 'thanksgiving', 'night'],
    otherNames: ['Canticle of Mary', 'Cántico de María', 'La Magnífica'],
    en: {
      title: 'The Magnificat',
      source: 'Luke 1:46–55, Douay-Rheims Bible',
      stanzas: [
        'My soul doth magnify the Lord,\nand my spirit hath rejoiced in God my Savior.\nBecause He hath regarded the humility of His handmaid;\nfor behold, from henceforth all generations shall call me blessed.',
        'Because He that is mighty hath done great things to me;\nand holy is His name.\nAnd His mercy is from generation unto generations,\nto them that fear Him.',
        'He hath showed might in His arm:\nHe hath scattered the proud in the conceit of their heart.\nHe hath put down the mighty from their seat,\nand hath exalted the humble.\nHe hath filled the hungry with good things;\nand the rich He hath sent empty away.',
        'He hath received Israel His servant,\nbeing mindful of His mercy:\nas He spoke to our fathers,\nto Abraham and to his seed for ever.',
      ],
    },
    es: {
      title: 'El Magníficat',
      source: 'Lucas 1, 46–55',
      stanzas: [
        'Mi alma glorifica al Señor,\ny mi espíritu se llena de gozo en Dios, mi Salvador.\nPorque ha puesto los ojos en la humildad de su esclava;\npor tanto, desde ahora me llamarán bienaventurada todas las generaciones.',
        'Porque ha hecho en mí cosas grandes el Todopoderoso,\ncuyo nombre es santo,\ny cuya misericordia se derrama de generación en generación\nsobre los que le temen.',
        'Hizo alarde del poder de su brazo:\ndeshizo las miras del corazón de los soberbios.\nDerribó del solio a los poderosos\ny ensalzó a los humildes.\nColmó de bienes a los hambrientos,\ny a los ricos los despidió sin nada.',
        'Acogió a Israel, su siervo,\nacordándose de su misericordia,\nsegún la promesa que hizo a nuestros padres,\na Abraham y a su descendencia por los siglos de los siglos.',
      ],
    },
    la: {
      title: 'Magnificat',
      stanzas: [
        'Magníficat ánima mea Dóminum,\net exsultávit spíritus meus in Deo salutári meo.\nQuia respéxit humilitátem ancíllæ suæ;\necce enim ex hoc beátam me dicent omnes generatiónes.',
        'Quia fecit mihi magna qui potens est,\net sanctum nomen eius.\nEt misericórdia eius a progénie in progénies\ntiméntibus eum.',
        'Fecit poténtiam in bráchio suo:\ndispérsit supérbos mente cordis sui.\nDepósuit poténtes de sede,\net exaltávit húmiles.\nEsuriéntes implévit bonis,\net dívites dimísit inánes.',
        'Suscépit Israel púerum suum,\nrecordátus misericórdiæ suæ:\nsicut locútus est ad patres nostros,\nAbraham et sémini eius in sǽcula.',
      ],
    },
  },
  {
    id: 'benedictus',
    artworkId: 'art-advent-prophet-isaiah',
    occasions: ['morning', 'thanksgiving', 'advent-and-christmas'],
    otherNames: ['Canticle of Zachary'],
    en: {
      title: 'Canticle of Zechariah (Benedictus)',
      source: 'Luke 1:68–79, Douay-Rheims Bible',
      stanzas: [
        'Blessed be the Lord God of Israel,\nbecause He hath visited and wrought the redemption of His people;\nand hath raised up an horn of salvation to us,\nin the house of David His servant;\nas He spoke by the mouth of His holy prophets,\nwho are from the beginning:',
        'Salvation from our enemies,\nand from the hand of all that hate us;\nto perform mercy to our fathers,\nand to remember His holy testament,\nthe oath which He swore to Abraham our father,\nthat He would grant to us,\nthat being delivered from the hand of our enemies,\nwe may serve Him without fear,\nin holiness and justice before Him, all our days.',
        'And thou, child, shalt be called the prophet of the Highest;\nfor thou shalt go before the face of the Lord to prepare His ways;\nto give knowledge of salvation to His people,\nunto the remission of their sins;',
        'Through the bowels of the mercy of our God,\nin which the Orient from on high hath visited us;\nto enlighten them that sit in darkness, and in the shadow of death;\nto direct our feet into the way of peace.',
      ],
    },
    es: {
      title: 'Cántico de Zacarías (Benedictus)',
      source: 'Lucas 1, 68–79',
      stanzas: [
        'Bendito sea el Señor, Dios de Israel,\nporque ha visitado y redimido a su pueblo;\ny nos ha suscitado un poderoso Salvador\nen la casa de David, su siervo,\nsegún lo tenía anunciado por boca de sus santos profetas\ndesde los tiempos antiguos:',
        'Para librarnos de nuestros enemigos\ny de las manos de todos los que nos aborrecen,\nejerciendo su misericordia con nuestros padres\ny teniendo presente su santa alianza,\nconforme al juramento que hizo a nuestro padre Abraham\nde otorgarnos la gracia\nde que, libres de las manos de nuestros enemigos,\nle sirvamos sin temor,\ncon santidad y justicia ante Él, todos nuestros días.',
        'Y tú, niño, serás llamado profeta del Altísimo,\nporque irás delante del Señor a preparar sus caminos,\nenseñando a su pueblo la ciencia de la salvación,\npara el perdón de sus pecados;',
        'Por las entrañas misericordiosas de nuestro Dios,\ncon que nos ha visitado el Sol que nace de lo alto,\npara alumbrar a los que yacen en tinieblas y en sombra de muerte,\npara enderezar nuestros pasos por el camino de la paz.',
      ],
    },
  },
  {
    id: 'nunc-dimittis',
    artworkId: 'art-christmas-adoration-of-the-magi',
    occasions: ['night', 'sick'],
    en: {
      title: 'Canticle of Simeon (Nunc Dimittis)',
      source: 'Luke 2:29–32, Douay-Rheims Bible',
      stanzas: [
        'Now Thou dost dismiss Thy servant, O Lord,\naccording to Thy word in peace;\nbecause my eyes have seen Thy salvation,\nwhich Thou hast prepared before the face of all peoples:\na light to the revelation of the Gentiles,\nand the glory of Thy people Israel.',
      ],
    },
    es: {
      title: 'Cántico de Simeón (Nunc dimittis)',
      source: 'Lucas 2, 29–32',
      stanzas: [
        'Ahora, Señor, despides a tu siervo en paz,\nsegún tu palabra;\nporque han visto mis ojos tu salvación,\nla cual has preparado ante la faz de todos los pueblos:\nluz para iluminar a los gentiles,\ny gloria de tu pueblo Israel.',
      ],
    },
    la: {
      title: 'Nunc dimittis',
      stanzas: [
        'Nunc dimíttis servum tuum, Dómine,\nsecúndum verbum tuum in pace;\nquia vidérunt óculi mei salutáre tuum,\nquod parásti ante fáciem ómnium populórum:\nlumen ad revelatiónem géntium,\net glóriam plebis tuæ Israel.',
      ],
    },
  },
  {
    id: 'the-lord-is-my-shepherd',
    artworkId: 'art-easter-good-shepherd',
    occasions: ['need', 'sick', 'dead'],
    otherNames: ['23rd Psalm', 'Twenty-third Psalm'],
    en: {
      title: 'The Lord Is My Shepherd (Psalm 23)',
      source: 'World English Bible',
      stanzas: [
        'The Lord is my shepherd;\nI shall lack nothing.\nHe makes me lie down in green pastures.\nHe leads me beside still waters.\nHe restores my soul.\nHe guides me in the paths of righteousness for his name’s sake.',
        'Even though I walk through the valley of the shadow of death,\nI will fear no evil, for you are with me.\nYour rod and your staff, they comfort me.',
        'You prepare a table before me in the presence of my enemies.\nYou anoint my head with oil.\nMy cup runs over.',
        'Surely goodness and loving kindness shall follow me all the days of my life,\nand I will dwell in the Lord’s house forever.',
      ],
    },
    es: {
      title: 'El Señor es mi pastor (Salmo 23)',
      source: 'Libro de los Salmos',
      stanzas: [
        'El Señor es mi pastor;\nnada me faltará.\nEn verdes pastos me hace descansar.\nMe conduce junto a aguas tranquilas.\nConforta mi alma.\nMe guía por sendas de justicia, por amor de su nombre.',
        'Aunque ande por el valle de la sombra de la muerte,\nno temeré mal alguno, porque Tú estás conmigo.\nTu vara y tu cayado me dan consuelo.',
        'Preparas una mesa delante de mí, a la vista de mis enemigos.\nUnges con óleo mi cabeza.\nMi copa rebosa.',
        'Tu bondad y tu misericordia me seguirán todos los días de mi vida,\ny habitaré en la casa del Señor para siempre.',
      ],
    },
  },
  {
    id: 'miserere',
    artworkId: 'art-lent-return-of-the-prodigal-son',
    occasions: ['confession', 'lent-and-easter'],
    otherNames: ['Have Mercy on Me, O God', 'Psalm 50', 'Salmo 50'],
    en: {
      title: 'Miserere (Psalm 51)',
      source: 'Douay-Rheims Bible',
      stanzas: [
        'Have mercy on me, O God, according to Thy great mercy;\nand according to the multitude of Thy tender mercies blot out my iniquity.\nWash me yet more from my iniquity, and cleanse me from my sin.\nFor I know my iniquity, and my sin is always before me.',
        'To Thee only have I sinned, and have done evil before Thee:\nthat Thou mayst be justified in Thy words, and mayst overcome when Thou art judged.\nFor behold I was conceived in iniquities; and in sins did my mother conceive me.\nFor behold Thou hast loved truth: the uncertain and hidden things of Thy wisdom Thou hast made manifest to me.',
        'Thou shalt sprinkle me with hyssop, and I shall be cleansed:\nThou shalt wash me, and I shall be made whiter than snow.\nTo my hearing Thou shalt give joy and gladness: and the bones that have been humbled shall rejoice.\nTurn away Thy face from my sins, and blot out all my iniquities.',
        'Create a clean heart in me, O God: and renew a right spirit within my bowels.\nCast me not away from Thy face; and take not Thy holy spirit from me.\nRestore unto me the joy of Thy salvation, and strengthen me with a perfect spirit.\nI will teach the unjust Thy ways: and the wicked shall be converted to Thee.',
        'Deliver me from blood, O God, Thou God of my salvation: and my tongue shall extol Thy justice.\nO Lord, Thou wilt open my lips: and my mouth shall declare Thy praise.\nFor if Thou hadst desired sacrifice, I would indeed have given it: with burnt offerings Thou wilt not be delighted.\nA sacrifice to God is an afflicted spirit: a contrite and humbled heart, O God, Thou wilt not despise.',
        'Deal favorably, O Lord, in Thy good will with Sion; that the walls of Jerusalem may be built up.\nThen shalt Thou accept the sacrifice of justice, oblations and whole burnt offerings: then shall they lay calves upon Thy altar.',
      ],
    },
    es: {
      title: 'Miserere (Salmo 51)',
      source: 'Libro de los Salmos',
      stanzas: [
        'Ten piedad de mí, oh Dios, según la grandeza de tu misericordia;\ny según la muchedumbre de tus piedades, borra mi iniquidad.\nLávame todavía más de mi iniquidad, y límpiame de mi pecado.\nPorque yo reconozco mi maldad, y delante de mí tengo siempre mi pecado.',
        'Contra Ti solo he pecado, y he cometido la maldad delante de tus ojos;\nasí apareces justo en tus palabras, y quedas victorioso en el juicio.\nMira que fui concebido en iniquidad, y que mi madre me concibió en pecado.\nY mira que Tú amas la verdad: Tú me revelaste los secretos de tu sabiduría.',
        'Me rociarás con el hisopo, y seré purificado;\nme lavarás, y quedaré más blanco que la nieve.\nInfundirás en mi oído palabras de gozo y de alegría, y se recrearán mis huesos quebrantados.\nAparta tu rostro de mis pecados, y borra todas mis iniquidades.',
        'Crea en mí, oh Dios, un corazón puro, y renueva en mis entrañas el espíritu de rectitud.\nNo me arrojes de tu presencia, y no retires de mí tu santo espíritu.\nRestitúyeme la alegría de tu salvación, y fortaléceme con un espíritu generoso.\nYo enseñaré tus caminos a los malos, y se convertirán a Ti los impíos.',
        'Líbrame de la sangre, oh Dios, Dios salvador mío, y ensalzará mi lengua tu justicia.\nSeñor, Tú abrirás mis labios, y publicará mi boca tus alabanzas.\nQue si Tú quisieras sacrificios, ciertamente te los ofrecería; mas Tú no te complaces con holocaustos.\nEl espíritu compungido es el sacrificio grato a Dios: no despreciarás, oh Dios, el corazón contrito y humillado.',
        'Señor, por tu buena voluntad sé benigno con Sion, para que se edifiquen los muros de Jerusalén.\nEntonces aceptarás el sacrificio de justicia, las ofrendas y los holocaustos; entonces se ofrecerán becerros sobre tu altar.',
      ],
    },
  },
  {
    id: 'qui-habitat',
    artworkId: 'art-ordinary-guardian-angel',
    occasions: ['night', 'need'],
    otherNames: ['Qui habitat', 'For Protection', 'De protección'],
    en: {
      title: 'He That Dwelleth (Psalm 91)',
      source: 'Douay-Rheims Bible',
      stanzas: [
        'He that dwelleth in the aid of the Most High shall abide under the protection of the God of Jacob.\nHe shall say to the Lord: Thou art my protector, and my refuge: my God, in Him will I trust.\nFor He hath delivered me from the snare of the hunters: and from the sharp word.\nHe will overshadow thee with His shoulders: and under His wings thou shalt trust.',
        'His truth shall compass thee with a shield: thou shalt not be afraid of the terror of the night,\nof the arrow that flieth in the day, of the business that walketh about in the dark, of invasion, or of the noonday devil.\nA thousand shall fall at thy side, and ten thousand at thy right hand: but it shall not come nigh thee.\nBut thou shalt consider with thy eyes: and shalt see the reward of the wicked.',
        'Because Thou, O Lord, art my hope: thou hast made the Most High thy refuge.\nThere shall no evil come to thee: nor shall the scourge come near thy dwelling.\nFor He hath given His angels charge over thee, to keep thee in all thy ways.\nIn their hands they shall bear thee up: lest thou dash thy foot against a stone.\nThou shalt walk upon the asp and the basilisk: and thou shalt trample under foot the lion and the dragon.',
        'Because he hoped in Me I will deliver him: I will protect him because he hath known My name.\nHe shall cry to Me, and I will hear him: I am with him in tribulation, I will deliver him, and I will glorify him.\nI will fill him with length of days; and I will show him My salvation.',
      ],
    },
    es: {
      title: 'Al amparo del Altísimo (Salmo 91)',
      source: 'Libro de los Salmos',
      stanzas: [
        'El que habita al amparo del Altísimo descansará bajo la protección del Dios del cielo.\nDirá al Señor: Tú eres mi amparo y mi refugio, el Dios mío en quien esperaré.\nPorque Él me ha librado del lazo de los cazadores y de terribles adversidades.\nCon sus alas te hará sombra, y debajo de sus plumas estarás confiado.',
        'Su verdad te cercará como escudo: no temerás terrores nocturnos,\nni la saeta que vuela de día, ni al enemigo que anda entre tinieblas, ni los asaltos del demonio en medio del día.\nCaerán mil a tu lado y diez mil a tu diestra, mas a ti no llegará el mal.\nTú lo contemplarás con tus propios ojos, y verás el pago que se da a los pecadores.',
        'Porque Tú, Señor, eres mi esperanza: al Altísimo has puesto por tu refugio.\nNo llegará a ti el mal, ni el azote se acercará a tu morada.\nPorque Él mandó a sus ángeles que cuidasen de ti, y te guardarán en todos tus caminos.\nTe llevarán en las palmas de sus manos, para que no tropiece tu pie en alguna piedra.\nAndarás sobre áspides y basiliscos, y hollarás leones y dragones.',
        'Ya que ha esperado en Mí, Yo lo libraré; lo protegeré, pues ha conocido mi nombre.\nClamará a Mí, y lo oiré; con él estoy en la tribulación: lo pondré a salvo y lo llenaré de gloria.\nLo saciaré de largos días, y le haré ver mi salvación.',
      ],
    },
  },
  {
    id: 'levavi-oculos',
    artworkId: 'art-lent-transfiguration',
    occasions: ['need', 'work-and-travel'],
    otherNames: ['Levavi oculos'],
    en: {
      title: 'I Have Lifted Up My Eyes (Psalm 121)',
      source: 'Douay-Rheims Bible',
      stanzas: [
        'I have lifted up my eyes to the mountains, from whence help shall come to me.\nMy help is from the Lord, who made heaven and earth.',
        'May He not suffer thy foot to be moved: neither let Him slumber that keepeth thee.\nBehold He shall neither slumber nor sleep, that keepeth Israel.',
        'The Lord is thy keeper, the Lord is thy protection upon thy right hand.\nThe sun shall not burn thee by day: nor the moon by night.',
        'The Lord keepeth thee from all evil: may the Lord keep thy soul.\nMay the Lord keep thy coming in and thy going out, from henceforth now and for ever.',
      ],
    },
    es: {
      title: 'Alcé mis ojos a los montes (Salmo 121)',
      source: 'Libro de los Salmos',
      stanzas: [
        'Alcé mis ojos hacia los montes, de donde me ha de venir el socorro.\nMi socorro viene del Señor, que hizo el cielo y la tierra.',
        'No permitirá que resbalen tus pies, ni se adormecerá el que te guarda.\nNo se adormecerá ni dormirá el que guarda a Israel.',
        'El Señor es quien te custodia; el Señor está a tu diestra para defenderte.\nNi de día te quemará el sol, ni de noche te dañará la luna.',
        'El Señor te preservará de todo mal: guarde el Señor tu alma.\nEl Señor guarde tu entrada y tu salida, desde ahora y para siempre.',
      ],
    },
  },
  {
    id: 'de-profundis',
    artworkId: 'art-lent-christ-in-the-wilderness',
    occasions: ['dead', 'confession', 'need'],
    otherNames: ['Psalm 130', 'Salmo 130', 'Psalm 129', 'Salmo 129'],
    en: {
      title: 'Out of the Depths (De Profundis)',
      source: 'Psalm 130, Douay-Rheims Bible',
      stanzas: [
        'Out of the depths I have cried to Thee, O Lord:\nLord, hear my voice.\nLet Thy ears be attentive to the voice of my supplication.',
        'If Thou, O Lord, wilt mark iniquities:\nLord, who shall stand it?\nFor with Thee there is merciful forgiveness:\nand by reason of Thy law, I have waited for Thee, O Lord.',
        'My soul hath relied on His word:\nmy soul hath hoped in the Lord.\nFrom the morning watch even until night,\nlet Israel hope in the Lord.',
        'Because with the Lord there is mercy:\nand with Him plentiful redemption.\nAnd He shall redeem Israel from all his iniquities.',
      ],
    },
    es: {
      title: 'Desde lo profundo (De profundis)',
      source: 'Salmo 130',
      stanzas: [
        'Desde lo profundo clamé a Ti, Señor:\nSeñor, oye mi voz.\nEstén atentos tus oídos a la voz de mi súplica.',
        'Si miras, Señor, nuestras maldades,\nSeñor, ¿quién podrá subsistir?\nMas en Ti se halla el perdón,\ny por tu ley he confiado en Ti, Señor.',
        'Mi alma ha confiado en su palabra:\nmi alma ha esperado en el Señor.\nDesde el amanecer hasta la noche,\nespere Israel en el Señor.',
        'Porque en el Señor está la misericordia,\ny en Él hay abundante redención.\nY Él redimirá a Israel de todas sus iniquidades.',
      ],
    },
    la: {
      title: 'De profundis',
      stanzas: [
        'De profúndis clamávi ad te, Dómine:\nDómine, exáudi vocem meam.\nFiant aures tuæ intendéntes in vocem deprecatiónis meæ.',
        'Si iniquitátes observáveris, Dómine:\nDómine, quis sustinébit?\nQuia apud te propitiátio est:\net propter legem tuam sustínui te, Dómine.',
        'Sustínuit ánima mea in verbo eius:\nsperávit ánima mea in Dómino.\nA custódia matutína usque ad noctem,\nsperet Israel in Dómino.',
        'Quia apud Dóminum misericórdia:\net copiósa apud eum redémptio.\nEt ipse rédimet Israel ex ómnibus iniquitátibus eius.',
      ],
    },
  },
];
