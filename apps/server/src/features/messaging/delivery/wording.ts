import type { Language } from '@parish/liturgy/vocabulary';

const en = {
  whyYouGetThis: (list: string) =>
    `You get these emails because you are on the mailing list of ${list}.`,
  newBulletin: 'New bulletin',
  unsubscribe: 'Unsubscribe',
};

export const wording: Record<Language, typeof en> = {
  en,
  es: {
    whyYouGetThis: (list) => `Recibe estos correos porque está en la lista de correo de ${list}.`,
    newBulletin: 'Nuevo boletín',
    unsubscribe: 'Cancelar la suscripción',
  },
};
