import {ApiError} from '@core/api/ApiError';
import {isRunning} from '@core/rules/caseStates';
import {SLOT_STEP_MIN} from '@core/rules/scheduling/fixes';
import {getEstimatedEnd} from '@core/rules/scheduling/reservations';
import {HOUR_MS, MINUTE_MS, toInstant} from '@core/rules/spans';
import {addDays, resolveWallTime, toWallTime} from '@core/rules/zonedTime';
import {randomUUID} from 'node:crypto';
import type {BookDemoCase, DemoCase} from './createCaseBooker';
import type {SeedClient} from './createSeedClient';
import {playCase} from './playCase';

type CurrentCase = Omit<DemoCase, 'start'> & {
  offsetMin: number;
  delayMin?: number;
};

function listContacts(name: string): DemoCase['contacts'] {
  return [{name, consent: true}];
}

/** Starts are in minutes from now. */
const CURRENT_CASES: CurrentCase[] = [
  {
    roomIndex: 0,
    offsetMin: -100,
    delayMin: 20,
    procedure: 'Total knee',
    patientName: 'Maria Gomez',
    contacts: [
      {name: 'Luis Gomez', consent: true},
      {name: 'Ana Gomez', consent: true},
    ],
  },
  {
    roomIndex: 0,
    offsetMin: 50,
    procedure: 'Knee arthroscopy',
    patientName: 'Daniel Wu',
    contacts: [
      {name: 'Grace Wu', consent: true},
      {name: 'Kevin Wu', consent: false},
    ],
  },
  {
    roomIndex: 0,
    offsetMin: 150,
    procedure: 'Total knee',
    contacts: listContacts('Joan'),
  },
  {
    roomIndex: 1,
    offsetMin: -135,
    procedure: 'Cholecystectomy',
    contacts: [{name: 'Marta', consent: true, language: 'es'}],
  },
  {
    roomIndex: 1,
    offsetMin: -30,
    procedure: 'Ventral hernia',
    contacts: listContacts('Victor'),
  },
  {
    roomIndex: 1,
    offsetMin: 105,
    procedure: 'Cholecystectomy',
    roles: ['nurse', 'anesthesia'],
    contacts: listContacts('Irene'),
  },
  {
    roomIndex: 2,
    offsetMin: -100,
    procedure: 'Rotator cuff',
    contacts: listContacts('Paul'),
  },
  {
    roomIndex: 2,
    offsetMin: 25,
    procedure: 'Carpal tunnel',
    contacts: listContacts('Dana'),
  },
  {roomIndex: 3, offsetMin: -135, procedure: 'Cataract'},
  {
    roomIndex: 3,
    offsetMin: -60,
    procedure: 'Cataract',
    contacts: listContacts('Ellen'),
  },
  {
    roomIndex: 3,
    offsetMin: 75,
    procedure: 'Cataract',
    contacts: listContacts('Frank'),
  },
];

/** Tomorrow has no team yet, for trying Fill open roles. */
const TOMORROW_CASES = [
  {roomIndex: 0, time: '07:30', procedure: 'Total knee'},
  {roomIndex: 0, time: '10:00', procedure: 'Total knee'},
  {roomIndex: 1, time: '08:00', procedure: 'Cholecystectomy', plannedMin: 60},
  {
    roomIndex: 1,
    time: '09:30',
    procedure: 'Carpal tunnel',
    patientName: 'Rosa Castillo',
  },
  {roomIndex: 2, time: '07:00', procedure: 'Carpal tunnel'},
  {roomIndex: 3, time: '08:15', procedure: 'Cataract'},
];

/** Whoever uses the demo may have booked over a slot, or renamed what it needs. That case is then left out. */
function ignoreRefusal(error: unknown): undefined {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

/** Completes the cases that an earlier run left in the room long ago. Returns true if any case is still running. */
async function completeAbandonedCases(
  client: SeedClient,
  now: number,
  today: string,
): Promise<boolean> {
  const runningCases = (
    await client.callAt(now, 'listCases', {query: {date: today}})
  ).cases.filter(isRunning);
  const abandonedCases = runningCases
    .map(summary => ({
      caseId: summary.id,
      end: getEstimatedEnd(summary, summary.expectedStart),
    }))
    .filter(({end}) => end < now - HOUR_MS / 2);
  for (const {caseId, end} of abandonedCases) {
    await client.callAt(end, 'recordMilestone', {
      params: {caseId},
      body: {
        actionId: randomUUID(),
        at: toInstant(end),
        milestone: 'in_recovery',
      },
    });
  }
  return runningCases.length > abandonedCases.length;
}

export async function topUpCases(
  client: SeedClient,
  bookDemoCase: BookDemoCase,
  now: number,
): Promise<void> {
  const {timezone} = client.facility;
  const today = toWallTime(now, timezone).date;
  const tomorrow = addDays(today, 1);
  const tomorrowMorning = toInstant(
    resolveWallTime({date: tomorrow, time: '07:00'}, timezone),
  );

  if (!(await completeAbandonedCases(client, now, today))) {
    const anchor = now - (now % (SLOT_STEP_MIN * MINUTE_MS));
    const bookings = [];
    for (const {offsetMin, delayMin, ...demoCase} of CURRENT_CASES) {
      bookings.push({
        delayMin,
        booked: await bookDemoCase({
          ...demoCase,
          start: anchor + offsetMin * MINUTE_MS,
        }).catch(ignoreRefusal),
      });
    }
    for (const {booked, delayMin} of bookings) {
      await (booked && playCase(client, booked, {until: now, delayMin}));
    }
  }

  const {cases} = await client.callAt(now, 'listCases', {
    query: {date: tomorrow},
  });
  if (!cases.some(({plannedStart}) => plannedStart >= tomorrowMorning)) {
    for (const {time, ...demoCase} of TOMORROW_CASES) {
      await bookDemoCase({
        ...demoCase,
        roles: [],
        start: resolveWallTime({date: tomorrow, time}, timezone),
      }).catch(ignoreRefusal);
    }
  }
}
