import { devEnvironment } from '@parish/dev-server/environment';
import which from 'which';

/** The headless shell, where it is installed, opens each test's window with far less work. */
export function findChromium(): string {
  const path =
    devEnvironment().CHROMIUM_PATH ??
    which.sync('chromium-headless-shell', { nothrow: true }) ??
    which.sync('chromium', { nothrow: true });
  if (!path) {
    throw new Error('Chromium was not found. Put it on the PATH, or set CHROMIUM_PATH in .env.');
  }
  return path;
}
