import {
  mysterySets,
  stepsOf,
  type Devotion,
  type MysterySet,
  type Order,
} from '@parish/liturgy/guided';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/button';
import { ChooseOne } from '../../ui/choices';
import { Row } from '../../ui/row';
import { Frame } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { IllustratedPage } from './illustrated-page';
import { Illustration } from './illustration';
import { usePlace } from './use-place';
import { useTodaysMysteries } from './use-todays-mysteries';

interface Props {
  title: string;
  order: Order;
  glass: string;
  devotion: Devotion;
  set: MysterySet;
  onChooseSet: (set: MysterySet) => void;
  onBegin: (place: { set: MysterySet; index: number }) => void;
  /** Settings, which go under the buttons. */
  children: ReactNode;
}

export function Cover({
  title,
  order,
  glass,
  devotion,
  set,
  onChooseSet,
  onBegin,
  children,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const place = usePlace(devotion);
  const todaysSet = useTodaysMysteries();
  const isRosary = devotion === 'rosary';
  const isUnderWay = isRosary ? place?.set === set : place !== undefined;

  const contents = stepsOf(order).flatMap(({ part, position }, index) =>
    position === 0 && part.meditation
      ? { name: part.name, subject: part.meditation.title, index }
      : [],
  );

  return (
    <Frame title={title}>
      <IllustratedPage illustration={<Illustration artworkId={order.artworkId} glass={glass} />}>
        <View style={{ gap: space.l, paddingBottom: insets.bottom }}>
          <View style={{ gap: space.xs }}>
            {isRosary && (
              <Text variant="rubric" tone="accent">
                {set === todaysSet ? t('common.today') : t(`guided.days.${set}`)}
              </Text>
            )}
            <Text role="heading" variant="display">
              {order.title}
            </Text>
            {isRosary ? (
              <ChooseOne
                options={mysterySets}
                nameOf={(option) => t(`guided.sets.${option}`)}
                chosen={set}
                onChange={onChooseSet}
              />
            ) : (
              <Text variant="aside" tone="faded">
                {t(`guided.about.${devotion}`)}
              </Text>
            )}
          </View>
          <View style={{ gap: space.s }}>
            {place && (
              <Button
                variant={isUnderWay ? 'filled' : 'outlined'}
                label={t('guided.goOn', { part: place.partName })}
                onPress={() => onBegin(place)}
              />
            )}
            <Button
              variant={isUnderWay ? 'outlined' : 'filled'}
              label={isUnderWay ? t('guided.beginAgain') : t('guided.begin')}
              onPress={() => onBegin({ set, index: 0 })}
            />
            {children}
          </View>
          {contents.length > 0 && (
            <Section title={t('guided.beginAt')}>
              {contents.map(({ name, subject, index }) => (
                <Row
                  key={index}
                  title={subject}
                  detail={name}
                  onPress={() => onBegin({ set, index })}
                />
              ))}
            </Section>
          )}
        </View>
      </IllustratedPage>
    </Frame>
  );
}
