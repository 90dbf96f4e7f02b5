import type { Catalogue } from '../en';

export const staffReports: Catalogue['staffReports'] = {
  progress: {
    held: 'Retenido hasta que usted decida',
    waiting: 'Esperando al proveedor',
    sending: 'Enviando',
    stopped: 'Detenido',
    sent: 'Enviado',
    missedSome: 'Enviado, pero no llegó a todos',
    missedMost: 'No llegó a la mayoría',
    missedAll: 'No se envió',
  },
  sent_one: '{{count, number}} copia enviada',
  sent_other: '{{count, number}} copias enviadas',
  toGo: 'Pendientes: {{total, number}}',
  missed: 'No llegaron: {{total, number}}',
  heldFor: {
    late: 'No pudo salir a tiempo y quizá ya no esté al día. ¿Aún vale la pena enviarlo?',
    dead_addresses:
      'Muchas de las direcciones probadas no existen. Escribir a una lista antigua puede hacer que sus próximos mensajes acaben en el correo no deseado.',
  },
  waitingFor: {
    push: 'Las notificaciones saldrán solas cuando su proveedor vuelva a aceptarlas.',
    email: 'Los correos saldrán solos cuando el proveedor de correo vuelva a aceptarlos.',
    sms: 'Los mensajes de texto saldrán solos cuando su proveedor vuelva a aceptarlos.',
  },
  alsoTo: 'También a: {{names}}',
  seeOffice: 'La oficina web muestra a quién no llegó y por qué.',
  stop: 'Detener',
  stopQuestion: '¿Detener este mensaje?',
  drop: 'Descartarlo',
  dropQuestion: '¿Descartar este mensaje?',
  stopsHere: 'No saldrán más copias y no se podrá reanudar. Seguirá visible en la aplicación.',
  stopsEverywhere:
    'No saldrán más copias, ni aquí ni en las otras parroquias donde usted trabaja. No se podrá reanudar, y seguirá visible en la aplicación.',
  sendNoMore: 'No enviar más',
  release: 'Enviar a los demás',
  allowance: {
    too_many_contacts:
      'No se puede enviar. {{parish}} puede escribir por correo a {{allowed, number}} personas distintas en {{days}} días.',
    no_texts:
      '{{parish}} agotó su cupo de mensajes de texto, así que este solo irá por correo y a la aplicación.',
    last_texts:
      'Este llegará a todos, pero puede que el próximo mensaje de {{parish}} no salga por texto.',
  },
  askPublisher: 'Pida a la editorial que aumente el cupo.',
  askNamedPublisher: 'Pida a la editorial ({{publisher}}) que aumente el cupo.',
};
