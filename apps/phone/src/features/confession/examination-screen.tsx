import { examinationForAdults, examinationForChildren } from '@parish/liturgy/examination';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { Chip, Chips } from '../../ui/chip';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PrayerText } from '../prayers/prayer-text';
import { HiddenWhileAway } from './hidden-while-away';
import { Steps } from './steps';
import { TopicChecklist } from './topic-checklist';
import { useTicks } from './use-ticks';

const examinations = { adults: examinationForAdults, children: examinationForChildren };
const pages = ['examination', 'steps'] as const;

export function AdultsExaminationScreen() {
  return <ExaminationScreen audience="adults" />;
}

export function ChildrensExaminationScreen() {
  return <ExaminationScreen audience="children" />;
}

/** The steps are a page of this screen, so that the ticks need not travel to another. */
function ExaminationScreen({ audience }: { audience: keyof typeof examinations }) {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguage();
  const { ticked, toggle } = useTicks();
  const [page, setPage] = useState<(typeof pages)[number]>('examination');

  const topics = examinations[audience].map((topic) => topic[language]);
  const tickedInOrder = topics.flatMap(({ sins }) => sins).filter((sin) => ticked.includes(sin));

  return (
    <HiddenWhileAway>
      {/* The key opens each page at its top. */}
      <Screen key={page} title={t('confession.title')}>
        <Chips role="tablist">
          {pages.map((each) => (
            <Chip
              key={each}
              role="tab"
              label={t(`confession.pages.${each}`)}
              selected={each === page}
              onPress={() => setPage(each)}
            />
          ))}
        </Chips>
        {page === 'examination' ? (
          <>
            <Notice icon="lock-closed-outline">{t('confession.promise')}</Notice>
            <PrayerText text={t(`confession.${audience}.prayer`)} />
            <Text tone="faded">{t(`confession.${audience}.before`)}</Text>
            {topics.map((topic) => (
              <TopicChecklist key={topic.title} {...topic} ticked={ticked} onToggle={toggle} />
            ))}
            <Text tone="faded">{t(`confession.${audience}.after`)}</Text>
            <Button label={t('confession.goOn')} onPress={() => setPage('steps')} />
          </>
        ) : (
          <>
            <Steps sins={tickedInOrder} />
            <Button label={t('confession.finish')} onPress={() => router.back()} />
          </>
        )}
      </Screen>
    </HiddenWhileAway>
  );
}
