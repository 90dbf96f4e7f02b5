import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Device } from '../device';

const longestSide = 2048;

/** The system's picker hands over the one photo chosen, so the app needs no permission. */
export const pickPhoto: Device['pickPhoto'] = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const uri = assets?.[0]?.uri;
  if (uri === undefined) return undefined;

  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  const shrink = Math.min(1, longestSide / Math.max(upright.width, upright.height));
  const smaller = await ImageManipulator.manipulate(upright)
    .resize({ width: Math.round(upright.width * shrink) })
    .renderAsync();
  const jpeg = await smaller.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });

  return new File(jpeg.uri).bytes();
};
