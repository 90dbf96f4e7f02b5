import type { Correction } from './correction';

export const slangInDaniel: Correction = {
  reason: 'This book was drafted in street slang.',
  changes: {
    DAG: {
      fierro: 'hierro',
      nomás: 'solo',
      ahorita: 'ahora',
      aventar: 'arrojar',
      papás: 'padres',
      papá: 'padre',
      mamá: 'madre',
      grandotota: 'enorme',
      grandototes: 'enormes',
      cerquita: 'cerca',
      'A poco': 'Acaso',
      'a poco': 'acaso',
    },
    'DAG 1:4': {
      'que le supieran a todo': 'instruidos en toda sabiduría,',
      ' y aprendieran': ' que aprendieran',
    },
    'DAG 1:8': { 'diera chance de': 'permitiera' },
    'DAG 1:9': { 'se portara buena onda': 'fuera bondadoso' },
    'DAG 1:12': { 'Nomás danos de comer puras': 'Danos de comer solo' },
    'DAG 1:16': { 'puras verduras': 'verduras' },
    'DAG 1:19': { platicó: 'habló' },
    'DAG 1:20': { ocupaba: 'requería', 'le daban mil vueltas': 'superaban diez veces' },
    'DAG 2:31': {
      '¡órale! se apareció': 'apareció',
      'la verdad, daba miedo nomás de verla': 'su aspecto era terrible',
    },
    'DAG 2:32': { 'la panza': 'el vientre' },
    'DAG 3': {
      'te mereces todas las alabanzas y estar por encima de todo': 'digno de alabanza y de gloria',
      'pónganlo por encima de todo': 'exáltenlo',
      'lo ponga por encima de todo': 'lo exalte',
    },
    'DAG 3:14': { 'de a de veras': 'verdad' },
    'DAG 3:17': { avienta: 'arroja' },
    'DAG 3:19': {
      'se puso verde del coraje': 'se llenó de furor',
      'le subieran a la lumbre del horno': 'calentaran el horno',
    },
    'DAG 3:25': { 'ahí en medio de la lumbre': 'en medio del fuego' },
    'DAG 3:34': { 'No vayas a deshacer tu trato': 'No rompas tu alianza' },
    'DAG 3:37': { chiquitos: 'pequeños', 'andamos por los suelos': 'estamos humillados' },
    'DAG 3:38': {
      'Ahorita no traemos': 'Ahora no tenemos',
      'animales para quemar': 'holocaustos',
      'que nos tengas lástima': 'alcanzar misericordia',
    },
    'DAG 3:39': {
      'así como andamos, con el corazón hecho pedazos y agachando la cabeza, ojalá y nos aceptes':
        'acéptanos, con el corazón contrito y el espíritu humilde',
    },
    'DAG 3:40': {
      'toros y carneros asados': 'holocaustos de toros y carneros',
      'bien gordos': 'cebados',
      'al cien': 'sin reservas',
    },
    'DAG 3:42': { 'en ridículo': 'avergonzados', 'con lo buena onda que eres': 'según tu bondad' },
    'DAG 3:52': { abuelos: 'padres' },
    'DAG 3:54': {
      'te mereces todas las alabanzas y que te demos la gloria sobre todas las cosas':
        'digno de alabanza y de gloria',
    },
    'DAG 3:56': {
      'te mereces todas las alabanzas y que te celebremos por encima de todo':
        'digno de alabanza y de gloria',
    },
    'DAG 3:57': {
      'allá arriba en el cielo': 'en el firmamento del cielo',
      'te mereces todas las alabanzas y la gloria': 'digno de alabanza y de gloria',
    },
    'DAG 3:58': { 'Oigan, todo lo que Dios ha hecho': 'Obras todas del Señor' },
    'DAG 3:91': {
      'se quedó con el ojo cuadrado y se paró de un brinco': 'se asombró y se levantó de prisa',
      'Oigan, ¿qué no aventamos': '¿No arrojamos',
      'adentro de la lumbre': 'al fuego',
    },
    'DAG 3:92': { 'de la lumbre': 'del fuego' },
    'DAG 5:2': { 'le agarraba el sabor al vino': 'saboreaba el vino' },
    'DAG 5:5': { 'mismito rato': 'mismo momento' },
    'DAG 5:14': { 'que mis respetos': 'extraordinaria' },
    'DAG 5:23': {
      'se puso al tú por tú': 'se alzó',
      'a ese ni las gracias le dio': 'no lo glorificó',
    },
    'DAG 5:27': { báscula: 'balanza' },
    'DAG 6:11': { cacharon: 'encontraron' },
    'DAG 6:14': {
      'anduvo buscándole la vuelta hasta que se metió': 'se esforzó hasta que se puso',
    },
    'DAG 6:15': { 'los hombres esos': 'aquellos hombres' },
    'DAG 6:16': { 'al rey no le quedó de otra y': 'el rey' },
    'DAG 6:18': { 'pegar el ojo': 'dormir' },
    'DAG 6:19': { 'Bien de mañanita': 'Muy de mañana', 'a las carreras para el': 'de prisa al' },
    'DAG 6:24': { 'le habían puesto el dedo': 'habían acusado' },
    'DAG 6:25': { 'Que la pasen bien y tengan': 'Que tengan' },
    'DAG 7:2': { 'platicó y dijo': 'dijo', 'y, fíjense, los': 'y los' },
    'DAG 7:4': { 'corazón de gente': 'corazón de hombre' },
    'DAG 7:5': { 'Y que le dicen': 'Y le dijeron' },
    'DAG 7:7': {
      'que estaba de dar miedo': 'espantoso',
      'fuerza bárbara': 'fuerza extraordinaria',
      dientotes: 'grandes dientes',
    },
    'DAG 7:8': {
      'que le sale otro cuerno chiquito': 'le salió otro cuerno pequeño',
      'como de gente': 'como de hombre',
    },
    'DAG 7:9': {
      'alguien que le dicen el': 'el',
      'estaba blanquita': 'era blanca',
      'pura lumbre': 'de llamas',
    },
    'DAG 7:10': {
      'Le salía un río de lumbre por enfrente': 'Un río de fuego brotaba delante de él',
      'le andaban sirviendo': 'le servían',
      'parados enfrente de él': 'de pie ante él',
    },
    'DAG 7:11': { 'a la lumbre': 'al fuego' },
    'DAG 7:13': { 'lo arrimaron enfrente de él': 'lo llevaron a su presencia' },
    'DAG 7:16': { 'Me le arrimé': 'Me acerqué', 'este relajo de verdad': 'aquello' },
    'DAG 7:19': { 'bien qué onda con': 'la verdad sobre' },
    'DAG 7:25': { 'hablar pestes': 'hablar' },
    'DAG 9': { abuelos: 'padres', SEÑOR: 'Señor' },
    'DAG 9:4': {
      'de dar miedo': 'temible',
      'cumple su trato y trata': 'guardas tu alianza y tratas',
    },
    'DAG 9:5': {
      'la hemos regado y hemos pecado': 'hemos pecado',
      'nos hemos portado de lo peor, hemos andado de': 'hemos hecho el mal, hemos sido',
    },
    'DAG 9:7': { 'hoy—a los': 'hoy: a los', 'los fuiste a botar': 'los dispersaste' },
    'DAG 9:8': { 'andamos que no nos calienta el sol de la pura': 'estamos cubiertos de' },
    'DAG 12:1': {
      'se va a parar Miguel, el gran líder que siempre anda defendiendo':
        'se levantará Miguel, el gran príncipe que defiende',
      'bien difícil, tan feo como': 'de angustia como',
      'ese rato': 'entonces',
      'a tu pueblo lo van a salvar—a todos los que salgan apuntados':
        'se salvará tu pueblo: todos los que estén inscritos',
    },
    'DAG 12:2': {
      'la pura vergüenza': 'la vergüenza',
      'A muchos de los que ya están dormidos en la tierra los van a despertar, a unos':
        'Muchos de los que duermen en el polvo de la tierra despertarán, unos',
      'y a otros': 'y otros',
    },
    'DAG 13': {
      líderes: 'ancianos',
      'echaron puras mentiras': 'dieron falso testimonio',
      'echaste una mentira': 'dijiste una mentira',
      'bien fuerte': 'muy fuerte',
    },
    'DAG 13:8': { 'les empezaron a dar muchas ganas de estar con ella': 'empezaron a desearla' },
    'DAG 13:19': { 'se pararon y se le dejaron ir encima': 'se levantaron y corrieron hacia ella' },
    'DAG 13:20': { 'afloja y acuéstate con': 'consiente y entrégate a' },
    'DAG 13:33': { 'llore y llore': 'llorando' },
    'DAG 13:48': { tontos: 'necios' },
    'DAG 13:50': { 'se regresó de volada': 'regresó de prisa', 'un líder': 'un anciano' },
    'DAG 13:53': { 'bien clarito dice': 'dice' },
    'DAG 13:54': { 'haciendo sus cosas': 'juntos' },
    'DAG 13:56': { 'lo bonita que estaba te volvió loco': 'la belleza te sedujo' },
    'DAG 13:57': {
      'se la pasaban haciéndole a': 'hacían con',
      'no les aguantó sus porquerías': 'no soportó su maldad',
    },
    'DAG 13:61': {
      'se le dejaron ir encima a': 'se levantaron contra',
      'de que andaban echando mentiras': 'como falsos testigos',
    },
    'DAG 13:62': { mismito: 'mismo' },
  },
};
