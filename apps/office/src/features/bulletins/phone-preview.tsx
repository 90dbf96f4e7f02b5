import { Box } from '@mantine/core';
import { hasContent, isWrittenRow, type Artwork, type Block, type Edition } from '@parish/contract';
import { light } from '@parish/presentation/palettes';
import { useEffect, useRef } from 'react';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { useParishToday } from '../../data/use-parish-today';
import { CroppedArt } from '../../ui/cropped-art';
import { fullDate } from '../../ui/dates';
import classes from './phone-preview.module.css';
import { useLiturgicalDay } from './queries';

const phoneWidth = 390;
const spaceAboveActive = 160;
const coverShapes = { tallest: 8 / 9, widest: 9 / 8 };

interface PhonePreviewProps {
  edition: Omit<Edition, 'coverArtId'>;
  cover?: Artwork;
  /** The block that is being edited, which is scrolled into view. With none, the top shows. */
  activeIndex?: number;
  maxHeight?: string;
}

/** An edition as the app's reader draws it. */
export function PhonePreview({
  edition: { title, editionDate, blocks },
  cover,
  activeIndex,
  maxHeight,
}: PhonePreviewProps) {
  const { parish } = useGrant();
  const today = useParishToday();
  const day = useLiturgicalDay(editionDate ?? today);
  const { ink, cloth, edge } = light.liturgical[day?.celebrations[0].colour ?? 'gold'];
  const screen = useRef<HTMLElement>(null);
  const activeBlock = useRef<HTMLDivElement>(null);

  // scrollIntoView would move the whole page too.
  useEffect(() => {
    screen.current?.scrollTo({ top: (activeBlock.current?.offsetTop ?? 0) - spaceAboveActive });
  }, [activeIndex]);

  return (
    <Box
      component="section"
      ref={screen}
      mah={maxHeight}
      aria-label="Preview on a phone"
      tabIndex={0}
      className={classes.phone}
      w={phoneWidth}
      style={{ '--accent': ink }}
    >
      {cover && <Cover artwork={cover} cloth={cloth} edge={edge} />}
      <header>
        <p className={classes.rubric}>{parish.name}</p>
        <h2>{title || 'Untitled'}</h2>
        {editionDate && <p className={classes.aside}>{fullDate(editionDate)}</p>}
      </header>
      <Ornament />
      {blocks.map((block, index) => (
        <div key={index} ref={index === activeIndex ? activeBlock : undefined}>
          {hasContent(block) && <BlockView block={block} />}
        </div>
      ))}
      {blocks.some(hasContent) && <Ornament />}
    </Box>
  );
}

function Cover({ artwork, cloth, edge }: { artwork: Artwork; cloth: string; edge: string }) {
  const { picture, title, credit } = artwork;
  const shape = Math.min(picture.width / picture.height, coverShapes.widest);

  return (
    <figure className={classes.cover}>
      <CroppedArt
        picture={picture}
        width={phoneWidth}
        aspectRatio={Math.max(shape, coverShapes.tallest)}
        alt={title}
      />
      <figcaption>
        {credit}
        <svg aria-hidden width={28} height={56}>
          <path d="M1 0v54l13-11 13 11V0" fill={cloth} stroke={edge} strokeWidth={2} />
        </svg>
      </figcaption>
    </figure>
  );
}

function Ornament() {
  return (
    <div aria-hidden className={classes.ornament}>
      <svg width={12} height={18}>
        <path d="M6 0v18M0 6h12" stroke="var(--accent)" strokeWidth={2} />
      </svg>
    </div>
  );
}

function BlockView({ block }: { block: Block }) {
  const { api } = useServices();
  const { title, text, rows = [], picture, imageUrl, description = '' } = block;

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
      return (
        <figure className={classes.photo}>
          <img
            src={picture ? api.pictureUrl(picture, phoneWidth * devicePixelRatio) : imageUrl}
            alt={description || 'Photo'}
          />
          {text && <figcaption className={classes.aside}>{text}</figcaption>}
        </figure>
      );
    case 'schedule':
      return (
        <div className={classes.schedule}>
          {title && <h3 className={classes.rubric}>{title}</h3>}
          <dl>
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
}
