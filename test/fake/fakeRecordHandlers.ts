import {requireSurgeon, requireTemplateOwner} from '@core/rules/access';
import {deriveFirstName} from '@core/rules/personNames';
import {resolveShifts} from '@core/rules/scheduling/shifts';
import {toInstant} from '@core/rules/spans';
import {buildVersion} from '@core/rules/templates/buildVersion';
import {randomUUID} from 'node:crypto';
import {getRecord, insertFakeMember, insertRecord} from './fakeStore';

function buildTemplateFields({store, member, now}, body, version) {
  const surgeon = getRecord(store, 'members', body.surgeonId ?? member.id);
  requireSurgeon(surgeon);
  requireTemplateOwner(member, surgeon.id);
  return {
    ...buildVersion(body, store.media, randomUUID),
    version,
    surgeonId: surgeon.id,
    surgeonName: surgeon.displayName,
    archived: false,
    updatedAt: toInstant(now),
  };
}

export const fakeRecordHandlers = {
  getOnboarding: ({store: {rooms, members, templates, cases}}) => ({
    hasRoom: rooms.length > 0,
    hasStaff: members.length > 1,
    hasTemplate: templates.length > 0,
    hasCase: cases.length > 0,
    hasContact: false,
    hasScheduleTexts: false,
    isDismissed: false,
  }),
  listRooms: ({store}) => store,
  createRoom: ({store}, {body}) =>
    insertRecord(store, 'rooms', {...body, active: true}),
  listMembers: ({store}) => store,
  createMember: ({store}, {body}) => insertFakeMember(store, body),
  getDayAvailability: ({store}, {query}) => ({
    absences: [],
    staff: store.members.map(member => ({
      ...member,
      onShift: resolveShifts(
        {...member, shiftOverrides: []},
        query.date,
        store.facility.timezone,
      ),
    })),
  }),
  createPatient: ({store, now}, {body}) =>
    insertRecord(store, 'patients', {
      ...body,
      firstName: deriveFirstName(body.fullName),
      contacts: [],
      createdAt: toInstant(now),
    }),
  listTemplates: ({store, member}) => ({
    templates: store.templates.filter(
      ({surgeonId}) => member.role === 'admin' || surgeonId === member.id,
    ),
  }),
  getTemplate: ({store}, {params}) =>
    getRecord(store, 'templates', params.templateId),
  createTemplate: (scope, {body}) =>
    insertRecord(scope.store, 'templates', buildTemplateFields(scope, body, 1)),
  updateTemplate(scope, {params, body}) {
    const template = getRecord(scope.store, 'templates', params.templateId);
    return Object.assign(
      template,
      buildTemplateFields(scope, body, template.version + 1),
    );
  },
  uploadMedia({store}, {body}) {
    const mediaId = randomUUID();
    return insertRecord(store, 'media', {
      ...body,
      mediaId,
      storagePath: mediaId,
      durationSec: null,
    });
  },
};
