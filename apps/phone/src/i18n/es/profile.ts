import type { Catalogue } from '../en';

export const profile: Catalogue['profile'] = {
  title: 'Perfil',
  guest: 'Inicie sesión para unirse a grupos y recibir los mensajes de su parroquia.',
  contact: 'Sus datos de contacto',
  notAdded: 'Sin agregar',
  verified: 'Verificado',
  name: {
    label: 'Su nombre',
    hint: 'Como le conocen en su parroquia',
    save: 'Guardar nombre',
    saved: 'Nombre guardado',
    unsaved: '¿Salir sin guardar su nombre?',
    discard: 'Descartar',
  },
  email: {
    title: 'Correo',
    why: 'Agregue un correo electrónico para iniciar sesión y recibir mensajes en él.',
    remove: 'Quitar este correo',
  },
  phone: {
    title: 'Teléfono',
    why: 'Agregue un celular para iniciar sesión con él. Las parroquias solo le envían mensajes de texto si usted lo activa.',
    remove: 'Quitar este número',
  },
  changeAddress: 'Para cambiarlo, escriba el nuevo. Este se conserva hasta que verifique el nuevo.',
  changeEffects: {
    member: 'Si lo cambia o lo quita, se cerrará su sesión en sus otros dispositivos.',
    staff:
      'Si lo cambia o lo quita, se cerrará su sesión en sus otros dispositivos y los administradores de su parroquia verán el dato que lo reemplace.',
  },
  removeAddress: {
    question: '¿Quitar {{address}}?',
    detail: 'Ya no podrá iniciar sesión con él ni recibirá mensajes ahí.',
  },
  fold: {
    question: '¿Unir sus dos cuentas?',
    detail:
      'Alguna vez inició sesión con este dato y se creó una segunda cuenta. Sus parroquias y oraciones favoritas y sus grupos pasarán a esta, y aquella se cerrará.',
    confirm: 'Unir',
  },
  favorites: 'Parroquias favoritas',
  edit: 'Editar',
  moveUp: 'Subir {{name}}',
  moveDown: 'Bajar {{name}}',
  remove: 'Quitar',
  removeNamed: 'Quitar {{name}}',
  language: { title: 'Idioma', ofPhone: 'El del teléfono' },
  delivery: {
    title: 'Avisos parroquiales',
    detail:
      'Los mensajes a toda la parroquia siempre están en Mensajes. Elija de qué otra forma le llegan.',
    guest: 'Inicie sesión para recibir los mensajes de esta parroquia.',
    parish: 'Horarios y contacto',
  },
  signOut: {
    action: 'Cerrar sesión',
    question: '¿Cerrar sesión?',
    detail:
      'Sus favoritas, grupos y mensajes se quitan de este teléfono, pero siguen en su cuenta. Los borradores sin enviar se borran.',
    unsent:
      'Los últimos cambios en sus parroquias u oraciones favoritas aún no han llegado a su cuenta. Se perderían, junto con los borradores sin enviar.',
  },
  signOutElsewhere: {
    action: 'Cerrar las demás sesiones',
    question: '¿Cerrar las demás sesiones?',
    detail:
      'Su sesión se cierra en los demás teléfonos y computadoras, que dejan de recibir sus notificaciones. Aquí sigue abierta.',
    done: 'Se cerraron las demás sesiones',
  },
  delete: {
    action: 'Eliminar mi cuenta',
    question: '¿Eliminar su cuenta?',
    detail:
      'Su nombre, correo, teléfono, parroquias y oraciones favoritas, grupos y mensajes se borran de inmediato. Lo que escribió como parte del personal se conserva a nombre de la parroquia. No se puede deshacer.',
    confirm: 'Eliminar',
    done: 'Cuenta eliminada',
  },
  onlyAdmin: {
    title: 'No hay otro administrador',
    detail:
      'Si elimina su cuenta, no quedará ningún administrador en:\n\n{{parishes}}\n\nPrimero nombre a otro administrador, en la sección «Staff» de la oficina web. Después, solo podrá hacerlo la editorial de la aplicación.',
    confirm: 'Continuar de todos modos',
  },
  privacy: 'Privacidad',
  privacyDetail: 'Qué se guarda sobre usted y quién lo ve',
};
