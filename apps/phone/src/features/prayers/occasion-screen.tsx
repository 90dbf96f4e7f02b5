import { occasionDetails, occasions } from '@parish/liturgy/occasions';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Frontispiece } from '../../ui/frontispiece';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { ListScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { PrayerRow } from './prayer-row';
import { usePrayers } from './use-prayers';

export function OccasionScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { prayers, paintings } = usePrayers();

  const occasion = occasions.find((each) => each === id);
  if (!occasion) return <NotFoundScreen />;

  const { name, artworkId } = occasionDetails[occasion];

  return (
    <ListScreen
      title={t('prayers.occasionTitle')}
      ListHeaderComponent={
        <View style={{ gap: space.l, paddingBottom: space.s }}>
          <Frontispiece artwork={paintings.find((each) => each.id === artworkId) ?? null} />
          <Text role="heading" variant="display">
            {name[language]}
          </Text>
        </View>
      }
      data={prayers.filter((prayer) => prayer.occasions.includes(occasion))}
      keyExtractor={(prayer) => prayer.id}
      renderItem={({ item }) => <PrayerRow prayer={item} />}
    />
  );
}
