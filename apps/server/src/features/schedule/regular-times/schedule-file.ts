import { limits } from '@parish/contract';
import { decodeText } from '../../../files/decode-text';
import { Refusal } from '../../../refusal';
import { readSchedule } from '../written-schedule/read-schedule';
import { checkLimits } from './time';

export function readScheduleFile(bytes: Uint8Array) {
  const written = readSchedule(textOf(bytes));
  checkLimits(written);

  return written;
}

function textOf(bytes: Uint8Array): string {
  const text = decodeText(bytes, 'The schedule is not UTF-8 text');
  if (text.includes('\0')) throw new Refusal('bad_input', 'The schedule is not UTF-8 text');

  if (text.length > limits.writtenScheduleLength) {
    throw new Refusal(
      'too_large',
      `A schedule can be ${limits.writtenScheduleLength} characters long at most`,
    );
  }
  return text;
}
