const PAUSES_BEST_FIRST = ['\n', '. ', ' '];

/** Cuts a text into parts of at most `limit` characters, where a reader would pause. */
export function splitIntoUtterances(text: string, limit: number): string[] {
  if (text.length <= limit) return [text];

  const fitting = text.slice(0, limit);
  const pause = PAUSES_BEST_FIRST.find((mark) => fitting.includes(mark));
  const end = pause ? fitting.lastIndexOf(pause) + pause.length : limit;

  return [text.slice(0, end), ...splitIntoUtterances(text.slice(end), limit)];
}
