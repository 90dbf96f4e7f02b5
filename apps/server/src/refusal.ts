export const refusalStatuses = {
  bad_input: 400,
  not_found: 404,
  too_large: 413,
  too_often: 429,
  unavailable: 503,
} as const;

/** Thrown wherever a request is turned down. The caller is shown its message. */
export class Refusal extends Error {
  readonly code: keyof typeof refusalStatuses;

  constructor(code: Refusal['code'], message: string) {
    super(message);
    this.code = code;
  }
}
