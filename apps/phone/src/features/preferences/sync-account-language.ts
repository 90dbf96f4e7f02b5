import type { i18n as I18n } from 'i18next';
import { startBackgroundSync } from '../../data/background-sync';
import type { Network } from '../../device/device';
import { languageOf } from '../../i18n/app-language';
import type { createSession } from '../account/session';

/**
 * Gives the account the app's language, in which the server then writes its emails and texts.
 * Returns a stop function.
 */
export function syncAccountLanguage(
  i18n: I18n,
  session: ReturnType<typeof createSession>,
  network: Network,
) {
  let isSending = false;

  function isBehind() {
    const { user } = session.store.getState();

    return user !== null && user.language !== i18n.language;
  }

  async function sync() {
    if (isSending || !isBehind()) return;

    const language = languageOf(i18n);

    // After a failure the account is still behind, so a later try sends it.
    isSending = true;
    const saved = await session.api.updateMe({ language }).catch(() => undefined);
    isSending = false;

    // The rest of the reply may be older than a name that was saved meanwhile.
    const { user } = session.store.getState();
    if (saved && saved.id === user?.id) session.updateUser({ ...user, language: saved.language });
  }

  const onChange = () => void sync();

  i18n.on('languageChanged', onChange);
  const stopWatchingUser = session.store.subscribe(onChange);
  const stopSyncing = startBackgroundSync(network, { sync, isBehind });

  return () => {
    i18n.off('languageChanged', onChange);
    stopWatchingUser();
    stopSyncing();
  };
}
