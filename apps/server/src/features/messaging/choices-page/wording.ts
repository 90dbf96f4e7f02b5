import type { Language } from '@parish/liturgy/vocabulary';

const en = {
  title: 'Your messages',
  whose: (address: string) => `Choices for ${address}`,
  wholeParish: 'Messages to the whole parish',
  channels: { email: 'Email', sms: 'Texts', push: 'App' },
  waiting: 'Waiting for approval',
  leave: 'Leave this group',
  withdraw: 'Withdraw my request',
  onNoList: 'You get no messages from this parish.',
  openGroups: 'Groups you can join',
  joinByEmail: 'Their messages will come by email.',
  joinByText: 'Their messages will come by text.',
  stopped: 'This number replied STOP, so it gets no texts until it sends START.',
  textsInApp: 'A link in an email cannot start texts. You can turn them on in the app.',
  save: 'Save',
  keepPrivate: 'Anyone with this link can change these choices.',
  languageName: 'English',
  results: {
    all: 'Your choices are saved.',
    some: 'Something you chose is no longer offered. The rest is saved, as shown below.',
    full: 'Nothing was saved. You are in as many groups as you can be, so leave one to join another.',
  },
};

export type Words = typeof en;

export const wording: Record<Language, Words> = {
  en,
  es: {
    title: 'Sus mensajes',
    whose: (address) => `Preferencias de ${address}`,
    wholeParish: 'Mensajes a toda la parroquia',
    channels: { email: 'Correo', sms: 'Textos', push: 'App' },
    waiting: 'Pendiente de aprobación',
    leave: 'Salir de este grupo',
    withdraw: 'Retirar mi solicitud',
    onNoList: 'No recibe mensajes de esta parroquia.',
    openGroups: 'Grupos a los que puede unirse',
    joinByEmail: 'Sus mensajes le llegarán por correo.',
    joinByText: 'Sus mensajes le llegarán por mensaje de texto.',
    stopped: 'Este número respondió STOP, así que no recibirá textos hasta que envíe START.',
    textsInApp: 'El enlace de un correo no puede activar los textos. Puede activarlos en la app.',
    save: 'Guardar',
    keepPrivate: 'Quien tenga este enlace puede cambiar estas preferencias.',
    languageName: 'Español',
    results: {
      all: 'Sus preferencias se guardaron.',
      some: 'Algo de lo que eligió ya no está disponible. Lo demás se guardó, como se ve abajo.',
      full: 'No se guardó nada. Ya está en el máximo de grupos: salga de uno para unirse a otro.',
    },
  },
};
