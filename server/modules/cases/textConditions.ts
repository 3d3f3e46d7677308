// SQL conditions that both case queries and text queries use. `messages` is the enclosing query's row.
import {sql, type RawBuilder} from 'kysely';

/** See `SendFacts.hasLaterSend`. */
export const hasLaterSend = sql<boolean>`exists (
  select from messages later
  where later.case_id = messages.case_id and later.contact_id = messages.contact_id
    and later.sequence > messages.sequence and later.claimed_at is not null
)`;

/** A failure that still needs attention: nothing later has gone to that contact. */
export const isOpenFailure = sql<boolean>`(
  messages.status = 'failed' and messages.withdrawn_reason is null and messages.contact_id is not null and not ${hasLaterSend}
)`;

export function isOptedOut(phoneHashColumn: string): RawBuilder<boolean> {
  return sql`(select true from opt_outs where opt_outs.phone_hash = ${sql.ref(phoneHashColumn)}) is true`;
}
