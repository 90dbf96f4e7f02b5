import type { Cuts } from './cut';

/** By reading, the cuts that it alone needs, mostly to read on where its citation skips verses. */
export const joins: Record<string, Cuts> = {
  'Gn 2:4b-9, 15-17': { 'Gn 2:5': { en: '[no] plant of the …' } },
  'Gn 22:1-2, 9a, 10-13, 15-18': { 'Gn 22:10': { es: 'Entonces [Abraham] extendió la mano …' } },
  'Gn 23:1-4, 19; 24:1-8, 62-67': {
    'Gn 24:62': {
      en: '[Some time later,] Isaac came from …',
      es: '[Tiempo después,] Isaac había regresado …',
    },
  },
  'Gn 27:1-5, 15-29': { 'Gn 27:5': { es: '… su hijo Esaú. + Esaú se fue …' } },
  'Ex 3:1-6, 9-12': {
    'Ex 3:9': {
      en: '[The LORD said: “]Now, behold, the …',
      es: '[El Señor le dijo: “]El clamor de …',
    },
  },
  'Ex 33:7-11; 34:5b-9, 28': { 'Ex 34:28': { en: '[Moses] was there with …' } },
  'Lv 13:1-2, 44-46': {
    'Lv 13:44': {
      en: '[If he is a leprous man, he] is unclean. The …',
      es: '[Si el hombre está leproso, es] impuro, y el …',
    },
  },
  'Lv 23:1, 4-11, 15-16, 27, 34b-37': { 'Lv 23:27': { en: '[“]on the tenth …' } },
  'Nm 13:1-2, 25-14:1, 26a-29a, 34-35': {
    'Nm 13:25': {
      en: '[The men] returned from spying …',
      es: '[Los hombres volvieron] de espiar la …',
    },
  },
  'Jos 24:1-2a, 15-17, 18b': { 'Jos 24:15': { en: '[“]If it seems …', es: '[“]si les parece …' } },
  '1 Sm 16:1b, 6-7, 10-13a': {
    '1 Sm 16:6': {
      en: 'When [Jesse and his sons had come, Samuel] looked at Eliab …',
      es: 'Cuando [llegaron Isaí y sus hijos,] Samuel vio a …',
    },
  },
  '1 Sm 17:32-33, 37, 40-51': { '1 Sm 17:40': { en: '[David] took his staff …' } },
  '2 Sm 1:1-4, 11-12, 19, 23-27': {
    '2 Sm 1:19': {
      en: '[David sang this lament: “]Your glory, Israel …',
      es: '[David entonó este lamento: “]¡Tu gloria, oh …',
    },
  },
  '2 Sm 7:1-5, 8b-12, 14a, 16': { '2 Sm 7:5': { en: '… me to dwell in?', es: '… viva en ella?' } },
  '2 Sm 7:4-5a, 12-14a, 16': {
    '2 Sm 7:12': { en: '[“]When your days …', es: '[“]Cuando se acaben …' },
  },
  '2 Sm 12:1-7a, 10-17': { '2 Sm 12:10': { en: '[‘]the sword will …', es: '[“]la violencia y …' } },
  '2 Sm 18:9-10, 14b, 24-25a, 30-19:3': {
    '2 Sm 18:30': {
      en: 'The king said [to the runner, “]Come and stand …',
      es: 'El rey le ordenó [al mensajero:] Quédate a un …',
    },
  },
  '1 Kgs 3:5, 7-12': {
    '1 Kgs 3:7': {
      en: '[Solomon answered: “]Now, LORD my …',
      es: '[Salomón respondió: “]Ahora, Señor Dios …',
    },
  },
  '1 Kgs 19:9a, 11-16': { '1 Kgs 19:11': { en: '[The LORD] said …' } },
  '1 Kgs 19:9a, 11-13a': { '1 Kgs 19:11': { en: '[The LORD] said …' } },
  '1 Kgs 19:16b, 19-21': { '1 Kgs 19:19': { en: 'So [Elijah] departed from there …' } },
  '2 Kgs 4:8-11, 14-16a': { '2 Kgs 4:14': { en: '[Elisha said to his servant, “]What then is …' } },
  '2 Chr 36:14-16, 19-23': {
    '2 Chr 36:19': {
      en: '[The Chaldeans] burned God’s house …',
      es: '[El ejército de los caldeos] le prendió fuego …',
    },
    '2 Chr 36:20': {
      en: '[Their king] carried those who …',
      es: '… de la espada, [el rey de los caldeos] se los llevó …',
    },
  },
  'Neh 8:1-4a, 5-6, 7b-12': {
    'Neh 8:8': {
      en: '[Ezra and the Levites] read in the …',
      es: '[Esdras y los levitas leían] el libro de …',
    },
  },
  'Neh 8:2-4a, 5-6, 8-10': {
    'Neh 8:8': {
      en: '[Ezra and the Levites] read in the …',
      es: '[Esdras y los levitas leían] el libro de …',
    },
  },
  'Tb 6:10-11; 7:1bcde, 9-17; 8:4-9a': {
    'Tb 7:9': {
      en: '[Raguel and his family] received them gladly …',
      es: '[Ragüel y su familia los] recibieron con mucho …',
    },
  },
  '2 Mc 7:1-2, 9-14': {
    '2 Mc 7:9': {
      en: 'When [the second brother] was at the …',
      es: 'Cuando [el segundo hermano] ya estaba dando …',
    },
  },
  'Jb 38:1, 8-11': { 'Jb 38:8': { en: '[“]who shut up …' } },
  'Wis 2:1a, 12-22': { 'Wis 2:12': { en: '[“]let’s lie in …', es: '[“]Vamos a tenderle …' } },
  'Wis 1:13-15; 2:23-24': { 'Wis 2:23': { en: 'God created man …', es: 'Dios hizo al …' } },
  'Sir 24:1-2, 8-12': {
    'Sir 24:8': { en: '[She says: “]the Creator of …', es: '[Ella dice: “]el Creador de …' },
  },
  'Is 7:10-14; 8:10c': {
    'Is 7:14': { en: '… his name Immanuel[,]', es: '… por nombre Emanuel[,]' },
  },
  'Is 7:10-14; 8:10': {
    'Is 7:14': { en: '… his name Immanuel[,]', es: '… por nombre Emanuel[,]' },
    'Is 8:10': { en: 'for God is …', es: 'porque Dios está …' },
  },
  'Is 38:1-6, 21-22, 7-8': {
    'Is 38:7': {
      en: '[Isaiah answered: “]This shall be …',
      es: '[Isaías respondió: “]Esta es la …',
    },
  },
  'Is 43:18-19, 21-22, 24b-25': { 'Is 43:21': { en: '[This is] the people which …' } },
  'Is 45:1, 4-6': { 'Is 45:4': { en: '[“]For Jacob my …', es: '[“]Por amor a …' } },
  'Is 56:1-3a, 6-8': {
    'Is 56:6': {
      en: '[The LORD says: “]the foreigners who …',
      es: '[Así dice el Señor: “]a los extranjeros …',
    },
  },
  'Is 61:1-3a, 6a, 8b-9': {
    'Is 61:8b': {
      en: '[The LORD says: “]I will give them …',
      es: '[Así dice el Señor: “Con] fidelidad les daré …',
    },
  },
  'Ez 16:1-15, 60, 63': { 'Ez 16:60': { en: '… everlasting covenant with you[,]' } },
  'Dn 3:25, 34-43': { 'Dn 3:34': { en: '[“]Don’t utterly deliver …', es: '[“]Por favor, no …' } },
  'Dn 5:1-6, 13-14, 16-17, 23-28': {
    'Dn 5:23': { en: '[You] have lifted up …', es: '[Usted] se alzó contra …' },
  },
  'Hos 10:1-3, 7-8, 12': {
    'Hos 10:12': { en: 'Sow to yourselves …', es: 'Siembren para ustedes …' },
  },
  'Zep 3:14-18a': { 'Zep 3:17': { en: '… you with singing[,]', es: '… ti con cánticos[,]' } },
  'Mt 9:35-10:1, 5a, 6-8': { 'Mt 10:6': { en: '[“]go to the …', es: '[“Vayan] a las ovejas …' } },
  'Mt 15:1-2, 10-14': { 'Mt 15:10': { en: '[Jesus] summoned the multitude …' } },
  'Mt 17:9a, 10-13': {
    'Mt 17:10': {
      en: '[the disciples asked Jesus,] saying, [“]why do the …',
      es: '[los discípulos le preguntaron a Jesús: “]¿por qué dicen …',
    },
  },
  'Mk 5:21-24, 35-43': {
    'Mk 5:35': {
      en: 'While [they were on the way,] people came from …',
      es: 'Mientras [iban de camino,] vino gente de …',
    },
  },
  'Lk 15:1-3, 11-32': { 'Lk 15:11': { en: '[“]A certain man …', es: '[“]Un hombre tenía …' } },
  'Lk 23:44-46, 50, 52-53; 24:1-6a': {
    'Lk 24:1': {
      en: '… at early dawn, [the women] and some others …',
      es: '… muy de mañana, [las mujeres] vinieron al sepulcro …',
    },
  },
  'Jn 4:5-15, 19b-26, 39a, 40-42': {
    'Jn 4:15': { en: '… here to draw.', es: '… aquí a sacarla[.]' },
  },
  'Jn 9:1, 6-9, 13-17, 34-38': { 'Jn 9:6': { en: 'he spat on …', es: 'escupió en el …' } },
  'Jn 14:15-16, 23b-26': { 'Jn 14:16': { en: '… with you forever', es: '… ustedes para siempre' } },
  'Jn 20:1a, 2-8': { 'Jn 20:2': { en: 'ran and came …', es: 'corrió y vino …' } },
  'Acts 6:8-10; 7:54-59': {
    'Acts 7:54': {
      en: '[When they heard him,] they were cut …',
      es: 'Al [oírlo,] se enfurecieron muchísimo …',
    },
  },
  'Acts 10:34a, 37-43': {
    'Acts 10:37': { en: '[“]you yourselves know …', es: '[“]Ustedes saben muy …' },
  },
  'Acts 13:16-17, 22-25': {
    'Acts 13:22': {
      en: 'When he had removed [Saul,] he raised up …',
      es: 'Tras [destituir a Saúl,] Dios levantó a …',
    },
  },
  'Acts 20:17-18a, 28-32, 36': {
    'Acts 20:28': { en: '[“]Take heed + to yourselves and …', es: '[“]Cuiden de sí …' },
  },
  '1 Cor 15:20-27': { '1 Cor 15:27': { en: '… under his feet.', es: '… bajo sus pies' } },
  '2 Thes 2:1-3a, 14-17': {
    '2 Thes 2:14': { en: '[God] called you through …', es: '[Dios] los llamó mediante …' },
  },
  'Heb 4:14-16; 5:7-9': {
    'Heb 5:7': { en: '[Christ,] in the days …', es: '[Cristo,] en los días …' },
  },
  'Heb 7:23-28': {
    'Heb 7:24': {
      en: 'But [Jesus,] because he lives …',
      es: 'pero [Jesús,] por cuanto permanece …',
    },
  },
  'Heb 10:11-14, 18': {
    'Heb 10:12': { en: 'but [Christ,] when he had …' },
    'Heb 10:18': {
      en: 'Now where [sins are forgiven,] there is no …',
      es: 'Pues donde hay perdón de [los pecados,] no hay más …',
    },
  },
  'Rv 1:1-4; 2:1-5': {
    'Rv 2:1': {
      en: '[The Lord said to me: “]To the angel …',
      es: '[El Señor me dijo: “]Al ángel de …',
    },
  },
  'Rv 3:14b, 20-22': { 'Rv 3:20': { en: '[“]Behold, I stand …', es: '[“]He aquí que …' } },
  'Rv 18:1-2, 21-23; 19:1-3, 9a': {
    'Rv 19:9a': { en: '[The angel] said to … the Lamb.', es: '[El ángel me] dijo … del Cordero' },
  },
  'Rv 19:1, 5-9a': {
    'Rv 19:9a': { en: '[The angel] said to … the Lamb.', es: '[El ángel me] dijo … del Cordero' },
  },
};
