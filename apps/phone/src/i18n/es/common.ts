import type { Catalogue } from '../en';

export const common: Catalogue['common'] = {
  appName: 'Parish Community',
  today: 'Hoy',
  tomorrow: 'Mañana',
  done: 'Listo',
  cancel: 'Cancelar',
  yes: 'Sí',
  no: 'No',
  draftRestored: 'Se recuperó su borrador sin terminar.',
  draftText: 'Texto',
  startOver: 'Descartar y empezar de nuevo',
  loading: 'Cargando',
  retry: 'Reintentar',
  savedContent: 'Mostrando lo guardado',
  needsUpdate: 'Mostrando lo guardado. Actualice la aplicación para ver lo más reciente.',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  notFound: 'Esta página no existe.',
  publicDomain: 'Dominio público',
  viaCommons: 'vía Wikimedia Commons',
  goHome: 'Ir a Inicio',
};
