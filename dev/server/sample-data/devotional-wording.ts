import type { DevotionalEdit } from '@parish/contract';

/** Sunday to Saturday in Ordinary Time. Some have no Spanish, as happens to a publisher. */
export const weekOfDevotionals: Pick<DevotionalEdit, 'en' | 'es'>[] = [
  {
    en: {
      theme: 'Stay with Us',
      scripture: 'Stay with us, for it is almost evening, and the day is almost over.',
      citation: 'Lk 24:29',
      reflection:
        'The two disciples were walking the wrong way, and Jesus walked it with them. He let them talk. He would have gone on down the road, had they not asked him in.\n\nBring him the week as it really was. Then ask him to stay, and watch for him in the breaking of the bread.',
    },
    es: {
      theme: 'Quédate con nosotros',
      scripture: 'Quédate con nosotros, porque se hace tarde y el día ya ha declinado.',
      citation: 'Lk 24:29',
      reflection:
        'Los dos discípulos iban en la dirección equivocada, y Jesús caminó con ellos. Los dejó hablar. Habría seguido de largo si no lo hubieran invitado.\n\nLlévele la semana tal como fue. Luego pídale que se quede, y búsquelo al partir el pan.',
    },
  },
  {
    en: {
      theme: 'Light for One Step',
      scripture: 'Your word is a lamp to my feet, and a light for my path.',
      citation: 'Ps 119:105',
      reflection:
        'The psalmist’s lamp was a dish of oil that fitted in the hand. It showed a yard of road. Anyone who wanted to see the next yard had to walk.\n\nWe ask God for the map, and he gives us the next step. You probably know what today’s is. Take it.',
    },
    es: {
      theme: 'Luz para un paso',
      scripture: 'Lámpara es a mis pies tu palabra, y luz para mi camino.',
      citation: 'Ps 119:105',
      reflection:
        'La lámpara del salmista cabía en la mano y alumbraba un metro de camino. Para ver el siguiente, había que andar.\n\nPedimos a Dios el mapa, y él nos da el próximo paso. Seguramente ya sabe cuál es el de hoy. Delo.',
    },
  },
  {
    en: {
      theme: 'Five Loaves',
      scripture:
        'There is a boy here who has five barley loaves and two fish, but what are these among so many?',
      citation: 'Jn 6:9',
      reflection:
        'Andrew’s arithmetic was right: it was not enough. Jesus did not dispute the sum. He took the bread and gave thanks for it while it was still too little.\n\nYour patience, your time and your faith may be too little for today. Hand them over anyway.',
    },
    es: null,
  },
  {
    en: {
      theme: 'The Quiet Obedience of Joseph',
      scripture: 'Joseph arose from his sleep, and did as the angel of the Lord commanded him.',
      citation: 'Mt 1:24',
      reflection:
        'The Gospels do not keep one word that Joseph said. They keep what he did: he got up, he took the child and his mother, he went.\n\nMuch love is like that, and goes unrecorded. Do one needed thing today without mentioning it, and thank someone who has long done the same for you.',
    },
    es: null,
  },
  {
    en: {
      theme: 'Remain in Me',
      scripture:
        'I am the vine. You are the branches. He who remains in me and I in him bears much fruit.',
      citation: 'Jn 15:5',
      reflection:
        'A vine in winter looks like firewood. The vinedresser is not worried. He asks only whether the branch is still joined to the stock.\n\nThere are weeks when prayer feels like that. Christ does not ask you to feel fruitful. He asks you to remain. Keep your few minutes with him today, however dry, and leave the harvest to him.',
    },
    es: {
      theme: 'Permanezcan en mí',
      scripture:
        'Yo soy la vid, ustedes los sarmientos. El que permanece en mí, y yo en él, da mucho fruto.',
      citation: 'Jn 15:5',
      reflection:
        'En invierno, la vid parece leña. El viñador no se inquieta. Solo mira si el sarmiento sigue unido a la cepa.\n\nHay semanas en que la oración es así. Cristo no le pide sentirse fecundo, sino permanecer. Guarde hoy sus minutos con él, por secos que sean, y déjele a él la cosecha.',
    },
  },
  {
    en: {
      theme: 'Remember Me',
      scripture: 'Lord, remember me when you come into your Kingdom.',
      citation: 'Lk 23:42',
      reflection:
        'The thief had no time left to put anything right. He could not even fold his hands. He turned his head and asked to be remembered, and he was given paradise that day.\n\nIf you have been waiting to be better before you come back, stop waiting. His prayer is short enough to say now.',
    },
    es: {
      theme: 'Acuérdate de mí',
      scripture: 'Señor, acuérdate de mí cuando llegues a tu Reino.',
      citation: 'Lk 23:42',
      reflection:
        'Al ladrón no le quedaba tiempo para arreglar nada. Ni siquiera podía juntar las manos. Volvió la cabeza, pidió un recuerdo y recibió el paraíso ese mismo día.\n\nSi espera ser mejor para volver, no espere más. Esa oración es tan breve que puede decirla ahora.',
    },
  },
  {
    en: {
      theme: 'Kept in the Heart',
      scripture: 'Mary kept all these sayings, pondering them in her heart.',
      citation: 'Lk 2:19',
      reflection:
        'Mary did not understand all that happened to her, and she did not throw away what she could not understand. She kept it, some of it for thirty years.\n\nLook back over the week. Choose one thing that still puzzles you, and instead of solving it, hold it with her before God.',
    },
    es: null,
  },
];
