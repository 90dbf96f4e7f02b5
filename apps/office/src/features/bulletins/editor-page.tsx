import { Stack, Switch } from '@mantine/core';
import { bulletinPagePath, type Bulletin, type Edition } from '@parish/contract';
import { useRestoredEdition } from '@parish/editing';
import { editionFieldWords } from '@parish/presentation';
import { useState } from 'react';
import { useParams } from 'react-router';
import { useStore } from 'zustand';
import { useParishToday } from '../../data/use-parish-today';
import { Page } from '../../ui/page';
import { PublicLink } from '../../ui/public-link';
import { QueryState } from '../../ui/query-state';
import { RestoredDraftNotice } from '../../ui/restored-draft-notice';
import { Section } from '../../ui/section';
import { BlockList } from './block-list';
import classes from './editor.module.css';
import { MastheadFields } from './masthead-fields';
import { PhonePreview } from './phone-preview';
import { useBulletin, useCovers, useLiturgicalDay } from './queries';
import { SaveBar } from './save-bar';
import { TakeBackButtons } from './take-back-buttons';
import { useDraft } from './use-draft';

export function BulletinEditorPage() {
  const { bulletinId = '' } = useParams();
  const query = useBulletin(bulletinId);

  return (
    <QueryState query={query}>
      {(bulletin) => <Editor key={bulletin.id} bulletin={bulletin} />}
    </QueryState>
  );
}

function Editor({ bulletin }: { bulletin: Bulletin }) {
  const store = useDraft(bulletin);
  const draft = useStore(store);
  const restored = useRestoredEdition({ bulletin, store });
  const today = useParishToday();
  const date = draft.editionDate ?? today;
  const day = useLiturgicalDay(date);
  const library = useCovers().data?.artworks ?? [];
  const [wantsTheirs, setWantsTheirs] = useState(false);
  const [activeIndex, setActiveIndex] = useState<number>();

  // The edition's own cover shows before the library has loaded.
  const covers = bulletin.cover ? [bulletin.cover, ...library] : library;
  const coverOf = ({ coverArtId }: Edition) => covers.find(({ id }) => id === coverArtId);
  const previewed = draft.isMerged && wantsTheirs ? draft.base : draft;

  return (
    <Page
      wide
      title={bulletin.status === 'draft' ? 'Draft bulletin' : 'Published bulletin'}
      back={{ to: '..', label: 'Bulletins' }}
      actions={<TakeBackButtons bulletin={bulletin} store={store} />}
    >
      <div className={classes.columns}>
        <Stack gap="xl" className={classes.writing}>
          <RestoredDraftNotice
            restored={restored}
            describe={(edition) => editionFieldWords(edition, 'en')}
          />
          {bulletin.status === 'published' && (
            <PublicLink
              label="Public page, to share or print"
              path={bulletinPagePath(bulletin.id)}
            />
          )}
          <Section title="Front page">
            <Stack gap="sm" onFocus={() => setActiveIndex(undefined)}>
              <MastheadFields store={store} cover={coverOf(draft)} day={day} />
            </Stack>
          </Section>
          <Section title="Content">
            <BlockList store={store} firstDay={date} onEnter={setActiveIndex} />
          </Section>
          <SaveBar bulletin={bulletin} store={store} />
        </Stack>

        <Stack gap="sm" className={classes.preview}>
          {draft.isMerged && (
            <Switch
              label="See their version"
              checked={wantsTheirs}
              onChange={({ target }) => setWantsTheirs(target.checked)}
            />
          )}
          <PhonePreview edition={previewed} activeIndex={activeIndex} cover={coverOf(previewed)} />
        </Stack>
      </div>
    </Page>
  );
}
