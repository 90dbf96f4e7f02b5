import type { Artwork } from '@parish/contract';
import { artForSeason } from '@parish/editing';
import type { Season } from '@parish/liturgy/vocabulary';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '../../../ui/empty-state';
import { Icon } from '../../../ui/icon';
import { Picture } from '../../../ui/picture';
import { QueryFallback } from '../../../ui/query-fallback';
import { Text } from '../../../ui/text';
import { space, useIsCramped, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { usePageWidth } from '../../../ui/use-page-width';
import { Sheet } from './sheet';
import { useArtLibrary } from './use-staff-bulletins';

interface Props {
  season: Season;
  chosenId: string | undefined;
  onPick: (artwork: Artwork) => void;
  onClose: () => void;
}

export function CoverPicker({ season, chosenId, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const library = useArtLibrary();
  const columns = useIsCramped() ? 1 : 2;
  const columnWidth = (usePageWidth() - 2 * space.m) / columns;

  return (
    <Sheet title={t('staffBulletins.chooseCover')} onClose={onClose}>
      <FlatList
        contentContainerStyle={{ padding: space.m }}
        // A FlatList cannot change its number of columns.
        key={columns}
        numColumns={columns}
        data={artForSeason(library.data?.artworks ?? [], season)}
        keyExtractor={({ id }) => id}
        renderItem={({ item: artwork }) => (
          <Touchable
            aria-selected={artwork.id === chosenId}
            onPress={() => onPick(artwork)}
            style={[
              { width: columnWidth, padding: space.s },
              artwork.id === chosenId && { backgroundColor: theme.tint },
            ]}
          >
            <Picture picture={artwork.picture} width={columnWidth - 2 * space.s} aspectRatio={1} />
            {artwork.id === chosenId && <Icon name="checkmark-circle" />}
            <Text variant="label" style={{ paddingTop: space.xs }}>
              {artwork.title}
            </Text>
            <Text variant="caption" tone="faded">
              {artwork.artist}
            </Text>
            {artwork.season === season && (
              <Text variant="label" tone="accent">
                {t('staffBulletins.suggested')}
              </Text>
            )}
          </Touchable>
        )}
        ListEmptyComponent={
          library.data ? (
            <EmptyState icon="image-outline" message={t('staffBulletins.noArt')} />
          ) : (
            <QueryFallback query={library} />
          )
        }
      />
    </Sheet>
  );
}
