import { orderOf, stepsOf, type Devotion, type MysterySet } from '@parish/liturgy/guided';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/current-time';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';
import { ToggleRow } from '../../ui/toggle-row';
import { usePrefetchedPictures } from '../../ui/use-prefetched-pictures';
import { usePrayers } from '../prayers/use-prayers';
import { Amen } from './amen';
import { Cover } from './cover';
import { Praying } from './praying';
import { glassOf } from './rose-window';
import { usePlace } from './use-place';
import { useTodaysMysteries } from './use-todays-mysteries';

export const RosaryScreen = () => <GuidedScreen devotion="rosary" />;
export const ChapletScreen = () => <GuidedScreen devotion="chaplet" />;
export const StationsScreen = () => <GuidedScreen devotion="stations" />;

function GuidedScreen({ devotion }: { devotion: Devotion }) {
  const { t } = useTranslation();
  const { prayerPlaces } = useServices();
  const today = useToday();
  const todaysSet = useTodaysMysteries();
  const place = usePlace(devotion);
  const { paintings } = usePrayers();

  const [chosenSet, setChosenSet] = useState(place?.isFromToday ? place.set : undefined);
  const [index, setIndex] = useState<number>();
  // Never saved, so that the phone cannot speak up unasked in church.
  const [isLeading, setIsLeading] = useState(false);

  const set = chosenSet ?? todaysSet;
  const order = orderOf(devotion, set, useLanguage());
  const steps = stepsOf(order);
  const page = { title: t(`guided.titles.${devotion}`), order, glass: glassOf(devotion, set) };

  usePrefetchedPictures({
    cropped: paintings
      .filter(({ id }) => order.parts.some(({ artworkId }) => artworkId === id))
      .map(({ picture }) => picture),
  });

  function goTo(next: { set: MysterySet; index: number }) {
    const saved = { set: next.set, index: next.index, date: today };

    prayerPlaces.setState({ [devotion]: next.index < steps.length ? saved : undefined });
    setChosenSet(next.set);
    setIndex(next.index);
  }

  if (index === undefined) {
    return (
      <Cover {...page} devotion={devotion} set={set} onChooseSet={setChosenSet} onBegin={goTo}>
        <ToggleRow
          label={t('guided.lead')}
          hint={t('guided.leadHint')}
          value={isLeading}
          onChange={setIsLeading}
        />
      </Cover>
    );
  }

  const step = steps[index];
  if (!step) return <Amen {...page} devotion={devotion} />;

  return (
    <Praying
      {...page}
      step={step}
      index={index}
      isLeading={isLeading}
      onLeadingChange={setIsLeading}
      onMove={(next) => goTo({ set, index: next })}
    />
  );
}
