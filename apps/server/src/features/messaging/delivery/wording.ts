import type { Language } from '@parish/liturgy/vocabulary';

const en = {
  whyYouGetThis: (list: string) =>
    `You get these emails because you are on the mailing list of ${list}.`,
  newBulletin: 'New bulletin',
  times: 'Mass times and events',
  bulletin: 'Read the bulletin',
  youCanReply: 'Questions? Reply to this email to reach us.',
  openFlyer: 'Open the flyer',
  openPage: (page: number) => `Open page ${page} of the flyer`,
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
    openFlyer: 'Abrir el volante',
    openPage: (page) => `Abrir la página ${page} del volante`,
    choose: 'Elegir sus grupos y mensajes',
    unsubscribe: 'Cancelar la suscripción',
  },
};
