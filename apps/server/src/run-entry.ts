import { SettingsError } from './settings';

/** Runs an entry point. A wrong setting ends it with the message alone: a stack would bury it. */
export async function runEntry(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;

    console.error(error.message);
    process.exit(1);
  }
}
