import { existsSync } from 'node:fs';
import concurrently from 'concurrently';
import { renderUnicodeCompact } from 'uqr';
import { lanAddress } from './lan-address';
import { offlineExpo } from './offline-expo';

if (existsSync('.env')) process.loadEnvFile('.env');

const {
  PORT = '4000',
  METRO_PORT = '8081',
  PREVIEW_PORT = '8082',
  OFFICE_PORT = '8083',
} = process.env;
const host = process.env.LAN_ADDRESS ?? lanAddress();
const metroUrl = `http://${host}:${METRO_PORT}`;
const linkForPhone = `exp+parish-community://expo-development-client/?url=${encodeURIComponent(metroUrl)}`;

console.log(`
${renderUnicodeCompact(linkForPhone)}

  Browser preview   http://localhost:${PREVIEW_PORT}
  Office            http://localhost:${OFFICE_PORT}/office/
  API               http://localhost:${PORT}
  Phone             ${metroUrl}, or scan the code (see docs/teammate/phone.md)

  Ctrl-C stops them all.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server', env: { PORT } },
    { name: 'office', command: 'npm run --silent dev:office', env: { PORT, OFFICE_PORT } },
    {
      name: 'preview',
      cwd: 'dev/preview',
      command: `expo start --web --localhost --port ${PREVIEW_PORT}`,
      env: { ...offlineExpo, BROWSER: 'none', EXPO_PUBLIC_API_URL: `http://localhost:${PORT}` },
    },
    {
      name: 'phone',
      cwd: 'apps/phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: {
        ...offlineExpo,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        EXPO_PUBLIC_API_URL: `http://${host}:${PORT}`,
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], successCondition: 'first', prefixColors: ['auto'] },
);

// The command that failed has already said why.
await result.catch(() => {
  process.exitCode = 1;
});
