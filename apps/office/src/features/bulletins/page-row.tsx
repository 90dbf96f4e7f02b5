import { Group, SegmentedControl, Stack, Text, Title } from '@mantine/core';
import {
  hasContent,
  pageChoiceOf,
  pageChoices,
  type Block,
  type BulletinPage,
  type PageChoice,
  type PageReason,
} from '@parish/contract';
import { canShowAsText } from '@parish/editing';
import { useServices } from '../../data/services';
import classes from './pages.module.css';
import { PhoneScreen } from './phone-preview';
import { PreviewBlock } from './preview-block';

const widestPicture = 640;

const choiceNames: Record<PageChoice, string> = {
  text: 'Text',
  picture: 'Picture',
  leftOut: 'Leave out',
};

const reasonWords: Record<PageReason, string> = {
  blank: 'This page looks blank, so it is best left out.',
  noText: 'Little or no text was found on this page, so it is best as a picture.',
  garbled: 'This page’s text comes out garbled, so it is best as a picture.',
  onePicture: 'This page is a scan or a poster, so it is best as a picture.',
  advertisements: 'This page looks like advertisements, so it is best as a picture.',
  grid: 'This page is a month’s calendar, so it is best as a picture.',
};

interface PageRowProps {
  page: BulletinPage;
  blocks: Block[];
  editionDate: string | null;
  onChoose: (choice: PageChoice) => void;
}

/** A page of the PDF, beside what a phone shows of it. */
export function PageRow({ page, blocks, editionDate, onChoose }: PageRowProps) {
  const { api } = useServices();
  const { number, picture, reason } = page;
  const name = `Page ${number}`;
  const chosen = pageChoiceOf(page, blocks);

  const options = pageChoices.map((choice) => ({
    value: choice,
    label: choiceNames[choice],
    disabled: choice === 'text' && !canShowAsText(page, blocks),
  }));

  return (
    <section aria-label={name} className={classes.row} data-choice={chosen}>
      <Stack gap="sm">
        <Group justify="space-between">
          <Title order={2} className="rubric">
            {name}
          </Title>
          <SegmentedControl
            aria-label={`Show page ${number} as`}
            size="md"
            color="accent"
            data={options}
            value={chosen}
            onChange={onChoose}
          />
        </Group>
        {reason && <Text c="dimmed">{reasonWords[reason]}</Text>}
        <a href={api.pictureUrl(picture, picture.width)} target="_blank">
          <img
            className={classes.printed}
            src={api.pictureUrl(picture, widestPicture * devicePixelRatio)}
            width={picture.width}
            height={picture.height}
            loading="lazy"
            alt={`${name} as printed`}
          />
        </a>
      </Stack>

      <PhoneScreen label={`${name} on a phone`} editionDate={editionDate}>
        {chosen === 'leftOut' && (
          <Text c="dimmed" ta="center" ff="text" py="xl">
            Readers see nothing of this page.
          </Text>
        )}
        {blocks.filter(hasContent).map((block, index) => (
          <div key={index}>
            <PreviewBlock block={block} />
          </div>
        ))}
      </PhoneScreen>
    </section>
  );
}
