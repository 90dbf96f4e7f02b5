import { stepsOfPart, type Step } from '@parish/liturgy/guided';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../ui/theme';
import { usePageWidth } from '../../ui/use-page-width';
import { Cross } from './cross';

const height = 68;
/** How far the middle of the cord hangs below its ends, which are at the top corners. */
const sag = 46;
const widestSpacing = 30;
/** A decade has fourteen steps, and a margin on each side. */
const spacesAcross = 15.5;
/** As shares of the spacing. */
const sizes = { cross: 0.9, large: 0.92, small: 0.68, knot: 0.34 };
const haloSize = 1.3;

/** The beads of the present part, hanging on a cord. Those prayed are filled, and one is ringed. */
export function Beads({ step }: { step: Step }) {
  const theme = useTheme();
  const width = usePageWidth();
  const steps = stepsOfPart(step.part);

  const spacing = Math.min(width / spacesAcross, widestSpacing);
  const halo = spacing * haloSize;
  // The cord is the bottom of a large circle.
  const radius = ((width / 2) ** 2 + sag ** 2) / (2 * sag);
  const { cloth: white } = theme.liturgical.white;
  const shine = `radial-gradient(circle at 34% 28%, ${white}B0 0%, ${white}00 50%)`;

  return (
    <View aria-hidden style={styles.strand}>
      <View
        style={[
          styles.ring,
          circle(2 * radius),
          { left: width / 2 - radius, top: sag - 2 * radius, borderColor: theme.outline },
        ]}
      />
      {steps.map(({ bead, position }) => {
        const x = (position - (steps.length - 1) / 2) * spacing;
        const y = sag - radius + Math.sqrt(radius ** 2 - x ** 2);
        const size = spacing * sizes[bead];
        const isReached = position <= step.position;
        const edge = isReached ? theme.accent : theme.outline;

        return (
          <View
            key={position}
            style={[
              styles.ring,
              circle(halo),
              { left: (width - halo) / 2 + x, top: y - halo / 2 },
              position === step.position && {
                borderColor: theme.accent,
                backgroundColor: theme.tint,
              },
            ]}
          >
            {bead === 'cross' ? (
              <Cross size={size} colour={edge} />
            ) : (
              <View
                style={[
                  circle(size),
                  { borderWidth: 1, borderColor: edge, backgroundColor: theme.paper },
                  isReached && { backgroundColor: theme.accent, backgroundImage: shine },
                ]}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const circle = (size: number) => ({ width: size, height: size, borderRadius: size / 2 });

const styles = StyleSheet.create({
  strand: { height, overflow: 'hidden', pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    // With this, iOS draws the border itself, and not into a bitmap as large as the circle.
    overflow: 'hidden',
  },
});
