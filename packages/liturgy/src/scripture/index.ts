export { books, type BookId } from './books';
export { citationKey, parseCitation, verseName, type Citation } from './citation';
export {
  chaptersCited,
  joinVerses,
  versesCited,
  type BibleExcerpt,
  type BibleVerse,
  type PassageVerse,
} from './passage';
