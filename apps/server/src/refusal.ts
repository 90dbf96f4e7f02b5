import type { RefusalCode } from '@parish/contract';

/** Thrown wherever a request is turned down. The caller is shown its message. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function rowRefusal(row: number, fault: string): Refusal {
  return new Refusal('bad_input', `Row ${row}: ${fault}.`);
}
