import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createLane } from './lane';

/**
 * Each kind of costly work waits only behind its own kind. The apps give up after ten seconds,
 * so what they ask for waits five at most.
 */
function createLanes() {
  return {
    times: createLane({ places: 5, queueLength: 2_000, waitSeconds: 5 }),
    longTimes: createLane({ places: 2, queueLength: 200, waitSeconds: 5 }),
    streamedTimes: createLane({ places: 2, queueLength: 20, waitSeconds: 5 }),
    nearby: createLane({ places: 3, queueLength: 500, waitSeconds: 5 }),
    wideNearby: createLane({ places: 2, queueLength: 100, waitSeconds: 5 }),
    search: createLane({ places: 6, queueLength: 1_000, waitSeconds: 5 }),
    readingRanges: createLane({ places: 2, queueLength: 1_000, waitSeconds: 5 }),
    reports: createLane({ places: 3, queueLength: 50, waitSeconds: 5 }),
    exports: createLane({ places: 3, queueLength: 10, waitSeconds: 5 }),
    // The apps wait a minute for a code.
    codeRequests: createLane({ places: 2, queueLength: 1_000, waitSeconds: 10 }),
    // A browser does not ask again for a page or a picture, so these wait longer.
    publicPages: createLane({ places: 3, queueLength: 1_000, waitSeconds: 15 }),
    joining: createLane({ places: 4, queueLength: 1_000, waitSeconds: 50 }),
    newPictureWidths: createLane({ places: 3, queueLength: 1_000, waitSeconds: 30 }),
  };
}

export type LaneName = keyof ReturnType<typeof createLanes>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Does costly work when its turn comes, or refuses the request as `busy`. */
    inLane: <Result>(lane: LaneName, work: () => Promise<Result>) => Promise<Result>;
  }
}

export function addLanes(api: FastifyInstance): void {
  const lanes = createLanes();

  function inLane<Result>(this: FastifyRequest, lane: LaneName, work: () => Promise<Result>) {
    const hasHungUp = () => this.socket.destroyed;
    // A closed connection has no address.
    const caller = hasHungUp() ? '' : normalizeIP(this.ip);

    return lanes[lane]({ caller, hasHungUp }, work);
  }

  api.decorateRequest('inLane', inLane);
}
