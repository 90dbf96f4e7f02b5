import { View } from 'react-native';
import { Stanza } from '../../ui/stanza';
import { space } from '../../ui/theme';
import { usePreference } from '../preferences/use-preference';

/** A text whose stanzas are parted by blank lines, at the size that the reader chose. */
export function Stanzas({ text }: { text: string }) {
  const [scale] = usePreference('readingScale');

  return (
    <View style={{ gap: space.m }}>
      {stanzasOf(text).map((stanza, index) => (
        <Stanza key={index} text={stanza} scale={scale} />
      ))}
    </View>
  );
}

export function stanzasOf(text: string): string[] {
  return text.split(/\n\s*\n/);
}
