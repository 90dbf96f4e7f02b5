import { repeatTakeDowns } from '../features/bulletins/editions/take-down-picture';
import { repeatAccountDeletions } from '../features/people/accounts/delete-account';
import { listDeletions } from '../gateways/deletion-records';
import type { Command } from './command';

const noRecordsWarning =
  'Warning: IMAGE_STORE has no record of a deleted account. If anyone has deleted theirs, ' +
  'put your newest copy of its deletions folder there, and run this again.';

export const repeatDeletionsCommand: Command = {
  parameters: [],
  summary: 'After restoring a backup, delete again the accounts and pictures that it brought back',

  async run(context) {
    const accounts = await repeatAccountDeletions(context);
    const pictures = await repeatTakeDowns(context);
    const report = `Accounts deleted again: ${accounts}. Pictures taken down again: ${pictures}.`;

    const records = await listDeletions(context.imageStore, 'accounts');
    return records.length > 0 ? report : `${report}\n${noRecordsWarning}`;
  },
};
