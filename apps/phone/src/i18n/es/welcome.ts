import type { Catalogue } from '../en';

export const welcome: Catalogue['welcome'] = {
  promise: 'Horarios de Misa, las lecturas del día y noticias de su parroquia, aun sin señal.',
  signInByEmail: 'Entrar con mi correo',
  signInByPhone: 'Entrar con mi teléfono',
  continueAsGuest: 'Continuar sin cuenta',
};
