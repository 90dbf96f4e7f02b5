import { serverBusy } from '../refusal';

interface LaneLimits {
  /** How many run at once. One network address may hold all but one of the places. */
  places: number;
  queueLength: number;
  waitSeconds: number;
}

interface Applicant {
  address: string;
  hasHungUp: () => boolean;
}

interface Waiter extends Applicant {
  timer: NodeJS.Timeout;
  settle: (hasPlace: boolean) => void;
}

type Lane = <Result>(applicant: Applicant, work: () => Promise<Result>) => Promise<Result>;

/**
 * Runs a few pieces of work at a time, and refuses as `busy` what would wait too long. Addresses
 * take turns and have no fixed share of the queue, since one may be a whole congregation's Wi-Fi.
 */
export function createLane({ places, queueLength, waitSeconds }: LaneLimits): Lane {
  const holders: string[] = [];
  /** Each address's waiters. The address whose turn is next comes first. */
  const lines = new Map<string, Waiter[]>();

  function join(waiter: Waiter) {
    lines.set(waiter.address, [...(lines.get(waiter.address) ?? []), waiter]);
    fillPlaces();
    trimQueue();
  }

  function leave(waiter: Waiter, hasPlace: boolean) {
    const line = lines.get(waiter.address)?.filter((other) => other !== waiter) ?? [];

    // Deleting an address before setting it sends it to the back.
    if (hasPlace || line.length === 0) lines.delete(waiter.address);
    if (line.length > 0) lines.set(waiter.address, line);
    if (hasPlace) holders.push(waiter.address);

    clearTimeout(waiter.timer);
    waiter.settle(hasPlace);
  }

  function fillPlaces() {
    while (holders.length < places) {
      const next = [...lines].find(([address]) => mayTakePlace(address))?.[1][0];
      if (!next) return;

      leave(next, !next.hasHungUp());
    }
  }

  function mayTakePlace(address: string) {
    return holders.filter((holder) => holder === address).length < places - 1;
  }

  /** A queue that is too long loses the latest request of the address that has most in it. */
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
      holders.splice(holders.indexOf(applicant.address), 1);
      fillPlaces();
    }
  };
}
