import type { Outcome } from '@parish/server/gateways/outcome';

export type Fault = Exclude<Outcome, { status: 'accepted' }>;

/** Decides how the stand-ins answer for each address, number or token. Left alone, they accept. */
export function createFaults() {
  const planned = new Map<string, { fault: Fault; timesLeft: number }>();
  const attempts = new Map<string, number>();

  const attemptsFor = (to: string) => attempts.get(to) ?? 0;

  function plan(to: string, fault: Fault, times = Infinity) {
    planned.set(to, { fault, timesLeft: times });
  }

  return {
    /** Counts one attempt to send, and gives the fault that it meets, if any. */
    attempt: (to: string): Fault | undefined => {
      attempts.set(to, attemptsFor(to) + 1);

      const next = planned.get(to);
      if (!next || next.timesLeft === 0) return undefined;

      next.timesLeft -= 1;
      return next.fault;
    },

    controls: {
      attemptsFor,

      refuse: (to: string) => {
        plan(to, { status: 'refused', reason: 'Told to refuse' });
      },
      /** Defers every attempt, or only the next few. */
      defer: (to: string, times?: number) => {
        plan(to, { status: 'deferred', reason: 'Told to defer' }, times);
      },
      /** Treats a number as opted out, or a push token as dead. */
      reportGone: (to: string) => {
        plan(to, { status: 'refused', reason: 'Told that it is gone', gone: true });
      },
      accept: (to: string) => {
        planned.delete(to);
      },
    },
  };
}

export type Faults = ReturnType<typeof createFaults>;
