import { indexPrayers, searchPrayers } from '@parish/liturgy/prayers';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Chip, Chips } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { usePrefetchedPictures } from '../../ui/use-prefetched-pictures';
import { DevotionalTeaser } from '../devotional/devotional-teaser';
import { OccasionList } from '../prayers/occasion-list';
import { PrayerRow } from '../prayers/prayer-row';
import { StarredRow } from '../prayers/starred-row';
import { usePrayers } from '../prayers/use-prayers';
import { prayerViews } from '../preferences/preferences-store';
import { usePreference } from '../preferences/use-preference';
import { searchableWays } from './searchable-ways';
import { WayRow } from './way-row';
import { WaysToPray } from './ways-to-pray';

export function PrayScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const queryClient = useQueryClient();
  const { prayers, paintings } = usePrayers();
  const [view, setView] = usePreference('prayerView');
  const [typed, setTyped] = useState('');

  usePrefetchedPictures({
    cropped: [...prayers.map(({ artwork }) => artwork), ...paintings].flatMap(
      (painting) => painting?.picture ?? [],
    ),
  });

  const isSearching = typed.trim() !== '';
  const index = useMemo(
    () => (isSearching ? indexPrayers([...searchableWays(t, language), ...prayers]) : []),
    [isSearching, prayers, t, language],
  );
  const listed = isSearching ? searchPrayers(index, typed) : prayers;
  const showsOccasions = view === 'occasions' && !isSearching;

  // The field is first, so that what it finds shows above the keyboard.
  const header = (
    <View style={{ gap: space.l, paddingBottom: space.xs }}>
      <TextField
        label={t('prayers.search')}
        placeholder={t('prayers.searchHint')}
        role="searchbox"
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
      {!isSearching && (
        <>
          <DevotionalTeaser />
          <WaysToPray />
          <StarredRow prayers={prayers} />
          <Section title={t('prayers.all')}>
            <Chips role="tablist">
              {prayerViews.map((each) => (
                <Chip
                  key={each}
                  role="tab"
                  label={t(`prayers.views.${each}`)}
                  selected={each === view}
                  onPress={() => setView(each)}
                />
              ))}
            </Chips>
          </Section>
        </>
      )}
    </View>
  );

  return (
    <ListScreen
      title={t('tabs.pray')}
      hasSavedContent
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      ListHeaderComponent={header}
      data={showsOccasions ? [] : listed}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        'href' in item ? <WayRow way={item} /> : <PrayerRow prayer={item} />
      }
      ListEmptyComponent={
        isSearching ? <EmptyState icon="search" message={t('prayers.noneFound')} /> : undefined
      }
      ListFooterComponent={showsOccasions ? <OccasionList /> : undefined}
    />
  );
}
