import { customaryStartOf, novenas } from '@parish/liturgy/novenas';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { useLanguage } from '../../i18n/use-language';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { novenaTitleOf } from '../prayers/begun-novenas';
import { usePrayers } from '../prayers/use-prayers';
import { NovenaRow } from './novena-row';
import { useBegunNovenas, useNovenaStatus } from './use-begun-novenas';

export function NovenasScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const today = useToday();
  const begun = useBegunNovenas();
  const statusOf = useNovenaStatus();
  const { paintings } = usePrayers();

  const soonestFirst = novenas
    .filter(({ id }) => !begun.some((each) => each.id === id))
    .map((novena) => ({ novena, start: customaryStartOf(novena, today) ?? today }))
    .sort((a, b) => a.start.localeCompare(b.start));

  return (
    <Screen title={t('novenas.title')}>
      <Text variant="aside" tone="faded">
        {t('novenas.about')}
      </Text>
      {begun.length > 0 && (
        <Section title={t('novenas.yours')}>
          {begun.map((novena) => (
            <NovenaRow
              key={novena.id}
              id={novena.id}
              title={novenaTitleOf(novena, language)}
              detail={statusOf(novena)}
              paintings={paintings}
            />
          ))}
        </Section>
      )}
      <Section title={t('novenas.beginOne')}>
        {soonestFirst.map(({ novena, start }) => (
          <NovenaRow
            key={novena.id}
            id={novena.id}
            title={novena[language].title}
            detail={t('novenas.customarily', { date: format.date(start, 'monthAndDay') })}
            paintings={paintings}
          />
        ))}
      </Section>
      <Text tone="faded">{t('novenas.anyPrayer')}</Text>
    </Screen>
  );
}
