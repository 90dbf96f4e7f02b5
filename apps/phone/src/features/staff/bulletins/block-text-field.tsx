import { NewBlock, type Block } from '@parish/contract';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../ui/text-field';

export interface BlockFieldsProps {
  block: Block;
  onChange: (changes: Partial<Block>) => void;
  /** Called as the cursor moves through the text, or through a schedule's rows. */
  onCursor: (cursor: number) => void;
}

type InputProps = Pick<ComponentProps<typeof TextField>, 'label' | 'multiline' | 'autoFocus'>;

interface Props extends BlockFieldsProps, InputProps {
  name: 'title' | 'text' | 'description';
}

/** Text that is too long is marked, never cut: the end of a pasted letter must not vanish. */
export function BlockTextField({ block, onChange, onCursor, name, ...input }: Props) {
  const { t } = useTranslation();
  const fits = NewBlock.shape[name].safeParse(block[name]).success;
  const canBeSplit = name === 'text' && block.type !== 'schedule';

  return (
    <TextField
      {...input}
      // The field grows and the page scrolls, which keeps the caret above the keyboard.
      scrollEnabled={false}
      value={block[name] ?? ''}
      onChangeText={(typed) => onChange({ [name]: typed })}
      onSelectionChange={({ nativeEvent }) =>
        onCursor(canBeSplit ? nativeEvent.selection.start : 0)
      }
      error={fits ? undefined : t('errors.field.tooLong')}
    />
  );
}
