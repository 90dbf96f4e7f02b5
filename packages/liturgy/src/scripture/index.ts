export { books, type BookId } from './books';
export { citationKey, parseCitation, type Citation } from './citation';
export { chaptersCited, cutPassage, type BibleExcerpt, type BibleVerse } from './passage';
