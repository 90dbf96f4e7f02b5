import { Alert, Stack, Switch, Tabs } from '@mantine/core';
import type { Artwork, Bulletin } from '@parish/contract';
import {
  stageOf,
  useEditionStore,
  useEditionToOpen,
  useRestoredEdition,
  useSchedulesFollowingDate,
  type DraftStorage,
  type EditionDraft,
  type EditionStore,
} from '@parish/editing';
import { capitalised, editionFieldWords } from '@parish/presentation';
import { useState } from 'react';
import { useParams } from 'react-router';
import { useStore } from 'zustand';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { useParishToday } from '../../data/use-parish-today';
import { useUser } from '../../data/use-user';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { RestoredDraftNotice } from '../../ui/restored-draft-notice';
import { Section } from '../../ui/section';
import { BlockList } from './block-list';
import { CopyButton } from './copy-dialog';
import classes from './editor.module.css';
import { ImportNotices } from './import-notices';
import { editionStorage } from './kept-editions';
import { MastheadFields } from './masthead-fields';
import { PagesView } from './pages-view';
import { PhonePreview } from './phone-preview';
import { PublicationStatus } from './publication-status';
import { useBulletin, useCovers, useLiturgicalDay } from './queries';
import { SaveBar } from './save-bar';
import { TakeBackButtons } from './take-back-buttons';

export function BulletinEditorPage() {
  const { bulletinId = '' } = useParams();

  return <EditorLoader key={bulletinId} id={bulletinId} />;
}

function EditorLoader({ id }: { id: string }) {
  const { parish } = useGrant();
  const query = useBulletin(id);
  const storage = editionStorage(useUser().id, id);
  const { bulletin, isDeleted } = useEditionToOpen({ id, parish, query, storage });

  return (
    <QueryState query={{ data: bulletin, error: query.error, refetch: query.refetch }}>
      {(opened) => <Editor bulletin={opened} storage={storage} isDeleted={isDeleted} />}
    </QueryState>
  );
}

interface EditorProps {
  bulletin: Bulletin;
  storage: DraftStorage<EditionDraft>;
  isDeleted: boolean;
}

function Editor({ bulletin, storage, isDeleted }: EditorProps) {
  const store = useEditionStore(bulletin, storage);
  const restored = useRestoredEdition({ bulletin, store });
  useSchedulesFollowingDate({ bulletin, store }, useServices().api);

  const today = useParishToday();
  const date = useStore(store, (draft) => draft.editionDate) ?? today;
  const coverArtId = useStore(store, (draft) => draft.coverArtId);
  const day = useLiturgicalDay(date);
  const library = useCovers().data?.artworks ?? [];
  const [activeIndex, setActiveIndex] = useState<number>();

  const hasPages = useStore(store, (draft) => draft.pages.length > 0);
  const [tab, setTab] = useState<string | null>('pages');
  const showsPages = hasPages && tab === 'pages';

  // The edition's own cover shows before the library has loaded.
  const covers = bulletin.cover ? [bulletin.cover, ...library] : library;
  const cover = covers.find(({ id }) => id === coverArtId);

  const fields = (
    <Stack gap="xl">
      <Section title="Front page">
        <Stack gap="sm" onFocus={() => setActiveIndex(undefined)}>
          <MastheadFields store={store} cover={cover} day={day} />
        </Stack>
      </Section>
      <Section title="Content">
        <BlockList store={store} firstDay={date} onEnter={setActiveIndex} />
      </Section>
    </Stack>
  );

  return (
    <Page
      wide
      title={`${capitalised(stageOf(bulletin))} bulletin`}
      back={{ to: '..', label: 'Bulletins' }}
      actions={
        <>
          <CopyButton bulletin={bulletin} store={store} />
          <TakeBackButtons bulletin={bulletin} store={store} />
        </>
      }
    >
      <div className={classes.columns}>
        <Stack gap="xl" className={showsPages ? classes.pages : classes.writing}>
          {bulletin.status === 'draft' && <ImportNotices />}
          {isDeleted && (
            <Alert role="status" title="This draft has been deleted">
              Save to keep what is here as a new draft.
            </Alert>
          )}
          <RestoredDraftNotice
            restored={restored}
            describe={(edition) => editionFieldWords(edition, 'en')}
          />
          <PublicationStatus bulletin={bulletin} store={store} />
          {hasPages ? (
            <Tabs value={tab} onChange={setTab} keepMounted={false}>
              <Tabs.List mb="xl">
                <Tabs.Tab value="pages" fz="md">
                  Check the pages
                </Tabs.Tab>
                <Tabs.Tab value="text" fz="md">
                  Edit the text
                </Tabs.Tab>
              </Tabs.List>
              <Tabs.Panel value="pages">
                <PagesView store={store} cover={cover} day={day} />
              </Tabs.Panel>
              <Tabs.Panel value="text">{fields}</Tabs.Panel>
            </Tabs>
          ) : (
            fields
          )}
          <SaveBar bulletin={bulletin} store={store} />
        </Stack>

        {!showsPages && <LivePreview store={store} covers={covers} activeIndex={activeIndex} />}
      </div>
    </Page>
  );
}

interface LivePreviewProps {
  store: EditionStore;
  covers: Artwork[];
  activeIndex: number | undefined;
}

function LivePreview({ store, covers, activeIndex }: LivePreviewProps) {
  const draft = useStore(store);
  const [wantsTheirs, setWantsTheirs] = useState(false);
  const previewed = draft.isMerged && wantsTheirs ? draft.base : draft;
  const cover = covers.find(({ id }) => id === previewed.coverArtId);

  return (
    <Stack gap="sm" className={classes.preview}>
      {draft.isMerged && (
        <Switch
          label="See their version"
          checked={wantsTheirs}
          onChange={({ target }) => setWantsTheirs(target.checked)}
        />
      )}
      <PhonePreview edition={previewed} activeIndex={activeIndex} cover={cover} />
    </Stack>
  );
}
