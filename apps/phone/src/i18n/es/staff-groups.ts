import type { Catalogue } from '../en';

export const staffGroups: Catalogue['staffGroups'] = {
  detailTitle: 'Grupo',
  new: 'Nuevo grupo',
  edit: 'Editar',
  editTitle: 'Editar grupo',
  none: 'Aún no hay grupos. Empiece por uno que ya se reúna, como el coro o los lectores.',
  gone: 'No se encontró este grupo.',
  name: 'Nombre',
  nameError: 'Póngale al grupo un nombre de hasta {{limit}} caracteres.',
  description: 'Descripción',
  descriptionError: 'La descripción puede tener hasta {{limit}} caracteres.',
  email: 'Correo para las respuestas',
  emailError: 'Escriba un correo electrónico o déjelo en blanco.',
  emailHint:
    'Opcional. Los miembros lo ven. Las respuestas siempre llegan también al correo de la parroquia, así que este solo se usa si ella tiene uno.',
  joining: 'Acceso',
  kinds: { open: 'Abierto a todos', byApproval: 'Con aprobación', private: 'Privado' },
  opening:
    'Al guardar entrarán todos los que esperan aprobación (ahora {{waiting}}), salvo quienes fueron quitados antes.',
  kindHints: {
    open: 'Cualquiera puede unirse.',
    byApproval:
      'El personal o sus coordinadores aprueban a cada persona que pide unirse. Conviene a la pastoral juvenil y a la de los enfermos.',
    private: 'Solo lo ven sus miembros. Los añaden el personal o sus coordinadores.',
  },
  save: 'Guardar',
  saved: 'Grupo guardado',
  editedMeanwhile:
    'Otra persona cambió este grupo mientras usted lo editaba. Los cambios de usted se conservan. Compárelos y guarde de nuevo.',
  theirVersion: 'La otra versión',
  members: 'Miembros',
  memberCount_one: '{{count}} miembro',
  memberCount_other: '{{count}} miembros',
  requestCount_one: '{{count}} solicitud',
  requestCount_other: '{{count}} solicitudes',
  noMembers: 'Aún no se ha unido nadie.',
  write: 'Escribir al grupo',
  addTitle: 'Añadir a alguien',
  addHint:
    'Añada solo a quien lo espere. Recibirá los correos de este grupo, pero no los de toda la parroquia.',
  add: 'Añadir',
  added: '{{name}} ya está en el grupo',
  unnamed: 'Sin nombre',
  asksToJoin: 'Pide unirse',
  approve: 'Aprobar',
  decline: 'Rechazar',
  remove: 'Quitar',
  removeTitle: '¿Quitar a {{name}} de este grupo?',
  archive: 'Archivar',
  archiveGroup: 'Archivar grupo',
  archiveTitle: '¿Archivar {{name}}?',
  archiveWarning:
    'Se oculta a los feligreses y no recibe mensajes. Puede restaurarlo con sus miembros.',
  restore: 'Restaurar grupo',
};
