import type { BookId } from './books';

/** A run of the lectionary's verses that our Bibles number otherwise. */
interface Renumbering {
  book: BookId;
  chapter: number;
  verses: [first: number, last: number];
  /** Limits the rule to a citation of this part of the verse. */
  part?: string;
  /** Where the first of those verses is in our Bibles. The others follow it in order. */
  startAt: [chapter: number, verse: number];
  /** The verse takes up two of our Bibles' verses. */
  splitInTwo?: boolean;
}

export const renumberings: Renumbering[] = [
  // The lectionary divides chapters as the Hebrew does, our Bibles as the King James Version does.
  { book: 'GEN', chapter: 32, verses: [1, 1], startAt: [31, 55] },
  { book: 'GEN', chapter: 32, verses: [2, 33], startAt: [32, 1] },
  { book: 'EXO', chapter: 7, verses: [26, 29], startAt: [8, 1] },
  { book: 'EXO', chapter: 8, verses: [1, 28], startAt: [8, 5] },
  { book: 'EXO', chapter: 21, verses: [37, 37], startAt: [22, 1] },
  { book: 'EXO', chapter: 22, verses: [1, 30], startAt: [22, 2] },
  { book: 'LEV', chapter: 5, verses: [20, 26], startAt: [6, 1] },
  { book: 'LEV', chapter: 6, verses: [1, 23], startAt: [6, 8] },
  { book: 'NUM', chapter: 17, verses: [1, 15], startAt: [16, 36] },
  { book: 'NUM', chapter: 17, verses: [16, 28], startAt: [17, 1] },
  { book: 'NUM', chapter: 30, verses: [1, 1], startAt: [29, 40] },
  { book: 'NUM', chapter: 30, verses: [2, 17], startAt: [30, 1] },
  { book: 'DEU', chapter: 13, verses: [1, 1], startAt: [12, 32] },
  { book: 'DEU', chapter: 13, verses: [2, 19], startAt: [13, 1] },
  { book: 'DEU', chapter: 23, verses: [1, 1], startAt: [22, 30] },
  { book: 'DEU', chapter: 23, verses: [2, 26], startAt: [23, 1] },
  { book: 'DEU', chapter: 28, verses: [69, 69], startAt: [29, 1] },
  { book: 'DEU', chapter: 29, verses: [1, 28], startAt: [29, 2] },
  { book: '1SA', chapter: 21, verses: [1, 1], startAt: [20, 42] },
  { book: '1SA', chapter: 21, verses: [2, 16], startAt: [21, 1] },
  { book: '1SA', chapter: 24, verses: [1, 1], startAt: [23, 29] },
  { book: '1SA', chapter: 24, verses: [2, 23], startAt: [24, 1] },
  { book: '2SA', chapter: 19, verses: [1, 1], startAt: [18, 33] },
  { book: '2SA', chapter: 19, verses: [2, 44], startAt: [19, 1] },
  { book: '1KI', chapter: 5, verses: [1, 14], startAt: [4, 21] },
  { book: '1KI', chapter: 5, verses: [15, 32], startAt: [5, 1] },
  { book: '1KI', chapter: 22, verses: [44, 54], startAt: [22, 43] },
  { book: '2KI', chapter: 12, verses: [1, 1], startAt: [11, 21] },
  { book: '2KI', chapter: 12, verses: [2, 22], startAt: [12, 1] },
  { book: '1CH', chapter: 5, verses: [27, 41], startAt: [6, 1] },
  { book: '1CH', chapter: 6, verses: [1, 66], startAt: [6, 16] },
  { book: '1CH', chapter: 12, verses: [5, 41], startAt: [12, 4] },
  { book: '2CH', chapter: 1, verses: [18, 18], startAt: [2, 1] },
  { book: '2CH', chapter: 2, verses: [1, 17], startAt: [2, 2] },
  { book: '2CH', chapter: 13, verses: [23, 23], startAt: [14, 1] },
  { book: '2CH', chapter: 14, verses: [1, 14], startAt: [14, 2] },
  { book: 'NEH', chapter: 3, verses: [33, 38], startAt: [4, 1] },
  { book: 'NEH', chapter: 4, verses: [1, 17], startAt: [4, 7] },
  { book: 'NEH', chapter: 7, verses: [68, 72], startAt: [7, 69] },
  { book: 'NEH', chapter: 10, verses: [1, 1], startAt: [9, 38] },
  { book: 'NEH', chapter: 10, verses: [2, 40], startAt: [10, 1] },
  { book: 'JOB', chapter: 40, verses: [25, 32], startAt: [41, 1] },
  { book: 'JOB', chapter: 41, verses: [1, 26], startAt: [41, 9] },
  { book: 'ECC', chapter: 4, verses: [17, 17], startAt: [5, 1] },
  { book: 'ECC', chapter: 5, verses: [1, 19], startAt: [5, 2] },
  { book: 'SNG', chapter: 7, verses: [1, 1], startAt: [6, 13] },
  { book: 'SNG', chapter: 7, verses: [2, 14], startAt: [7, 1] },
  { book: 'ISA', chapter: 8, verses: [23, 23], startAt: [9, 1] },
  { book: 'ISA', chapter: 9, verses: [1, 20], startAt: [9, 2] },
  { book: 'ISA', chapter: 64, verses: [1, 11], startAt: [64, 2] },
  { book: 'JER', chapter: 8, verses: [23, 23], startAt: [9, 1] },
  { book: 'JER', chapter: 9, verses: [1, 25], startAt: [9, 2] },
  { book: 'EZK', chapter: 21, verses: [1, 5], startAt: [20, 45] },
  { book: 'EZK', chapter: 21, verses: [6, 37], startAt: [21, 1] },
  { book: 'DAG', chapter: 3, verses: [98, 100], startAt: [4, 1] },
  { book: 'DAG', chapter: 4, verses: [1, 34], startAt: [4, 4] },
  { book: 'DAG', chapter: 6, verses: [1, 1], startAt: [5, 31] },
  { book: 'DAG', chapter: 6, verses: [2, 29], startAt: [6, 1] },
  { book: 'HOS', chapter: 2, verses: [1, 2], startAt: [1, 10] },
  { book: 'HOS', chapter: 2, verses: [3, 25], startAt: [2, 1] },
  { book: 'HOS', chapter: 12, verses: [1, 1], startAt: [11, 12] },
  { book: 'HOS', chapter: 12, verses: [2, 15], startAt: [12, 1] },
  { book: 'HOS', chapter: 14, verses: [1, 1], startAt: [13, 16] },
  { book: 'HOS', chapter: 14, verses: [2, 10], startAt: [14, 1] },
  { book: 'JOL', chapter: 3, verses: [1, 5], startAt: [2, 28] },
  { book: 'JOL', chapter: 4, verses: [1, 21], startAt: [3, 1] },
  { book: 'JON', chapter: 2, verses: [1, 1], startAt: [1, 17] },
  { book: 'JON', chapter: 2, verses: [2, 11], startAt: [2, 1] },
  { book: 'MIC', chapter: 4, verses: [14, 14], startAt: [5, 1] },
  { book: 'MIC', chapter: 5, verses: [1, 14], startAt: [5, 2] },
  { book: 'NAM', chapter: 2, verses: [1, 1], startAt: [1, 15] },
  { book: 'NAM', chapter: 2, verses: [2, 14], startAt: [2, 1] },
  { book: 'ZEC', chapter: 2, verses: [1, 4], startAt: [1, 18] },
  { book: 'ZEC', chapter: 2, verses: [5, 17], startAt: [2, 1] },
  { book: 'MAL', chapter: 3, verses: [19, 24], startAt: [4, 1] },

  // One verse of the lectionary is two in our Bibles, or a verse's last words open the next.
  { book: 'PSA', chapter: 2, verses: [11, 11], part: 'd', startAt: [2, 12] },
  { book: 'PSA', chapter: 13, verses: [6, 6], part: 'ab', startAt: [13, 5] },
  { book: 'PSA', chapter: 13, verses: [6, 6], part: 'c', startAt: [13, 6] },
  { book: 'PSA', chapter: 13, verses: [6, 6], startAt: [13, 5], splitInTwo: true },
  { book: 'PSA', chapter: 95, verses: [8, 8], startAt: [95, 7], splitInTwo: true },
  { book: 'ISA', chapter: 63, verses: [19, 19], part: 'b', startAt: [64, 1] },
  { book: 'LUK', chapter: 7, verses: [18, 18], part: 'b', startAt: [7, 19] },

  // Tobit survives in a longer and a shorter form. The lectionary has the one, our Bibles the other.
  { book: 'TOB', chapter: 6, verses: [1, 1], startAt: [5, 22] },
  { book: 'TOB', chapter: 6, verses: [2, 18], startAt: [6, 1] },
  { book: 'TOB', chapter: 7, verses: [9, 9], startAt: [7, 8] },
  { book: 'TOB', chapter: 7, verses: [10, 10], startAt: [7, 9], splitInTwo: true },
  { book: 'TOB', chapter: 7, verses: [11, 11], startAt: [7, 11], splitInTwo: true },
  { book: 'TOB', chapter: 7, verses: [12, 17], startAt: [7, 13] },
  { book: 'TOB', chapter: 8, verses: [9, 9], part: 'a', startAt: [8, 8] },
  { book: 'TOB', chapter: 13, verses: [7, 7], startAt: [13, 6] },
  { book: 'TOB', chapter: 13, verses: [10, 10], startAt: [13, 7], splitInTwo: true },

  // The lectionary numbers Sirach as the New American Bible of 1970 did, not as its 2011 revision.
  { book: 'SIR', chapter: 3, verses: [19, 30], startAt: [3, 20] },
  { book: 'SIR', chapter: 17, verses: [5, 7], startAt: [17, 6] },
  { book: 'SIR', chapter: 17, verses: [8, 13], startAt: [17, 10] },
  { book: 'SIR', chapter: 17, verses: [14, 14], startAt: [17, 17] },
  { book: 'SIR', chapter: 17, verses: [15, 16], startAt: [17, 19] },
  { book: 'SIR', chapter: 17, verses: [17, 19], startAt: [17, 22] },
  { book: 'SIR', chapter: 17, verses: [20, 20], startAt: [17, 24], splitInTwo: true },
  { book: 'SIR', chapter: 17, verses: [21, 27], startAt: [17, 26] },
  { book: 'SIR', chapter: 36, verses: [1, 1], startAt: [36, 1], splitInTwo: true },
  { book: 'SIR', chapter: 36, verses: [2, 16], startAt: [36, 3] },

  // The song of the three young men calls on the creatures in another order.
  { book: 'DAG', chapter: 3, verses: [52, 52], startAt: [3, 52], splitInTwo: true },
  { book: 'DAG', chapter: 3, verses: [53, 53], startAt: [3, 54] },
  { book: 'DAG', chapter: 3, verses: [54, 54], startAt: [3, 56] },
  { book: 'DAG', chapter: 3, verses: [56, 57], startAt: [3, 57] },
  { book: 'DAG', chapter: 3, verses: [58, 58], startAt: [3, 60] },
  { book: 'DAG', chapter: 3, verses: [60, 66], startAt: [3, 61] },
  { book: 'DAG', chapter: 3, verses: [67, 67], startAt: [3, 71] },
  { book: 'DAG', chapter: 3, verses: [69, 69], startAt: [3, 72] },
  { book: 'DAG', chapter: 3, verses: [70, 70], startAt: [3, 72] },
  { book: 'DAG', chapter: 3, verses: [71, 72], startAt: [3, 69] },
  { book: 'DAG', chapter: 3, verses: [77, 77], startAt: [3, 78] },
  { book: 'DAG', chapter: 3, verses: [78, 78], startAt: [3, 77] },

  // Two verses of the lectionary are one in our Bibles.
  { book: 'BAR', chapter: 3, verses: [35, 38], startAt: [3, 34] },
  { book: '2MA', chapter: 12, verses: [46, 46], startAt: [12, 45] },
  { book: 'ACT', chapter: 10, verses: [49, 49], startAt: [10, 48] },
  { book: '3JN', chapter: 1, verses: [15, 15], startAt: [1, 14] },
  { book: 'REV', chapter: 12, verses: [18, 18], startAt: [13, 1] },

  // Our Bibles follow other Greek manuscripts of the New Testament.
  { book: 'ACT', chapter: 19, verses: [40, 40], startAt: [19, 40], splitInTwo: true },
  { book: 'ROM', chapter: 16, verses: [25, 27], startAt: [14, 24] },
  { book: '2CO', chapter: 13, verses: [12, 12], startAt: [13, 12], splitInTwo: true },
  { book: '2CO', chapter: 13, verses: [13, 13], startAt: [13, 14] },
];

/** The lectionary counts the heading of these psalms as verse 1. Our Bibles give it no number. */
export const psalmsWithOneHeadingVerse = new Set([
  3, 4, 5, 6, 7, 8, 9, 12, 13, 18, 19, 20, 21, 22, 30, 31, 34, 36, 38, 39, 40, 41, 42, 44, 45, 46,
  47, 48, 49, 53, 55, 56, 57, 58, 59, 61, 62, 63, 64, 65, 67, 68, 69, 70, 75, 76, 77, 80, 81, 83,
  84, 85, 88, 89, 92, 102, 108, 140, 142,
]);

export const psalmsWithTwoHeadingVerses = new Set([51, 52, 54, 60]);

/** Copyists' additions, which our Bibles print and the lectionary does not. In our Bibles' numbers. */
export const versesNotRead = new Set([
  'MAT 17:21',
  'MAT 18:11',
  'MAT 23:14',
  'MRK 7:16',
  'MRK 9:44',
  'MRK 9:46',
  'MRK 11:26',
  'MRK 15:28',
  'LUK 23:17',
  'JHN 5:4',
  'ACT 28:29',
  'ROM 16:24',
]);
