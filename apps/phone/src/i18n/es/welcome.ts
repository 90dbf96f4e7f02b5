import type { Catalogue } from '../en';

export const welcome: Catalogue['welcome'] = {
  purposes: {
    times: 'Horarios de Misa, donde esté',
    readings: 'Lecturas y oraciones sin conexión',
    news: 'Boletín y avisos de su parroquia',
  },
  signInByEmail: 'Entrar con mi correo',
  signInByPhone: 'Entrar con mi teléfono',
  continueAsGuest: 'Continuar sin cuenta',
};
