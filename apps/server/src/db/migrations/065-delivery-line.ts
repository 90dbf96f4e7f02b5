import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type fault_cause as enum ('throttled', 'down', 'rejected');

    -- A channel has a row here only while its provider is turning us away.
    create table channel_faults (
      channel channel primary key,
      cause fault_cause not null,
      reason text not null,
      since timestamptz not null,
      last_seen_at timestamptz not null,
      next_send_at timestamptz not null,
      per_second double precision not null
    );

    create type hold_cause as enum ('late', 'dead_addresses');

    alter table messages
      add held_at timestamptz,
      add hold_cause hold_cause,
      add stopped_at timestamptz,
      add resumed_at timestamptz,
      add goes_despite_dead_addresses boolean not null default false,
      add check ((held_at is null) = (hold_cause is null));

    create type delivery_failure as enum (
      'dead_address', 'refused', 'no_answer', 'said_no', 'stopped', 'withdrawn', 'overtaken',
      'over_allowance'
    );

    -- A pending delivery has no due_at while its message is held. claimed_by is the job that is
    -- sending it. setbacks counts the faults of the channel that it met, which are not attempts.
    alter table deliveries
      add due_at timestamptz,
      add claimed_by uuid,
      add setbacks integer not null default 0,
      add failure delivery_failure;

    update deliveries set due_at = sent_at
    from messages where messages.id = message_id and state = 'pending' and user_id is not null;

    update deliveries set failure = case
      when reason = 'Opted out before it was sent' then 'said_no'
      when reason = 'The bulletin was withdrawn' then 'withdrawn'
      when attempts > 3 then 'no_answer'
      else 'refused'
    end::delivery_failure
    where state = 'failed';

    create index deliveries_in_line on deliveries (channel, (batch + setbacks))
      where state = 'pending' and due_at is not null;
    create index deliveries_pending on deliveries (user_id, channel) where state = 'pending';
  `.execute(db);
}
