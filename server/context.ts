import type {Facility} from '@core/api/schemas/facility';
import type {Member} from '@core/api/schemas/members';
import type {Topic} from '@core/api/schemas/sync';
import type {Clock} from '@core/Clock';
import type {PushChannel} from '@core/PushChannel';
import type {NewNotice} from '@core/rules/scheduling/composeNotices';
import {toInstant} from '@core/rules/spans';
import type {Logger} from 'pino';
import type {ServerConfig} from './config';
import type {Database} from './database/connection';
import type {Mailer} from './mailer';
import type {MessageSender} from './modules/texts/MessageSender';

export type Change = {
  facilityId: string;
  topic: Topic;
  caseId?: string;
  /** Limits the event to these members and the admins. Defaults to the whole facility. */
  memberIds?: readonly string[];
};

/** What use cases announce. `createServer` connects each to the socket hub or a worker. */
export type ServerEvent =
  | ({type: 'changed'} & Change)
  | {type: 'accessChanged'; memberId: string}
  | {type: 'noticesCreated'; facilityId: string; notices: readonly NewNotice[]}
  | {type: 'textsQueued'};

export type ServerContext = {
  readonly config: ServerConfig;
  readonly clock: Clock;
  readonly logger: Logger;
  readonly database: Database;
  readonly mailer: Mailer;
  readonly messageSender: MessageSender | undefined;
  readonly pushChannel: Pick<PushChannel, 'notify'> | undefined;
  /** Inside `runTransaction`, events are delayed until the commit and dropped on rollback. */
  readonly publish: (event: ServerEvent) => void;
};

export type FacilityContext = ServerContext & {readonly facility: Facility};

/** The context of a signed-in request. Every query made with it filters by `facility.id`. */
export type MemberScope = FacilityContext & {
  readonly member: Member;
  readonly sessionId: string;
};

/** Runs `work` with a copy of `context` whose database is a transaction. Nested calls join the outer one. */
export async function runTransaction<Context extends ServerContext, Result>(
  context: Context,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  if (context.database.isTransaction) {
    return work(context);
  }
  const events: ServerEvent[] = [];
  const result = await context.database
    .transaction()
    .execute(database =>
      work({...context, database, publish: event => events.push(event)}),
    );
  events.forEach(context.publish);
  return result;
}

export function publishChange(
  context: FacilityContext,
  topic: Topic,
  target: Pick<Change, 'caseId' | 'memberIds'> = {},
): void {
  context.publish({
    type: 'changed',
    facilityId: context.facility.id,
    topic,
    ...target,
  });
}

export function getNowInstant({clock}: ServerContext): string {
  return toInstant(clock.now());
}
