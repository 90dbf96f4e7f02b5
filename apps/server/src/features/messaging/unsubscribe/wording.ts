import type { Language } from '@parish/liturgy/vocabulary';

const en = {
  asking: {
    title: 'Unsubscribe?',
    text: (list: string) => `This stops emails from ${list}, and no others.`,
    button: 'Unsubscribe',
  },
  unsubscribed: {
    title: 'You are unsubscribed',
    text: (list: string) => `You will get no more emails from ${list}.`,
    button: 'Subscribe again',
  },
  subscribed: {
    title: 'You are subscribed again',
    text: (list: string) => `You will get emails from ${list} for as long as you follow it.`,
    button: 'Unsubscribe',
  },
  broken: {
    title: 'This link does not work',
    text: 'It is incomplete, or its account was deleted or has another address. Use the link in a newer message, or the app.',
  },
};

export const wording: Record<Language, typeof en> = {
  en,
  es: {
    asking: {
      title: '¿Cancelar la suscripción?',
      text: (list) => `Dejará de recibir solo los correos de ${list}.`,
      button: 'Cancelar la suscripción',
    },
    unsubscribed: {
      title: 'Suscripción cancelada',
      text: (list) => `Ya no recibirá correos de ${list}.`,
      button: 'Volver a suscribirse',
    },
    subscribed: {
      title: 'Se ha vuelto a suscribir',
      text: (list) => `Recibirá sus correos mientras siga a ${list}.`,
      button: 'Cancelar la suscripción',
    },
    broken: {
      title: 'Este enlace no funciona',
      text: 'Está incompleto, o la cuenta fue eliminada o tiene otra dirección. Use el enlace de un mensaje más reciente, o la app.',
    },
  },
};
