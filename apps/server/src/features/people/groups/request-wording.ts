interface Subject {
  group: string;
  parish: string;
}

/** A subject is also the whole of a push or a text. */
export const answerWording = {
  approved: ({ group, parish }: Subject) => ({
    en: {
      subject: `You are now in ${group} at ${parish}`,
      paragraphs: [
        `Your request to join ${group} at ${parish} was approved.`,
        'You will get the group’s messages from now on.',
      ],
    },
    es: {
      subject: `Ya forma parte de ${group} en ${parish}`,
      paragraphs: [
        `Se aprobó su solicitud para unirse a ${group} en ${parish}.`,
        'A partir de ahora recibirá los mensajes del grupo.',
      ],
    },
  }),

  /** A group that has become private since they asked is not named. */
  declined: ({ group, parish, isPrivate }: Subject & { isPrivate: boolean }) => {
    const en = `Your request to join ${isPrivate ? 'a group' : group} at ${parish} was not approved`;
    const es = `Su solicitud para unirse a ${isPrivate ? 'un grupo' : group} en ${parish} no fue aprobada`;

    return {
      en: { subject: en, paragraphs: [`${en}.`, 'The parish office can tell you more.'] },
      es: {
        subject: es,
        paragraphs: [`${es}.`, 'La oficina parroquial puede darle más información.'],
      },
    };
  },
};

export function announcementWording({ group, parish }: Subject, waiting: number) {
  const en = `${waiting === 1 ? 'Someone asks' : `${waiting} people ask`} to join ${group} at ${parish}`;
  const es = `${waiting === 1 ? 'Alguien pide' : `${waiting} personas piden`} unirse a ${group} en ${parish}`;

  return {
    en: {
      subject: en,
      paragraphs: [`${en}.`, 'Approve or decline in the app’s Staff Console, or in the office:'],
    },
    es: {
      subject: es,
      paragraphs: [
        `${es}.`,
        'Responda en el Panel del personal de la aplicación, o en la oficina:',
      ],
    },
  };
}
