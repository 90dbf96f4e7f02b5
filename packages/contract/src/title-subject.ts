const whenItIs = /\b(after|before|following|during|between|despu[eé]s|antes|durante|tras)\b.*/i;

/** What a title is about. In "Coffee after the 9:00 Mass", the Mass only says when. */
export function subjectOfTitle(title: string): string {
  return title.replace(whenItIs, '');
}
