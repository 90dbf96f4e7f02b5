import {
  datesOfSeason,
  isWholeYear,
  LocalDate,
  seasonBetween,
  seasonChoices,
} from '@parish/contract';
import { describeSeason } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../../data/current-time';
import { useLanguage } from '../../../../i18n/use-language';
import { ChooseOne } from '../../../../ui/choices';
import { Notice } from '../../../../ui/notice';
import { DateField } from '../../../../ui/picker-fields';

interface Props {
  season: string | null;
  onChange: (season: string | null) => void;
}

export function SeasonFields({ season, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const dates = season === null ? undefined : datesOfSeason(season);

  return (
    <>
      <ChooseOne
        label={t('staffEvents.season')}
        options={[null, ...seasonChoices(season)]}
        nameOf={(choice) => (choice ? describeSeason(choice, language) : t('staffEvents.allYear'))}
        chosen={season}
        onChange={onChange}
      />
      {dates && (
        <>
          <DateField
            label={t('staffEvents.seasonBegins')}
            dateStyle="monthAndDay"
            value={inYearOf(today, dates.first)}
            onChange={(first) => onChange(seasonBetween(first, dates.last))}
          />
          <DateField
            label={t('staffEvents.seasonEnds')}
            dateStyle="monthAndDay"
            value={inYearOf(today, dates.last)}
            onChange={(last) => onChange(seasonBetween(dates.first, last))}
          />
        </>
      )}
      {season !== null && isWholeYear(season) && (
        <Notice icon="alert-circle-outline" tone="danger">
          {t('staffEvents.seasonError')}
        </Notice>
      )}
    </>
  );
}

/** So that the picker shows this year's weekdays. 29 February may have to keep its own year. */
function inYearOf(today: string, date: string): string {
  return LocalDate.catch(date).parse(today.slice(0, 4) + date.slice(4));
}
