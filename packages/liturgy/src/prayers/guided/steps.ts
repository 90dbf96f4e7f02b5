import type { Bead, Order, Part } from './orders';

/** What is prayed between one tap and the next. */
export interface Step {
  part: Part;
  /** Counts the part's steps from 0. */
  position: number;
  bead: Bead;
  /** Without one, the part's meditation is read. */
  prayerId?: string;
  /** The fourth of ten Hail Marys has a `count` of 4, and `times` of 10. */
  count: number;
  times: number;
}

export function stepsOf(order: Order): Step[] {
  return order.parts.flatMap(stepsOfPart);
}

export function stepsOfPart(part: Part): Step[] {
  const steps: Step[] = [];

  for (const { prayerId, bead, times = 1 } of part.entries) {
    for (let count = 1; count <= times; count += 1) {
      steps.push({ part, position: steps.length, bead, prayerId, count, times });
    }
  }

  return steps;
}
