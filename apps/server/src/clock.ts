export interface Clock {
  now(): Date;
  /** Repeats work that never rejects, one run at a time. Returns the way to stop. */
  every(seconds: number, work: () => Promise<void>): () => void;
}

export const systemClock: Clock = {
  now: () => new Date(),

  every(seconds, work) {
    let isWorking = false;

    async function tick() {
      if (isWorking) return;

      isWorking = true;
      await work();
      isWorking = false;
    }

    const timer = setInterval(() => void tick(), seconds * 1000);
    return () => {
      clearInterval(timer);
    };
  },
};

export function minutesAgo(clock: Clock, minutes: number): Date {
  return new Date(clock.now().getTime() - minutes * 60_000);
}

export function secondsFromNow(clock: Clock, seconds: number): Date {
  return new Date(clock.now().getTime() + seconds * 1000);
}
