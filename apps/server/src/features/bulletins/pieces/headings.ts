import { tidy, type Line, type Look } from './pieces';

const longestHeading = 90;
const plainlyLarger = 1.15;

/** How most of a document's text is set. Only prose can show that bold or capitals are the norm. */
export function usualLook(lines: Line[]): Look {
  const prose = lines.filter(({ text }) => text.length > longestHeading);

  return {
    size: commonest(lines, ({ size }) => size) ?? 0,
    isBold: commonest(prose, ({ isBold }) => isBold) ?? false,
    isCapitals: commonest(prose, isInCapitals) ?? false,
  };
}

/** Few bulletins use Word's heading styles. A short line that stands out serves as one. */
export function isHeading(line: Line, usual: Look): boolean {
  if (line.isNoHeading) return false;
  if (line.role !== 'body') return line.role !== 'listItem';

  const text = tidy(line.text);
  const isSentence = /(\p{Ll}{3}[.,;]|\p{Ll}[.,;][”"])$/u.test(text);
  if (text.length > longestHeading || isSentence || !/\p{L}{2}/u.test(text)) return false;

  return (
    line.size >= usual.size * plainlyLarger ||
    (line.isBold && !usual.isBold) ||
    (isInCapitals(line) && !usual.isCapitals)
  );
}

function isInCapitals({ text, isCapitals }: Line): boolean {
  return isCapitals || (/\p{Lu}{3}/u.test(text) && !/\p{Ll}/u.test(text));
}

function commonest<Value>(lines: Line[], valueOf: (line: Line) => Value): Value | undefined {
  const characters = new Map<Value, number>();

  for (const line of lines) {
    const value = valueOf(line);
    characters.set(value, (characters.get(value) ?? 0) + line.text.length);
  }
  return [...characters].sort(([, a], [, b]) => b - a)[0]?.[0];
}
