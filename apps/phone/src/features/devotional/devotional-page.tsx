import { spellOutCitation } from '@parish/liturgy/book-names';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Frontispiece } from '../../ui/frontispiece';
import { QueryFallback } from '../../ui/query-fallback';
import { Rubric } from '../../ui/section';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { space, useTheme } from '../../ui/theme';
import { usePreference } from '../preferences/use-preference';
import { ReadingTools } from '../reading-tools/reading-tools';
import { Stanzas } from '../reading-tools/stanzas';
import { useDevotional } from './use-devotional';

export function DevotionalPage({ date, isOpen }: { date: string; isOpen: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { accent } = useTheme();
  const appLanguage = useLanguage();
  const [scale] = usePreference('readingScale');
  const query = useDevotional(date);

  if (!query.data) return <QueryFallback query={query} />;

  const { photo, celebration, theme, scripture, citation, reflection, language } = query.data;

  return (
    <>
      <Frontispiece artwork={photo} />
      <View style={styles.heading}>
        {celebration !== theme && <Rubric>{celebration}</Rubric>}
        <Text role="heading" variant="display">
          {theme}
        </Text>
        {language !== appLanguage && (
          <Text variant="caption" tone="faded">
            {t('devotional.onlyInEnglish')}
          </Text>
        )}
      </View>
      <View style={[styles.scripture, { borderColor: accent }]}>
        {scripture !== '' && (
          <Text variant="reading" scale={scale} selectable style={styles.line}>
            {scripture}
          </Text>
        )}
        <Text variant="label" tone="faded">
          {spellOutCitation(citation, language)}
        </Text>
      </View>
      {/* A new key stops the voice when the page is turned. */}
      <ReadingTools
        key={String(isOpen)}
        spoken={[`${theme}.`, scripture, reflection].join('\n\n')}
        language={language}
      />
      {reflection !== '' && <Stanzas text={reflection} />}
      <TextLink label={t('devotional.readings')} onPress={() => router.push(`/readings/${date}`)} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  scripture: { gap: space.xs, borderLeftWidth: 2, paddingLeft: space.m },
  line: { fontStyle: 'italic' },
});
