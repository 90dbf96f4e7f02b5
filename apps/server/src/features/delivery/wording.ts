import type { Language } from '@parish/liturgy/vocabulary';

const en = {
  whyYouGetThis: (list: string) => `You get these emails because you follow ${list}.`,
  newBulletin: 'New bulletin',
  unsubscribe: 'Unsubscribe',
};

export const wording: Record<Language, typeof en> = {
  en,
  es: {
    whyYouGetThis: (list) => `Recibe estos correos porque sigue a ${list}.`,
    newBulletin: 'Nuevo boletín',
    unsubscribe: 'Cancelar la suscripción',
  },
};
