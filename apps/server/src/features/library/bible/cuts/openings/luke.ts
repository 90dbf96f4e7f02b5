import type { Cuts } from '../cut';
import { jesusSaid, jesusToApostles, jesusToCrowds, jesusToDisciples } from './speakers';

export const luke: Cuts = {
  'Lk 1:26': { en: 'in the sixth …' },
  'Lk 1:57': { en: 'the time that …' },
  'Lk 1:67': {
    en: '[Zechariah, the father of John,] was filled with …',
    es: '[Zacarías, el padre de Juan,] fue lleno del …',
  },
  'Lk 2:1': { en: 'in those days …' },
  'Lk 2:16': {
    en: '[The shepherds] came with haste …',
    es: '[Los pastores llegaron] a toda prisa …',
  },
  'Lk 2:22': {
    en: '… Moses were fulfilled, [Mary and Joseph brought Jesus] up to Jerusalem …',
    es: '… ley de Moisés, [María y José llevaron a Jesús] a Jerusalén para …',
  },
  'Lk 2:33': {
    en: 'Joseph and [the mother of Jesus] were marveling at …',
    es: 'José y [la madre de Jesús] se maravillaban de …',
  },
  'Lk 2:41': {
    en: '[The parents of Jesus] went every year …',
    es: '[Los padres de Jesús] iban todos los …',
  },
  'Lk 3:1': { en: 'in the fifteenth …' },
  'Lk 3:10': {
    en: 'The multitudes asked [John the Baptist, “]What then must …',
    es: 'Las multitudes le preguntaron [a Juan el Bautista: “]¿Qué debemos hacer …',
  },
  'Lk 4:16': { en: '[Jesus] came to Nazareth …', es: '[Jesús llegó] a Nazaret, donde …' },
  'Lk 4:21': {
    en: '[Jesus began to speak in the synagogue, “]Today, this Scripture …',
    es: '[Jesús comenzó a decir en la sinagoga: “]Hoy se ha …',
  },
  'Lk 4:24': {
    en: '[Jesus said to the people in the synagogue of Nazareth, “]Most certainly I …',
    es: '[Jesús dijo a la gente en la sinagoga de Nazaret: “]De cierto les …',
  },
  'Lk 4:31': {
    en: '[Jesus] came down … was teaching [the people] on the Sabbath day,',
    es: '[Jesús bajó] a Cafarnaúm … de Galilea. [Enseñaba a la gente] en sábado,',
  },
  'Lk 4:38': { en: '[Jesus] rose up from …', es: '[Jesús se] levantó de la …' },
  'Lk 5:1': {
    en: 'while the … pressed on [Jesus] and heard the …',
    es: 'Mientras la multitud [se agolpaba en torno a Jesús] y escuchaba la …',
  },
  'Lk 5:12': { en: 'While [Jesus] was in one …', es: 'Mientras [Jesús] estaba en una …' },
  'Lk 5:17': {
    en: '[One day Jesus] was teaching; and …',
    es: '[Un día Jesús] estaba enseñando, y …',
  },
  'Lk 5:27': { en: '[Jesus] went out and …', es: '[Jesús] salió y vio …' },
  'Lk 5:33': {
    en: '[The Pharisees and the scribes said to Jesus, “]Why do John’s …',
    es: '[Los fariseos y los escribas le dijeron a Jesús: “]¿Por qué los …',
  },
  'Lk 6:1': {
    en: 'on the … the first, [Jesus] was going through …',
    es: 'un sábado [Jesús] iba por los …',
  },
  'Lk 6:6': {
    en: '[On a Sabbath, Jesus] entered into the …',
    es: '[Un sábado, Jesús] entró en la …',
  },
  'Lk 6:12': {
    en: 'In these days, [Jesus] went out to …',
    es: 'En esos días, [Jesús] salió al monte …',
  },
  'Lk 6:17': {
    en: '[Jesus] came down with [the twelve] and stood on …',
    es: '[Jesús bajó con los doce] y se puso …',
  },
  'Lk 6:20': { en: '[Jesus] lifted up his …', es: '[Jesús levantó] los ojos hacia …' },
  'Lk 6:27': jesusToDisciples('I tell you …', 'a ustedes que …'),
  'Lk 6:36': jesusToDisciples('be merciful, even …', 'Sean [misericordiosos,] así como su …'),
  'Lk 6:39': {
    en: '[Jesus] spoke a parable to [his disciples. “]Can the blind …',
    es: '[Jesús dijo a sus discípulos] una parábola …',
  },
  'Lk 6:43': jesusToDisciples('there is no …', 'no hay árbol …'),
  'Lk 7:1': {
    en: 'After [Jesus] had finished speaking …',
    es: 'Cuando [Jesús] terminó de hablar …',
  },
  'Lk 7:11': { en: '[Jesus] went to a …', es: '[Jesús] fue a una …' },
  'Lk 7:24': {
    en: '… messengers had departed, [Jesus] began to tell …',
    es: '… Juan se marcharon, [Jesús] comenzó a decir …',
  },
  'Lk 7:31': jesusToCrowds('To what + should I compare …', '¿A qué + compararé a los …'),
  'Lk 7:36': {
    en: '… the Pharisees invited [Jesus] to eat with …',
    es: '… fariseos le rogó [a Jesús] que comiera con …',
  },
  'Lk 8:1': { en: '[Jesus] went about through …', es: 'Jesús iba por …' },
  'Lk 8:4': {
    en: '… were coming to [Jesus,] he spoke by …',
    es: '… ciudad venían a [Jesús,] les dijo por parábola:',
  },
  'Lk 8:16': jesusToDisciples('No one, when …', 'Nadie que enciende …'),
  'Lk 8:19': {
    en: '[The mother and brothers of Jesus] came to him …',
    es: '[La madre y los hermanos de Jesús] vinieron a él …',
  },
  'Lk 9:1': { en: '[Jesus] called the twelve …', es: '[Jesús convocó] a los doce …' },
  'Lk 9:7': {
    en: 'Herod the … done by [Jesus;] and he was …',
    es: '… todo lo que [Jesús] había hecho, y …',
  },
  'Lk 9:11b': {
    en: '[Jesus spoke to the crowds] of God’s Kingdom …',
    es: '[Jesús habló a la multitud] del Reino de …',
  },
  'Lk 9:18': { en: 'As [Jesus] was praying alone …', es: 'Mientras [Jesús] oraba a solas …' },
  'Lk 9:22': jesusToDisciples('The Son of …', 'Es necesario que …'),
  'Lk 9:23': { en: '[Jesus] said to all …', es: '[Jesús dijo] a todos …' },
  'Lk 9:28b': { en: '[Jesus] took with him …', es: '[Jesús] tomó consigo a …' },
  'Lk 9:46': {
    en: 'An argument arose among [the disciples] about which of …',
    es: '… una discusión entre [los discípulos] acerca de cuál …',
  },
  'Lk 9:51': {
    en: 'when the … near that [Jesus] should be taken …',
    es: 'cuando se … en que [Jesús] había de ser …',
  },
  'Lk 9:57': {
    en: 'As [Jesus and his disciples] went on the …',
    es: 'Mientras [Jesús y sus discípulos] iban por el …',
  },
  'Lk 10:1': {
    en: 'the Lord [appointed seventy other disciples,] and sent them …',
    es: 'el Señor designó [a otros setenta discípulos,] y los envió …',
  },
  'Lk 10:13': jesusSaid('Woe to you …', '¡Ay de ti …'),
  'Lk 10:17': {
    en: 'The seventy [disciples returned with joy, saying to Jesus, “]Lord, even the …',
    es: 'Los setenta [discípulos volvieron con alegría, diciendo a Jesús: “]¡Señor, hasta los …',
  },
  'Lk 10:21': { en: 'Jesus rejoiced in …', es: 'Jesús se regocijó …' },
  'Lk 10:25': {
    en: 'a certain … and tested [Jesus,] saying …',
    es: 'un intérprete … levantó y [puso a prueba a Jesús,] diciendo …',
  },
  'Lk 10:38': { en: '[Jesus] entered into a …', es: 'yendo de camino, [Jesús] entró en una …' },
  'Lk 11:1': { en: 'When [Jesus] finished praying in …', es: 'estaba Jesús orando …' },
  'Lk 11:5': {
    en: '[Jesus] said to [his disciples, “]Which of you …',
    es: '[Jesús dijo a sus discípulos: “]¿Quién de ustedes …',
  },
  'Lk 11:14': { en: '[Jesus] was casting out …', es: '[Jesús estaba] echando fuera un …' },
  'Lk 11:15': {
    en: '[When Jesus had cast out a demon, some of the people] said …',
    es: '[Cuando Jesús expulsó a un demonio, algunos] decían …',
  },
  'Lk 11:27': {
    en: 'as [Jesus was speaking,] a certain woman …',
    es: 'Mientras [Jesús hablaba,] una mujer de …',
  },
  'Lk 11:29': {
    en: '… gathering together to [Jesus,] he began to …',
    es: 'apiñándose las multitudes, [Jesús] comenzó a decir …',
  },
  'Lk 11:37': { en: 'as [Jesus] spoke, a certain …', es: 'Luego que [Jesús] hubo hablado, le …' },
  'Lk 11:42': jesusSaid('woe to you …', '¡ay de ustedes …'),
  'Lk 11:47': {
    en: '[Jesus said to the teachers of the law: “]Woe to you …',
    es: '[Jesús dijo a los maestros de la ley: “]¡Ay de ustedes …',
  },
  'Lk 12:1': {
    en: 'when a … each other, [Jesus] began to tell …',
    es: 'juntándose por … se atropellaban, [Jesús] comenzó a decir …',
  },
  'Lk 12:8': jesusToDisciples('I tell you …', 'Les digo que …'),
  'Lk 12:13': {
    en: '… multitude said to [Jesus, “]Teacher, tell my …',
    es: 'Le dijo [a Jesús] uno de la …',
  },
  'Lk 12:32': jesusToDisciples('Don’t be afraid …', 'No teman, manada …'),
  'Lk 12:35': jesusToDisciples('Let your waist …', 'Tengan ceñidos sus …'),
  'Lk 12:39': jesusToDisciples('know this, that …', 'sepan esto, que …'),
  'Lk 12:49': jesusToDisciples('I came to …', 'Fuego vine a …'),
  'Lk 12:54': {
    en: '[Jesus] said to the multitudes[, “]When you see …',
    es: '[Jesús decía] a la multitud …',
  },
  'Lk 13:1': {
    en: 'there were some present [who told Jesus] about the Galileans …',
    es: 'estaban presentes … le hablaron [a Jesús] de los galileos …',
  },
  'Lk 13:10': { en: '[Jesus] was teaching in …', es: '[Jesús estaba] enseñando en una …' },
  'Lk 13:18': { en: '[Jesus] said …', es: '[Jesús dijo: “]¿A qué es …' },
  'Lk 13:22': { en: '[Jesus] went on his …', es: '[Jesús siguió] su camino por …' },
  'Lk 13:31': {
    en: 'some Pharisees … saying to [Jesus, “]Get out of …',
    es: 'llegaron unos … le dijeron [a Jesús: “]Sal de aquí …',
  },
  'Lk 14:1': { en: 'When [Jesus] went into the …', es: '… sábado, al entrar [Jesús] en casa de …' },
  'Lk 14:12': {
    en: '[Jesus said to the Pharisee] who had invited …',
    es: '[Jesús dijo al fariseo] que le había …',
  },
  'Lk 14:15': {
    en: 'one of … table with [Jesus] said to him …',
    es: 'uno de … sentados con [Jesús a la mesa] le dijo …',
  },
  'Lk 14:25': {
    en: 'great multitudes … going with [Jesus.] He turned and …',
    es: 'Grandes multitudes iban con [Jesús;] y volviéndose, les dijo:',
  },
  'Lk 15:1': { en: 'all the … close to [Jesus] to hear him.' },
  'Lk 15:3': {
    en: '[Jesus told the Pharisees and the scribes] this parable:',
    es: '[Jesús refirió a los fariseos y a los escribas] esta parábola, diciendo:',
  },
  'Lk 16:1': { en: '[Jesus] said to his …', es: '[Jesús dijo] a sus discípulos …' },
  'Lk 16:9': jesusToDisciples('I tell you …', 'yo les digo …'),
  'Lk 16:10': jesusToDisciples('He who is …', 'El que es …'),
  'Lk 16:19': {
    en: '[Jesus said to the Pharisees: “]there was a …',
    es: '[Jesús dijo a los fariseos: “]Había un hombre …',
  },
  'Lk 17:1': { en: '[Jesus] said to the …', es: '[Jesús dijo] a los discípulos …' },
  'Lk 17:7': jesusToApostles('who is there …', '¿quién de ustedes …'),
  'Lk 17:11': { en: 'As [Jesus] was on his …', es: 'Cuando [Jesús] se dirigía a …' },
  'Lk 17:20': {
    en: '… Kingdom would come, [Jesus] answered them …',
    es: '… fariseos le preguntaron [a Jesús] cuándo vendría el …',
  },
  'Lk 17:26': jesusToDisciples('As it was …', 'Como fue en …'),
  'Lk 18:1': {
    en: '[Jesus] spoke a parable to [his disciples] that they must …',
    es: '[Jesús refirió a sus discípulos] una parábola sobre …',
  },
  'Lk 18:9': {
    en: '[Jesus] spoke this parable …',
    es: '… a los otros, [Jesús les dijo] esta parábola:',
  },
  'Lk 18:35': { en: 'As [Jesus] came near Jericho …', es: 'acercándose [Jesús] a Jericó, un …' },
  'Lk 19:1': { en: '[Jesus] entered and was …' },
  'Lk 19:11': {
    en: 'As [the people listened, Jesus] went on and …',
    es: '[Mientras todos lo escuchaban,] prosiguió Jesús y …',
  },
  'Lk 19:28': { en: '[Jesus] went on ahead …', es: '[Jesús] siguió adelante, subiendo …' },
  'Lk 19:41': {
    en: 'When [Jesus came near Jerusalem,] he saw the …',
    es: 'cuando [Jesús llegó cerca de Jerusalén,] al verla, lloró …',
  },
  'Lk 19:45': {
    en: '[Jesus] entered into the …',
    es: 'entrando en el templo, [Jesús] comenzó a echar …',
  },
  'Lk 20:27': {
    en: '… Sadducees came to [Jesus,] those who deny …',
    es: 'Se [acercaron a Jesús] algunos de los …',
  },
  'Lk 21:1': { en: '[Jesus] looked up and …', es: '[Jesús levantó] la vista y …' },
  'Lk 21:5': { en: '… stones and gifts, [Jesus] said,', es: '… piedras y ofrendas, [Jesús] dijo:' },
  'Lk 21:12': jesusToDisciples('they will lay …', 'les echarán mano …'),
  'Lk 21:20': jesusToDisciples('when you see …', 'cuando vean a …'),
  'Lk 21:25': jesusToDisciples('There will be …', 'Habrá señales en …'),
  'Lk 21:29': {
    en: '[Jesus told his disciples] a parable …',
    es: '[Jesús contó a sus discípulos] una parábola …',
  },
  'Lk 21:34': jesusToDisciples('be careful, or …', 'tengan cuidado de …'),
  'Lk 22:14': {
    en: '… hour had come, [Jesus] sat down with …',
    es: 'Cuando era la hora, [Jesús] se sentó a …',
  },
  'Lk 22:24': {
    en: 'A dispute [arose among the apostles,] which of them …',
    es: 'Hubo [entre los apóstoles] una disputa sobre …',
  },
  'Lk 23:1': {
    en: 'The whole [council of the elders] rose up and brought [Jesus] before Pilate.',
    es: 'Levantándose [todos los miembros del concilio,] llevaron a Jesús …',
  },
  'Lk 23:35': {
    en: '… also scoffed at [Jesus,] saying …',
    es: 'el pueblo … burlaban de [Jesús,] diciendo …',
  },
  'Lk 24:1': {
    en: 'on the … early dawn, [the women from Galilee] and some others …',
    es: '… muy de mañana, [las mujeres de Galilea] vinieron al sepulcro …',
  },
  'Lk 24:13': {
    en: '[On the first day of the week, two of the disciples were going] to a village …',
    es: '[El primer día de la semana, dos de los discípulos iban] a una aldea …',
  },
  'Lk 24:35': {
    en: '[The two disciples] related the … and how [Jesus] was recognized by …',
    es: '[Los dos discípulos] contaban las … y cómo [habían reconocido a Jesús] al partir el pan.',
  },
  'Lk 24:46': {
    en: '[Jesus] said to [his disciples, “]Thus it is …',
    es: '[Jesús dijo a sus discípulos: “]Así está escrito …',
  },
};
