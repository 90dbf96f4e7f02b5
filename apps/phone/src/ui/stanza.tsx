import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { space } from './theme';

interface Props {
  /** A paragraph, or lines of verse parted by line breaks. */
  text: string;
  scale: number;
  /** Set after the last word, and kept on its line. */
  ending?: ReactNode;
}

const noBreakSpace = '\u00A0';

/** Lines of verse are spaced apart, so that a new line looks different from a wrapped one. */
export function Stanza({ text, scale, ending }: Props) {
  const lines = text.split('\n');

  return (
    <View accessible style={styles.stanza}>
      {lines.map((line, index) => (
        <Text key={index} variant="reading" scale={scale} selectable>
          {line}
          {index === lines.length - 1 && Boolean(ending) && (
            <>
              {noBreakSpace}
              {ending}
            </>
          )}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stanza: { gap: space.s, paddingBottom: space.s },
});
