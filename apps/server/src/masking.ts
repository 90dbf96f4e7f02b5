// Keeps people's data out of the log and out of Sentry.
import { z } from 'zod';

const longestText = 2_000;
const mostCauses = 3;

/** Hides whatever has the shape of a query string, an email address, a token, a code or a phone. */
export function maskText(text: string): string {
  return text
    .slice(0, longestText)
    .replace(/\?\S+=\S*/g, '?[query]')
    .replace(/[^\s<("]+@[^\s>)"]+/g, '[address]')
    .replace(/[\w-]{32,}/g, (word) => (isSqlName(word) ? word : '[token]'))
    .replace(/\+?\d{6,}/g, '[number]');
}

function isSqlName(word: string): boolean {
  return /^[a-z_]+$/.test(word);
}

const Thrown = z.object({
  name: z.string().catch('Error'),
  message: z.string(),
  stack: z.string().catch(''),
  code: z.string().catch(''),
  cause: z.unknown().optional(),
});

/**
 * A copy with only the name, the masked message, the stack and the causes. Libraries hang people's
 * data on their errors: PostgreSQL's `detail` quotes the whole row.
 */
export function maskError(error: unknown, causesLeft = mostCauses): Error {
  const thrown = Thrown.safeParse(error);
  if (!thrown.success) return new Error(`A value of type ${typeof error} was thrown`);

  const { name, message, stack, cause } = thrown.data;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));

  const masked = new Error(maskMessage(thrown.data));
  masked.name = name;
  masked.stack = [String(masked), ...frames].join('\n');
  if (cause !== undefined && causesLeft > 0) masked.cause = maskError(cause, causesLeft - 1);

  return masked;
}

function maskMessage({ name, message, code }: z.infer<typeof Thrown>): string {
  // These three quote the value that they could not use, which may be anyone's words.
  if (/^22\w{3}$/.test(code)) return `PostgreSQL could not use a value (${code})`;
  if (code.startsWith('ERR_INVALID_ARG')) return code;
  if (name === 'SyntaxError') return 'Text could not be parsed';

  return maskText(message);
}
