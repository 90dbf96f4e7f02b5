import type { Language } from '@parish/liturgy/vocabulary';

const en = {
  whyYouGetThis: (list: string) => `You get these emails because you follow ${list}.`,
  unsubscribe: 'Unsubscribe',
};

export const wording: Record<Language, typeof en> = {
  en,
  es: {
    whyYouGetThis: (list) => `Recibe estos correos porque sigue a ${list}.`,
    unsubscribe: 'Cancelar la suscripción',
  },
};
