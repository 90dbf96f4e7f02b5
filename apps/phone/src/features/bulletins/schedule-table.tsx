import { isWrittenRow, type Block } from '@parish/contract';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LinkedText } from '../../ui/linked-text';
import { Rubric } from '../../ui/section';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { usePageWidth } from '../../ui/use-page-width';

// On a narrower screen, "10:30 AM · Sunday Mass" does not fit beside its day.
const narrowestForColumns = 360;

export function ScheduleTable({ block: { title, rows = [], text } }: { block: Block }) {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const hasColumns = usePageWidth() / fontScale >= narrowestForColumns;

  return (
    <View style={styles.schedule}>
      {title ? <Rubric>{title}</Rubric> : null}
      <View style={[styles.table, { borderColor: theme.accent }]}>
        {rows.filter(isWrittenRow).map(({ label, value }, index) => (
          <View
            key={index}
            style={[styles.row, hasColumns && styles.columns, { borderColor: theme.hairline }]}
          >
            <Text variant="strong" style={hasColumns && styles.label}>
              {label}
            </Text>
            <View style={[styles.lines, hasColumns && styles.value]}>
              {value.split('\n').map((line, place) => (
                <LinkedText key={place}>{line}</LinkedText>
              ))}
            </View>
          </View>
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

const styles = StyleSheet.create({
  schedule: { gap: space.s, paddingTop: space.l },
  table: { borderTopWidth: 1 },
  row: { borderBottomWidth: 1, paddingVertical: space.m, columnGap: space.m },
  columns: { flexDirection: 'row' },
  label: { flex: 1 },
  value: { flex: 2 },
  lines: { gap: space.xs },
});
