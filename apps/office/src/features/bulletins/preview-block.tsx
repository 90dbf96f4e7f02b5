import { isWrittenRow, type Block } from '@parish/contract';
import { scheduleLayoutOf, sharpWidthOf } from '@parish/presentation';
import { memo } from 'react';
import { useServices } from '../../data/services';
import classes from './phone-preview.module.css';

export const phoneWidth = 390;
const textWidth = 350;

// A keystroke redraws one block, however long the edition.
export const PreviewBlock = memo(function PreviewBlock({ block }: { block: Block }) {
  const { title, text } = block;

  switch (block.type) {
    case 'heading':
      return <h3 className={classes.heading}>{text}</h3>;
    case 'paragraph':
      return <p className={classes.paragraph}>{text}</p>;
    case 'announcement':
      return (
        <div className={classes.announcement}>
          {title && <h3>{title}</h3>}
          {text && <p>{text}</p>}
        </div>
      );
    case 'image':
      return <Photo block={block} />;
    case 'schedule':
      return <Schedule block={block} />;
  }
});

function Photo({ block: { picture, description = '', text } }: { block: Block }) {
  const { api } = useServices();
  if (!picture) return null;

  const sharpWidth = sharpWidthOf(picture);

  return (
    <figure className={classes.photo} data-small={sharpWidth <= textWidth}>
      <img
        src={api.pictureUrl(picture, phoneWidth * devicePixelRatio)}
        width={sharpWidth}
        style={{ aspectRatio: picture.width / picture.height }}
        loading="lazy"
        alt={description || 'Photo'}
      />
      {text && <figcaption className={classes.aside}>{text}</figcaption>}
    </figure>
  );
}

function Schedule({ block: { title, rows = [], text } }: { block: Block }) {
  return (
    <div className={classes.schedule}>
      {title && <h3 className={classes.rubric}>{title}</h3>}
      <dl data-layout={scheduleLayoutOf(rows)}>
        {rows.filter(isWrittenRow).map(({ label, value }, index) => (
          <div key={index}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      {text && <p className={classes.aside}>{text}</p>}
    </div>
  );
}
