import {MINUTE_MS, toInstant} from '@core/rules/spans';
import {
  addDays,
  getWeekdayIndex,
  resolveWallTime,
  toWallTime,
} from '@core/rules/zonedTime';
import type {ServerContext} from '@server/context';
import {randomUUID} from 'node:crypto';
import type {BookDemoCase} from './createCaseBooker';
import {
  createSeedClient,
  signUpFacility,
  type SeedClient,
} from './createSeedClient';
import {getPatientName} from './demoContent';
import {playCase} from './playCase';

const HISTORY_DAY_COUNT = 21;

/** Each past weekday has two rooms' lists: OR 1's, and one of the others in turn. */
const ROOM_LISTS = [
  ['Total knee', 'Knee arthroscopy'],
  ['Cholecystectomy', 'Ventral hernia'],
  ['Rotator cuff', 'Carpal tunnel'],
  ['Cataract', 'Cataract'],
];

/** With the demo's own surgeon, total knees have six surgeons in three facilities, and arthroscopy has three peers. */
const PEER_FACILITIES = [
  {
    name: 'Lakeside Orthopedics',
    surgeonCount: 3,
    procedureTypes: ['Total knee arthroplasty', 'Knee arthroscopy'],
  },
  {
    name: 'Summit Day Surgery',
    surgeonCount: 2,
    procedureTypes: ['Total knee arthroplasty'],
  },
];

/** Returns a number from 0 to 1 that varies with `index` and is the same on every run. */
function getVariation(index: number): number {
  return (index * 0.618) % 1;
}

export async function seedPastCases(
  client: SeedClient,
  bookDemoCase: BookDemoCase,
  now: number,
): Promise<void> {
  const {timezone} = client.facility;
  const dates = Array.from({length: HISTORY_DAY_COUNT}, (_, index) =>
    addDays(toWallTime(now, timezone).date, -1 - index),
  ).filter(date => getWeekdayIndex(date) < 5);

  async function playRoomList(
    date: string,
    dayIndex: number,
    roomIndex: number,
  ): Promise<void> {
    const procedures = ROOM_LISTS[roomIndex] ?? [];
    let start = resolveWallTime({date, time: '07:30'}, timezone);
    for (const [position, procedure] of (dayIndex % 2 === 0
      ? procedures
      : procedures.toReversed()
    ).entries()) {
      const variation = getVariation(dayIndex * 7 + roomIndex * 3 + position);
      const booked = await bookDemoCase({
        roomIndex,
        procedure,
        start,
        roles: variation < 0.1 ? ['nurse', 'anesthesia'] : undefined,
      });
      await playCase(client, booked, {
        until: now,
        delayMin: Math.round(variation * 10),
        pace: 0.85 + variation * 0.2,
        waitMin: variation > 0.85 ? 7 : 0,
      });
      start += (booked.plannedMin + 30) * MINUTE_MS;
    }
  }

  for (const [dayIndex, date] of dates.entries()) {
    await playRoomList(date, dayIndex, 0);
    await playRoomList(date, dayIndex, 1 + (dayIndex % 3));
  }
}

async function seedPeerSurgeon(
  client: SeedClient,
  now: number,
  surgeonIndex: number,
  procedureTypes: readonly string[],
): Promise<void> {
  const variation = getVariation(surgeonIndex + client.facility.name.length);
  const {id: roomId} = await client.callAt(now, 'createRoom', {
    body: {name: `OR ${surgeonIndex + 1}`},
  });
  const {id: surgeonId} = await client.callAt(now, 'createMember', {
    body: {displayName: `Dr. ${getPatientName(surgeonIndex)}`, role: 'surgeon'},
  });
  for (const [typeIndex, name] of procedureTypes.entries()) {
    const expectedMin = typeIndex === 0 ? 120 : 50;
    const {id: templateId} = await client.callAt(now, 'createTemplate', {
      body: {name, expectedMin, surgeonId},
    });
    const date = addDays(
      toWallTime(now, client.facility.timezone).date,
      -7 - typeIndex,
    );
    for (const position of [0, 1]) {
      const start =
        resolveWallTime({date, time: '07:30'}, client.facility.timezone) +
        position * (expectedMin + 40) * MINUTE_MS;
      const {id: patientId} = await client.callAt(start, 'createPatient', {
        body: {
          fullName: getPatientName(position),
          mrn: `${surgeonIndex}${typeIndex}${position}`,
        },
      });
      const booked = await client.callAt(start, 'bookCase', {
        body: {
          patientId,
          templateId,
          surgeonId,
          roomId,
          plannedStart: toInstant(start),
        },
      });
      await playCase(client, booked, {until: now, pace: 0.8 + variation * 0.4});
    }
  }
}

export async function seedPeerFacilities(
  context: ServerContext,
  timezone: string,
): Promise<void> {
  const now = context.clock.now();
  for (const [
    index,
    {name, surgeonCount, procedureTypes},
  ] of PEER_FACILITIES.entries()) {
    const session = await signUpFacility(context, now, {
      email: `admin@peer-${index}.test`,
      password: randomUUID(),
      displayName: 'Peer admin',
      facility: {name, timezone},
    });
    for (let surgeonIndex = 0; surgeonIndex < surgeonCount; surgeonIndex++) {
      await seedPeerSurgeon(
        createSeedClient(context, session),
        now,
        surgeonIndex,
        procedureTypes,
      );
    }
  }
}
