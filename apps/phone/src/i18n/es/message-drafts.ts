import type { Catalogue } from '../en';

export const later: Catalogue['later'] = {
  date: 'Fecha',
  time: 'Hora',
  parishClock: 'Según el reloj de la parroquia, que ahora marca {{time}}',
};

export const messageDrafts: Catalogue['messageDrafts'] = {
  listTitle: 'Borradores y programados',
  sentHeading: 'Enviados',
  edit: 'Editar mensaje',
  untitled: 'Aún sin título',
  andMore: '{{audience}} y {{more}} más',
  draft: 'Borrador',
  onlyHere: 'Cambios sin guardar de un borrador que se envió o se eliminó',
  scheduledFor: 'Programado: {{when}}',
  goesAsSaved: 'Si lo cambia, vuelva a programarlo desde la vista previa.',
  didNotGo: 'No se envió: {{when}}',
  sendLater: 'Enviar más tarde',
  schedule: 'Programar: {{when}}',
  save: 'Guardar borrador',
  cancelSending: 'Cancelar el envío',
  delete: 'Eliminar mensaje',
  deleteTitle: '¿Eliminar este mensaje?',
  deleteDetail: 'No se enviará a nadie, y sus colegas dejarán de verlo.',
  sendInDoubt:
    'No hubo respuesta, pero puede que el mensaje se haya aceptado. Revise su señal e inténtelo de nuevo: nadie lo recibirá dos veces.',
  sendTest: 'Enviarme una prueba',
  testSent: 'Se envió una prueba solo a usted: {{channels}}.',
  testFailed: 'No se pudo enviar la prueba por: {{channels}}.',
  testUnreachable: 'Su cuenta no tiene correo ni teléfono al que pueda llegar una prueba.',
  aColleague: 'Otra persona',
  clashed:
    '{{name}} cambió este mensaje mientras usted lo tenía abierto. Se combinaron los cambios de ambos. Revise el mensaje e inténtelo de nuevo.',
  theirWords: 'Donde ambos escribieron, la otra versión decía:',
  surprises: {
    sentOtherwise:
      'Este mensaje salió antes de sus últimos cambios. Toque Enviar otra vez para mandar esta versión como un segundo mensaje.',
    alreadySent: 'Este mensaje ya salió. Lo que ve aquí es ahora un mensaje nuevo.',
    gone: 'Otra persona eliminó este borrador. Lo que ve aquí es ahora un mensaje nuevo.',
  },
  finished: {
    sent: 'Mensaje enviado',
    scheduled: 'Mensaje programado',
    saved: 'Borrador guardado',
    cancelled: 'No se enviará, y vuelve a ser un borrador',
    deleted: 'Mensaje eliminado',
  },
};
