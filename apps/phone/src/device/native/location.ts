import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { PositionResult } from '../device';

const FIVE_MINUTES = 5 * 60_000;

export async function currentPosition(): Promise<PositionResult> {
  const permission = await requestForegroundPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  try {
    // A fresh fix can take many seconds indoors.
    const recent = await getLastKnownPositionAsync({ maxAge: FIVE_MINUTES });
    const { coords } = recent ?? (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));

    return { status: 'found', position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    // Location services are switched off, or the phone got no fix.
    return { status: 'unavailable' };
  }
}
