import type { Language } from '@parish/liturgy/vocabulary';

const en = {
  whyYouGetThis: (list: string) =>
    `You get these emails because you are on the mailing list of ${list}.`,
  newBulletin: 'New bulletin',
  choose: 'Choose your groups and messages',
  unsubscribe: 'Unsubscribe',
};

export const wording: Record<Language, typeof en> = {
  en,
  es: {
    whyYouGetThis: (list) => `Recibe estos correos porque está en la lista de correo de ${list}.`,
    newBulletin: 'Nuevo boletín',
    choose: 'Elegir sus grupos y mensajes',
    unsubscribe: 'Cancelar la suscripción',
  },
};
