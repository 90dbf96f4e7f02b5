import { searchPrayers } from '@parish/liturgy/prayers';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { TextField } from '../../ui/text-field';
import { usePrefetchedPictures } from '../../ui/use-prefetched-pictures';
import { DevotionalTeaser } from '../devotional/devotional-teaser';
import { PrayerRow } from '../prayers/prayer-row';
import { StarredRow } from '../prayers/starred-row';
import { usePrayers } from '../prayers/use-prayers';
import { WaysToPray } from './ways-to-pray';

export function PrayScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { prayers } = usePrayers();
  const [typed, setTyped] = useState('');

  usePrefetchedPictures({ cropped: prayers.flatMap(({ artwork }) => artwork?.picture ?? []) });

  const rows = searchPrayers(prayers, typed).map((prayer) => (
    <PrayerRow key={prayer.id} prayer={prayer} />
  ));

  // The field is first, so that what it finds shows above the keyboard.
  return (
    <Screen title={t('tabs.pray')} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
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
      {typed.trim() === '' ? (
        <>
          <DevotionalTeaser />
          <WaysToPray />
          <StarredRow prayers={prayers} />
          <Section title={t('prayers.all')}>{rows}</Section>
        </>
      ) : (
        <View>{rows}</View>
      )}
      {rows.length === 0 && <EmptyState icon="search" message={t('prayers.noneFound')} />}
    </Screen>
  );
}
