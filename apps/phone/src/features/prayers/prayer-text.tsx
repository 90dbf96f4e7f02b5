import { readPrayerLine, type PrayerLine } from '@parish/liturgy/prayers';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { usePreference } from '../preferences/use-preference';

interface Props {
  text: string;
  /** False where a tap on the words has a use, since on Android selectable text takes the tap. */
  selectable?: boolean;
}

/** A prayer at the size that the reader chose, with its responses set apart. */
export function PrayerText({ text, selectable = true }: Props) {
  const [scale] = usePreference('readingScale');

  return (
    <View style={styles.stanzas}>
      {text.split(/\n\s*\n/).map((stanza, index) => (
        <View key={index} accessible style={styles.stanza}>
          {stanza.split('\n').map((line, index) => (
            <Line key={index} line={readPrayerLine(line)} scale={scale} selectable={selectable} />
          ))}
        </View>
      ))}
    </View>
  );
}

interface LineProps {
  line: PrayerLine;
  scale: number;
  selectable: boolean;
}

function Line({ line, scale, selectable }: LineProps) {
  const words = (
    <Text
      variant="reading"
      scale={scale}
      selectable={selectable}
      style={line.kind === 'response' && styles.response}
    >
      {line.words}
    </Text>
  );

  if (line.kind === 'plain') return words;

  if (line.kind === 'invocation') {
    return (
      <View style={styles.invocation}>
        {words}
        <Text variant="aside" tone="accent" scale={scale} style={styles.litanyResponse}>
          {line.response}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.marked}>
      <Text variant="reading" tone="accent" scale={scale} style={styles.mark}>
        {line.mark}
      </Text>
      {words}
    </View>
  );
}

const styles = StyleSheet.create({
  stanzas: { gap: space.l },
  stanza: { gap: space.s },
  marked: { flexDirection: 'row', gap: space.s },
  mark: { flexShrink: 0 },
  response: { fontWeight: '600' },
  invocation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.m,
  },
  litanyResponse: { flexGrow: 1, textAlign: 'right' },
});
