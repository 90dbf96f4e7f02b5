import type { Cuts } from './cut';

/** Each Gospel acclamation whose verses say much more than is sung. */
export const acclamations: Cuts = {
  '1 Sm 3:9; Jn 6:68c': {
    en: 'Speak … hears + You have … life',
    es: 'Habla … escucha + Tú tienes … eterna',
  },
  '2 Chr 7:16': { en: 'I have chosen … forever', es: 'He elegido … para siempre' },
  'Ps 25:4b, 5a': {
    en: 'Teach me your paths + Guide me in your truth',
    es: 'enséñame tus senderos + Guíame en tu verdad',
  },
  'Ps 51:12a, 14a': {
    en: '… O God + Restore to me … salvation',
    es: '… corazón limpio + Devuélveme … salvación',
  },
  'Ps 95:8': {
    en: 'Today, oh … your heart',
    es: '¡Si tan solo … su voz! + No endurezcan su corazón',
  },
  'Ps 118:26a, 27a': {
    en: 'Blessed is … name + The LORD is God … light',
    es: '¡Bendito el que … del Señor! + El Señor es … ha iluminado',
  },
  'Ps 119:36, 29b': {
    en: '… your statutes + Grant me your law …',
    es: '… tus mandatos + por tu bondad …',
  },
  'Ps 119:36a, 29b': {
    en: '… your statutes + Grant me your law …',
    es: '… tus mandatos + por tu bondad …',
  },
  'Ps 130:5, 7': {
    en: 'I wait for the LORD + I hope in his word + there is loving … the LORD',
    es: 'Esperé yo al Señor + en su palabra he esperado + en el Señor hay misericordia',
  },
  'Is 33:22': { en: 'the LORD is our judge …', es: 'el Señor es nuestro juez …' },
  'Is 40:9-10': {
    en: 'lift up … strength + the Lord GOD … mighty one',
    es: 'levanta con … voz + el Señor Dios … poder',
  },
  'Is 45:8': { en: 'let the skies … produce salvation', es: '¡Nubes, derramen … la salvación!' },
  'Is 61:1': { en: '… to the humble', es: '… a los pobres' },
  'Ez 18:31': { en: '… your transgressions[,] and make … new spirit', es: '… un espíritu nuevo' },
  'Ez 33:11': { en: 'I have no … and live', es: 'no me alegro … y viva' },
  'Jl 2:12-13': {
    en: 'turn to me … heart + he is gracious … merciful',
    es: 'regresen a mí … todo corazón + él es clemente y compasivo',
  },
  'Am 5:14': {
    en: '… and so the LORD [will] be with you',
    es: '… y así el Señor [estará] con ustedes',
  },
  'Mt 1:21': { en: '[Mary] shall give birth … their sins', es: '[María] dará a luz … sus pecados' },
  'Mt 1:23': { en: 'the virgin … Immanuel', es: 'la virgen … Emanuel' },
  'Mt 2:2': { en: 'we saw his star … worship him', es: 'hemos visto su estrella … adorarle' },
  'Mt 4:4': { en: 'Man shall … mouth', es: 'no sólo … Dios' },
  'Mt 4:4b': { en: 'Man shall … mouth', es: 'no sólo … Dios' },
  'Mt 4:17': { en: 'Repent … hand', es: '¡Arrepiéntanse! Porque el … está cerca' },
  'Mt 4:19': { en: 'Come … men', es: 'Vengan en pos … de hombres' },
  'Mt 4:23': {
    en: 'Jesus [preached] the Good News of the Kingdom, and [healed] every sickness …',
    es: 'Jesús [predicaba] la Buena Nueva del Reino y [curaba] toda dolencia …',
  },
  'Mt 5:12a': { en: 'Rejoice … reward in heaven', es: 'Alégrense … en el cielo' },
  'Mt 8:17': {
    en: '[Christ] took our … diseases',
    es: '[Cristo] tomó nuestras … nuestras enfermedades',
  },
  'Mt 11:25': { en: 'I thank … infants', es: 'Te alabo, Padre … como niños' },
  'Mt 11:29ab': { en: 'Take my yoke … in heart', es: 'Pónganse mi yugo … de corazón' },
  'Mt 16:18': { en: 'you are Peter … against it', es: 'tú eres Pedro … podrán vencer' },
  'Mt 17:5': { en: 'This is … to him', es: 'Este es mi … complazco. Escúchenlo' },
  'Mt 17:5c': { en: 'This is … to him', es: 'Este es mi … complazco. Escúchenlo' },
  'Mt 23:9b, 10b': {
    en: 'one is your Father … heaven + one is your master, the Christ',
    es: 'solo tienen un Padre … cielo + solo tienen un Guía … Cristo',
  },
  'Mt 24:42a, 44': {
    en: 'Watch therefore + be ready … will come',
    es: 'manténganse despiertos + ustedes también deben … lo esperen',
  },
  'Mt 25:34': { en: 'Come … world', es: 'Vengan ustedes, los … del mundo' },
  'Mt 28:19a, 20b': {
    en: 'Go and … nations + I am … age',
    es: 'vayan y hagan … las naciones + yo estaré con … del mundo',
  },
  'Mk 1:15': { en: 'God’s Kingdom … News', es: '¡El tiempo … Nueva' },
  'Mk 1:17': { en: 'Come … men', es: 'Vengan en pos … de hombres' },
  'Mk 9:7': { en: 'This is … to him', es: 'Este es mi … amado. Escúchenlo' },
  'Mk 10:45': {
    en: 'the Son of Man [came] not to be served … for many',
    es: 'el Hijo del Hombre … por muchos',
  },
  'Mk 11:9b, 10a': {
    en: 'Blessed is he … Lord + Blessed is the … coming',
    es: 'Bendito el que … Señor + Bendito el reino … viene',
  },
  'Lk 1:28': { en: 'Hail, full … women', es: '¡Alégrate … mujeres' },
  'Lk 1:38': { en: 'Behold … word', es: 'He aquí … palabra' },
  'Lk 1:76': { en: 'you, child, will be …', es: 'tú, niño, serás …' },
  'Lk 2:10-11': { en: 'I bring … Lord', es: 'les traigo una … el Señor' },
  'Lk 2:19': { en: 'Mary kept all …', es: 'María guardaba todas …' },
  'Lk 2:32': {
    en: '[Christ is] a light for … people Israel',
    es: '[Cristo es] una luz para … pueblo Israel',
  },
  'Lk 3:4, 6': {
    en: 'Make ready … straight + All flesh … salvation',
    es: 'Preparen el camino del Señor + Enderecen sus caminos + Toda carne verá … de Dios',
  },
  'Lk 3:16': {
    en: 'he comes … than I + He will … fire',
    es: 'viene el que … que yo + Él los bautizará … el fuego',
  },
  'Lk 4:18': { en: 'The Spirit of … to the poor', es: 'El Espíritu del Señor … a los pobres' },
  'Lk 4:18cd': {
    en: '[The Lord sent] me to preach … the poor[, and] to proclaim … the captives',
    es: '[El Señor me envió] para predicar … los pobres [y] para proclamar … los cautivos',
  },
  'Lk 6:23ab': { en: 'Rejoice … great in heaven', es: 'Alégrense … en el cielo' },
  'Lk 7:16': {
    en: 'A great … among us + God has … people',
    es: 'Un gran … nosotros + Dios ha … pueblo',
  },
  'Lk 8:15': {
    en: '[Blessed] are those who with … perseverance',
    es: '[Dichosos] los que con corazón … perseverancia',
  },
  'Lk 11:28': { en: 'blessed … keep it', es: 'bienaventurados … guardan' },
  'Lk 19:38; 2:14': {
    en: 'Blessed … Lord + Glory to … good will',
    es: 'Bendito … Señor + Gloria a … voluntad',
  },
  'Lk 21:28': { en: 'look up and … is near', es: 'levanten su cabeza … está cerca' },
  'Lk 21:36': {
    en: 'be watchful … counted worthy [to] stand before the Son of Man',
    es: 'Velen [en] todo tiempo … por dignos [de] estar en pie … del Hombre',
  },
  'Lk 24:32': { en: 'Weren’t … us?', es: '¿No ardía … Escrituras?' },
  'Lk 24:46, 26': {
    en: 'it was necessary … third day[,] and to enter into his glory',
    es: 'fue necesario … tercer día[,] y que entrara en su gloria',
  },
  'Jn 1:7; Lk 1:17': {
    en: '[John] came as a witness … the light[, and] prepare a people [for] the Lord',
    es: '[Juan] vino como testigo … la luz [y] preparar un pueblo … el Señor',
  },
  'Jn 1:14a, 12a': {
    en: '… among us + as many as received … God’s children',
    es: '… entre nosotros + a todos los que … hijos de Dios',
  },
  'Jn 1:14ab': { en: '… We saw his glory', es: '… Vimos su gloria' },
  'Jn 1:29': { en: 'Behold … world', es: '¡Aquí está el … del mundo!' },
  'Jn 1:41, 17b': {
    en: 'We have … Messiah + Grace … Christ',
    es: 'Hemos … Mesías + La gracia … Jesucristo',
  },
  'Jn 1:49b': { en: 'Rabbi … Israel!', es: '¡Rabí … Israel' },
  'Jn 3:14-15': {
    en: 'the Son of Man [must] be lifted up … eternal life',
    es: 'debe ser levantado el Hijo … vida eterna',
  },
  'Jn 3:16': { en: 'God so loved … eternal life', es: 'tanto amó Dios … vida eterna' },
  'Jn 4:42, 15': {
    en: 'this is … world + give me … thirsty',
    es: 'este es verdaderamente … del mundo + Señor, dame esta … tenga sed',
  },
  'Jn 6:35ab': { en: 'I am … hungry', es: 'Yo soy … hambre' },
  'Jn 6:51': { en: 'I am the living … live forever', es: 'Yo soy el pan vivo … para siempre' },
  'Jn 6:63c, 68c': {
    en: 'The words … are life + You have … life',
    es: 'Las palabras … son vida + Tú tienes … eterna',
  },
  'Jn 8:12': { en: 'I am … life', es: 'Yo soy … vida' },
  'Jn 8:12bc': { en: 'I am … life', es: 'Yo soy … vida' },
  'Jn 8:31b-32': { en: 'If you … free', es: 'Si permanecen en … hará libres' },
  'Jn 11:25a, 26': {
    en: 'I am … life + Whoever … never die',
    es: 'Yo soy … vida + El que vive … jamás',
  },
  'Jn 12:31b-32': { en: 'Now the prince … to myself', es: 'Ahora el príncipe … hacia mí' },
  'Jn 14:6': { en: 'I am … through me', es: 'Yo soy … por mí' },
  'Jn 14:6b, 9c': {
    en: 'I am … life + He who has … Father',
    es: 'Yo soy … vida + El que me … Padre',
  },
  'Jn 14:23': { en: 'If a man … with him', es: 'Si un hombre … con él' },
  'Jn 14:26': {
    en: 'the Holy Spirit [will] teach you … said to you',
    es: 'el Espíritu Santo [les] enseñará … he dicho',
  },
  'Jn 15:4a, 5b': {
    en: 'Remain in me, and I in you + He who remains … much fruit',
    es: 'Permanezcan en mí, y yo en ustedes + El que permanece … mucho fruto',
  },
  'Jn 15:9b, 5b': {
    en: 'Remain in my love + He who remains … much fruit',
    es: 'Permanezcan en mi amor + El que permanece … mucho fruto',
  },
  'Jn 15:15': { en: 'I have called you … known to you', es: 'los he llamado amigos … a conocer' },
  'Jn 15:15b': { en: 'I have called you … known to you', es: 'los he llamado amigos … a conocer' },
  'Jn 15:16': { en: 'I chose you … should remain', es: 'yo los he elegido … su fruto permanezca' },
  'Jn 15:26b, 27a': {
    en: 'the Spirit … about me + You will also testify',
    es: 'el Espíritu … de mí + También … testimonio',
  },
  'Jn 15:26b-27a': {
    en: 'the Spirit … about me + You will also testify',
    es: 'el Espíritu … de mí + También … testimonio',
  },
  'Jn 16:7, 13': {
    en: 'I will send [you] the Spirit of truth + he will guide you into all truth',
    es: '[Les] enviaré [el] Espíritu de la verdad + [Él] los guiará a toda la verdad',
  },
  'Jn 16:13a; 14:26d': {
    en: 'the Spirit of truth [will] guide you into all truth[,] and will remind … said to you',
    es: 'el Espíritu de la verdad [los] guiará a toda la verdad [y] les recordará … he dicho',
  },
  'Jn 17:17b, 17a': {
    en: 'Your word is truth + Sanctify [us] in your truth',
    es: 'Tu palabra es la verdad + [Santifícanos] en tu verdad',
  },
  'Jn 17:17b, a': {
    en: 'Your word is truth + Sanctify [us] in your truth',
    es: 'Tu palabra es la verdad + [Santifícanos] en tu verdad',
  },
  'Jn 17:21': {
    en: '[May they] all be one[,] as you, Father … in you, [that] the world … sent me',
    es: 'que todos sean uno … yo en ti, [para] que el mundo … has enviado',
  },
  'Jn 20:29': { en: 'Because … and have believed', es: 'Porque … han creído' },
  'Jn 21:17': { en: 'Lord, you … love you', es: 'Señor, tú … te quiero' },
  'Acts 16:14b': {
    en: '[Lord, open our hearts] to listen to [your Son]',
    es: '[Ábrenos] el corazón[, Señor, para escuchar a tu Hijo]',
  },
  'Rom 8:15bc': { en: 'you received the Spirit …', es: 'han recibido el Espíritu de adopción …' },
  '1 Cor 1:23a-24b': {
    en: 'we preach Christ crucified + Christ is the power …',
    es: 'nosotros predicamos a Cristo crucificado + Cristo es poder …',
  },
  '1 Cor 5:7b-8a': {
    en: 'Christ, our Passover, has been sacrificed + Therefore let’s keep the feast',
    es: 'Cristo, nuestra Pascua, ha sido sacrificado + Por tanto, celebremos la fiesta',
  },
  '2 Cor 1:3b-4a': {
    en: 'Blessed be [the] Father of mercies … our affliction',
    es: 'Bendito sea [el] Padre misericordioso … nuestras tribulaciones',
  },
  '2 Cor 5:19': {
    en: 'God was in Christ … himself, [and has] committed to us …',
    es: 'Dios estaba en Cristo … consigo mismo, [y] a nosotros nos confió …',
  },
  '2 Cor 6:2b': { en: 'Behold, now … salvation', es: 'este es el … la salvación' },
  '2 Cor 8:9': { en: 'you know the grace …', es: 'ustedes ya conocen …' },
  'Gal 6:14': { en: 'far be it from me …' },
  'Eph 1:17-18': {
    en: '[May] the Father of glory [enlighten] the eyes of [our] hearts[, that we] may know [the] hope of his calling',
    es: '[Que] el Padre glorioso [nos ilumine] los ojos del entendimiento, para que [conozcamos] la esperanza a la que [nos] ha llamado',
  },
  'Phil 2:8-9': { en: '[Christ] humbled himself …', es: '[Cristo] se humilló a sí mismo …' },
  'Phil 2:15d, 16a': {
    en: '[Shine] as lights in the world … word of life',
    es: '[Brillen] como estrellas … palabra de vida',
  },
  'Phil 2:15d-16a': {
    en: '[Shine] as lights in the world … word of life',
    es: '[Brillen] como estrellas … palabra de vida',
  },
  'Phil 3:8-9': {
    en: 'I count all things to be a loss[,] that I may gain … found in him',
    es: 'todo lo considero pérdida[,] con tal de ganar … hallado en él',
  },
  'Col 3:15a, 16a': {
    en: 'let the peace … your hearts + Let the word … richly',
    es: 'que la paz de Dios … sus corazones + Que la palabra … en ustedes',
  },
  'Col 3:16a, 17c': {
    en: 'Let the word … richly + [Give] thanks to God the Father …',
    es: 'Que la palabra … en ustedes + [Den] gracias a Dios Padre …',
  },
  '1 Thes 2:13': {
    en: '[Receive] the message of God [not] as the word of men … in truth, [God’s word]',
    es: '[Reciban el] mensaje de Dios [no] como palabra de hombres … la palabra de Dios',
  },
  '2 Thes 2:14': {
    en: '[God] called [us] through [the] Good News, [to obtain] the glory …',
    es: '[Dios nos] llamó mediante [el] evangelio …',
  },
  '1 Tm 3:16': {
    en: '[Glory to you, O Christ,] preached among … in the world',
    es: '[Gloria a ti, Cristo,] predicado a las … en el mundo',
  },
  '2 Tm 1:10': {
    en: 'our Savior, Christ Jesus, [has] abolished death …',
    es: 'nuestro Salvador Cristo Jesús [destruyó] la muerte …',
  },
  'Heb 1:1-2': {
    en: 'God [spoke] in the past [to] the fathers through the prophets + [In] these days [he has] spoken to us by his Son',
    es: 'Dios [habló] en el pasado … los profetas + al final de estos días … su Hijo',
  },
  'Heb 4:12': {
    en: 'the word of God is living and active, [and] is able to discern …',
    es: 'la palabra de Dios es viva y eficaz, [y] es capaz de discernir …',
  },
  'Jas 1:18': {
    en: 'Of his own will [the Father] gave birth …',
    es: 'Por su propia voluntad [el Padre] nos hizo nacer …',
  },
  'Jas 1:21bc': { en: 'receive with humility …', es: 'reciban con humildad …' },
  '1 Pt 1:25': {
    en: 'the Lord’s … forever + This is … to you',
    es: 'la palabra del … para siempre + esta es la … a ustedes',
  },
  '1 Pt 2:9': { en: 'proclaim the excellence …', es: 'proclamen las maravillas …' },
  '1 Pt 4:14': { en: '… rests on you' },
  '1 Jn 2:5': { en: 'God’s love has … keeps his word', es: 'el amor de Dios … guarda su palabra' },
  '1 Jn 4:10b': { en: '[God] loved us, and sent …', es: '[Dios] nos amó y envió …' },
  '1 Jn 4:12': { en: 'If we love one another …', es: 'Si nos amamos unos …' },
  'Rv 1:5a, 6b': {
    en: 'Jesus Christ [is] the firstborn of the dead + to him be the glory … and ever',
    es: 'Jesucristo [es] el primogénito de los muertos + a él sea la gloria … de los siglos',
  },
  'Rv 1:5ab': {
    en: 'Jesus Christ [is] the faithful witness … the dead + [He] loves us … his blood',
    es: 'Jesucristo [es] el testigo fiel … los muertos + [Él] nos amó … su sangre',
  },
  'Rv 2:10c': { en: 'Be faithful … life', es: 'Sean fieles hasta … la vida' },
};
