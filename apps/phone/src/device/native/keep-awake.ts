import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

export function keepAwake(): () => void {
  // Each hold has its own tag, so that ending one does not end another.
  holds += 1;
  const tag = `hold-${holds}`;

  // Android refuses both calls once the activity is gone, when there is no screen to keep lit.
  activateKeepAwakeAsync(tag).catch(console.warn);

  return () => {
    deactivateKeepAwake(tag).catch(console.warn);
  };
}
