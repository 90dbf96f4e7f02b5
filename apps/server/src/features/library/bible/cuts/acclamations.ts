import type { Cuts } from './cut';

/** Each Gospel acclamation whose verses say much more than is sung. */
export const acclamations: Cuts = {
  '1 Sm 3:9; Jn 6:68c': {
    en: 'Speak … hears + You have … life',
    es: 'Habla … escucha + Tú tienes … eterna',
  },
  'Ps 118:26a, 27a': {
    en: 'Blessed is … name + The LORD is God … light',
    es: '¡Bendito el que … del Señor! + El Señor es … ha iluminado',
  },
  'Is 40:9-10': {
    en: 'lift up … strength + the Lord GOD … mighty one',
    es: 'levanta con … voz + el Señor Dios … poder',
  },
  'Ez 33:11': { en: 'I have no … and live', es: 'no me alegro … y viva' },
  'Jl 2:12-13': {
    en: 'turn to me … heart + he is gracious … merciful',
    es: 'regresen a mí … todo corazón + él es clemente y compasivo',
  },
  'Mt 1:23': { en: 'the virgin … Immanuel', es: 'la virgen … Emanuel' },
  'Mt 4:4': { en: 'Man shall … mouth', es: 'no sólo … Dios' },
  'Mt 4:4b': { en: 'Man shall … mouth', es: 'no sólo … Dios' },
  'Mt 4:17': { en: 'Repent … hand', es: '¡Arrepiéntanse! Porque el … está cerca' },
  'Mt 4:19': { en: 'Come … men', es: 'Vengan en pos … de hombres' },
  'Mt 8:17': { en: 'He took … diseases', es: 'Él tomó nuestras … nuestras enfermedades' },
  'Mt 11:25': { en: 'I thank … infants', es: 'Te alabo, Padre … como niños' },
  'Mt 17:5': { en: 'This is … to him', es: 'Este es mi … complazco. Escúchenlo' },
  'Mt 17:5c': { en: 'This is … to him', es: 'Este es mi … complazco. Escúchenlo' },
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
  'Mk 11:9b, 10a': {
    en: 'Blessed is he … Lord + Blessed is the … coming',
    es: 'Bendito el que … Señor + Bendito el reino … viene',
  },
  'Lk 1:28': { en: 'Rejoice … women', es: '¡Alégrate … mujeres' },
  'Lk 1:38': { en: 'Behold … word', es: 'He aquí … palabra' },
  'Lk 2:10-11': { en: 'I bring … Lord', es: 'les traigo una … el Señor' },
  'Lk 3:4, 6': {
    en: 'Make ready … straight + All flesh … salvation',
    es: 'Preparen el camino del Señor + Enderecen sus caminos + Toda carne verá … de Dios',
  },
  'Lk 3:16': {
    en: 'he comes … than I + He will … fire',
    es: 'viene el que … que yo + Él los bautizará … el fuego',
  },
  'Lk 7:16': {
    en: 'A great … among us + God has … people',
    es: 'Un gran … nosotros + Dios ha … pueblo',
  },
  'Lk 11:28': { en: 'blessed … keep it', es: 'bienaventurados … guardan' },
  'Lk 19:38; 2:14': {
    en: 'Blessed … Lord + Glory to … men',
    es: 'Bendito … Señor + Gloria a … hombres',
  },
  'Lk 24:32': { en: 'Weren’t … us?', es: '¿No ardía … Escrituras?' },
  'Lk 24:46, 26': { en: 'it was necessary … third day', es: 'fue necesario … tercer día' },
  'Jn 1:7; Lk 1:17': { en: 'The same … light', es: 'Este vino … luz' },
  'Jn 1:29': { en: 'Behold … world', es: '¡Aquí está el … del mundo!' },
  'Jn 1:41, 17b': {
    en: 'We have … Messiah + Grace … Christ',
    es: 'Hemos … Mesías + La gracia … Jesucristo',
  },
  'Jn 1:49b': { en: 'Rabbi … Israel!', es: '¡Rabí … Israel' },
  'Jn 4:42, 15': {
    en: 'this is … world + give me … thirsty',
    es: 'este es verdaderamente … del mundo + Señor, dame esta … tenga sed',
  },
  'Jn 6:35ab': { en: 'I am … hungry', es: 'Yo soy … hambre' },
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
  'Jn 14:6': { en: 'I am … through me', es: 'Yo soy … por mí' },
  'Jn 14:6b, 9c': {
    en: 'I am … life + He who has … Father',
    es: 'Yo soy … vida + El que me … Padre',
  },
  'Jn 14:23': { en: 'If a man … with him', es: 'Si un hombre … con él' },
  'Jn 15:26b, 27a': {
    en: 'the Spirit … about me + You will also testify',
    es: 'el Espíritu … de mí + También … testimonio',
  },
  'Jn 20:29': { en: 'Because … and have believed', es: 'Porque … han creído' },
  'Jn 21:17': { en: 'Lord, you … for you', es: 'Señor, tú … afecto' },
  'Acts 16:14b': { en: 'The Lord opened … Paul', es: 'El Señor le … Pablo decía' },
  '2 Cor 6:2b': { en: 'Behold, now … salvation', es: 'este es el … la salvación' },
  '1 Pt 1:25': {
    en: 'the Lord’s … forever + This is … to you',
    es: 'la palabra del … para siempre + esta es la … a ustedes',
  },
  'Rv 2:10c': { en: 'Be faithful … life', es: 'Sean fieles hasta … la vida' },
};
