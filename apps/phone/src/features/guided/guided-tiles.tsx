import { orderOf, type Devotion } from '@parish/liturgy/guided';
import { useRouter, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import type { IconName } from '../../ui/icon';
import { Tile } from '../../ui/tile';
import { usePlace } from './use-place';
import { useTodaysMysteries } from './use-todays-mysteries';

export function GuidedTiles() {
  const rosary = orderOf('rosary', useTodaysMysteries(), useLanguage());

  return (
    <>
      <GuidedTile devotion="rosary" href="/rosary" icon="rose-outline" detail={rosary.title} />
      <GuidedTile devotion="chaplet" href="/divine-mercy" icon="heart-outline" />
      <GuidedTile devotion="stations" href="/stations" icon="footsteps-outline" />
    </>
  );
}

interface Props {
  devotion: Devotion;
  href: Href;
  icon: IconName;
  detail?: string;
}

function GuidedTile({ devotion, href, icon, detail }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const place = usePlace(devotion);

  return (
    <Tile
      icon={icon}
      title={t(`guided.titles.${devotion}`)}
      detail={place?.isFromToday ? t('guided.goOn', { part: place.partName }) : detail}
      featured={devotion === 'rosary'}
      onPress={() => router.navigate(href)}
    />
  );
}
