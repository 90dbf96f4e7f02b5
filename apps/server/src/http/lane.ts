import { serverBusy } from '../refusal';

interface LaneLimits {
  /** How many run at once. One caller may hold all but one of the places. */
  places: number;
  queueLength: number;
  waitSeconds: number;
}

interface Applicant {
  /** Whose turn it uses, such as a network's or a parish's. */
  caller: string;
  hasHungUp: () => boolean;
}

interface Waiter extends Applicant {
  timer: NodeJS.Timeout;
  settle: (hasPlace: boolean) => void;
}

type Lane = <Result>(applicant: Applicant, work: () => Promise<Result>) => Promise<Result>;

/**
 * Runs a few pieces of work at a time, and refuses as `busy` what would wait too long. Callers
 * take turns and have no fixed share of the queue, since one may be a whole congregation's Wi-Fi.
 */
export function createLane({ places, queueLength, waitSeconds }: LaneLimits): Lane {
  const holders: string[] = [];
  /** Each caller's waiters. The caller whose turn is next comes first. */
  const lines = new Map<string, Waiter[]>();

  function join(waiter: Waiter) {
    lines.set(waiter.caller, [...(lines.get(waiter.caller) ?? []), waiter]);
    fillPlaces();
    trimQueue();
  }

  function leave(waiter: Waiter, hasPlace: boolean) {
    const line = lines.get(waiter.caller)?.filter((other) => other !== waiter) ?? [];

    // Deleting a caller before setting it sends it to the back.
    if (hasPlace || line.length === 0) lines.delete(waiter.caller);
    if (line.length > 0) lines.set(waiter.caller, line);
    if (hasPlace) holders.push(waiter.caller);

    clearTimeout(waiter.timer);
    waiter.settle(hasPlace);
  }

  function fillPlaces() {
    while (holders.length < places) {
      const next = nextWaiter();
      if (!next) return;

      leave(next, !next.hasHungUp());
    }
  }

  function nextWaiter(): Waiter | undefined {
    for (const [caller, line] of lines) {
      const placesHeld = holders.filter((holder) => holder === caller).length;
      if (placesHeld < places - 1) return line[0];
    }
    return undefined;
  }

  /** A queue that is too long loses the latest request of the caller that has most in it. */
  function trimQueue() {
    const all = [...lines.values()];
    if (all.reduce((sum, line) => sum + line.length, 0) <= queueLength) return;

    const latest = all.sort((a, b) => b.length - a.length)[0]?.at(-1);
    if (latest) leave(latest, false);
  }

  return async (applicant, work) => {
    const hasPlace = await new Promise<boolean>((settle) => {
      const timer = setTimeout(() => leave(waiter, false), waitSeconds * 1_000);
      const waiter: Waiter = { ...applicant, timer, settle };

      join(waiter);
    });
    if (!hasPlace) throw serverBusy();

    try {
      return await work();
    } finally {
      holders.splice(holders.indexOf(applicant.caller), 1);
      fillPlaces();
    }
  };
}
