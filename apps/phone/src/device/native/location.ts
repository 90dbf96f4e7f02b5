import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { PositionResult } from '../device';

const recentMs = 5 * 60_000;
const patienceMs = 15_000;

export async function currentPosition(): Promise<PositionResult> {
  try {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: recentMs })) ?? (await freshFix());

    return { status: 'found', position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    // Location services are switched off, or the phone got no fix.
    return { status: 'unavailable' };
  }
}

/** Indoors a fix may never come, and expo-location sets no time limit. */
function freshFix() {
  return Promise.race([
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
    new Promise<never>((_resolve, reject) => setTimeout(reject, patienceMs)),
  ]);
}
