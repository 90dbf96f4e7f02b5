import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Device } from '../device';

// Given as the photo is loaded, so that a 48-megapixel one is never decoded whole.
const bounds = { maxWidth: 2048, maxHeight: 2048 };

/** The system's picker hands over the one photo chosen, so the app needs no permission. */
export const pickPhoto: Device['pickPhoto'] = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const uri = assets?.[0]?.uri;
  if (uri === undefined) return undefined;

  const photo = await ImageManipulator.manipulate(uri, bounds).renderAsync();
  const jpeg = await photo.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });

  return new File(jpeg.uri).bytes();
};
