import type { Ending } from '@parish/contract';
import { addMonths, monthOf, monthRange } from '@parish/liturgy/dates';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../../data/present';
import { TextField } from '../../../../ui/text-field';
import { DateField } from '../picker-fields';
import { ChooseOne } from './choices';

interface Props {
  ending: Ending;
  firstDate: string;
  onChange: (ending: Ending) => void;
}

const kinds = ['never', 'until', 'count'] as const;

export function EndingFields({ ending, firstDate, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const nextMonth = addMonths(monthOf(firstDate > today ? firstDate : today), 1);

  const suggestions = {
    never: { kind: 'never' },
    until: { kind: 'until', date: monthRange(nextMonth).to },
    count: { kind: 'count', count: 6 },
  } as const;

  return (
    <>
      <ChooseOne
        label={t('staffEvents.stops')}
        options={kinds}
        nameOf={(kind) => t(`staffEvents.ending.${kind}`)}
        chosen={ending.kind}
        onChange={(kind) => onChange(kind === ending.kind ? ending : suggestions[kind])}
      />
      {ending.kind === 'until' && (
        <DateField
          label={t('staffEvents.until')}
          value={ending.date}
          onChange={(date) => onChange({ kind: 'until', date })}
        />
      )}
      {ending.kind === 'count' && (
        <TextField
          label={t('staffEvents.count')}
          inputMode="numeric"
          maxLength={4}
          value={ending.count === 0 ? '' : String(ending.count)}
          onChangeText={(typed) =>
            onChange({ kind: 'count', count: Number(typed.replace(/\D/g, '')) })
          }
        />
      )}
    </>
  );
}
