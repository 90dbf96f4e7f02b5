import closeWithGrace from 'close-with-grace';
import type { Context } from '../context';
import { SettingsError } from '../settings';
import { keepDeletingAbandonedUploads } from './abandoned-uploads';
import type { Api } from './api';

// A burst of connections overflows Node's 511, and each one that is dropped waits a second or more.
const backlog = 4096;

/** Listens until the process is told to stop, then finishes the requests that are under way. */
export async function serve(
  app: Api,
  { settings, log, reportError, close }: Context,
): Promise<void> {
  await app.ready();
  keepDeletingAbandonedUploads(log);

  closeWithGrace({ delay: 10_000, logger: log }, async ({ err, signal }) => {
    if (err) reportError(err);
    else log.info({ signal }, 'stopping');

    await app.close();
    await close();
  });

  try {
    await app.listen({ host: settings.HOST, port: settings.PORT, backlog });
  } catch (cause) {
    throw new SettingsError(`Choose another PORT or HOST. ${String(cause)}`, { cause });
  }
}
