import type { Correction } from './correction';

export const calquesInSpanish: Correction = {
  reason: 'The English was put word for word, and a listener would not follow it.',
  changes: {
    'DEU 4:39': { 'tómalo a pecho': 'grábalo en tu corazón' },
    'DEU 18:17': { 'Han dicho bien lo que han dicho': 'Está bien lo que han dicho' },
    'DEU 18:19': { 'Sucederá que el que': 'Al que', 'se lo exigiré': 'yo le pediré cuentas' },
    'PSA 104:30': { 'la cara de': 'la faz de' },
    'MRK 1:7': {
      'la correa de cuyas sandalias no soy digno de agacharme y desatar':
        'y no soy digno de agacharme a desatar la correa de sus sandalias',
    },
    'MRK 3:28': {
      'descendientes del hombre': 'hombres',
      'las blasfemias con las que puedan blasfemar': 'las blasfemias que digan',
    },
    'MRK 5:42': { 'asombrados con gran asombro': 'llenos de asombro' },
    'MRK 6:3': { 'se ofendían por': 'se escandalizaban por' },
    'MRK 14:11': { 'la manera de entregarlo convenientemente': 'la ocasión de entregarlo' },
    'MRK 14:30': { 'Muy ciertamente': 'En verdad', 'incluso esta noche': 'esta misma noche' },
    'LUK 1:17': { 'un pueblo preparado': 'un pueblo bien dispuesto' },
    'LUK 1:29': { 'se preocupó mucho por el dicho': 'se turbó mucho por estas palabras' },
    'LUK 1:51': { 'orgullosos en la imaginación de sus corazones': 'soberbios de corazón' },
    'LUK 1:65': { 'todos estos dichos fueron comentados': 'todos estos sucesos se comentaban' },
    'LUK 1:76': { 'delante de la cara del': 'delante del' },
    'LUK 2:17': { 'difundieron ampliamente el dicho que': 'dieron a conocer lo que' },
    'LUK 2:44': {
      'en la compañía, se fueron de viaje un día': 'en la caravana, anduvieron un día de camino',
    },
    'LUK 3:13': { colecten: 'cobren' },
    'LUK 3:16': {
      'la correa de cuyas sandalias no soy digno de desatar':
        'y no soy digno de desatar la correa de sus sandalias',
    },
    'LUK 9:45': { 'este dicho': 'esto' },
    'JHN 1:41': { 'que es, interpretado,': 'que significa' },
    'JHN 1:42': { 'que es, por interpretación,': 'que significa' },
    'JHN 2:24': { 'se confiaba de': 'se fiaba de' },
    'JHN 5:20': { 'tiene afecto por el': 'ama al' },
    'JHN 9:3': { 'sino para que': 'sino que nació así para que' },
    'JHN 10:14': {
      'a las mías, y soy conocido por las mías': 'a mis ovejas, y ellas me conocen a mí',
    },
    'JHN 11:3': { 'tienes gran afecto': 'amas' },
    'JHN 11:36': { 'cuánto afecto le tenía': 'cuánto lo amaba' },
    'JHN 11:39': { 'a estas alturas hay un hedor': 'ya huele mal' },
    'JHN 13:2': { 'para que lo traicionara': 'la idea de traicionarlo' },
    'JHN 18:23': { 'testifica el mal; pero si está bien': 'di en qué; pero si he hablado bien' },
    'JHN 18:25': { 'discípulos, verdad?': 'discípulos?' },
    'JHN 19:40': { 'la costumbre de los judíos de enterrarlo': 'acostumbran sepultar los judíos' },
    'JHN 21': { 'te tengo afecto': 'te quiero', 'tienes afecto': 'quieres' },
    'ROM 6:10': { 'la muerte que murió,': 'al morir,' },
    '1CO 7:31': { 'el modo de este': 'la apariencia de este' },
  },
};
