/**
 * Changes to the wording of our two Bibles, made as a passage is served and before it is cut. Every
 * one in this folder is model-made. A verse that lacks the printed words is left as it is.
 */
export interface Correction {
  reason: string;
  /**
   * The words that are printed, each with those that are read in their place. They are listed by
   * verse (`MAT 1:25`), chapter or book, in our Bibles' numbering, and applied in that order.
   */
  changes: Record<string, Record<string, string>>;
}
