import { type SelectQueryBuilder, sql } from 'kysely';

/** For `.where('id', '=', anyOf(ids))`. Unlike `in`, it takes a list of any length, or an empty one. */
export function anyOf(values: string[]) {
  return sql<string>`any(${values})`;
}

/** Without the cast, a count would reach us as text. */
export const rowCount = sql<number>`count(*)::int`;

export async function countRows<Tables, From extends keyof Tables>(
  query: SelectQueryBuilder<Tables, From, unknown>,
): Promise<number> {
  const { count } = await query
    .clearSelect()
    .select(rowCount.as('count'))
    .$castTo<{ count: number }>()
    .executeTakeFirstOrThrow();

  return count;
}
