import type { Block } from '@parish/contract';
import type { Caret } from './limited-text';

export interface BlockProps {
  block: Block;
  /** True for a block that has just been added, which takes the focus. */
  isNew: boolean;
  /** Where in its text a block that has just been joined or split takes the focus. */
  caret: Caret | undefined;
  /** The first day of the edition's week. */
  firstDay: string;
  onChange: (fields: Partial<Block>) => void;
  /** Called as the cursor moves through the text, or through a schedule's rows. */
  onCursor: (cursor: number) => void;
}
