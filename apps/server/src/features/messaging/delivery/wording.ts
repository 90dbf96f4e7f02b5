import type { Language } from '@parish/liturgy/vocabulary';

const en = {
  whyYouGetThis: (list: string) =>
    `You get these emails because you are on the mailing list of ${list}.`,
  newBulletin: 'New bulletin',
  times: 'Mass times and events',
  bulletin: 'Read the bulletin',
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
    youCanReply: '¿Tiene preguntas? Responda a este correo para escribirnos.',
    flyer: 'Volante',
    flyerPage: (page) => `Volante, página ${page}`,
    openFullSize: 'Abrir en tamaño completo',
    choose: 'Elegir sus grupos y mensajes',
    unsubscribe: 'Cancelar la suscripción',
  },
};
