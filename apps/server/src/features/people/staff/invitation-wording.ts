import type { StaffRole } from '@parish/contract';

const roles = {
  en: {
    editor: 'As an editor, you can keep the Mass times, publish bulletins and send messages.',
    admin:
      'As an admin, you can keep the Mass times, publish bulletins, send messages, and manage the parish’s details, contacts and staff.',
  },
  es: {
    editor:
      'Con la función de editor, puede mantener los horarios de Misa, publicar boletines y enviar mensajes.',
    admin:
      'Con la función de administrador, puede mantener los horarios de Misa, publicar boletines, enviar mensajes y gestionar los datos, los contactos y el personal de la parroquia.',
  },
};

export function invitationWording(parish: string, role: StaffRole) {
  return {
    en: {
      subject: `You are invited to the staff of ${parish}`,
      paragraphs: [
        `You have been added to the staff of ${parish}.`,
        roles.en[role],
        'If you did not expect this, you need do nothing.',
        'To begin, open the parish’s office and sign in with this email address. There is no password:',
      ],
    },
    es: {
      subject: `Le invitan al personal de ${parish}`,
      paragraphs: [
        `Le han añadido al personal de ${parish}.`,
        roles.es[role],
        'Si no esperaba esto, no tiene que hacer nada.',
        'Para empezar, abra la oficina de la parroquia e inicie sesión con este correo. No hay contraseña:',
      ],
    },
  };
}
