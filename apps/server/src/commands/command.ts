import type { Context } from '../context';

export interface Command {
  /** The names of its arguments, all required, as the usage shows them. */
  parameters: string[];
  summary: string;
  /** Resolves to what the operator is told. To turn the input down, throw a `Refusal`. */
  run(context: Context, ...values: string[]): Promise<string>;
}
