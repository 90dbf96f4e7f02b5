import { bareWords } from '../../../files/columns';

export const statusWords = {
  unsubscribed: /(un|non|not)subscribed|cleaned|optedout|donot(email|contact)|^baja$/,
  deceased: /deceased|fallecid|difunt/,
  inactive: /inactiv|notactive|moved|archived/,
  unregistered: /(un|non|not)registered/,
};

/** Whether the text is a status and nothing more. "Families of the Deceased" is not one. */
export function isStatus(text: string): boolean {
  return /^((in)?activ[eoa]|moved(away)?|(un)?registered|deceased|fallecid[oa])$/.test(
    bareWords(text),
  );
}
