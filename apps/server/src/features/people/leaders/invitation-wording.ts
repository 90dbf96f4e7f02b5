export function invitationWording(group: string, parish: string) {
  return {
    en: {
      subject: `You are a leader of ${group} at ${parish}`,
      paragraphs: [
        `You have been made a leader of ${group} at ${parish}.`,
        'You can write to the group and keep its list of members. The parish’s staff see all that you send.',
        'If you did not expect this, you need do nothing.',
        'To begin, sign in with this email address. There is no password. Use the app’s Staff Console, or the parish’s office:',
      ],
    },
    es: {
      subject: `Ahora coordina ${group} en ${parish}`,
      paragraphs: [
        `Le han encargado coordinar ${group} en ${parish}.`,
        'Puede escribir al grupo y mantener su lista de miembros. El personal de la parroquia ve todo lo que usted envía.',
        'Si no esperaba esto, no tiene que hacer nada.',
        'Para empezar, inicie sesión con este correo. No hay contraseña. Use el Panel del personal de la aplicación, o la oficina de la parroquia:',
      ],
    },
  };
}
