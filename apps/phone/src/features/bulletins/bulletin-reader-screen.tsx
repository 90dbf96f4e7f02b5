import {
  bulletinPagePath,
  hasContent,
  type Block,
  type Bulletin,
  type BulletinSummary,
} from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Ornament } from '../../ui/ornament';
import { QueryFallback } from '../../ui/query-fallback';
import { ListScreen, Screen } from '../../ui/screen';
import { space } from '../../ui/theme';
import { usePrefetchedPictures } from '../../ui/use-prefetched-pictures';
import { BlockView } from './block-view';
import { EditionAccent } from './edition-accent';
import { EnlargedPicture } from './enlarged-picture';
import { Masthead } from './masthead';
import { useBulletin } from './use-bulletins';

export function BulletinReaderScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBulletin(id);
  const tellSaved = useSavedToast(Boolean(query.data));

  if (query.data) {
    return <Reader bulletin={query.data} onRefresh={query.refetch} onSaved={tellSaved} />;
  }

  return (
    <Screen title={t('bulletins.readerTitle')} onRefresh={query.refetch}>
      {query.data === null && !query.isFetching ? (
        <EmptyState icon="newspaper-outline" message={t('bulletins.withdrawn')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

interface ReaderProps {
  bulletin: Bulletin;
  onRefresh: () => Promise<unknown>;
  onSaved: () => void;
}

function Reader({ bulletin, onRefresh, onSaved }: ReaderProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const [enlargedUrl, setEnlargedUrl] = useState<string>();
  const pageInView = useRef<number>(undefined);

  const { pages } = bulletin;
  const blocks = bulletin.blocks.filter(hasContent);
  usePrefetchedPictures(picturesOf(bulletin), onSaved);

  const notePageInView = useCallback(({ viewableItems }: { viewableItems: { item: Block }[] }) => {
    pageInView.current = viewableItems[0]?.item.page;
  }, []);

  function openPageInView() {
    const page = pages.find(({ number }) => number === pageInView.current) ?? pages[0];

    setEnlargedUrl(page?.imageUrl);
  }

  const actions = (
    <>
      {pages.length > 0 && (
        <IconButton
          icon="documents-outline"
          label={t('bulletins.seeThisPage')}
          onPress={openPageInView}
        />
      )}
      {bulletin.status === 'published' && <ShareBulletinButton bulletin={bulletin} />}
    </>
  );

  const header = (
    <>
      <Masthead {...bulletin} />
      {pages.length > 0 && (
        <Button
          variant="plain"
          icon="documents-outline"
          label={t('bulletins.seePages')}
          onPress={() => setEnlargedUrl(pages[0]?.imageUrl)}
        />
      )}
    </>
  );

  return (
    <EditionAccent date={bulletin.editionDate}>
      <ListScreen
        title={t('bulletins.readerTitle')}
        hasSavedContent
        actions={actions}
        onRefresh={onRefresh}
        ListHeaderComponent={header}
        data={blocks}
        renderItem={({ item, index }) => (
          <BlockView
            block={item}
            above={blocks[index - 1]}
            pages={pages}
            onEnlarge={setEnlargedUrl}
          />
        )}
        onViewableItemsChanged={notePageInView}
        ListFooterComponent={
          <View style={{ gap: space.m, paddingTop: space.m }}>
            <Ornament />
            <Button
              variant="plain"
              label={t('bulletins.allEditions')}
              onPress={() =>
                router.dismissTo({
                  pathname: '/parishes/[id]/bulletins',
                  params: { id: bulletin.parishId },
                })
              }
            />
          </View>
        }
      />
      {enlargedUrl !== undefined && (
        <EnlargedPicture
          blocks={blocks}
          pages={pages}
          imageUrl={enlargedUrl}
          onClose={() => setEnlargedUrl(undefined)}
        />
      )}
    </EditionAccent>
  );
}

function picturesOf({ cover, blocks, pages }: Bulletin) {
  const printed = pages.map(({ picture }) => picture);
  const photos = blocks
    .flatMap(({ picture }) => picture ?? [])
    .filter((photo) => printed.every(({ id }) => id !== photo.id));

  return { cropped: cover ? [cover.picture] : [], whole: photos, fullSize: printed };
}

function ShareBulletinButton({ bulletin }: { bulletin: BulletinSummary }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();

  function share() {
    const title = dotted(bulletin.title, bulletin.parishName);
    const link = device.apiUrl + bulletinPagePath(bulletin.id);

    device.share({ title, message: `${title}\n${link}` }).catch(showError);
  }

  return <IconButton icon="share-outline" label={t('bulletins.share')} onPress={share} />;
}

/** Says "Saved offline" once, and never of an edition that the phone had before it was opened. */
function useSavedToast(wasSaved: boolean) {
  const { t } = useTranslation();
  const { device } = useServices();
  const isNews = useRef(!wasSaved);

  return () => {
    if (isNews.current) device.toast(t('bulletins.savedOffline'), 'done');
    isNews.current = false;
  };
}
