import { spellOutCitation } from '@parish/liturgy/book-names';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/current-time';
import { Icon } from '../../ui/icon';
import { Picture } from '../../ui/picture';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space, useIsCramped } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDevotional } from './use-devotional';

const photoSize = 88;

/** Shown even when today's devotional has not loaded, since it leads to the saved ones. */
export function DevotionalTeaser() {
  const { t } = useTranslation();
  const router = useRouter();
  const isCramped = useIsCramped();
  const { data } = useDevotional(useToday());
  const hasOwnTheme = data && data.theme !== data.celebration;

  return (
    <Section title={t('devotional.daily')}>
      <Touchable onPress={() => router.push('/devotional')} style={styles.teaser}>
        {data?.photo && !isCramped && (
          <Picture picture={data.photo.picture} width={photoSize} aspectRatio={1} />
        )}
        <View style={styles.words}>
          <Text variant="title">{hasOwnTheme ? data.theme : t('devotional.invitation')}</Text>
          {data && (
            <Text variant="aside" tone="faded" numberOfLines={2}>
              {data.scripture || spellOutCitation(data.citation, data.language)}
            </Text>
          )}
        </View>
        {!isCramped && <Icon name="chevron-forward" tone="faded" size={18} />}
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({
  teaser: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingTop: space.xs },
  words: { flex: 1 },
});
