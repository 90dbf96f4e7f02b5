import { Box } from '@mantine/core';
import { hasContent, type Artwork, type Edition } from '@parish/contract';
import { light } from '@parish/presentation/palettes';
import { useEffect, useRef, type ReactNode, type Ref } from 'react';
import { useGrant } from '../../data/use-grant';
import { useParishToday } from '../../data/use-parish-today';
import { CroppedArt } from '../../ui/cropped-art';
import { fullDate } from '../../ui/dates';
import classes from './phone-preview.module.css';
import { phoneWidth, PreviewBlock } from './preview-block';
import { useLiturgicalDay } from './queries';

const spaceAboveActive = 160;
const coverShapes = { tallest: 8 / 9, widest: 9 / 8 };

interface PhonePreviewProps {
  edition: Omit<Edition, 'coverArtId'>;
  cover?: Artwork;
  /** The block that is being edited, which is scrolled into view. With none, the top shows. */
  activeIndex?: number;
}

/** An edition as the app's reader draws it. */
export function PhonePreview({
  edition: { title, editionDate, blocks },
  cover,
  activeIndex,
}: PhonePreviewProps) {
  const { parish } = useGrant();
  const screen = useRef<HTMLElement>(null);
  const activeBlock = useRef<HTMLDivElement>(null);

  // scrollIntoView would move the whole page too.
  useEffect(() => {
    screen.current?.scrollTo({ top: (activeBlock.current?.offsetTop ?? 0) - spaceAboveActive });
  }, [activeIndex]);

  return (
    <PhoneScreen ref={screen} label="Preview on a phone" editionDate={editionDate}>
      {cover && <Cover artwork={cover} />}
      <header>
        <p className={classes.rubric}>{parish.name}</p>
        <h2>{title || 'Untitled'}</h2>
        {editionDate && <p className={classes.aside}>{fullDate(editionDate)}</p>}
      </header>
      <Ornament />
      {blocks.map((block, index) => (
        <div key={index} ref={index === activeIndex ? activeBlock : undefined}>
          {hasContent(block) && <PreviewBlock block={block} />}
        </div>
      ))}
      {blocks.some(hasContent) && <Ornament />}
    </PhoneScreen>
  );
}

interface PhoneScreenProps {
  label: string;
  /** Gives the screen its liturgical colour. */
  editionDate: string | null;
  ref?: Ref<HTMLElement>;
  children: ReactNode;
}

export function PhoneScreen({ label, editionDate, ref, children }: PhoneScreenProps) {
  const today = useParishToday();
  const day = useLiturgicalDay(editionDate ?? today);
  const { ink, cloth, edge } = light.liturgical[day?.celebrations[0].colour ?? 'gold'];

  return (
    <Box
      component="section"
      ref={ref}
      aria-label={label}
      tabIndex={0}
      className={classes.phone}
      w={phoneWidth}
      style={{ '--accent': ink, '--cloth': cloth, '--edge': edge }}
    >
      {children}
    </Box>
  );
}

function Cover({ artwork }: { artwork: Artwork }) {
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
          <path
            d="M1 0v54l13-11 13 11V0"
            fill="var(--cloth)"
            stroke="var(--edge)"
            strokeWidth={2}
          />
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
