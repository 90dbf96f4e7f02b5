import type { Catalogue } from '../en';

export const claims: Catalogue['claims'] = {
  title: 'Trabajo aquí',
  detail: 'Encárguese de los horarios, boletines y mensajes de esta parroquia.',
  offer:
    'Solicite encargarse de esta parroquia en la aplicación: sus horarios, su boletín y sus mensajes.',
  check:
    'La editorial de la aplicación llamará al número publicado de la parroquia, {{phone}}, para comprobar que usted trabaja allí.',
  checkUnlisted:
    'La editorial de la aplicación buscará el número de la parroquia y llamará para comprobar que usted trabaja allí.',
  answerByEmail: 'Recibirá la respuesta por correo electrónico.',
  answerByText: 'Recibirá la respuesta por mensaje de texto.',
  signIn: 'Iniciar sesión para continuar',
  name: 'Su nombre',
  position: 'Su cargo',
  positionExample: 'Secretaria, párroco, diácono…',
  phone: 'Su teléfono',
  phoneInvalid: 'Escriba un teléfono con su código de área.',
  send: 'Enviar solicitud',
  tooMany: 'Hay demasiadas solicitudes en espera de respuesta. Inténtelo en unos días.',
  status: {
    waiting: 'Su solicitud está pendiente de comprobación.',
    declined: 'Su solicitud fue rechazada.',
    approved: 'Usted forma parte del personal de esta parroquia.',
  },
  youSent: 'Usted envió',
  correct: 'Corregir estos datos',
  afterDecline:
    'Si trabaja aquí, avise a la oficina parroquial de que recibirá la llamada y vuelva a solicitarlo.',
  askAgain: 'Volver a solicitar',
  hasStaff:
    'Esta parroquia ya tiene personal en la aplicación. Pida a su administrador que le agregue.',
  openConsole: 'Abrir el Panel del personal',
  atADesk: 'En la oficina',
  office:
    'Para pegar su horario o importar un boletín, inicie sesión en la oficina web desde una computadora:',
};
