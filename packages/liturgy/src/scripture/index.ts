export { books, type BookId } from './books';
export { parseCitation, type Citation } from './citation';
