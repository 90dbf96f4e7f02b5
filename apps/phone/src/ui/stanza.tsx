import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { space } from './theme';

interface Props {
  /** A paragraph, or lines of verse parted by line breaks. */
  text: string;
  scale: number;
}

/** Lines of verse are spaced apart, so that a new line looks different from a wrapped one. */
export function Stanza({ text, scale }: Props) {
  return (
    <View accessible style={styles.stanza}>
      {text.split('\n').map((line, index) => (
        <Text key={index} variant="reading" scale={scale} selectable>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stanza: { gap: space.s, paddingBottom: space.s },
});
