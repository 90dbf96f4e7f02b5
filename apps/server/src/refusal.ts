import type { RefusalCode } from '@parish/contract';

/** Thrown wherever a request is turned down. The caller is shown its message. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}
