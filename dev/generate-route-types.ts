import { execSync } from 'node:child_process';
import { offlineExpo } from './offline-expo';

// This is Expo's command for writing .expo/types without a dev server. Without it, any href compiles.
execSync('expo customize tsconfig.json', {
  cwd: 'apps/phone',
  env: { ...process.env, ...offlineExpo },
});
