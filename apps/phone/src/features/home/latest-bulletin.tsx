import type { ParishSummary } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { ArtCredit, Picture } from '../../ui/picture';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useBulletins } from '../bulletins/use-bulletins';

interface Props {
  parish: ParishSummary;
  /** With several parishes, each is named, and one with no bulletin is left out. */
  isAmongSeveral: boolean;
}

export function LatestBulletin({ parish, isAmongSeveral }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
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
        style={{ gap: space.s, paddingTop: space.xs }}
      >
        {cover && (
          <>
            <Picture edgeToEdge picture={cover.picture} aspectRatio={4 / 3} />
            <ArtCredit artwork={cover} />
          </>
        )}
        <View>
          <Text variant="headline">{title}</Text>
          {editionDate !== null && <Text tone="faded">{format.date(editionDate, 'full')}</Text>}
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
