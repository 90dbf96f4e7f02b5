import { dropScratchDatabase } from '@parish/dev-server/databases';
import { devSettings } from './dev-settings';

export default function dropDatabase() {
  return dropScratchDatabase(devSettings.DATABASE_URL);
}
