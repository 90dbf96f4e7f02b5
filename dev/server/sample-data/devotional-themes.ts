import type { CalendarDay, Language, Season } from '@parish/liturgy/vocabulary';

export type Theme = Record<Language, { theme: string; reflection: string }>;

/** The first whose pattern matches the celebration's id is taken. */
const ofFeasts: (Theme & { ids: RegExp })[] = [
  {
    ids: /epiphany/,
    en: {
      theme: 'Light for the Nations',
      reflection:
        'The magi had one star and a long road. The scribes had the whole of scripture and lived five miles away. It was the magi who saw the child.\n\nYou have light enough to set out. Follow it today, and be ready to go home by another way.',
    },
    es: {
      theme: 'Luz de las naciones',
      reflection:
        'Los magos tenían una estrella y un largo camino. Los escribas tenían toda la Escritura y vivían muy cerca. Fueron los magos quienes vieron al niño.\n\nUsted tiene luz suficiente para partir. Sígala hoy, y esté dispuesto a volver por otro camino.',
    },
  },
  {
    ids: /baptism_of_the_lord/,
    en: {
      theme: 'Beloved',
      reflection:
        'Jesus had not yet preached or healed anyone when the Father called him beloved. The love came first, and the work came out of it.\n\nThe same was said over you at the font. Bless yourself slowly today, and begin from there.',
    },
    es: {
      theme: 'Hijo amado',
      reflection:
        'Jesús aún no había predicado ni sanado a nadie cuando el Padre lo llamó amado. Primero fue el amor, y de él nació la obra.\n\nLo mismo se dijo de usted en el bautismo. Santígüese hoy despacio, y empiece desde ahí.',
    },
  },
  {
    ids: /pentecost/,
    en: {
      theme: 'Come, Holy Spirit',
      reflection:
        'The doors were locked, and the Spirit came in all the same. By nine that morning, frightened people were speaking in the street.\n\nName the door that you keep shut, and ask him to come.',
    },
    es: {
      theme: 'Ven, Espíritu Santo',
      reflection:
        'Las puertas estaban cerradas, y el Espíritu entró de todos modos. A las nueve de la mañana, los que temían ya hablaban en la calle.\n\nNombre la puerta que mantiene cerrada, y pídale que venga.',
    },
  },
  {
    ids: /faithful_departed/,
    en: {
      theme: 'In the Hand of God',
      reflection:
        'There is still something that we can do for our dead. Love does not end at the grave, and neither does prayer.\n\nSay their names before God today, and add one whom nobody else remembers.',
    },
    es: {
      theme: 'En las manos de Dios',
      reflection:
        'Todavía podemos hacer algo por nuestros difuntos. El amor no termina en la tumba, ni tampoco la oración.\n\nDiga hoy sus nombres ante Dios, y añada a alguien a quien nadie recuerda.',
    },
  },
  {
    ids: /^mary_mother|virgin_mary|our_lady|heart_of_mary|visitation|annunciation/,
    en: {
      theme: 'With Mary',
      reflection:
        'Every feast of Mary is about what God can do with a yes. She did not see where hers would lead, and she gave it again each day.\n\nAsk her help with the one that is asked of you now.',
    },
    es: {
      theme: 'Con María',
      reflection:
        'Toda fiesta de María habla de lo que Dios puede hacer con un sí. Ella no sabía adónde la llevaría el suyo, y lo renovó cada día.\n\nPídale ayuda con el que hoy se le pide a usted.',
    },
  },
  {
    ids: /^(presentation|ascension|transfiguration)_of_the_lord|^most_|^our_lord|holy_(cross|family)|lateran/,
    en: {
      theme: 'Come, Let Us Adore',
      reflection:
        'A feast of the Lord sets no task. It asks us to stop and look at who he is.\n\nRead the day’s Gospel slowly. Ask for nothing at first, and only thank him.',
    },
    es: {
      theme: 'Vengan, adoremos',
      reflection:
        'Una fiesta del Señor no impone tareas. Nos pide detenernos a mirar quién es él.\n\nLea despacio el Evangelio del día. Al principio no pida nada: solo dele gracias.',
    },
  },
];

const ofSaints: Theme = {
  en: {
    theme: 'Friends of God',
    reflection:
      'Those whom the Church honors today served God where they were put, one day at a time. They are not only examples. They are alive in him, and they pray for us.\n\nAsk for their company in the plainest duty of your day.',
  },
  es: {
    theme: 'Amigos de Dios',
    reflection:
      'Aquellos a quienes hoy honra la Iglesia sirvieron a Dios donde estaban, día tras día. No son solo ejemplos. Viven en él y ruegan por nosotros.\n\nPida su compañía en el deber más sencillo de su día.',
  },
};

const ofSeasons: Partial<Record<Season, Theme>> = {
  advent: {
    en: {
      theme: 'Keep Watch',
      reflection:
        'Someone who expects a guest clears a chair and listens for the door. Advent asks no more than that.\n\nClear ten minutes today, and wait for him in them.',
    },
    es: {
      theme: 'Estén en vela',
      reflection:
        'Quien espera una visita despeja una silla y está atento a la puerta. El Adviento no pide más.\n\nDespeje hoy diez minutos, y espérelo en ellos.',
    },
  },
  christmas: {
    en: {
      theme: 'God with Us',
      reflection:
        'He came so small that nobody could be afraid of him, and he took the room that there was.\n\nDo not wait until yours is in order. Let him in as it is.',
    },
    es: {
      theme: 'Dios con nosotros',
      reflection:
        'Vino tan pequeño que nadie pudiera temerle, y aceptó el lugar que había.\n\nNo espere a tener el suyo en orden. Déjelo entrar tal como está.',
    },
  },
  lent: {
    en: {
      theme: 'Return to Me',
      reflection:
        'The father saw his son while he was still far off, because he had never stopped watching the road.\n\nIf your Lent has slipped, begin again today. Turning back is the whole of it.',
    },
    es: {
      theme: 'Vuelvan a mí',
      reflection:
        'El padre vio a su hijo cuando aún estaba lejos, porque nunca dejó de mirar el camino.\n\nSi ha descuidado su Cuaresma, empiece hoy de nuevo. Todo consiste en volver.',
    },
  },
  triduum: {
    en: {
      theme: 'He Loved Them to the End',
      reflection:
        'In three days he gives away all that he has: his body, his mother and his last breath. He asks only that we stay.\n\nKeep some silence today, and keep him company.',
    },
    es: {
      theme: 'Los amó hasta el extremo',
      reflection:
        'En tres días entrega cuanto tiene: su cuerpo, su madre y su último aliento. Solo pide que nos quedemos.\n\nGuarde hoy un poco de silencio, y hágale compañía.',
    },
  },
  easter: {
    en: {
      theme: 'He Is Risen',
      reflection:
        'His friends took him for a gardener, a traveler and a man on the shore. The risen Lord is easy to miss, because he comes in the middle of an ordinary day.\n\nLook for him in this one.',
    },
    es: {
      theme: 'Ha resucitado',
      reflection:
        'Sus amigos lo tomaron por un jardinero, un caminante y un hombre en la orilla. Es fácil no ver al Resucitado, porque llega en medio de un día cualquiera.\n\nBúsquelo en este.',
    },
  },
};

/** The theme of the day's feast, or else of its season. A plain day of Ordinary Time has none. */
export function themeOf({ celebrations: [{ id, rank }], season }: CalendarDay): Theme | undefined {
  const ofFeast = ofFeasts.find(({ ids }) => ids.test(id));
  if (ofFeast) return ofFeast;

  return ['solemnity', 'feast', 'memorial'].includes(rank) ? ofSaints : ofSeasons[season];
}
