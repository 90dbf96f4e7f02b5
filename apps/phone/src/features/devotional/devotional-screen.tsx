import { addDays, datesBetween } from '@parish/liturgy/dates';
import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToday } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { HeaderButton } from '../../ui/header-button';
import { IconButton } from '../../ui/icon-button';
import { LiveText } from '../../ui/live-text';
import { Frame } from '../../ui/screen';
import { space, useIsCramped } from '../../ui/theme';
import { usePageWidth } from '../../ui/use-page-width';
import { DevotionalPage } from './devotional-page';
import { useDevotional } from './use-devotional';

export function DevotionalScreen() {
  const today = useToday();

  // A new day starts again at its own page.
  return <DevotionalPager key={today} today={today} />;
}

const daysBack = 30;

/** A page for each day, today's last. Only the open page and its neighbours are drawn. */
function DevotionalPager({ today }: { today: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const insets = useSafeAreaInsets();
  const width = usePageWidth();
  const pages = useRef<ComponentRef<typeof ScrollView>>(null);
  const [open, setOpen] = useState(daysBack);
  const [height, setHeight] = useState<number>();

  const firstDate = addDays(today, -daysBack);
  const openDevotional = useDevotional(addDays(firstDate, open));

  function turnTo(page: number) {
    setOpen(page);
    pages.current?.scrollTo({ x: page * width, animated: false });
  }

  function followSwipe(offset: number) {
    setOpen(Math.min(Math.max(Math.round(offset / width), 0), daysBack));
  }

  return (
    <Frame
      title={t('devotional.title')}
      hasSavedContent={openDevotional.data !== undefined}
      actions={
        open < daysBack && (
          <HeaderButton label={t('common.today')} onPress={() => turnTo(daysBack)} />
        )
      }
    >
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label={t('readings.previousDay')}
          disabled={open === 0}
          onPress={() => turnTo(open - 1)}
        />
        <LiveText variant="strong" style={styles.date}>
          {format.date(addDays(firstDate, open), isCramped ? 'shortDay' : 'day')}
        </LiveText>
        <IconButton
          icon="chevron-forward"
          label={t('readings.nextDay')}
          disabled={open === daysBack}
          onPress={() => turnTo(open + 1)}
        />
      </View>
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        contentOffset={{ x: daysBack * width, y: 0 }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={() => turnTo(open)}
        onScroll={({ nativeEvent }) => followSwipe(nativeEvent.contentOffset.x)}
        scrollEventThrottle={16}
      >
        {datesBetween(firstDate, today).map((date, page) => (
          <View key={date} aria-hidden={page !== open} style={{ width, height }}>
            {Math.abs(page - open) <= 1 && (
              <ScrollView
                contentContainerStyle={[styles.page, { paddingBottom: space.xl + insets.bottom }]}
              >
                <DevotionalPage date={date} isOpen={page === open} />
              </ScrollView>
            )}
          </View>
        ))}
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.s },
  date: { flex: 1, textAlign: 'center' },
  page: { gap: space.l, padding: space.l },
});
