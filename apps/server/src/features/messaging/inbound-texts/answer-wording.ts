import type { SingleMail } from '../../people/single-mail/queue-mail';
import type { LastText } from './last-text';

export interface Answer {
  words: string;
  parish: string;
  message: LastText['message'];
  name: string | null;
  /** Null if the reader may not see it. */
  phone: string | null;
}

const en = {
  someone: 'Someone',
  subject: (name: string, parish: string) => `${name} texted ${parish}`,
  wrote: (name: string) => `${name} wrote:`,
  reachAt: (phone: string) => `To answer, call or text ${phone}.`,
  noNumber: 'Their number is not shared with you.',
  noReply: 'A reply to this email will not reach them.',
  answers: (title: string) => `The last message that they were texted was “${title}”:`,
};

const es: typeof en = {
  someone: 'Alguien',
  subject: (name, parish) => `${name} envió un mensaje de texto a ${parish}`,
  wrote: (name) => `${name} escribió:`,
  reachAt: (phone) => `Para contestar, llame o escriba al ${phone}.`,
  noNumber: 'Su número no se comparte con usted.',
  noReply: 'Una respuesta a este correo no le llegará.',
  answers: (title) => `El último mensaje que se le envió fue «${title}»:`,
};

export function answerWording(answer: Answer): SingleMail['wording'] {
  return { en: write(answer, en), es: write(answer, es) };
}

function write(answer: Answer, phrases: typeof en) {
  const { words, parish, message, phone } = answer;
  const name = answer.name ?? phrases.someone;
  const howToAnswer = phone ? phrases.reachAt(phone) : phrases.noNumber;

  const paragraphs = [phrases.wrote(name), `“${words}”`, `${howToAnswer} ${phrases.noReply}`];
  if (message) paragraphs.push(phrases.answers(message.title), message.body);

  return { subject: phrases.subject(name, parish), paragraphs };
}
