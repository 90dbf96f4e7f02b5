import type { Cuts } from './cut';

/** How a verse is sung when it opens a range, where our Bibles are in the middle of a sentence. */
export const psalmOpenings: Cuts = {
  'Ps 8:5': { es: '¿Qué es el hombre …' },
  'Ps 8:8': { en: '[You gave him all] sheep and cattle …', es: '[Le diste] todas las ovejas …' },
  'Ps 15:2': { en: '[The just man] walks blamelessly …', es: '[El justo] vive con integridad …' },
  'Ps 30:13': { en: 'my heart [will] sing praise …', es: 'que mi corazón te cante …' },
  'Ps 63:7': { en: 'I remember you on …', es: 'me acuerdo de ti …' },
  'Ps 78:3': { en: '[These things] we have heard …', es: '[Esto es] lo que hemos oído …' },
  'Ps 78:8': { en: '[They must] not be as their fathers …' },
  'Ps 78:61': { en: '[He] delivered his strength …' },
  'Ps 88:6': { en: '[I am] set apart among …' },
  'Ps 89:31': { en: '[What if] his children forsake …', es: '[¿Y] si sus hijos abandonan …' },
  'Ps 96:13': { en: '[They shall sing] before the LORD …', es: '[Cantarán] delante del Señor …' },
  'Ps 98:9': { es: '[¡Que canten] delante del Señor! + Porque él viene …' },
  'Ps 102:22': {
    en: '[So] men [will] declare the …',
    es: '[Así] la gente [anunciará] el nombre …',
  },
  'Ps 103:3': { en: '[He] forgives all your sins, + [he] heals all …' },
  'Ps 105:6': {
    en: '[You are the] offspring of Abraham, his servant, + [the] children of Jacob …',
    es: 'ustedes [son] descendientes de Abraham, su siervo, + hijos de Jacob …',
  },
  'Ps 106:35': { en: '[They] mixed themselves with …', es: 'se mezclaron con [las] naciones …' },
  'Ps 113:6': { en: '[He] stoops down … in the earth[.]', es: '[Él] se inclina … y la tierra[.]' },
  'Ps 122:4b': {
    en: '[It is] an ordinance for Israel + to give thanks …',
    es: '[Este es] el mandato dado a Israel[:] + darle gracias al …',
  },
  'Ps 136:10': { en: '[Give thanks] to him who struck …', es: '[Den gracias al] que hirió a …' },
  'Ps 136:13': {
    en: '[Give thanks] to him who divided …',
    es: '[Den gracias al] que dividió el …',
  },
  'Ps 136:16': { en: '[Give thanks] to him who led …', es: '[Den gracias al] que guio a …' },
  'Ps 136:21': { en: '[He] gave their land …', es: 'entregó sus tierras …' },
  'Ps 136:23': { en: '[He] remembered us in …', es: 'se acordó de nosotros …' },
  'Ps 136:24': { en: '[He] has delivered us …', es: 'nos rescató de …' },
  'Ps 144:2': { en: '[He is] my loving kindness …' },
  'Ps 145:12': {
    en: '[They will] make known … men [your] mighty acts, + the glory … majesty of [your] kingdom.',
    es: '[Que] toda la humanidad conozca …',
  },
  'Ps 145:13': { en: 'The LORD is faithful …', es: 'El Señor es fiel …' },
  'Ps 146:7': {
    en: '[The LORD] executes justice for the oppressed; + [he] gives food …',
    es: '[El Señor] le hace justicia a los oprimidos, + le da de comer …',
  },
  'Ps 148:11': {
    en: '[Praise him,] kings of the earth …',
    es: '[Que lo alaben] los reyes de la …',
  },
  'Lk 1:69': {
    en: '[The Lord] has raised up … David[,]',
    es: '[El Señor] nos ha levantado … David[,]',
  },
  'Lk 1:71': {
    en: '[He promised] salvation from our …',
    es: '[Él prometió salvarnos] de nuestros enemigos …',
  },
  'Lk 1:73': { en: '[This is] the oath which …', es: '[Este es] el juramento que …' },
};
