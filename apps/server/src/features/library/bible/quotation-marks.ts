/** A passage often begins or ends in the middle of a speech. */
export function withQuotationsPaired(passage: string): string {
  // Spanish begins each further paragraph of a speech with a closing mark.
  const text = passage.replace(/^[”’»]+/, '');
  const marks = text.match(/[“”]/g) ?? [];

  return (marks.at(0) === '”' ? '“' : '') + text + (marks.at(-1) === '“' ? '”' : '');
}
