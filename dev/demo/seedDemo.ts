import type {Profile} from '@core/api/schemas/access';
import {runTransaction, type ServerContext} from '@server/context';
import {acquireAdvisoryLock} from '@server/database/expressions';
import {findProfile} from '@server/modules/access/profiles';
import {createCaseBooker, type BookDemoCase} from './createCaseBooker';
import {
  createSeedClient,
  signUpFacility,
  type SeedClient,
} from './createSeedClient';
import {DEMO_ADMIN, DEMO_PASSWORD} from './demoLogins';
import {seedPastCases, seedPeerFacilities} from './seedHistory';
import {topUpCases} from './topUpCases';

/** The developer's own zone, so that the demo's times match their clock. */
function getDemoTimeZone(): string {
  const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
  return timeZone?.includes('/') && !timeZone.startsWith('Etc')
    ? timeZone
    : 'America/New_York';
}

async function createBooker(
  context: ServerContext,
  client: SeedClient,
): Promise<BookDemoCase> {
  const {patientCount} = await context.database
    .selectFrom('patients')
    .select(({fn}) => fn.countAll<number>().as('patientCount'))
    .where('facilityId', '=', client.facility.id)
    .executeTakeFirstOrThrow();
  return createCaseBooker(client, context.clock.now(), patientCount);
}

async function createDemo(serverContext: ServerContext): Promise<Profile> {
  // Past cases have no contacts, so there is nothing to send.
  const context = {...serverContext, messageSender: undefined};
  const now = context.clock.now();
  const timezone = getDemoTimeZone();
  const session = await signUpFacility(context, now, {
    email: DEMO_ADMIN.email,
    password: DEMO_PASSWORD,
    displayName: DEMO_ADMIN.name,
    facility: {name: 'Harborview', timezone},
  });
  const client = createSeedClient(context, session);
  // Imported on demand, because it loads the image library.
  await (await import('./setUpDemoFacility')).setUpDemoFacility(client, now);
  await seedPastCases(client, await createBooker(context, client), now);
  await seedPeerFacilities(context, timezone);
  // Notices about weeks of finished cases would bury today's.
  await context.database
    .deleteFrom('notices')
    .where('facilityId', '=', session.facility.id)
    .execute();
  return session;
}

/** Creates the demo facility once, and makes sure on every start that it has cases around the present hour. */
export async function seedDemo(serverContext: ServerContext): Promise<void> {
  // One transaction, so that an interrupted start leaves no half-made demo.
  await runTransaction(serverContext, async context => {
    await acquireAdvisoryLock(context.database, 'demo');
    const profile =
      (await findProfile(context, eb => eb('email', '=', DEMO_ADMIN.email))) ??
      (await createDemo(context));
    const client = createSeedClient(context, profile);
    await topUpCases(
      client,
      await createBooker(context, client),
      context.clock.now(),
    );
  });
}
