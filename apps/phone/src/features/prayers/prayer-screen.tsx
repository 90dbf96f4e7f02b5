import { mysteriesOn, traditionalWording, withoutMarks } from '@parish/liturgy/prayers';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/current-time';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Frontispiece } from '../../ui/frontispiece';
import { IconButton } from '../../ui/icon-button';
import { Ornament } from '../../ui/ornament';
import { QueryFallback } from '../../ui/query-fallback';
import { Screen } from '../../ui/screen';
import { Rubric } from '../../ui/section';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { radius, space, useTheme } from '../../ui/theme';
import { ToggleRow } from '../../ui/toggle-row';
import { useCalendarRegion } from '../favorites/use-favorites';
import { useCalendarDay } from '../liturgy/use-calendar-days';
import { usePreference } from '../preferences/use-preference';
import { ReadingTools } from '../reading-tools/reading-tools';
import { useKeepAwake } from '../reading-tools/use-keep-awake';
import { PrayerStar } from './prayer-star';
import { PrayerText } from './prayer-text';
import { usePrayers } from './use-prayers';

export function PrayerScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { device } = useServices();
  const language = useLanguage();
  const [praysInLatin, setPraysInLatin] = usePreference('praysInLatin');
  const showError = useErrorToast();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { prayers, query } = usePrayers();
  const prayer = prayers.find((each) => each.id === id);

  useKeepAwake();

  if (!prayer) {
    return (
      <Screen title={t('prayers.detailTitle')}>
        {query.isFetching || query.isError ? (
          <QueryFallback query={query} />
        ) : (
          <EmptyState icon="book-outline" message={t('prayers.missing')}>
            <Button
              variant="outlined"
              label={t('prayers.all')}
              onPress={() => router.dismissTo('/pray')}
            />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const { title, text, artwork } = prayer;
  const latin = traditionalWording(id, 'la');
  const traditional = traditionalWording(id, language);

  function share() {
    device.share({ title, message: `${title}\n\n${text}` }).catch(showError);
  }

  return (
    <Screen
      title={t('prayers.detailTitle')}
      hasSavedContent
      actions={
        <>
          <IconButton icon="share-outline" label={t('prayers.share', { title })} onPress={share} />
          <PrayerStar prayer={prayer} />
        </>
      }
    >
      <Frontispiece artwork={artwork} />
      <Text role="heading" variant="display">
        {title}
      </Text>
      <View>
        <ReadingTools spoken={withoutMarks(text)} />
        {latin && (
          <ToggleRow label={t('prayers.inLatin')} value={praysInLatin} onChange={setPraysInLatin} />
        )}
      </View>
      {id === 'rosary' && <TodaysMysteries />}
      {latin && praysInLatin && (
        <View>
          <PrayerText text={latin.text} />
          <Ornament />
        </View>
      )}
      <PrayerText text={text} />
      {traditional?.text === text && (
        <Text variant="aside" tone="faded">
          {traditional.source ?? t('prayers.traditional')}
        </Text>
      )}
      <TextLink label={t('novenas.prayAsNovena')} onPress={() => router.push(`/novenas/${id}`)} />
    </Screen>
  );
}

function TodaysMysteries() {
  const { t } = useTranslation();
  const router = useRouter();
  const theme = useTheme();
  const today = useToday();
  const day = useCalendarDay(today, useCalendarRegion());
  const { title, text } = mysteriesOn(today, day?.season ?? 'ordinary', useLanguage());

  return (
    <View style={[styles.box, { backgroundColor: theme.tint }]}>
      <Rubric>{t('common.today')}</Rubric>
      <Text variant="title">{title}</Text>
      <PrayerText text={text} />
      <Button label={t('guided.withBeads')} onPress={() => router.navigate('/rosary')} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.s, padding: space.m, borderRadius: radius },
});
