import { z } from 'zod';
import { ReplyMismatchError, UnreachableError } from './errors';

// Without these, an unknown value would drop a favorite, a sign-in or a day's own celebration.
const fallbacks = new Map<PropertyKey, string>([
  ['calendarRegion', 'us'],
  ['language', 'en'],
  ['colour', 'white'],
]);

/**
 * A newer server may send an enum value that this app does not know. Its field is cleared if it is
 * optional, or else given its fallback. If neither fits, the list item that holds it is dropped.
 */
export function parseReply<Reply>(schema: z.ZodType<Reply>, reply: unknown): Reply {
  let result = schema.safeParse(reply);

  for (const repair of [clearField, applyFallback, dropListItem]) {
    if (result.success) break;

    for (const field of unknownEnumFields(reply, result.error)) repair(field);
    result = schema.safeParse(reply);
  }

  if (result.success) return result.data;

  // JSON with none of the expected fields comes from something else, such as a Wi-Fi login service.
  if (!hasAnyField(schema, reply)) throw new UnreachableError({ cause: result.error });

  throw new ReplyMismatchError(result.error);
}

interface Field {
  parent: Record<PropertyKey, unknown>;
  key: PropertyKey;
  /** The innermost list item that contains the field, if any does. */
  within?: { list: unknown[]; item: unknown };
}

function unknownEnumFields(reply: unknown, error: z.ZodError) {
  const fields = error.issues
    .filter(({ code }) => code === 'invalid_value' || code === 'invalid_union')
    .flatMap(({ path }) => fieldAt(reply, path) ?? []);

  // A missing field, a null or an object is a mismatch, not a new value.
  return fields.filter(({ parent, key }) => key in parent && typeof parent[key] !== 'object');
}

function fieldAt(reply: unknown, path: PropertyKey[]) {
  let field: Field | undefined;
  let parent = reply;

  for (const key of path) {
    if (!isRecord(parent)) return undefined;

    const child = parent[key];
    const within = Array.isArray(parent) ? { list: parent, item: child } : field?.within;
    field = { parent, key, within };
    parent = child;
  }

  return field;
}

function clearField({ parent, key }: Field) {
  parent[key] = undefined;
}

function applyFallback({ parent, key }: Field) {
  parent[key] = fallbacks.get(key);
}

function dropListItem({ within }: Field) {
  // An item with two unknown values has already been dropped for the first.
  if (within?.list.includes(within.item)) within.list.splice(within.list.indexOf(within.item), 1);
}

function hasAnyField(schema: z.ZodType, reply: unknown) {
  const expected = schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];

  return isRecord(reply) && expected.some((key) => key in reply);
}

function isRecord(value: unknown): value is Record<PropertyKey, unknown> {
  return typeof value === 'object' && value !== null;
}
