import { Stack, Text } from '@mantine/core';
import type { Artwork } from '@parish/contract';
import { showPageAs, type EditionStore } from '@parish/editing';
import type { CalendarDay } from '@parish/liturgy/vocabulary';
import { useStore } from 'zustand';
import { useServices } from '../../data/services';
import { CroppedArt } from '../../ui/cropped-art';
import { Section } from '../../ui/section';
import { MastheadFields } from './masthead-fields';
import { PageRow } from './page-row';
import classes from './pages.module.css';
import { phoneWidth } from './preview-block';

interface PagesViewProps {
  store: EditionStore;
  cover: Artwork | undefined;
  day: CalendarDay | undefined;
}

/** All that staff need to look over before they publish an edition that came from a PDF. */
export function PagesView({ store, cover, day }: PagesViewProps) {
  const { newId } = useServices();
  const pages = useStore(store, (draft) => draft.pages);
  const blocks = useStore(store, (draft) => draft.blocks);
  const editionDate = useStore(store, (draft) => draft.editionDate);

  return (
    <Stack gap="xl" className={classes.view}>
      <div className={classes.row}>
        <Section title="Front page">
          <MastheadFields store={store} cover={cover} day={day} />
        </Section>
        {cover && <CroppedArt picture={cover.picture} width={phoneWidth} aspectRatio={8 / 5} />}
      </div>
      <Text c="dimmed">
        Choose how each page shows on a phone. Unless you leave a page out, readers can also open it
        as it was printed, without your corrections.
      </Text>
      {pages.map((page) => (
        <PageRow
          key={page.number}
          page={page}
          blocks={blocks.filter((block) => block.page === page.number)}
          editionDate={editionDate}
          onChoose={(choice) =>
            store.setState((draft) => showPageAs(draft, page.number, choice, newId))
          }
        />
      ))}
    </Stack>
  );
}
