import { z } from 'zod';
import { createSavedStore } from '../../data/saved-store';
import type { KeyValueStore } from '../../device/device';
import type { createSession } from './session';

/**
 * When the reply to a deletion is lost, the phone learns only that its session has ended. So the
 * attempt is saved, and once the session is over the server is asked whether the account is gone.
 */
export function createAccountDeletion(
  storage: KeyValueStore,
  session: ReturnType<typeof createSession>,
  onDeleted: () => void,
) {
  const attempt = createSavedStore(storage, {
    key: 'deletion-attempt.v1',
    schema: z.object({ userId: z.string().nullable() }),
    initial: { userId: null },
  });
  const wasAttempted = () => attempt.getState().userId !== null;
  const forgetAttempt = () => attempt.setState({ userId: null });

  // An earlier attempt says nothing about why a new session ends.
  session.store.subscribe((now, before) => {
    if (now.user && !before.user) forgetAttempt();
  });

  function finishOnce() {
    if (!wasAttempted()) return;

    onDeleted();
    forgetAttempt();
  }

  async function deleteAccount(userId: string) {
    attempt.setState({ userId });
    await session.api.deleteMe();

    session.forget();
    finishOnce();
  }

  /** Resolves to whether the session turned out to have ended by a deletion. */
  async function sync() {
    const { userId } = attempt.getState();
    if (userId === null || session.isSignedIn()) return false;

    // On failure, keep the attempt for a later sync.
    const outcome = await session.api.getDeletionOutcome(userId).catch(() => undefined);
    if (!outcome) return false;

    if (outcome.isDeleted) finishOnce();
    else forgetAttempt();

    return outcome.isDeleted;
  }

  return { deleteAccount, sync, isBehind: () => wasAttempted() && !session.isSignedIn() };
}
