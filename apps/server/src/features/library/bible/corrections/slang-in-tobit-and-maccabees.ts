import type { Correction } from './correction';

export const slangInTobitAndMaccabees: Correction = {
  reason: 'These three books were drafted in street slang.',
  changes: {
    TOB: { Papá: 'Padre', papá: 'padre', mamá: 'madre', platicó: 'contó', platicando: 'hablando' },
    'TOB 2:3': { aventaron: 'arrojaron' },
    'TOB 3:3': { 'No te desquites conmigo': 'No me castigues' },
    'TOB 3:6': { 'me sale mejor morirme': 'más me vale morir', ahorita: 'ahora' },
    'TOB 7:12': { 'todo el éxito del mundo': 'prosperidad' },
    'TOB 11:17': { 'se armó': 'hubo' },
    'TOB 12:6': { 'presumiendo con mucho orgullo': 'proclamando con honor' },
    'TOB 12:8': { poquito: 'poco', chuecos: 'injustos' },
    'TOB 12:13': { 'no la pensabas dos veces para': 'no dudabas en' },
    'TOB 13:4': { 'Platiquen de su grandeza por allá': 'Proclamen allí su grandeza' },
    'TOB 13:6': {
      'le presumo': 'anuncio',
      'En una de esas los acepta y se compadece': 'Tal vez los acepte y se compadezca',
    },
    '1MA 4:57': { escuditos: 'escudos' },
    '1MA 6:11': {
      'Miren nada más en qué problema me vine a meter': 'A qué tribulación he llegado',
    },
    '1MA 6:12': { 'nomás por gusto': 'sin motivo' },
    '2MA': { nomás: 'solo', ahorita: 'ahora', mamá: 'madre', 'la señora': 'la madre' },
    '2MA 6:21': { jalaron: 'llevaron', 'hiciera el teatro de que': 'fingiera que' },
    '2MA 6:23': { 'muy clarito': 'con claridad', 'directito al': 'sin demora al' },
    '2MA 6:25': { 'mi teatro': 'mi fingimiento', 'este ratito': 'lo poco' },
    '2MA 6:28': { 'con ganas': 'con generosidad' },
    '2MA 6:29': { 'un ratito': 'poco', 'reverenda locura': 'locura' },
    '2MA 7:1': {
      agarraron: 'arrestaron',
      'la asquerosa carne de cerdo': 'la carne de cerdo, que la ley prohíbe',
    },
    '2MA 7:9': { 'dando las últimas': 'dando su último aliento', desgraciado: 'malvado' },
    '2MA 7:10': { 'agarraron de bajada': 'torturaron', rapidito: 'enseguida' },
    '2MA 7:11': { 'me los va a regresar': 'me los devolverá' },
    '2MA 7:12': { 'se quedaron con el ojo cuadrado': 'se asombraron' },
    '2MA 7:14': { 'tú, ni de chiste vas a resucitar para vivir': 'tú no resucitarás para la vida' },
    '2MA 7:20': {
      'la que se portó increíble y a la que': 'la más admirable, a la que',
      'fue a la': 'fue la',
    },
    '2MA 7:24': {
      'le andaba tirando pedradas': 'lo insultaba',
      muchachito: 'muchacho',
      'le hablaba bonito': 'lo exhortaba',
    },
    '2MA 7:30': { 'A qué le están haciendo al cuento': 'Qué esperan' },
    '2MA 7:31': { 'no te vas a zafar': 'no escaparás' },
  },
};
