import { stageOf } from '@parish/liturgy/novenas';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToday } from '../../data/current-time';
import { useServices } from '../../data/use-services';
import { useFormat } from '../../i18n/use-format';
import { useLanguage } from '../../i18n/use-language';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { novenaTitleOf } from '../prayers/begun-novenas';

/** The unfinished novenas. Each leads to its own page, where its reminder is set. */
export function NovenaRows() {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const language = useLanguage();
  const today = useToday();
  const { begun } = useStore(useServices().novenas.store);

  const unfinished = begun.filter((novena) => stageOf(novena, today) !== 'complete');
  if (unfinished.length === 0) return null;

  return (
    <Section title={t('novenas.yours')}>
      {unfinished.map((novena) => (
        <Row
          key={novena.id}
          title={novenaTitleOf(novena, language)}
          detail={
            novena.reminderTime === null
              ? t('novenas.noReminder')
              : format.time(`${today}T${novena.reminderTime}`)
          }
          onPress={() => router.push(`/novenas/${novena.id}`)}
        />
      ))}
    </Section>
  );
}
