import { devEnvironment } from '@parish/dev-server/environment';

const database = new URL(devEnvironment().DATABASE_URL);
database.pathname = '/parish_browser_test';

/** The browser tests start their own `npm run dev`, which leaves a developer's alone. */
export const devSettings = {
  DATABASE_URL: database.href,
  HOST: '127.0.0.1',
  LAN_ADDRESS: '127.0.0.1',
  PORT: '14000',
  METRO_PORT: '18081',
  PREVIEW_PORT: '18082',
  OFFICE_PORT: '18083',
};
