import { createClient } from '@parish/client';
import type { Session, User } from '@parish/contract';
import { conditionalFetch } from '../../data/conditional-fetch';
import { isRefusal, isTemporary } from '../../data/failures';
import type { Device } from '../../device/device';
import { createTokenStore, createUserStore } from './saved-session';

interface Listeners {
  /** The session is over, for whatever reason. Its user is null if the phone had only the token. */
  onEnded(user: User | null): void;
  /** It ended without the user's asking. */
  onExpired(): void;
  /** Its account was deleted, on this phone or elsewhere. */
  onDeleted(): void;
  onRead(reply: Promise<unknown>): void;
}

/** The signed-in user, and the API client that sends their token. */
export function createSession(
  device: Device,
  { onEnded, onExpired, onDeleted, onRead }: Listeners,
) {
  const store = createUserStore(device.storage);
  const tokens = createTokenStore(device);
  const server = { baseUrl: device.apiUrl, fetch: device.fetch };

  const currentToken = () => tokens.get().current ?? undefined;
  const reportedMismatches = new Set<string>();

  const api = createClient({
    ...server,
    fetch: conditionalFetch(device, currentToken),
    onRead,
    onMismatch(error) {
      if (!reportedMismatches.has(error.message)) device.reportError(error);
      reportedMismatches.add(error.message);
    },
    token: currentToken,
    onTokenRefused(token, refusal) {
      if (token !== tokens.get().current) return;

      if (isRefusal(refusal, 'account_deleted')) forgetDeletedAccount();
      else expire();
    },
  });

  const isSignedIn = () => store.getState().user !== null;
  const hasToken = () => tokens.get().current !== null;

  /** Ends the session on the phone alone, for when the server has ended it already. */
  function forget() {
    tokens.set({ current: null });
    onEnded(store.getState().user);
    store.setState({ user: null });
  }

  function expire() {
    forget();
    onExpired();
  }

  function forgetDeletedAccount() {
    forget();
    onDeleted();
  }

  /** If the reply is lost, the next request is refused as `account_deleted`, to the same effect. */
  async function deleteAccount() {
    const token = tokens.get().current;
    await api.deleteMe();

    if (token === tokens.get().current) forgetDeletedAccount();
  }

  function signOut() {
    const { current } = tokens.get();
    if (current) endOnServer(current);

    forget();
  }

  function endOnServer(token: string) {
    tokens.set({ ended: [...tokens.get().ended, token] });
    void reportSignOuts();
  }

  async function reportSignOuts() {
    for (const token of tokens.get().ended) {
      try {
        await createClient({ ...server, token: () => token }).signOut();
      } catch (error) {
        if (isTemporary(error)) return;

        // Someone who lost the reply to Delete may have signed out before the signal came back.
        if (isRefusal(error, 'account_deleted') && !isSignedIn()) onDeleted();
      }

      tokens.set({ ended: tokens.get().ended.filter((other) => other !== token) });
    }
  }

  /** A reply that arrives after its user has signed out is dropped. */
  function updateUser(user: User) {
    if (user.id === store.getState().user?.id) store.setState({ user });
  }

  async function refreshUser() {
    const before = store.getState().user;
    if (!before) return;

    try {
      const user = await api.getMe();
      if (store.getState().user === before) store.setState({ user });
    } catch (error) {
      // Keep the saved user and try later, unless the keychain has no token to try with.
      if (isRefusal(error, 'signed_out') && isSignedIn() && !hasToken()) expire();
    }
  }

  return {
    store,
    api,
    isSignedIn,
    updateUser,
    signOut,
    deleteAccount,
    sync: () => Promise.all([reportSignOuts(), refreshUser()]),
    isBehind: () => tokens.get().ended.length > 0,

    begin({ token, user }: Session) {
      // The same user keeps their old session, since this phone's push token is registered to it.
      if (user.id === store.getState().user?.id) return endOnServer(token);

      if (isSignedIn()) signOut();

      tokens.set({ current: token });
      store.setState({ user });
    },

    /** iOS keeps the token when the app is deleted, and a restored backup has the user without it. */
    endIfHalfSaved() {
      if (!tokens.isReadable()) return;

      if (hasToken() && !isSignedIn()) signOut();
      if (isSignedIn() && !hasToken()) expire();
    },
  };
}
