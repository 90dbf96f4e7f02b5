import type { Language, Season } from '@parish/liturgy/vocabulary';

const en = {
  letterHeading: 'From the Pastor',
  greeting: 'Dear friends,',
  openings: {
    advent:
      'The wreath is up and the evenings are long. Before the rush takes over, find ten quiet minutes each day to wait for the Lord.',
    christmas:
      'The shops have moved on, but the Church is still at the manger. Thank you to all who sang, served and decorated for Christmas.',
    lent: 'If your Lenten resolution has already slipped, begin again today. And if it has been years since your last confession, come anyway: we will help you through it.',
    triduum: 'These are the holiest days of our year. Come to as much of them as you can.',
    easter:
      'Christ is risen! Easter lasts fifty days, so keep the feast going at home, and keep our newly baptized in your prayers.',
    ordinary:
      'Most of the Christian life is lived in ordinary weeks like this one: at work, at the kitchen table, in the car on the way to practice.',
  } satisfies Record<Season, string>,
  letters: [
    'On Tuesday I took Communion to a parishioner who has not been able to come to Mass for three years. She asked after half of you by name. If a neighbor is missing from your pew, please knock on their door, and then let the office know.',
    'The roofers have finished over the sacristy, and for the first time since I came here we have put the buckets away. You paid for it in full, a little at a time. Thank you.',
    'A young father apologized to me last Sunday for his noisy toddler. Please never do. A church with no crying in it has no future, and there is always room near the front, where small people can see.',
    'Try reading next Sunday’s Gospel once before you come, perhaps aloud at supper. You will be surprised by how differently you hear it at Mass.',
  ],
  signature: 'With my prayers,\nFr. Daniel',
  weekTitle: 'This Week',
  newsHeading: 'Parish News',
  news: [
    {
      title: 'The food pantry needs you',
      text: 'We served 84 households last month. We are short of peanut butter, rice and size 4 diapers. Leave them in the baskets by the main doors.',
    },
    {
      title: 'Pancake breakfast next Sunday',
      text: 'Join us in the hall after the morning Masses. $6 a plate or $20 a family, toward the youth summer service trip.',
    },
    {
      title: 'Thinking of becoming Catholic?',
      text: 'Bring your questions on Tuesday at 7 PM. There is coffee, and no commitment. Write to faith@example.org to learn more.',
    },
    {
      title: 'Altar servers wanted',
      text: 'Children in fourth grade and up are welcome. Training takes two Saturday mornings. Sign up at https://example.org/servers.',
    },
    {
      title: 'Pray for the sick',
      text: 'Please remember Helen, Raymond, the Tran family, baby Lucy, and all in our hospitals and nursing homes.',
    },
  ],
  givingTitle: 'Last Sunday’s Offering',
  collection: 'At Mass',
  online: 'Online',
  need: 'Weekly need',
  officeHeading: 'Parish Office',
  officeHours: 'Open Monday to Friday, 9 AM to 4 PM.',
};

const es: typeof en = {
  letterHeading: 'Carta del párroco',
  greeting: 'Queridos hermanos:',
  openings: {
    advent:
      'Ya está puesta la corona de Adviento. Antes de que lleguen las prisas, busquemos cada día diez minutos de silencio para esperar al Señor.',
    christmas:
      'La Iglesia sigue junto al pesebre. Gracias a todas las familias que abrieron su casa para las posadas.',
    lent: 'Si ya falló su propósito de Cuaresma, empiece hoy de nuevo. Y si hace años que no se confiesa, venga sin miedo.',
    triduum: 'Estos son los días más santos del año. Los esperamos en cada celebración.',
    easter:
      '¡Cristo ha resucitado! La Pascua dura cincuenta días: sigamos de fiesta y recemos por los recién bautizados.',
    ordinary:
      'La fe se vive sobre todo en semanas como esta: en el trabajo, en la mesa y camino a la escuela.',
  },
  letters: [
    'El martes llevé la Comunión a una señora que lleva tres años sin poder venir a Misa. Si falta alguien en su banca, toque a su puerta y avísenos.',
    'Ya quedó reparado el techo del salón. Se pagó completo, tamal por tamal. Que Dios les pague su generosidad.',
    'Les propongo leer en familia el Evangelio del próximo domingo. Verán qué distinto se escucha después en la Misa.',
  ],
  signature: 'Con mi bendición,\nP. Andrés',
  weekTitle: 'Esta semana',
  newsHeading: 'Avisos parroquiales',
  news: [
    {
      title: 'La despensa necesita su ayuda',
      text: 'Nos faltan arroz, frijol, aceite y pañales. Puede dejarlos en las canastas de la entrada.',
    },
    {
      title: 'Pláticas prebautismales',
      text: 'Para padres y padrinos, el sábado a las 10 de la mañana. Inscríbase en https://example.org/bautismos.',
    },
    {
      title: 'Venta de comida',
      text: 'El grupo juvenil ofrecerá pozole y aguas frescas el próximo domingo, a beneficio de su retiro.',
    },
    {
      title: 'Oremos por los enfermos',
      text: 'Por Carmen, don Rogelio, la familia Paz y todos los que están en el hospital.',
    },
  ],
  givingTitle: 'Colecta del domingo pasado',
  collection: 'En las Misas',
  online: 'En línea',
  need: 'Meta semanal',
  officeHeading: 'Oficina parroquial',
  officeHours: 'De lunes a viernes, de 9 a. m. a 4 p. m.',
};

export const bulletinWording: Record<Language, typeof en> = { en, es };
