import {isRunning, isUpcoming} from '@core/rules/caseStates';
import {createStateError} from '@core/rules/journey/transitions';
import {getNowInstant, publishChange, type MemberScope} from '@server/context';
import {isAnyId} from '@server/database/expressions';
import {sql} from 'kysely';
import {loadCaseRecords} from '../cases/loadCaseRecords';
import {runWithFacilityLock} from '../facility/lockFacility';
import {deactivateCases} from '../scheduling/deactivateCases';
import {deleteContacts} from './contacts';
import {getPatient} from './patientQueries';

/** Erases the patient's names, and the free text in which staff may have typed them. */
async function erasePersonalData(
  scope: MemberScope,
  patientId: string,
  caseIds: readonly string[],
): Promise<void> {
  const {database} = scope;
  const facilityId = scope.facility.id;
  await database
    .updateTable('patients')
    .set({
      fullName: '',
      firstName: '',
      mrn: '',
      searchText: '',
      deletedAt: getNowInstant(scope),
    })
    .where(eb => eb.and({facilityId, id: patientId}))
    .execute();
  await database
    .updateTable('messages')
    .set(({ref}) => ({body: ref('redactedBody'), error: null}))
    .where('patientId', '=', patientId)
    .execute();
  await database
    .updateTable('cases')
    .set({cancelReason: null})
    .where(eb => eb.and({facilityId, patientId}))
    .execute();
  await database
    .updateTable('caseHistory')
    .set({event: sql`event - 'reason'`})
    .where('facilityId', '=', facilityId)
    .where(isAnyId('caseId', caseIds))
    .execute();
}

export function deletePatient(
  scope: MemberScope,
  patientId: string,
): Promise<void> {
  return runWithFacilityLock(scope, async transaction => {
    const {contacts} = await getPatient(transaction, patientId);
    await transaction.database
      .selectFrom('cases')
      .select('id')
      .where('patientId', '=', patientId)
      .forNoKeyUpdate()
      .execute();
    const cases = await loadCaseRecords(
      transaction,
      isAnyId('patientId', [patientId]),
    );
    if (cases.some(isRunning)) {
      throw createStateError(
        'This patient is in the room, so they cannot be deleted yet.',
      );
    }
    await deactivateCases(transaction, cases.filter(isUpcoming), {
      type: 'cancelled',
    });
    await deleteContacts(transaction, contacts);
    await erasePersonalData(
      transaction,
      patientId,
      cases.map(({id}) => id),
    );
    // Everyone refetches, so that the name also leaves the phones' caches.
    publishChange(transaction, 'patients');
  });
}
