import type { BackgroundTask } from '@parish/phone/src/device/device';

/** It runs only when it is told to. */
export function createStandInBackgroundTask() {
  let work: (() => Promise<void>) | undefined;
  let isEnabled = false;

  const task: BackgroundTask = {
    define(newWork) {
      work = newWork;
    },

    setEnabled(enabled) {
      isEnabled = enabled;

      return Promise.resolve();
    },
  };

  return {
    ...task,
    isEnabled: () => isEnabled,

    async run() {
      if (isEnabled) await work?.();
    },
  };
}
