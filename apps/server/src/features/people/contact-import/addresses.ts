import { Email } from '@parish/contract';

const separators = /[;,:|\n<>()[\]"“”]|\s(?:and|or|y|o|&)\s/;

/** A family's cell may hold several, and a pasted one may read `Ana <ana@example.org> (work)`. */
export function addressesIn(cell: string): string[] {
  if (!cell.includes('@')) return [];

  return cell
    .replace(/\p{Format}/gu, '')
    .split(separators)
    .flatMap(leadingAddresses)
    .flatMap((word) => Email.safeParse(word.replace(/^'|['.]$/g, '')).data ?? []);
}

/** What a cell says besides its addresses. */
export function withoutAddresses(cell: string): string {
  if (!cell.includes('@')) return cell;

  const words = cell.split(/[\s(]/);
  return words.filter((word) => !word.includes('@')).join(' ');
}

/** "ana ruiz@example.org" gives none, since its second word may be a stranger's address. */
function leadingAddresses(text: string): string[] {
  const words = text.trim().split(/[\s/]+/);
  const end = words.findIndex((word) => !word.includes('@'));

  return end === -1 ? words : words.slice(0, end);
}
