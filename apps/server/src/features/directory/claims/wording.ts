export const wording = {
  approved: (parish: string) => ({
    en: {
      subject: `You are now an admin of ${parish}`,
      paragraphs: [
        `We have confirmed that you work at ${parish}. You can now keep its Mass times and details, publish bulletins, send messages and invite your colleagues.`,
        'To begin, open the parish’s office and sign in with this email address:',
      ],
    },
    es: {
      subject: `Ya puede administrar ${parish}`,
      paragraphs: [
        `Hemos confirmado que usted trabaja en ${parish}. Ya puede mantener sus horarios de Misa y sus datos, publicar boletines, enviar mensajes e invitar a sus colegas.`,
        'Para empezar, abra la oficina de la parroquia e inicie sesión con este correo:',
      ],
    },
  }),

  declined: (parish: string) => ({
    en: {
      subject: `We could not confirm that you work at ${parish}`,
      paragraphs: [
        `Your request to manage ${parish} was not approved. If you do work there, tell whoever answers the parish’s phone to expect our call, and ask again in the app.`,
        'If a colleague already manages the parish, they can add you to its staff in the office:',
      ],
    },
    es: {
      subject: `No pudimos confirmar que usted trabaja en ${parish}`,
      paragraphs: [
        `No se aprobó su solicitud para administrar ${parish}. Si trabaja allí, avise a quien atiende el teléfono de la parroquia que vamos a llamar, y solicítelo de nuevo en la aplicación.`,
        'Si un colega ya administra la parroquia, puede añadirle al personal en la oficina:',
      ],
    },
  }),
};
