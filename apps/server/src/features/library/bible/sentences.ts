/** The first letter may come after opening marks, as in "“¿quién". */
export function withCapital(text: string): string {
  return text.replace(/\p{L}/u, (letter) => letter.toUpperCase());
}

export function endsSentence(text: string): boolean {
  return /[.!?][”’»"')\s]*$/.test(text);
}

/** A full stop takes the place of a weaker mark, also inside closing quotation marks. */
export function withFullStop(text: string): string {
  const words = text.replace(/[,;:—\s]+$/, '').replace(/[,;:—](?=[”’]+$)/, '.');

  return endsSentence(words) ? words : `${words}.`;
}
