import { stepsOfPart, type Order, type Step } from '@parish/liturgy/guided';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../ui/theme';

/** A rule with a length for each decade or station, which fills as it is prayed. */
export function Progress({ order, step }: { order: Order; step: Step }) {
  const theme = useTheme();
  const current = order.parts.indexOf(step.part);

  return (
    <View aria-hidden style={styles.rule}>
      {order.parts.map((part, index) => {
        const { length } = stepsOfPart(part);
        const backgroundColor = index < current ? theme.accent : theme.hairline;

        return (
          <View key={index} style={{ flex: length, flexDirection: 'row', backgroundColor }}>
            {index === current && (
              <View
                style={{
                  width: `${(100 * (step.position + 1)) / length}%`,
                  backgroundColor: theme.accent,
                }}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: 2, height: 2 },
});
