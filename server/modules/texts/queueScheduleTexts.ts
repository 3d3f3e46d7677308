import type {Facility} from '@core/api/schemas/facility';
import type {ScheduleTextKind} from '@core/api/schemas/textKinds';
import {indexById} from '@core/collections';
import {UPCOMING_STATES} from '@core/rules/caseStates';
import {DAY_MS, toInstant} from '@core/rules/spans';
import {findDueScheduleText} from '@core/rules/texts/scheduleTexts';
import {addDays, getDaySpan, toWallTime} from '@core/rules/zonedTime';
import {runTransaction, type ServerContext} from '@server/context';
import {acquireAdvisoryLock} from '@server/database/expressions';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import {loadDayForecast} from '../cases/dayQueries';
import {isOptedOut} from '../cases/textConditions';
import {queueText} from './outbox';

type SweepContext = ServerContext & {
  facility: Facility & {scheduleTextKinds: ScheduleTextKind[]};
};

async function queueFacilityTexts(context: SweepContext): Promise<void> {
  const {database, facility} = context;
  // Every process sweeps. The lock makes the second one see what the first has queued.
  await acquireAdvisoryLock(database, `schedule-texts ${facility.id}`);
  const now = context.clock.now();
  const today = toWallTime(now, facility.timezone).date;
  const recipients = await database
    .selectFrom('cases')
    .innerJoin('contacts', 'contacts.patientId', 'cases.patientId')
    .select([
      'cases.id as caseId',
      'contacts.id as contactId',
      'cases.patientId',
      'state',
      'plannedStart',
      'startMovedAt',
    ])
    .select(({selectFrom}) =>
      jsonArrayFrom(
        selectFrom('messages')
          .select(['arrivalAt', 'delayMin', 'createdAt'])
          .whereRef('caseId', '=', 'cases.id')
          .whereRef('messages.phoneHash', '=', 'contacts.phoneHash')
          .orderBy('messages.sequence'),
      ).as('pastTexts'),
    )
    .where(eb =>
      eb.and({
        'cases.facilityId': facility.id,
        consent: true,
        textsPaused: false,
      }),
    )
    .where(eb => eb.not(eb.parens(isOptedOut('contacts.phoneHash'))))
    .where('state', 'in', UPCOMING_STATES)
    .where(eb =>
      eb.or([
        eb.between(
          'plannedStart',
          toInstant(getDaySpan(today, facility.timezone).start),
          toInstant(getDaySpan(addDays(today, 1), facility.timezone).end),
        ),
        // A case that was moved far ahead still owes its time-changed text.
        eb('startMovedAt', '>', toInstant(now - DAY_MS)),
      ]),
    )
    .execute();
  const forecasts = indexById(
    recipients.length > 0 ? await loadDayForecast(context, today) : [],
  );

  for (const {
    caseId,
    contactId,
    patientId,
    pastTexts,
    ...upcoming
  } of recipients) {
    const expectedStart =
      forecasts.get(caseId)?.expectedStart ?? upcoming.plannedStart;
    const dueText = findDueScheduleText(
      {...upcoming, expectedStart},
      pastTexts,
      facility,
      now,
    );
    if (dueText) {
      await queueText(context, {
        ...dueText,
        facilityId: facility.id,
        patientId,
        caseId,
        contactId,
        occurredAt: now,
      });
    }
  }
}

/** Queues the reminder, time-changed and running-late texts that have become due. */
export async function queueScheduleTexts(
  context: ServerContext,
): Promise<void> {
  const facilities = await context.database
    .selectFrom('facilities')
    .selectAll()
    .where(({fn}) => fn('cardinality', ['scheduleTextKinds']), '>', 0)
    .execute();
  for (const facility of facilities) {
    await runTransaction({...context, facility}, queueFacilityTexts);
  }
}
