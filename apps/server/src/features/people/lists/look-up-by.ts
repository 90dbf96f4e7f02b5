import { sql, type SelectQueryBuilder } from 'kysely';

/**
 * Narrows a lateral subquery to one user's rows. Just after an import, PostgreSQL still takes the
 * list to be short, and a plain join would compare every pair of rows. The offset prevents that plan.
 */
export function lookUpBy(userIdColumn: string) {
  return <Tables, From extends keyof Tables, Row>(query: SelectQueryBuilder<Tables, From, Row>) =>
    query.where(sql<boolean>`user_id = ${sql.ref(userIdColumn)}`).offset(0);
}
