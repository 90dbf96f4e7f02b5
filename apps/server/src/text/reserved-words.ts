/** Carriers and Twilio act on these in a text, or people send them as an answer. */
const textWords = `
  stop stopall unsubscribe cancel end quit revoke optout optin start unstop subscribe yes help info
  alto arret parar baja cancelar ayuda unirse leave salir amen thanks thankyou gracias okay hello hola`;

/** The first parts of this server's own paths, and of those that it is likely to gain. */
const pathWords = `
  about account admin api app assets bulletins choices dev docs embed groups health join login
  messages office parish parishes privacy read support terms texts twilio www`;

const reservedWords = new Set(`${textWords} ${pathWords}`.trim().split(/\s+/));

/** Whether no parish may have the word as its short name. */
export function isReservedWord(word: string): boolean {
  return reservedWords.has(word);
}
