import { hasContent, type Bulletin } from '@parish/contract';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Awaiting } from '../../ui/awaiting';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Ornament } from '../../ui/ornament';
import { ListScreen, Screen } from '../../ui/screen';
import { space } from '../../ui/theme';
import { useKeptPictures } from '../../ui/use-kept-pictures';
import { BlockView } from './block-view';
import { EditionAccent } from './edition-accent';
import { Masthead } from './masthead';
import { ShareBulletinButton } from './share-bulletin-button';
import { useBulletin } from './use-bulletins';
import { useSavedToast } from './use-saved-toast';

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
        <Awaiting query={query} />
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

  const cropped = bulletin.cover ? [bulletin.cover.picture] : [];
  const whole = bulletin.blocks.flatMap((block) => block.picture ?? []);
  useKeptPictures({ cropped, whole }, onSaved);

  return (
    <EditionAccent date={bulletin.editionDate}>
      <ListScreen
        title={t('bulletins.readerTitle')}
        actions={bulletin.status === 'published' && <ShareBulletinButton bulletin={bulletin} />}
        onRefresh={onRefresh}
        ListHeaderComponent={<Masthead {...bulletin} />}
        data={bulletin.blocks.filter(hasContent)}
        renderItem={({ item }) => <BlockView block={item} />}
        ListFooterComponent={
          <View style={{ gap: space.m, paddingTop: space.m }}>
            <Ornament />
            <Button
              variant="plain"
              label={t('bulletins.allEditions')}
              onPress={() => router.dismissTo(`/parishes/${bulletin.parishId}/bulletins`)}
            />
          </View>
        }
      />
    </EditionAccent>
  );
}
