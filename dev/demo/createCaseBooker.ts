import {requireFound} from '@core/api/ApiError';
import type {CaseDetail} from '@core/api/schemas/cases';
import type {TeamRole} from '@core/api/schemas/members';
import type {Language} from '@core/api/schemas/patients';
import {LIMITS} from '@core/limits';
import {DAY_MS, SECOND_MS, toInstant} from '@core/rules/spans';
import type {SeedClient} from './createSeedClient';
import {getPatientName, ROOM_TEAMS} from './demoContent';

export type DemoCase = {
  roomIndex: number;
  procedure: string;
  start: number;
  plannedMin?: number;
  patientName?: string;
  contacts?: {name: string; consent: boolean; language?: Language}[];
  /** Defaults to the room's whole team. */
  roles?: readonly TeamRole[];
};

export type BookDemoCase = (demoCase: DemoCase) => Promise<CaseDetail>;

const FIRST_MRN = 20_301;
const AREA_CODES = [201, 551, 732, 862, 908, 973];

/** Numbers from 555-0100 to 555-0199 belong to nobody. */
export function getFictionalPhone(index: number): string {
  return `${AREA_CODES[Math.floor(index / 100) % AREA_CODES.length]}55501${String(index % 100).padStart(2, '0')}`;
}

/** Returns a function that books a new patient by names instead of ids. `patientCount` keeps their MRNs unique. */
export async function createCaseBooker(
  client: SeedClient,
  now: number,
  patientCount: number,
): Promise<BookDemoCase> {
  const {rooms} = await client.callAt(now, 'listRooms', {});
  const {members} = await client.callAt(now, 'listMembers', {});
  const {templates} = await client.callAt(now, 'listTemplates', {});
  let nextPatientIndex = patientCount;

  return async ({
    roomIndex,
    procedure,
    start,
    plannedMin,
    patientName,
    contacts = [],
    roles = ['nurse', 'scrub', 'anesthesia'],
  }) => {
    const patientIndex = nextPatientIndex++;
    const bookedAt =
      Math.min(start, now) - DAY_MS + (patientIndex % 60) * SECOND_MS;
    const template = requireFound(
      templates.find(({name}) => name === procedure),
      'procedure',
    );
    const team: Partial<Record<TeamRole, string>> = ROOM_TEAMS[roomIndex] ?? {};
    const assignments = roles.flatMap(role =>
      members
        .filter(({displayName}) => displayName === team[role])
        .map(({id}) => ({memberId: id, role})),
    );

    const {id: patientId} = await client.callAt(bookedAt, 'createPatient', {
      body: {
        fullName: patientName ?? getPatientName(patientIndex),
        mrn: String(FIRST_MRN + patientIndex),
      },
    });
    for (const [index, contact] of contacts.entries()) {
      await client.callAt(bookedAt, 'createContact', {
        params: {patientId},
        body: {
          ...contact,
          phone: getFictionalPhone(
            patientIndex * LIMITS.contactsPerPatient + index,
          ),
        },
      });
    }
    const roomId = requireFound(rooms[roomIndex], 'room').id;
    return client.callAt(bookedAt, 'bookCase', {
      body: {
        patientId,
        templateId: template.id,
        surgeonId: template.surgeonId,
        roomId,
        plannedStart: toInstant(start),
        plannedMin,
        assignments,
      },
    });
  };
}
