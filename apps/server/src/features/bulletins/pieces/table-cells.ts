import { monthName } from './date-words';
import { tidy, type Piece } from './pieces';
import { startsWithWeekday, tellsTime } from './schedule-lines';

export type Cell = Piece[];
export type Row = Cell[];

const longestLabel = 60;

// With a year, a date is likelier to be the masthead's.
const dateWithoutYear = new RegExp(
  String.raw`^(${monthName}\.? \d{1,2}|\d{1,2} (de )?${monthName}|\d{1,2}/\d{1,2})(?!\d|.*\d{4})`,
  'iu',
);
const columnWord =
  /^(days?|dates?|times?|when|week(end)?|mass(es)?|mass times?|intentions?|events?|names?|roles?|ministry|ministries|phone|e-?mail|place|location|d[ií]as?|fechas?|horas?|horarios?|misas?|intenci[oó]n(es)?|eventos?|nombres?|ministerios?|tel[eé]fono|lugar):?$/i;
const roleWord =
  /\b(lector|reader|server|usher|greeter|minister|emhc|em|cantor|organist|sacristan|celebrant|presider|pastor|vicar|deacon|secretary|director|dre|coordinator|manager|principal|monaguillo|ac[oó]lito|ujier|ministro|sacristán|celebrante|p[aá]rroco|vicario|di[aá]cono|secretari[ao]|directora|coordinadora?)(e?s)?\b/i;

export function textOf(cell: Cell = []): string {
  return cell.flatMap((piece) => (piece.kind === 'line' ? [tidy(piece.text)] : [])).join('\n');
}

/** The cells with something in them. A merged cell is given once. */
export function filled(cells: Cell[]): Cell[] {
  return [...new Set(cells)].filter((cell) => cell.length > 0);
}

export function isDay(cell: Cell): boolean {
  return startsWithWeekday(textOf(cell)) || dateWithoutYear.test(textOf(cell));
}

export function hasTime(cell: Cell): boolean {
  return tellsTime(textOf(cell));
}

export function isWhen(cell: Cell): boolean {
  return isDay(cell) || hasTime(cell);
}

export function hasAmount(cell: Cell): boolean {
  return /\$ ?\d/.test(textOf(cell));
}

/** Such as "Day" or "Intention", which can only head a column. */
export function isColumnWord(cell: Cell): boolean {
  return textOf(cell)
    .split(/ ?[/&] ?/)
    .every((word) => columnWord.test(word));
}

/** "Altar Servers", but not "Pastor: Fr. Nolan". */
export function isRole(cell: Cell): boolean {
  return isLabel(cell) && roleWord.test(textOf(cell)) && !/[:,\n]./.test(textOf(cell));
}

export function isLabel(cell: Cell): boolean {
  const text = textOf(cell);

  return cell.length <= 2 && text.length <= longestLabel && !/\p{Ll}{5}[.!?]$/u.test(text);
}

export function standsOut(cell: Cell): boolean {
  return cell.every((piece) => piece.kind === 'line' && (piece.isBold || piece.role === 'heading'));
}
