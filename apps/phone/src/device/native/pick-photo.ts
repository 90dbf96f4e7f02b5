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

  const loading = ImageManipulator.manipulate(uri, bounds);
  const photo = await loading.renderAsync();
  const jpeg = await photo.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });

  // Both hold the decoded photo, which would otherwise stay in memory until garbage is collected.
  loading.release();
  photo.release();

  return new File(jpeg.uri).bytes();
};
