import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Asset } from 'expo-asset';

const faces = [
  { file: Literata_400Regular, weight: '400', style: 'normal' },
  { file: Literata_400Regular_Italic, weight: '400', style: 'italic' },
  { file: Literata_600SemiBold, weight: '600', style: 'normal' },
];

/** A phone has these faces built into the app. */
export function addLiterata() {
  for (const { file, weight, style } of faces) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace('Literata', source, { weight, style }));
  }
}
