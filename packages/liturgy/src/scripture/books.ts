/**
 * The 73 books of the Catholic Bible. `id` is the book's code in USFM, the format that Bibles are
 * published in; Esther and Daniel are the longer, Greek ones. `abbreviation` is the US lectionary's.
 */
export const books = [
  { id: 'GEN', abbreviation: 'Gn', name: 'Genesis' },
  { id: 'EXO', abbreviation: 'Ex', name: 'Exodus' },
  { id: 'LEV', abbreviation: 'Lv', name: 'Leviticus' },
  { id: 'NUM', abbreviation: 'Nm', name: 'Numbers' },
  { id: 'DEU', abbreviation: 'Dt', name: 'Deuteronomy' },
  { id: 'JOS', abbreviation: 'Jos', name: 'Joshua' },
  { id: 'JDG', abbreviation: 'Jgs', name: 'Judges' },
  { id: 'RUT', abbreviation: 'Ru', name: 'Ruth' },
  { id: '1SA', abbreviation: '1 Sm', name: '1 Samuel' },
  { id: '2SA', abbreviation: '2 Sm', name: '2 Samuel' },
  { id: '1KI', abbreviation: '1 Kgs', name: '1 Kings' },
  { id: '2KI', abbreviation: '2 Kgs', name: '2 Kings' },
  { id: '1CH', abbreviation: '1 Chr', name: '1 Chronicles' },
  { id: '2CH', abbreviation: '2 Chr', name: '2 Chronicles' },
  { id: 'EZR', abbreviation: 'Ezr', name: 'Ezra' },
  { id: 'NEH', abbreviation: 'Neh', name: 'Nehemiah' },
  { id: 'TOB', abbreviation: 'Tb', name: 'Tobit' },
  { id: 'JDT', abbreviation: 'Jdt', name: 'Judith' },
  { id: 'ESG', abbreviation: 'Est', name: 'Esther' },
  { id: '1MA', abbreviation: '1 Mc', name: '1 Maccabees' },
  { id: '2MA', abbreviation: '2 Mc', name: '2 Maccabees' },
  { id: 'JOB', abbreviation: 'Jb', name: 'Job' },
  { id: 'PSA', abbreviation: 'Ps', name: 'Psalm' },
  { id: 'PRO', abbreviation: 'Prv', name: 'Proverbs' },
  { id: 'ECC', abbreviation: 'Eccl', name: 'Ecclesiastes' },
  { id: 'SNG', abbreviation: 'Sg', name: 'Song of Songs' },
  { id: 'WIS', abbreviation: 'Wis', name: 'Wisdom' },
  { id: 'SIR', abbreviation: 'Sir', name: 'Sirach' },
  { id: 'ISA', abbreviation: 'Is', name: 'Isaiah' },
  { id: 'JER', abbreviation: 'Jer', name: 'Jeremiah' },
  { id: 'LAM', abbreviation: 'Lam', name: 'Lamentations' },
  { id: 'BAR', abbreviation: 'Bar', name: 'Baruch' },
  { id: 'EZK', abbreviation: 'Ez', name: 'Ezekiel' },
  { id: 'DAG', abbreviation: 'Dn', name: 'Daniel' },
  { id: 'HOS', abbreviation: 'Hos', name: 'Hosea' },
  { id: 'JOL', abbreviation: 'Jl', name: 'Joel' },
  { id: 'AMO', abbreviation: 'Am', name: 'Amos' },
  { id: 'OBA', abbreviation: 'Ob', name: 'Obadiah' },
  { id: 'JON', abbreviation: 'Jon', name: 'Jonah' },
  { id: 'MIC', abbreviation: 'Mi', name: 'Micah' },
  { id: 'NAM', abbreviation: 'Na', name: 'Nahum' },
  { id: 'HAB', abbreviation: 'Hb', name: 'Habakkuk' },
  { id: 'ZEP', abbreviation: 'Zep', name: 'Zephaniah' },
  { id: 'HAG', abbreviation: 'Hg', name: 'Haggai' },
  { id: 'ZEC', abbreviation: 'Zec', name: 'Zechariah' },
  { id: 'MAL', abbreviation: 'Mal', name: 'Malachi' },
  { id: 'MAT', abbreviation: 'Mt', name: 'Matthew' },
  { id: 'MRK', abbreviation: 'Mk', name: 'Mark' },
  { id: 'LUK', abbreviation: 'Lk', name: 'Luke' },
  { id: 'JHN', abbreviation: 'Jn', name: 'John' },
  { id: 'ACT', abbreviation: 'Acts', name: 'Acts of the Apostles' },
  { id: 'ROM', abbreviation: 'Rom', name: 'Romans' },
  { id: '1CO', abbreviation: '1 Cor', name: '1 Corinthians' },
  { id: '2CO', abbreviation: '2 Cor', name: '2 Corinthians' },
  { id: 'GAL', abbreviation: 'Gal', name: 'Galatians' },
  { id: 'EPH', abbreviation: 'Eph', name: 'Ephesians' },
  { id: 'PHP', abbreviation: 'Phil', name: 'Philippians' },
  { id: 'COL', abbreviation: 'Col', name: 'Colossians' },
  { id: '1TH', abbreviation: '1 Thes', name: '1 Thessalonians' },
  { id: '2TH', abbreviation: '2 Thes', name: '2 Thessalonians' },
  { id: '1TI', abbreviation: '1 Tm', name: '1 Timothy' },
  { id: '2TI', abbreviation: '2 Tm', name: '2 Timothy' },
  { id: 'TIT', abbreviation: 'Ti', name: 'Titus' },
  { id: 'PHM', abbreviation: 'Phlm', name: 'Philemon' },
  { id: 'HEB', abbreviation: 'Heb', name: 'Hebrews' },
  { id: 'JAS', abbreviation: 'Jas', name: 'James' },
  { id: '1PE', abbreviation: '1 Pt', name: '1 Peter' },
  { id: '2PE', abbreviation: '2 Pt', name: '2 Peter' },
  { id: '1JN', abbreviation: '1 Jn', name: '1 John' },
  { id: '2JN', abbreviation: '2 Jn', name: '2 John' },
  { id: '3JN', abbreviation: '3 Jn', name: '3 John' },
  { id: 'JUD', abbreviation: 'Jude', name: 'Jude' },
  { id: 'REV', abbreviation: 'Rv', name: 'Revelation' },
] as const;

export type BookId = (typeof books)[number]['id'];

const booksByLabel = new Map(
  books.flatMap((book) => [
    [book.abbreviation.toLowerCase(), book.id],
    [book.name.toLowerCase(), book.id],
  ]),
);

/** Takes a book's abbreviation or its name, in any letter case. */
export function findBook(label: string): BookId | undefined {
  return booksByLabel.get(label.toLowerCase());
}

/** These are cited by verse alone: `Jude 17`. */
export function hasOneChapter(book: BookId): boolean {
  return ['OBA', 'PHM', '2JN', '3JN', 'JUD'].includes(book);
}
