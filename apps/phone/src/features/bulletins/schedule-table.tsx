import { isWrittenRow, type Block, type ScheduleRow } from '@parish/contract';
import { scheduleLayoutOf, type ScheduleLayout } from '@parish/presentation';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LinkedText } from '../../ui/linked-text';
import { Rubric } from '../../ui/section';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { usePageWidth } from '../../ui/use-page-width';

// On a narrower screen, "10:30 AM · Sunday Mass" does not fit beside its day, or a sum beside its name.
const narrowestFor: Record<ScheduleLayout, number> = { columns: 360, figures: 300, stacked: 0 };

export function ScheduleTable({ block: { title, rows = [], text } }: { block: Block }) {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const wanted = scheduleLayoutOf(rows);
  const layout = usePageWidth() / fontScale >= narrowestFor[wanted] ? wanted : 'stacked';

  return (
    <View style={styles.schedule}>
      {title ? <Rubric>{title}</Rubric> : null}
      <View style={[styles.table, { borderColor: theme.accent }]}>
        {rows.filter(isWrittenRow).map((row, index) => (
          <Row key={index} row={row} layout={layout} />
        ))}
      </View>
      {text ? (
        <LinkedText variant="aside" tone="faded">
          {text}
        </LinkedText>
      ) : null}
    </View>
  );
}

function Row({ row: { label, value }, layout }: { row: ScheduleRow; layout: ScheduleLayout }) {
  const theme = useTheme();
  const isSideBySide = layout !== 'stacked';

  return (
    <View style={[styles.row, isSideBySide && styles.columns, { borderColor: theme.hairline }]}>
      <View style={isSideBySide && styles.label}>
        {label ? <Text variant="strong">{label}</Text> : null}
      </View>
      {value ? (
        <View style={[styles.lines, layout === 'columns' && styles.value]}>
          {value.split('\n').map((line, place) => (
            <LinkedText key={place}>{line}</LinkedText>
          ))}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  schedule: { gap: space.s, paddingTop: space.l },
  table: { borderTopWidth: 1 },
  row: { borderBottomWidth: 1, paddingVertical: space.m, columnGap: space.m },
  columns: { flexDirection: 'row' },
  label: { flex: 1 },
  value: { flex: 2 },
  lines: { gap: space.xs },
});
