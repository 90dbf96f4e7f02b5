import { migrate } from '../db/migrate';
import type { Command } from './command';

export const migrateCommand: Command = {
  parameters: [],
  summary: 'Bring the database up to date, as the server does when it starts',

  async run({ db }) {
    const names = await migrate(db);
    return names.length > 0 ? `Ran ${names.join(', ')}.` : 'The database is up to date.';
  },
};
