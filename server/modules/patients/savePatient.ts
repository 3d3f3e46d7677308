import {createDuplicateError} from '@core/api/ApiError';
import type {RouteRequest} from '@core/api/routeTable';
import type {PatientDetail} from '@core/api/schemas/patients';
import {deriveFirstName} from '@core/rules/personNames';
import {normalizeText} from '@core/rules/searchText';
import {
  getNowInstant,
  publishChange,
  type FacilityContext,
} from '@server/context';
import {mapUniqueViolation} from '@server/database/expressions';
import {getPatient} from './patientQueries';

type PatientFields = RouteRequest<'createPatient'>['body'];

const rethrowDuplicateMrn = mapUniqueViolation('patients_mrn_key', () =>
  createDuplicateError('mrn', 'Another patient already has this MRN.'),
);

export function toPatientColumns({
  fullName,
  mrn,
  firstName,
}: PatientFields): Required<PatientFields> & {searchText: string} {
  return {
    fullName,
    mrn,
    firstName: firstName || deriveFirstName(fullName),
    searchText: normalizeText(`${fullName} ${mrn}`),
  };
}

export async function createPatient(
  context: FacilityContext,
  fields: PatientFields,
): Promise<PatientDetail> {
  const patient = await context.database
    .insertInto('patients')
    .values({
      ...toPatientColumns(fields),
      facilityId: context.facility.id,
      createdAt: getNowInstant(context),
    })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(rethrowDuplicateMrn);
  publishChange(context, 'patients', {memberIds: []});
  return {...patient, contacts: []};
}

export async function updatePatient(
  context: FacilityContext,
  id: string,
  fields: PatientFields,
): Promise<PatientDetail> {
  await context.database
    .updateTable('patients')
    .set(toPatientColumns(fields))
    .where(eb => eb.and({facilityId: context.facility.id, id}))
    .where('deletedAt', 'is', null)
    .execute()
    .catch(rethrowDuplicateMrn);
  publishChange(context, 'patients', {memberIds: []});
  return getPatient(context, id);
}
