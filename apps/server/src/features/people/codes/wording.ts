// The texts avoid á, í, ó and ú, which would make each of them cost two segments.
const en = {
  'sign-in': {
    subject: (code: string) => `${code} is your Parish Community sign-in code`,
    instruction: 'Enter this code in the app to sign in.',
    text: (code: string) => `${code} is your Parish Community sign-in code. Do not share it.`,
  },
  'add-address': {
    subject: (code: string) => `${code} is your Parish Community verification code`,
    instruction: 'Enter this code in the app to add this address to your account.',
    text: (code: string) => `${code} verifies this number for Parish Community. Do not share it.`,
  },
  'delete-account': {
    subject: (code: string) => `${code} is your code to delete your Parish Community account`,
    instruction: 'Enter this code on the web page to delete your account.',
    text: (code: string) => `${code} deletes your Parish Community account. Do not share it.`,
  },
  join: {
    subject: (code: string) => `${code} is your code to join your parish’s list`,
    instruction: 'Enter this code on the parish’s page to join its list.',
    text: (code: string) =>
      `${code} is your Parish Community code to join a parish. Do not share it.`,
  },
  yourCode: 'Your code',
  orOpenLink: 'Or open this link on the phone that has the app:',
  signIn: 'Sign in',
  closing:
    'It works once, for ten minutes. Do not share it. If you did not ask for it, you can ignore this email.',
};

const es: typeof en = {
  'sign-in': {
    subject: (code) => `${code} es su código para entrar en Parish Community`,
    instruction: 'Escriba este código en la aplicación para iniciar sesión.',
    text: (code) => `${code} es su clave para entrar en Parish Community. No la comparta.`,
  },
  'add-address': {
    subject: (code) => `${code} es su código de verificación de Parish Community`,
    instruction: 'Escriba este código en la aplicación para añadir esta dirección a su cuenta.',
    text: (code) => `La clave ${code} verifica su teléfono en Parish Community. No la comparta.`,
  },
  'delete-account': {
    subject: (code) => `${code} es su código para eliminar su cuenta de Parish Community`,
    instruction: 'Escriba este código en la página web para eliminar su cuenta.',
    text: (code) => `La clave ${code} elimina su cuenta de Parish Community. No la comparta.`,
  },
  join: {
    subject: (code) => `${code} es su código para unirse a la lista de su parroquia`,
    instruction: 'Escriba este código en la página de la parroquia para unirse a su lista.',
    text: (code) =>
      `${code} es su clave de Parish Community para unirse a una parroquia. No la comparta.`,
  },
  yourCode: 'Su código',
  orOpenLink: 'O abra este enlace en el teléfono que tiene la aplicación:',
  signIn: 'Iniciar sesión',
  closing:
    'Sirve una sola vez, durante diez minutos. No lo comparta. Si no lo pidió, puede ignorar este correo.',
};

export const wording = { en, es };
