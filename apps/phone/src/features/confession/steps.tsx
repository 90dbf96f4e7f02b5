import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Catalogue } from '../../i18n/en';
import { Callout } from '../../ui/callout';
import { Ornament } from '../../ui/ornament';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { PrayerText } from '../prayers/prayer-text';
import { TitledPrayer } from '../prayers/titled-prayer';
import { useKeepAwake } from '../reading-tools/use-keep-awake';

/** What happens in the confessional. All that the person says aloud is in boxes. */
export function Steps({ sins }: { sins: string[] }) {
  const { t } = useTranslation();

  useKeepAwake();

  return (
    <>
      <Text variant="aside" tone="faded">
        {t('confession.seal')}
      </Text>
      <Step name="begin">
        <PrayerText text={t('confession.steps.begin.words')} />
      </Step>
      <Step name="confess">
        {/* Not selectable, so that the list cannot reach the clipboard. */}
        <PrayerText
          selectable={false}
          text={[...sins, t('confession.steps.confess.words')].join('\n\n')}
        />
      </Step>
      <Step name="listen" />
      <Step name="sorrow">
        <TitledPrayer id="act-of-contrition" />
      </Step>
      <Step name="absolution">
        <PrayerText text={t('confession.steps.absolution.words')} />
      </Step>
      <Step name="thanks" />
      <Ornament />
      <TitledPrayer id="after-confession" />
    </>
  );
}

interface StepProps {
  name: keyof Catalogue['confession']['steps'];
  children?: ReactNode;
}

function Step({ name, children }: StepProps) {
  const { t } = useTranslation();

  return (
    <View style={{ gap: space.s }}>
      <Text role="heading" variant="title">
        {t(`confession.steps.${name}.title`)}
      </Text>
      <Text tone="faded">{t(`confession.steps.${name}.advice`)}</Text>
      {children !== undefined && <Callout>{children}</Callout>}
    </View>
  );
}
