import {ApiError, createFieldError, requireFound} from '../../api/ApiError';
import type {CaseRecord, PlanFields} from '../../api/schemas/cases';
import type {Room} from '../../api/schemas/facility';
import type {Member} from '../../api/schemas/members';
import type {Patient} from '../../api/schemas/patients';
import type {TemplateSummary} from '../../api/schemas/templates';
import {requireSurgeon} from '../access';
import {createStateError} from '../journey/transitions';
import {formatInitials} from '../personNames';
import {normalizeAssignments} from './normalizeAssignments';

/** The facility's records that a plan may refer to. An id that is missing here answers 404. */
export type PlanReferences = {
  patients: ReadonlyMap<string, Pick<Patient, 'fullName'>>;
  rooms: ReadonlyMap<string, Pick<Room, 'name' | 'active'>>;
  members: ReadonlyMap<string, Pick<Member, 'displayName' | 'role' | 'active'>>;
  templates: ReadonlyMap<
    string,
    Pick<
      TemplateSummary,
      'name' | 'version' | 'expectedMin' | 'requiredRoles' | 'archived'
    > & {hasRequiredItems: boolean}
  >;
};

/** The journey of a case that is newly booked or reinstated. */
export const NO_PROGRESS = {
  calledAt: null,
  checkedInAt: null,
  inRoomAt: null,
  procedureStartedAt: null,
  incisionAt: null,
  closeAt: null,
  outRoomAt: null,
  destination: null,
  estimatedEndAt: null,
};

/** A case before its first plan is applied. */
export function createBlankCase(facilityId: string, id: string): CaseRecord {
  return {
    id,
    facilityId,
    revision: 0,
    state: 'scheduled',
    patientId: '',
    patientInitials: '',
    templateId: '',
    templateVersion: 0,
    procedureName: '',
    requiredRoles: [],
    surgeonId: '',
    surgeonName: '',
    roomId: '',
    roomName: '',
    plannedStart: '',
    plannedMin: 0,
    assignments: [],
    confirmedConflicts: [],
    ...NO_PROGRESS,
    cancelReason: null,
    setupComplete: false,
    textsPaused: false,
    hasFailedText: false,
  };
}

export function requireCurrentRevision(
  saved: CaseRecord,
  revision: number,
): void {
  if (revision !== saved.revision) {
    throw new ApiError(
      409,
      'stale',
      'Someone else has just changed this case, so nothing was saved. Check it and try again.',
    );
  }
}

function changePatient(
  draft: CaseRecord,
  patientId: string,
  {patients}: PlanReferences,
): void {
  const {fullName} = requireFound(patients.get(patientId), 'patient');
  if (draft.checkedInAt) {
    throw createStateError('The patient cannot be changed after check-in.');
  }
  Object.assign(draft, {
    patientId,
    patientInitials: formatInitials(fullName),
    calledAt: null,
  });
}

function changeTemplate(
  draft: CaseRecord,
  templateId: string,
  {templates}: PlanReferences,
): void {
  const {
    name,
    version,
    expectedMin,
    requiredRoles,
    archived,
    hasRequiredItems,
  } = requireFound(templates.get(templateId), 'procedure');
  if (draft.inRoomAt) {
    throw createStateError(
      'The procedure cannot be changed once the patient is in the room.',
    );
  }
  if (archived) {
    throw createFieldError('templateId', `${name} is archived.`);
  }
  Object.assign(draft, {
    templateId,
    templateVersion: version,
    procedureName: name,
    requiredRoles,
    setupComplete: !hasRequiredItems,
  });
  draft.plannedMin ||= expectedMin;
}

function changeRoom(
  draft: CaseRecord,
  roomId: string,
  {rooms}: PlanReferences,
): void {
  const {name, active} = requireFound(rooms.get(roomId), 'room');
  if (!active) {
    throw createFieldError('roomId', `${name} is retired.`);
  }
  Object.assign(draft, {roomId, roomName: name});
}

function changeSurgeon(
  draft: CaseRecord,
  surgeonId: string,
  {members}: PlanReferences,
): void {
  const surgeon = requireFound(members.get(surgeonId), 'surgeon');
  requireSurgeon(surgeon);
  if (!surgeon.active) {
    throw createFieldError(
      'surgeonId',
      `${surgeon.displayName} is deactivated.`,
    );
  }
  Object.assign(draft, {surgeonId, surgeonName: surgeon.displayName});
}

function changeTeam(
  draft: CaseRecord,
  assignments: PlanFields['assignments'],
  {members}: PlanReferences,
): void {
  draft.assignments = normalizeAssignments(assignments, draft.plannedMin).map(
    assignment => {
      // Someone who was deactivated after being assigned may stay until they are replaced.
      const current = draft.assignments.find(
        ({memberId}) => memberId === assignment.memberId,
      );
      if (current) {
        return {...assignment, displayName: current.displayName};
      }
      const {displayName, active} = requireFound(
        members.get(assignment.memberId),
        'team member',
      );
      if (!active) {
        throw createFieldError('assignments', `${displayName} is deactivated.`);
      }
      return {...assignment, displayName};
    },
  );
}

/** Validates `fields` and returns `saved` with them applied, as its next revision. Conflicts are checked separately. */
export function draftCase(
  saved: CaseRecord,
  fields: Partial<PlanFields> & {useLatestTemplate?: boolean},
  references: PlanReferences,
): CaseRecord {
  const {
    patientId = saved.patientId,
    templateId = saved.templateId,
    roomId = saved.roomId,
    surgeonId = saved.surgeonId,
  } = fields;
  const draft = {...saved, revision: saved.revision + 1};
  draft.plannedStart = fields.plannedStart ?? saved.plannedStart;
  draft.plannedMin = fields.plannedMin ?? saved.plannedMin;
  if (patientId !== saved.patientId) {
    changePatient(draft, patientId, references);
  }
  if (templateId !== saved.templateId || fields.useLatestTemplate) {
    changeTemplate(draft, templateId, references);
  }
  if (roomId !== saved.roomId) {
    changeRoom(draft, roomId, references);
  }
  if (surgeonId !== saved.surgeonId) {
    changeSurgeon(draft, surgeonId, references);
  }
  changeTeam(draft, fields.assignments ?? saved.assignments, references);
  return draft;
}
