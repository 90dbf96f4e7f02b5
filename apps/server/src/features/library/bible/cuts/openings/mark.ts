import type { Cuts } from '../cut';
import { jesusToDisciples } from './speakers';

export const mark: Cuts = {
  'Mk 1:7': {
    en: '[John the Baptist] preached, saying …',
    es: '[Juan el Bautista predicaba] diciendo …',
  },
  'Mk 1:12': {
    en: 'the Spirit drove [Jesus] out into the wilderness.',
    es: 'el Espíritu [condujo a Jesús] al desierto.',
  },
  'Mk 1:14': { en: 'after John was …' },
  'Mk 1:21': {
    en: '[Jesus and his disciples] went into Capernaum …',
    es: '[Jesús y sus discípulos fueron] a Cafarnaúm, y …',
  },
  'Mk 1:29': {
    en: 'when [Jesus and his disciples] had come out …',
    es: 'cuando [Jesús y sus discípulos] salieron de la …',
  },
  'Mk 1:40': {
    en: 'A leper came to [Jesus,] begging him, kneeling …',
    es: '… se acercó a [Jesús] rogándole, arrodillándose ante …',
  },
  'Mk 2:1': { en: 'When [Jesus] entered again into …', es: 'Cuando [Jesús] volvió a entrar …' },
  'Mk 2:13': { en: '[Jesus] went out again …', es: '[Jesús volvió] a salir a …' },
  'Mk 2:18': {
    en: '… came and asked [Jesus, “]Why do John’s …',
    es: '… acercaron a preguntarle [a Jesús: “]¿Por qué los …',
  },
  'Mk 2:23': { en: '[Jesus] was going on …', es: '[Jesús iba] el sábado por …' },
  'Mk 3:1': { en: '[Jesus] entered again into …', es: '[Jesús volvió] a entrar en …' },
  'Mk 3:13': { en: '[Jesus] went up into …', es: '[Jesús subió] al monte y …' },
  'Mk 3:20': {
    en: '[Jesus came into a house with his disciples.] The multitude came …',
    es: '[Jesús entró en una casa con sus discípulos.] La multitud se …',
  },
  'Mk 3:22': {
    en: '… from Jerusalem said [of Jesus, “]He has Beelzebul …',
    es: '… de Jerusalén decían [de Jesús: “]Tiene a Beelzebul …',
  },
  'Mk 3:31': {
    en: '[The mother of Jesus] and his brothers …',
    es: 'Llegaron [la madre de Jesús] y sus hermanos …',
  },
  'Mk 4:1': { en: '[Jesus] began to teach …', es: '[Jesús] se puso a …' },
  'Mk 4:21': {
    en: '[Jesus] said to [his disciples, “]Is a lamp …',
    es: '[Jesús dijo a sus discípulos: “]¿Acaso se trae …',
  },
  'Mk 4:26': {
    en: '[Jesus said to the crowds, “]God’s Kingdom is …',
    es: '[Jesús dijo a la multitud: “]El Reino de …',
  },
  'Mk 4:35': {
    en: '… evening had come, [Jesus] said to [his disciples, “]Let’s go over …',
    es: 'Aquel día, al atardecer, [Jesús dijo a sus discípulos: “]Pasemos a la …',
  },
  'Mk 5:1': {
    en: '[Jesus and his disciples] came to the …',
    es: '[Jesús y sus discípulos llegaron] al otro lado …',
  },
  'Mk 5:18': { en: 'As [Jesus] was entering into …', es: 'Cuando [Jesús] entraba en la …' },
  'Mk 6:1': { en: '[Jesus] came into his …', es: '[Jesús vino] a su tierra …' },
  'Mk 6:7': { en: '[Jesus] called to himself …', es: '[Jesús llamó] a los doce …' },
  'Mk 6:14': {
    en: 'King Herod heard [of Jesus,] for his name …',
    es: 'El rey Herodes oyó [hablar de Jesús, pues su nombre] se había hecho …',
  },
  'Mk 6:17': {
    en: 'Herod himself … arrested John [the Baptist] and bound him …',
    es: 'el mismo … a Juan [el Bautista] y lo había …',
  },
  'Mk 6:45': {
    en: '[After the five thousand had eaten, Jesus] made his disciples …',
    es: '[Después de que comieron los cinco mil, Jesús] hizo que sus …',
  },
  'Mk 6:53': {
    en: 'When [Jesus and his disciples] had crossed over …',
    es: 'Cuando [Jesús y sus discípulos] terminaron de cruzar …',
  },
  'Mk 7:1': {
    en: 'the Pharisees … together to [Jesus,] having come from Jerusalem.',
    es: 'se reunieron con [Jesús] los fariseos y …',
  },
  'Mk 7:14': { en: '[Jesus] called all the …', es: '[Jesús llamó] a toda la …' },
  'Mk 7:24': { en: '[Jesus] arose and went …', es: '[Jesús] se levantó y …' },
  'Mk 7:31': { en: '[Jesus] departed from the …', es: '[Jesús volvió] a salir de …' },
  'Mk 8:11': {
    en: '… began to question [Jesus,] seeking from him …',
    es: '… y empezaron a [interrogar a Jesús,] pidiéndole una señal …',
  },
  'Mk 8:14': {
    en: '[The disciples of Jesus] forgot to take …',
    es: '[Los discípulos de Jesús se] olvidaron de tomar …',
  },
  'Mk 8:22': {
    en: '[Jesus] came to Bethsaida. [People] brought a blind …',
    es: '[Jesús llegó] a Betsaida. Le …',
  },
  'Mk 8:34': { en: '[Jesus] called the multitude …', es: '[Jesús llamó] a la multitud …' },
  'Mk 9:2': { en: 'Jesus took with …', es: 'Jesús tomó consigo …' },
  'Mk 9:14': {
    en: 'Coming [down from the mountain] to the disciples, [Jesus] saw a great …',
    es: '… estaban los discípulos, [Jesús] vio que los …',
  },
  'Mk 9:30': {
    en: '[Jesus and his disciples] passed through Galilee …',
    es: '[Jesús y sus discípulos] pasaron por Galilea …',
  },
  'Mk 9:34b': {
    en: '[The disciples of Jesus] had disputed with …',
    es: '[Los discípulos de Jesús] habían discutido entre …',
  },
  'Mk 9:38': {
    en: 'John said to [Jesus, “]Teacher, we saw …',
    es: 'Juan le dijo [a Jesús: “]Maestro, hemos visto …',
  },
  'Mk 9:41': jesusToDisciples('whoever will give …', 'cualquiera que les …'),
  'Mk 10:1': { en: '[Jesus] came into the …', es: '[Jesús] llegó a las …' },
  'Mk 10:2': {
    en: 'Pharisees came to [Jesus] testing him, and …',
    es: '… se acercaron a [Jesús] para ponerle a …',
  },
  'Mk 10:13': {
    en: '[People] were bringing to [Jesus] little children, that …',
    es: 'Le traían [a Jesús unos] niños para que …',
  },
  'Mk 10:17': { en: 'As [Jesus] was going out …', es: 'Al salir [Jesús] al camino, uno …' },
  'Mk 10:28': {
    en: 'Peter began to tell [Jesus, “]Behold, we have …',
    es: 'Pedro comenzó a decirle [a Jesús: “]Mira, lo hemos …',
  },
  'Mk 10:32': { en: '[The disciples] were on the …', es: '[Los discípulos iban] por el camino …' },
  'Mk 10:35': { en: '… came near to [Jesus,] saying …', es: '… se acercaron a [Jesús] diciendo …' },
  'Mk 10:42': {
    en: 'Jesus summoned [the twelve] and said to …',
    es: 'Jesús [convocó a los doce] y les dijo …',
  },
  'Mk 10:46': { en: '[Jesus] came to Jericho …', es: '[Jesús llegó] a Jericó. Al …' },
  'Mk 11:1': {
    en: 'When [Jesus and his disciples] came near to …',
    es: 'Cuando [Jesús y sus discípulos] se acercaron a …',
  },
  'Mk 11:27': {
    en: '[Jesus and his disciples] came again to …',
    es: '[Jesús y sus discípulos llegaron] de nuevo a …',
  },
  'Mk 12:1': {
    en: '[Jesus] began to speak to [the chief priests, the scribes and the elders] in parables …',
    es: '[Jesús se puso a hablar en parábolas a los jefes de los sacerdotes, a los escribas y a los ancianos. “]Un hombre plantó …',
  },
  'Mk 12:13': {
    en: '[The leaders of the people] sent some … Herodians to [Jesus,] that they might …',
    es: '[Los jefes del pueblo enviaron] a algunos … herodianos hacia [Jesús,] para atraparlo con palabras.',
  },
  'Mk 12:18': {
    en: '… resurrection, came to [Jesus.] They asked him, saying,',
    es: '… se acercaron a [Jesús.] Le preguntaron, diciendo:',
  },
  'Mk 12:35': {
    en: 'Jesus [said,] as he taught …',
    es: 'Jesús [preguntó,] mientras enseñaba en …',
  },
  'Mk 12:38': {
    en: 'In his teaching [Jesus] said to [the crowds, “]Beware of the …',
    es: 'En su enseñanza [Jesús decía a la multitud: “]Cuídense de los …',
  },
  'Mk 13:24': jesusToDisciples('in those days …', 'en esos días …'),
  'Mk 13:33': jesusToDisciples('Watch, keep alert …', 'Estén alerta, manténganse …'),
  'Mk 14:12': {
    en: '… sacrificed the Passover, [the disciples asked Jesus, “]Where do you …',
    es: '… sacrificaban la Pascua, [los discípulos le preguntaron a Jesús: “]¿Dónde quieres que …',
  },
  'Mk 15:1': { en: 'in the morning …' },
  'Mk 16:1': { en: '… come and anoint [Jesus.]', es: '… para ir a [ungir a Jesús.]' },
  'Mk 16:9': { en: 'when [Jesus] had risen early …', es: 'Habiendo + resucitado Jesús por …' },
  'Mk 16:15': {
    en: '[Jesus appeared to the eleven and] said to them …',
    es: '[Jesús se apareció a los once y] les dijo …',
  },
};
