import { occasionDetails, occasions } from '@parish/liturgy/occasions';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { usePageWidth } from '../../ui/use-page-width';
import { usePrayers } from './use-prayers';

// Room for a word as long as "arrepentimiento", and the gap.
const narrowestColumn = 140;
const border = 1;

/** A card for each occasion that has a prayer, under its painting. */
export function OccasionList() {
  const { t } = useTranslation();
  const router = useRouter();
  const theme = useTheme();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const pageWidth = usePageWidth();
  const { prayers, paintings } = usePrayers();

  const rowWidth = pageWidth - 2 * space.l;
  const columns = Math.max(Math.floor(rowWidth / (narrowestColumn * fontScale)), 1);
  const width = Math.floor((rowWidth - (columns - 1) * space.s) / columns);

  return (
    <View style={styles.cards}>
      {occasions.map((occasion) => {
        const { name, artworkId } = occasionDetails[occasion];
        const painting = paintings.find(({ id }) => id === artworkId);
        const count = prayers.filter((prayer) => prayer.occasions.includes(occasion)).length;
        if (count === 0) return null;

        return (
          <Touchable
            key={occasion}
            onPress={() => router.push(`/occasions/${occasion}`)}
            style={[
              styles.card,
              { width, backgroundColor: theme.raised, borderColor: theme.hairline },
            ]}
          >
            {painting && columns > 1 && (
              <Picture picture={painting.picture} width={width - 2 * border} aspectRatio={3 / 2} />
            )}
            <View style={styles.words}>
              <Text variant="label">{name[language]}</Text>
              <Text variant="caption" tone="faded">
                {t('prayers.count', { count })}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, paddingTop: space.s },
  card: { borderWidth: border },
  words: { paddingVertical: space.s, paddingHorizontal: space.m },
});
