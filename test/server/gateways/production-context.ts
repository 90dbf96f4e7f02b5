import { closeClone } from '@parish/dev-server/databases';
import { createProductionContext } from '@parish/server/production-context';
import { readSettings } from '@parish/server/settings';
import { onTestFinished } from 'vitest';
import { createTestDatabase } from '../../support/database-template';
import { requiredSettings } from '../../support/required-settings';

/** Production's own context, from these settings alone: the process's environment is not read. */
export async function productionContextWith(environment) {
  const DATABASE_URL = await createTestDatabase();
  onTestFinished(() => closeClone(DATABASE_URL));

  return createProductionContext(
    readSettings({ ...requiredSettings, DATABASE_URL, ...environment }),
  );
}
