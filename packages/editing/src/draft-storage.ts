/** Where an app keeps the unsaved work on one thing. */
export interface DraftStorage<Draft> {
  read: () => Draft | undefined;
  write: (draft: Draft) => void;
  remove: () => void;
}
