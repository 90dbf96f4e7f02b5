import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Cross } from '../guided/cross';
import { CategoryDot } from './category-dot';

export const markSize = 14;
export const dotSize = 7;

export function FeastMark() {
  return <Cross size={markSize * 0.75} colour={useTheme().ink} />;
}

export function CancelledMark() {
  return <Icon name="close" tone="danger" size={markSize} />;
}

/** A screen reader passes over it, since each day says its own marks. */
export function MonthLegend({ marksEveryTime }: { marksEveryTime: boolean }) {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={styles.legend}>
      <Entry label={t('events.feast')}>
        <FeastMark />
      </Entry>
      {!marksEveryTime && (
        <Entry label={t('events.unusual')}>
          <CategoryDot category="mass" size={dotSize} />
          <CategoryDot category="event" size={dotSize} />
        </Entry>
      )}
      <Entry label={t('events.cancellation')}>
        <CancelledMark />
      </Entry>
    </View>
  );
}

function Entry({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.entry}>
      {children}
      <Text variant="credit" tone="faded">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.m },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
