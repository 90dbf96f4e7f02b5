import type { z } from 'zod';

/** Words that follow a field's name, for the checks to which the contract gives none of its own. */
export function plainMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'is required';

  switch (issue.code) {
    case 'invalid_type':
      return `must be of type ${issue.expected}`;
    case 'invalid_value':
      return `must be one of: ${issue.values.join(', ')}`;
    case 'too_small':
      return describeBound(issue.origin, 'at least', issue.minimum);
    case 'too_big':
      return describeBound(issue.origin, 'at most', issue.maximum);
    default:
      return 'is not valid';
  }
}

function describeBound(type: string, side: string, limit: number | bigint): string {
  const bound = `${side} ${limit}`;

  if (type === 'string') return `must have ${bound} ${limit === 1 ? 'character' : 'characters'}`;
  if (type === 'array') return `must have ${bound} ${limit === 1 ? 'item' : 'items'}`;
  return `must be ${bound}`;
}
