import { Refusal } from '../refusal';

export function rowRefusal(row: number, fault: string): Refusal {
  return new Refusal('bad_input', `Row ${row}: ${fault}.`);
}
