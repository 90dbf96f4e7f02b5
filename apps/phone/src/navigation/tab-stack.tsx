import { Stack } from 'expo-router';
import { useStackOptions } from './use-stack-options';

/** Each tab has a stack of its own, because only a stack draws the phone's native header. */
export function TabStack() {
  return <Stack screenOptions={useStackOptions()} />;
}
