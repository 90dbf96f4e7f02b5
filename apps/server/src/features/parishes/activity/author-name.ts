import { sql } from 'kysely';

/**
 * For a query that joins `users` and `parishes`. Someone without a name is known by the address under
 * which that parish appointed them. It is null once their account is deleted.
 */
export const authorName = sql<string | null>`coalesce(
  users.display_name,
  (select users.email from grants
    where user_id = users.id and parish_id = parishes.id and address_kind = 'email'),
  (select users.email from group_leaders join groups led on led.id = group_leaders.group_id
    where user_id = users.id and led.parish_id = parishes.id limit 1),
  (select subject from activity as staffing
    where person_id = users.id and parish_id = parishes.id order by id desc limit 1)
)`;
