import { findNovena, withDayPrayed } from '@parish/liturgy/novenas';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/current-time';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import type { BegunNovena } from '../prayers/begun-novenas';
import { PrayerText } from '../prayers/prayer-text';
import { TitledPrayer } from '../prayers/titled-prayer';
import { useKeepAwake } from '../reading-tools/use-keep-awake';

/** The prayers of the first day that has not been prayed, and the button that marks it. */
export function NextDay({ begun }: { begun: BegunNovena }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { device, novenas } = useServices();
  const language = useLanguage();
  const today = useToday();

  useKeepAwake();

  const novena = findNovena(begun.id);
  const line = novena?.[language].days[begun.prayedOn.length];
  const prayerIds = novena?.prayerIds ?? [begun.id];

  function markPrayed() {
    device.haptic('light');
    novenas.save(withDayPrayed(begun, today));
  }

  return (
    <>
      {line !== undefined && (
        <Callout>
          <PrayerText text={line} />
        </Callout>
      )}
      <Text variant="aside" tone="faded">
        {t('novenas.nameIntention')}
      </Text>
      {begun.id === 'divine-mercy' && (
        <TextLink label={t('novenas.chaplet')} onPress={() => router.push('/divine-mercy')} />
      )}
      {prayerIds.map((id) => (
        <TitledPrayer key={id} id={id} />
      ))}
      {novena && (
        <>
          <Text variant="aside" tone="faded">
            {t('novenas.usualPrayers')}
          </Text>
          <PrayerText text={novena[language].invocation} />
        </>
      )}
      <Button label={t('novenas.mark', { day: begun.prayedOn.length + 1 })} onPress={markPrayed} />
    </>
  );
}
