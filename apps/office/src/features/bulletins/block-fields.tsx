import { limits } from '@parish/contract';
import type { BlockProps } from './block-props';
import { LimitedText } from './limited-text';
import { PhotoFields } from './photo-fields';
import { ScheduleFields } from './schedule-fields';

export function BlockFields(props: BlockProps) {
  const { block, isNew, caret, onChange, onCursor } = props;
  const text = {
    value: block.text,
    limit: limits.blockTextLength,
    caret,
    onChange: (typed: string) => onChange({ text: typed }),
    onCursor: block.type === 'schedule' ? () => onCursor(0) : onCursor,
  };
  const headline = (
    <LimitedText
      label="Headline"
      autoFocus={isNew}
      value={block.title}
      limit={limits.titleLength}
      onChange={(title) => onChange({ title })}
      onCursor={() => onCursor(0)}
    />
  );

  switch (block.type) {
    case 'heading':
      return <LimitedText label="Text" hideLabel autoFocus={isNew} {...text} />;
    case 'paragraph':
      return <LimitedText label="Text" hideLabel autoFocus={isNew} minRows={2} {...text} />;
    case 'announcement':
      return (
        <>
          {headline}
          <LimitedText label="Text" minRows={2} {...text} />
        </>
      );
    case 'schedule':
      return (
        <>
          {headline}
          <ScheduleFields {...props} />
          <LimitedText label="Note" minRows={1} {...text} />
        </>
      );
    case 'image':
      return (
        <>
          <PhotoFields {...props} />
          <LimitedText label="Caption" minRows={1} {...text} />
        </>
      );
  }
}
