// Runs before `npm run dev` and `npm test`, so that its error is not lost in their output.
import { readFileSync } from 'node:fs';
import { checkDatabaseServer } from '@parish/dev-server/databases';
import { devEnvironment } from '@parish/dev-server/environment';
import { runEntry } from '@parish/server/run-entry';
import { SettingsError } from '@parish/server/settings';

await runEntry(async () => {
  const wanted = parseInt(readFileSync('.nvmrc', 'utf8'));
  const found = parseInt(process.versions.node);

  if (found < wanted) {
    throw new SettingsError(
      `This is Node ${found}. Install Node ${wanted} ("nvm install", or see nodejs.org), then run "npm ci" again.`,
    );
  }

  await checkDatabaseServer(devEnvironment().DATABASE_URL);
});
