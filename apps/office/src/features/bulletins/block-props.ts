import type { Block } from '@parish/contract';

export interface BlockProps {
  block: Block;
  /** True for a block that has just been added, which takes the focus. */
  isNew: boolean;
  /** The first day of the edition's week. */
  firstDay: string;
  onChange: (fields: Partial<Block>) => void;
}
