import { mysteriesOn } from '@parish/liturgy/prayers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/current-time';
import { useLanguage } from '../../i18n/use-language';
import { Rubric } from '../../ui/section';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { useCalendarRegion } from '../favorites/use-favorites';
import { useCalendarDay } from '../liturgy/use-calendar-days';
import { Stanzas } from '../reading-tools/stanzas';

export function TodaysMysteries() {
  const { t } = useTranslation();
  const theme = useTheme();
  const today = useToday();
  const day = useCalendarDay(today, useCalendarRegion());
  const { title, text } = mysteriesOn(today, day?.season ?? 'ordinary', useLanguage());

  return (
    <View style={[styles.box, { backgroundColor: theme.tint }]}>
      <Rubric>{t('common.today')}</Rubric>
      <Text variant="title">{title}</Text>
      <Stanzas text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.s, padding: space.m, borderRadius: radius },
});
