import {ApiError, createDuplicateError, requireFound} from '@core/api/ApiError';
import type {Room} from '@core/api/schemas/facility';
import {RUNNING_STATES, UPCOMING_STATES} from '@core/rules/caseStates';
import {
  getNowInstant,
  publishChange,
  type FacilityContext,
} from '@server/context';
import {mapUniqueViolation} from '@server/database/expressions';
import {runWithFacilityLock} from './lockFacility';

const naturalOrder = new Intl.Collator('en', {numeric: true});

const rethrowDuplicateName = mapUniqueViolation('rooms_name_key', () =>
  createDuplicateError('name', 'There is already a room with this name.'),
);

export async function listRooms({
  database,
  facility,
}: FacilityContext): Promise<Room[]> {
  const rooms = await database
    .selectFrom('rooms')
    .selectAll()
    .where('facilityId', '=', facility.id)
    .execute();
  return rooms.sort((first, second) =>
    naturalOrder.compare(first.name, second.name),
  );
}

export async function createRoom(
  context: FacilityContext,
  name: string,
): Promise<Room> {
  const room = await context.database
    .insertInto('rooms')
    .values({facilityId: context.facility.id, name})
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(rethrowDuplicateName);
  publishChange(context, 'facility');
  return room;
}

async function requireNoOpenCases(
  context: FacilityContext,
  room: Room,
): Promise<void> {
  const openCase = await context.database
    .selectFrom('cases')
    .select('id')
    .where(eb => eb.and({facilityId: room.facilityId, roomId: room.id}))
    .where(eb =>
      eb.or([
        eb('state', 'in', RUNNING_STATES),
        eb('state', 'in', UPCOMING_STATES).and(
          'plannedStart',
          '>=',
          getNowInstant(context),
        ),
      ]),
    )
    .executeTakeFirst();
  if (openCase) {
    throw new ApiError(
      409,
      'room_in_use',
      `${room.name} still has cases booked. Move or cancel them first.`,
    );
  }
}

export function updateRoom(
  context: FacilityContext,
  id: string,
  changes: Partial<Pick<Room, 'name' | 'active'>>,
): Promise<Room> {
  return runWithFacilityLock(context, async transaction => {
    const updatedRoom = await transaction.database
      .updateTable('rooms')
      .set({...changes, id})
      .where(eb => eb.and({facilityId: context.facility.id, id}))
      .returningAll()
      .executeTakeFirst()
      .catch(rethrowDuplicateName);
    const room = requireFound(updatedRoom, 'room');
    if (changes.active === false) {
      await requireNoOpenCases(transaction, room);
    }
    publishChange(transaction, 'facility');
    return room;
  });
}
