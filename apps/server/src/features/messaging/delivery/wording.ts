import type { Language } from '@parish/liturgy/vocabulary';

const en = {
  whyYouGetThis: (list: string) =>
    `You get these emails because you are on the mailing list of ${list}.`,
  newBulletin: 'New bulletin',
  times: 'Mass times and events',
  bulletin: 'Read the bulletin',
  bulletinFor: (date: string) => `Bulletin for ${date}`,
  readElsewhere: 'Read it in the app or on the web',
  thereIsMore: 'There is more in this edition than an email can hold.',
  wholeBulletin: 'Open the whole bulletin',
  page: (page: number) => `Page ${page}`,
  youCanReply: 'Questions? Reply to this email to reach us.',
  flyer: 'Flyer',
  flyerPage: (page: number) => `Flyer, page ${page}`,
  openFullSize: 'Open at full size',
  choose: 'Choose your groups and messages',
  unsubscribe: 'Unsubscribe',
};

export const wording: Record<Language, typeof en> = {
  en,
  es: {
    whyYouGetThis: (list) => `Recibe estos correos porque está en la lista de correo de ${list}.`,
    newBulletin: 'Nuevo boletín',
    times: 'Horario de Misas y eventos',
    bulletin: 'Leer el boletín',
    bulletinFor: (date) => `Boletín del ${date}`,
    readElsewhere: 'Leerlo en la aplicación o en la web',
    thereIsMore: 'Esta edición trae más de lo que cabe en un correo.',
    wholeBulletin: 'Abrir el boletín completo',
    page: (page) => `Página ${page}`,
    youCanReply: '¿Tiene preguntas? Responda a este correo para escribirnos.',
    flyer: 'Volante',
    flyerPage: (page) => `Volante, página ${page}`,
    openFullSize: 'Abrir en tamaño completo',
    choose: 'Elegir sus grupos y mensajes',
    unsubscribe: 'Cancelar la suscripción',
  },
};
