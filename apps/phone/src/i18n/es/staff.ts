import type { Catalogue } from '../en';

export const staff: Catalogue['staff'] = {
  title: 'Panel del personal',
  staffOnly: 'Esto es para el personal de una parroquia. Pida acceso al administrador de la suya.',
  roles: {
    admin: 'Tiene permisos de administrador',
    editor: 'Tiene permisos de editor',
    leader: 'Coordina un grupo',
  },
  offline: 'Para editar necesita conexión. Los borradores quedan guardados en este teléfono.',
  discard: 'Descartar',
  discardDraft: 'Descartar borrador',
  discardTitle: '¿Descartar este borrador?',
  composeDetail: 'A toda la parroquia o a un grupo',
  leaderComposeDetail: 'A un grupo que usted coordina. El personal de la parroquia también lo ve.',
  sentByLeader: 'Enviado por {{name}}, de la coordinación del grupo',
  sentDetail: 'Los mensajes por enviar, y cómo les fue a los demás',
  groupsDetail: 'Crear, editar y aprobar solicitudes',
};
