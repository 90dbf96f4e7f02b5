import type { PushGateway } from '@parish/phone/src/device/push-gateway';

/** Answers as a user who allows pushes when asked, until it is given another answer. */
export function createStandInPush(token: string) {
  const arrivalListeners = new Set<() => void>();
  const unheardTaps: unknown[] = [];
  let tapListener: ((payload: unknown) => void) | undefined;
  let answer = true;
  let isAllowed = false;
  let timesAsked = 0;
  let inTray = 0;

  const gateway: PushGateway = {
    isAllowed: () => Promise.resolve(isAllowed),

    askPermission() {
      timesAsked += 1;
      isAllowed = answer;

      return Promise.resolve(isAllowed);
    },

    openChannel: () => Promise.resolve(),

    address: () => Promise.resolve({ token, platform: 'ios' }),

    clearTray() {
      inTray = 0;
    },

    watchArrivals(listener) {
      arrivalListeners.add(listener);

      return () => arrivalListeners.delete(listener);
    },

    watchTaps(listener) {
      tapListener = listener;
      for (const payload of unheardTaps.splice(0)) listener(payload);

      return () => {
        tapListener = undefined;
      };
    },
  };

  return {
    ...gateway,
    token,
    timesAsked: () => timesAsked,
    inTray: () => inTray,

    answerWith(allow: boolean) {
      answer = allow;
    },

    setAllowedInSettings(allow: boolean) {
      isAllowed = allow;
    },

    arrive() {
      inTray += 1;
      for (const listener of arrivalListeners) listener();
    },

    /** While the app is closed, the tap waits for its launch. */
    tap(payload: unknown) {
      if (tapListener) tapListener(payload);
      else unheardTaps.push(payload);
    },
  };
}
