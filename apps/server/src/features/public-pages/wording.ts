const en = {
  appName: 'Parish Community',
  openApp: 'Open in the app',
  privacy: 'Privacy',
  timesAt: (address: string) => `Mass, Confession and Adoration times at ${address}.`,
  weekAhead: 'The next seven days',
  inZone: (zone: string) => `Times are in ${zone}.`,
  confirmedOn: (date: string) => `The parish confirmed them on ${date}.`,
  nothingScheduled: 'No times are listed for these days. Please ask the parish.',
  usualTimesOnly: 'These are the usual weekly Mass times, not confirmed for this day.',
  closed: 'This parish has closed. The app can find you a Mass nearby.',
  allDay: 'All day',
  until: (end: string) => `Until ${end}`,
  cancelled: 'Cancelled',
  cancelledFor: { triduum: 'Cancelled for the Easter Triduum' },
  latestBulletin: 'Latest bulletin',
  visit: 'Visit and contact',
  website: 'Website',
  give: 'Give online',
  subscribe: 'In your own calendar',
  appleCalendar: 'Subscribe in Apple Calendar',
  googleCalendar: 'Subscribe in Google Calendar',
  otherCalendars: 'In Outlook or another calendar, subscribe to this address:',
  parishTimes: (parish: string) => `Mass times at ${parish}`,
  missing: {
    parish: {
      title: 'We can’t find that parish',
      advice: 'Check that the whole link was copied, or search for the parish in the app.',
    },
    bulletin: {
      title: 'This bulletin isn’t available',
      advice: 'The parish may have taken it back. Its other editions are in the app.',
    },
  },
};

const es: typeof en = {
  appName: 'Parish Community',
  openApp: 'Abrir en la aplicación',
  privacy: 'Privacidad',
  timesAt: (address) => `Horarios de Misa, Confesión y Adoración en ${address}.`,
  weekAhead: 'Los próximos siete días',
  inZone: (zone) => `Horarios en ${zone}.`,
  confirmedOn: (date) => `La parroquia los confirmó el ${date}.`,
  nothingScheduled: 'No hay horarios para estos días. Consulte a la parroquia.',
  usualTimesOnly: 'Es el horario habitual de Misas, sin confirmar para este día.',
  closed: 'Esta parroquia ha cerrado. En la aplicación puede buscar una Misa cercana.',
  allDay: 'Todo el día',
  until: (end) => `Termina: ${end}`,
  cancelled: 'Se cancela',
  cancelledFor: { triduum: 'Se cancela por el Triduo Pascual' },
  latestBulletin: 'Último boletín',
  visit: 'Dirección y contacto',
  website: 'Sitio web',
  give: 'Donar en línea',
  subscribe: 'En su propio calendario',
  appleCalendar: 'Suscribirse en Calendario de Apple',
  googleCalendar: 'Suscribirse en Google Calendar',
  otherCalendars: 'En Outlook u otro calendario, suscríbase a esta dirección:',
  parishTimes: (parish) => `Horarios de Misa de ${parish}`,
  missing: {
    parish: {
      title: 'No encontramos esa parroquia',
      advice: 'Compruebe que el enlace esté completo, o busque la parroquia en la aplicación.',
    },
    bulletin: {
      title: 'Este boletín no está disponible',
      advice:
        'Puede que la parroquia lo haya retirado. Sus otras ediciones están en la aplicación.',
    },
  },
};

export const wording = { en, es };
