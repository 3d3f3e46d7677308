import {createTestFacility} from './createTestFacility';
import {createPhoto, toUploadFile} from './files';
import {toUtc} from './time';

/** Creates a facility with one record of every kind that a route can refer to. */
export async function createPopulatedFacility(server) {
  const facility = await createTestFacility(server, {
    steps: [{title: 'Incision', ownerRole: 'surgeon'}],
    setupItems: [
      {section: 'Mayo stand', name: 'Scalpel', qty: 1, required: true},
    ],
  });
  const {admin, template, nurse} = facility;
  const {booked, contact, phone} = await facility.bookCaseWithContact();
  await admin.recordMilestone(booked.id, 'checked_in');
  const [message] = await facility.listMessages(booked.id);
  await server.sender.receiveReply({from: phone, body: 'Where can I park?'});
  const {replies} = await admin.call('listReplies');
  const absence = await admin.call('createAbsence', {
    params: {memberId: nurse.id},
    body: {startsAt: toUtc('20:00'), endsAt: toUtc('21:00')},
  });
  const {mediaId} = await admin.call('uploadMedia', {
    file: toUploadFile(await createPhoto()),
  });
  const ids = {
    mediaId,
    photoId: mediaId,
    absenceId: absence.id,
    caseId: booked.id,
    contactId: contact.id,
    itemId: template.setupItems[0].id,
    memberId: nurse.id,
    messageId: message.id,
    patientId: booked.patientId,
    replyId: replies[0].id,
    roomId: booked.roomId,
    stepId: template.steps[0].id,
    surgeonId: booked.surgeonId,
    targetMemberId: facility.otherSurgeon.id,
    templateId: template.id,
  };

  function getId(fieldName: string) {
    if (!ids[fieldName]) {
      throw new Error(
        `createPopulatedFacility has no record for "${fieldName}"`,
      );
    }
    return ids[fieldName];
  }

  return {...facility, getId};
}
