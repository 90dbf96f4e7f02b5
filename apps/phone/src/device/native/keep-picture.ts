import { Image } from 'expo-image';
import type { Device } from '../device';

export const keepPicture: Device['keepPicture'] = (url) => Image.prefetch(url, 'disk');
