// A bold letter of Literata is about this wide, for each point of its size.
const letterWidth = 0.58;

/** How many times a title can grow before its longest word has to be broken across two lines. */
export function growthThatFits(title: string, fontSize: number, lineWidth: number) {
  const longestWord = Math.max(...title.split(' ').map((word) => word.length));

  return Math.max(1, lineWidth / (longestWord * letterWidth * fontSize));
}
