import { sql } from 'kysely';

/**
 * The addresses to which replies go, in a query that has joined `parishes` and `groups`. A group's
 * address is never given without the parish's, so that no leader has a private line to anyone.
 */
export const replyTo = sql<string[]>`case
  when parishes.email is null then array[]::text[]
  when groups.email <> parishes.email then array[groups.email, parishes.email]
  else array[parishes.email]
end`;
