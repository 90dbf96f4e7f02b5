const en = {
  signIn: {
    title: 'Sign in to Parish Community',
    explanation: 'If the app is on this device, open it to finish signing in.',
    otherwise: 'If the app is on another device, enter the six-digit code from the email there.',
  },
  content: {
    title: 'Read this in Parish Community',
    explanation: 'This link opens in the app.',
    otherwise: 'If nothing happens, open the link on a phone that has Parish Community.',
  },
  openApp: 'Open the app',
  openOffice: 'Parish staff: open the office instead',
};

const es: typeof en = {
  signIn: {
    title: 'Inicie sesión en Parish Community',
    explanation: 'Si la aplicación está en este dispositivo, ábrala para terminar de entrar.',
    otherwise: 'Si está en otro dispositivo, escriba allí el código de seis dígitos del correo.',
  },
  content: {
    title: 'Léalo en Parish Community',
    explanation: 'Este enlace se abre en la aplicación.',
    otherwise: 'Si no pasa nada, abra el enlace en un teléfono que tenga Parish Community.',
  },
  openApp: 'Abrir la aplicación',
  openOffice: 'Personal de la parroquia: abrir la oficina',
};

export const wording = { en, es };
