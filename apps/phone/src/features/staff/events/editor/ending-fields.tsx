import type { Ending } from '@parish/contract';
import { endingKinds, suggestedEnding } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../../data/current-time';
import { ChooseOne } from '../../../../ui/choices';
import { DateField } from '../../../../ui/picker-fields';
import { TextField } from '../../../../ui/text-field';

interface Props {
  ending: Ending;
  firstDate: string;
  onChange: (ending: Ending) => void;
}

export function EndingFields({ ending, firstDate, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <>
      <ChooseOne
        label={t('staffEvents.stops')}
        options={endingKinds}
        nameOf={(kind) => t(`staffEvents.ending.${kind}`)}
        chosen={ending.kind}
        onChange={(kind) =>
          onChange(kind === ending.kind ? ending : suggestedEnding(kind, firstDate, today))
        }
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
