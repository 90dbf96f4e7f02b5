import { ReplyMismatchError } from '@parish/client';
import { z } from 'zod';
import type { KeyValueStore } from '../device/device';
import { isRefusal, isTemporary } from './failures';
import { createHeldChanges, type Owner } from './held-changes';
import { createSavedStore, type SavedKey } from './saved-store';

interface Options<Change, Copy> {
  key: SavedKey;
  schema: z.ZodType<Change>;
  /** Sending a change twice must do no harm, since a reply can be lost. */
  send(change: Change): Promise<unknown>;
  onRefused(change: Change, error: unknown): void;
  /** Reads the account's copy of what is being changed. */
  fetch(): Promise<Copy>;
  /**
   * Puts the account's copy in place of the phone's, which also undoes any refused change.
   * Not needed where `fetch` refreshes a query.
   */
  show?(copy: Copy): void;
}

/** Changes that the phone already shows. They wait here, across restarts, for the account to take them. */
export function createPendingChanges<Change, Copy>(
  storage: KeyValueStore,
  { key, schema, send, onRefused, fetch, show }: Options<Change, Copy>,
) {
  const store = createSavedStore(storage, {
    key,
    schema: z.object({ changes: z.array(schema) }),
    initial: { changes: [] },
  });
  const held = createHeldChanges(storage, key, schema);
  const waiting = () => store.getState().changes;
  let lastSync = Promise.resolve();

  /** False when the server could not take them all. */
  async function sendInOrder() {
    for (let change = waiting()[0]; change !== undefined; change = waiting()[0]) {
      try {
        await send(change);
      } catch (error) {
        if (isTemporary(error) || isRefusal(error, 'signed_out')) return false;

        const wasAccepted = error instanceof ReplyMismatchError;
        if (!wasAccepted && waiting().includes(change)) onRefused(change, error);
      }

      store.setState({ changes: waiting().filter((other) => other !== change) });
    }

    return true;
  }

  async function sendThenFetch() {
    if (!(await sendInOrder())) return;

    const before = waiting();
    // On failure, keep the phone's copy until a later sync.
    const copy = await fetch().catch(() => undefined);

    // A change or a sign-out while the reply was on its way has made it stale.
    if (copy !== undefined && waiting() === before) show?.(copy);
  }

  function sync() {
    lastSync = lastSync.then(sendThenFetch, sendThenFetch);

    return lastSync;
  }

  function add(...changes: Change[]) {
    store.setState({ changes: [...waiting(), ...changes] });

    return sync();
  }

  return {
    sync,
    add,
    hasUnsent: () => waiting().length > 0,

    /** For a session's end. Holds what is unsent, and any more, unless nobody is known to own it. */
    holdFor(user: Owner | null, more: Change[] = []) {
      if (user) held.keep(user, [...waiting(), ...more]);
      store.setState({ changes: [] });
    },

    /** For a session's start. Sends what was held for this person, then any more. */
    resumeFor: (user: Owner, more: Change[] = []) => add(...held.take(user), ...more),
  };
}
