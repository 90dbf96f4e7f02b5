import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { offlineExpo } from '../../dev/offline-expo';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

export function expo(
  args: string[],
  { cwd = 'apps/phone', apiUrl = 'https://api.example.org' } = {},
) {
  const env = {
    ...process.env,
    ...offlineExpo,
    CI: '1',
    NODE_ENV: undefined,
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
  };

  return promisify(execFile)(process.execPath, [cli, ...args], { cwd, env });
}
