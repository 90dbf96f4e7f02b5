// The Spanish avoids á, í, ó and ú, which would more than double each reply's cost.
const en = {
  joined: (parish: string) =>
    `You get texts from ${parish}, which can see your number. Reply HELP for help, STOP to stop.`,
  notJoinable: (parish: string) => `${parish} is not taking sign-ups by text.`,
  left: (parish: string, keyword: string) =>
    `You will get no more texts from ${parish}. To come back, text ${keyword}.`,
  whichToLeave: (keywords: string[]) =>
    `Which parish? Reply ${keywords.map((keyword) => `LEAVE ${keyword}`).join(' or ')}, or STOP to stop all.`,
  nothingToLeave: 'You get no texts from any parish.',
  stopped: 'You will get no more texts from any parish. Reply START to have them again.',
  passedOn: (recipient: string) => `We are emailing your text to ${recipient}.`,
  groupAndParish: (group: string, parish: string) => `${group} and ${parish}`,
  withNumber: 'The parish can see your number.',
  withoutNumber: 'They cannot see your number, so say how to reach you.',
  ifUrgent: 'If it is urgent, phone them. Reply STOP to stop.',
  tooMany: (parish: string) =>
    `That text was not passed on, as you have sent several today. Please phone ${parish}.`,
  hint: 'Nobody will read that text. To join a parish, text the keyword on its card. Reply HELP for help, STOP to stop.',
  help: (termsUrl: string) =>
    `Parish news and notices. Text a parish's keyword to join it, LEAVE to leave it, or STOP to stop all. Msg frequency varies. Msg & data rates may apply. Help: ${termsUrl}`,
};

const es: typeof en = {
  joined: (parish) =>
    `Ya recibe mensajes de ${parish}, que ve su teléfono. HELP para ayuda, STOP para cancelar.`,
  notJoinable: (parish) => `${parish} no acepta inscripciones por mensaje de texto.`,
  left: (parish, keyword) =>
    `Ha cancelado los mensajes de ${parish}. Para volver, mande UNIRSE ${keyword}.`,
  whichToLeave: (keywords) =>
    `¿Qué parroquia? Responda ${keywords.map((keyword) => `SALIR ${keyword}`).join(' o ')}, o STOP para cancelar todas.`,
  nothingToLeave: 'No recibe mensajes de ninguna parroquia.',
  stopped: 'Ha cancelado los mensajes de todas las parroquias. Responda START para volver.',
  passedOn: (recipient) => `Vamos a enviar su mensaje por correo a ${recipient}.`,
  groupAndParish: (group, parish) => `${group} y a ${parish}`,
  withNumber: 'La parroquia ve su teléfono.',
  withoutNumber: 'No ven su teléfono: si espera respuesta, indique sus datos.',
  ifUrgent: 'Si es urgente, llame. STOP para cancelar.',
  tooMany: (parish) =>
    `Ese mensaje no fue enviado, porque hoy ya ha mandado varios. Llame a ${parish}.`,
  hint: 'Nadie va a leer ese mensaje. Para unirse a una parroquia, mande su palabra clave. HELP para ayuda, STOP para cancelar.',
  help: (termsUrl) =>
    `Avisos parroquiales. Mande la palabra clave de una parroquia para unirse, SALIR para dejarla o STOP para cancelar todo. Frecuencia variable. Pueden aplicarse tarifas de mensajes y datos. Ayuda: ${termsUrl}`,
};

export const wording = { en, es };
