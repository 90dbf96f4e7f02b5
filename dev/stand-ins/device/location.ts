import type { PositionResult } from '@parish/phone/src/device/device';

/** Answers as a user who denies the permission, until it is given another answer. */
export function createStandInLocation() {
  let answer: PositionResult = { status: 'denied' };
  let timesAsked = 0;

  return {
    timesAsked: () => timesAsked,

    answerWith(next: PositionResult) {
      answer = next;
    },

    currentPosition() {
      timesAsked += 1;
      return Promise.resolve(answer);
    },
  };
}
