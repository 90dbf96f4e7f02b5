/** Joins the facts that are present into one line: "Memorial · Advent · Red". */
export function dotted(...facts: (string | false | null | undefined)[]) {
  return facts.filter(Boolean).join(' · ');
}
