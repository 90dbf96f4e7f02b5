import type { ParishSummary } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { ArtCredit, Picture } from '../../ui/picture';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { space, useIsCramped } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useBulletins } from '../bulletins/use-bulletins';

interface Props {
  parish: ParishSummary;
  /** With several parishes, each is named, and one with no bulletin is left out. */
  isAmongSeveral: boolean;
}

const coverWidth = 128;

export function LatestBulletin({ parish, isAmongSeveral }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const isCramped = useIsCramped();
  const { data } = useBulletins(parish.id);
  const latest = data?.pages[0]?.bulletins[0];

  if (!data || (!latest && isAmongSeveral)) return null;

  if (!latest) {
    return (
      <Section title={t('bulletins.readerTitle')}>
        <Text tone="faded">{t('bulletins.none')}</Text>
      </Section>
    );
  }

  const { id, cover, title, editionDate } = latest;

  return (
    <Section title={dotted(t('bulletins.readerTitle'), isAmongSeveral && parish.name)}>
      <Touchable
        onPress={() => router.push(`/bulletins/${id}`)}
        style={[styles.edition, !isCramped && styles.sideBySide]}
      >
        {cover && <Picture picture={cover.picture} width={coverWidth} aspectRatio={4 / 5} />}
        <View style={styles.words}>
          <Text variant="title">{title}</Text>
          {editionDate !== null && (
            <Text variant="caption">{format.date(editionDate, 'full')}</Text>
          )}
          {cover && <ArtCredit artwork={cover} />}
        </View>
      </Touchable>
      <TextLink
        label={t(isAmongSeveral ? 'bulletins.allEditionsOf' : 'bulletins.allEditions', {
          parish: parish.name,
        })}
        onPress={() =>
          router.push({ pathname: '/parishes/[id]/bulletins', params: { id: parish.id } })
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  edition: { columnGap: space.l, rowGap: space.s, paddingTop: space.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1, gap: space.xs },
});
