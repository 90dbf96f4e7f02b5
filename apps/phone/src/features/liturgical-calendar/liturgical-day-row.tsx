import type { CalendarDay } from '@parish/liturgy/vocabulary';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/text';
import { rankName } from '../liturgy/rank-name';
import { CelebrationRow } from './celebration-row';

export function LiturgicalDayRow({ day, onPress }: { day: CalendarDay; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [own, ...optional] = day.celebrations;

  return (
    <CelebrationRow
      day={day}
      celebration={own}
      lead={format.date(day.date, 'shortDay')}
      onPress={onPress}
    >
      {optional.map((celebration) => (
        <Text key={celebration.id} variant="caption">
          {t(`liturgy.rank.${rankName(celebration, day)}`)}: {celebration.title}
        </Text>
      ))}
    </CelebrationRow>
  );
}
