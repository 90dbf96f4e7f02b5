import { View } from 'react-native';

/** A Latin cross, `size` points tall. */
export function Cross({ size, colour }: { size: number; colour: string }) {
  const width = size * 0.68;
  const thickness = size / 7;

  return (
    <View style={{ width, alignItems: 'center' }}>
      <View style={{ width: thickness, height: size, backgroundColor: colour }} />
      <View
        style={{
          position: 'absolute',
          top: size / 4,
          width,
          height: thickness,
          backgroundColor: colour,
        }}
      />
    </View>
  );
}
