import type { CalendarDay, Celebration } from '@parish/liturgy/vocabulary';
import { dotted } from '@parish/presentation';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Observance } from './observance';
import { rankName } from './rank-name';

const longTitle = 45;

export function CelebrationHeading({
  day,
  celebration,
}: {
  day: CalendarDay;
  celebration: Celebration;
}) {
  const { t } = useTranslation();

  return (
    <View style={{ gap: space.xs }}>
      <Text role="heading" variant="display" scale={celebration.title.length > longTitle ? 0.8 : 1}>
        {celebration.title}
      </Text>
      <Text tone="faded">{celebrationFacts(t, celebration, day)}</Text>
      <Observance day={day} />
    </View>
  );
}

/** "Solemnity · Easter · Red" */
export function celebrationFacts(t: TFunction, celebration: Celebration, day: CalendarDay) {
  return dotted(
    t(`liturgy.rank.${rankName(celebration, day)}`),
    t(`liturgy.season.${day.season}`),
    t(`liturgy.colour.${celebration.colour}`),
  );
}
