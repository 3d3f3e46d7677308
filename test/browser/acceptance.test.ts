import {expect} from '@playwright/test';
import {clickButtons, getControl, openSignedIn} from '../support/chromium';
import {
  createTestFacility,
  generateEmail,
  TEST_PASSWORD,
} from '../support/createTestFacility';
import {createPhoto} from '../support/files';
import {
  api,
  chooseFile,
  fillFields,
  getText,
  signInToDemo,
  test,
} from './fixtures';

const SETUP_ITEMS = ['Tray', 'Saw', 'Cement', 'Lavage'].map(name => ({
  section: 'Back table',
  name,
  qty: 1,
  required: true,
}));

test('acceptance 1: a new facility has no cases scheduled', async ({page}) => {
  await page.goto('/');
  await clickButtons(page, 'Create account');
  await fillFields(page, {
    'Your name': 'Jo Moore',
    'E-mail': generateEmail(),
    Password: TEST_PASSWORD,
    'Facility name': 'Northside',
  });
  await clickButtons(page, 'Create facility');
  await expect(getText(page, 'No cases scheduled')).toBeVisible();
  await expect(getControl(page, 'Schedule case')).toBeVisible();
});

test('acceptance 2: steps can be dragged and deleted, and the first save is version 1', async ({
  page,
}) => {
  const surgeon = await (await createTestFacility(api)).joinAs('surgeon');
  await openSignedIn(page, surgeon.session, '/templates');
  await clickButtons(page, 'New template');
  await fillFields(page, {'Procedure name': 'Ganglion'});
  for (const title of ['Prep', 'Excise', 'Time out']) {
    await clickButtons(page, 'Add step');
    await fillFields(page, {Title: title});
    await clickButtons(page, 'Done');
  }

  await page.getByLabel('Drag to reorder Time out').hover();
  const target = await page.getByLabel('Drag to reorder Prep').boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + 20, target.y, {steps: 20});
  await page.mouse.up();
  await expect(getText(page, '1. Time out')).toBeVisible();
  await clickButtons(
    page,
    'Options for Prep',
    'Delete step',
    'Save template',
    /Ganglion/,
  );

  await expect(page.getByRole('button', {name: /^\d\. /})).toHaveText([
    /1\. Time out/,
    /2\. Excise/,
  ]);
  await expect(getText(page, /^Version 1$/)).toBeVisible();
});

test('acceptance 3: a sixth photo on a step is refused', async ({page}) => {
  const {admin, template} = await createTestFacility(api, {
    steps: [{title: 'Prep', ownerRole: 'nurse'}],
  });
  await openSignedIn(page, admin.session, `/templates/template/${template.id}`);
  await clickButtons(page, /1\. Prep/);
  for (let count = 1; count <= 5; count++) {
    await clickButtons(page, 'Add photo');
    await chooseFile(
      page,
      'Choose from the library',
      'tray.jpg',
      await createPhoto(),
    );
    await expect(page.getByRole('dialog').locator('img')).toHaveCount(count);
  }
  await clickButtons(page, 'Add photo');
  await expect(getText(page, 'A step holds up to 5 photos')).toBeVisible();
});

test('acceptance 4: booking a member at 09:00 during their 08:00 case warns of the conflict', async ({
  page,
}) => {
  const {admin, nurse, bookOtherRoom} = await createTestFacility(api);
  await bookOtherRoom('08:00', {team: [nurse]});
  await openSignedIn(page, admin.session, '/today');
  await clickButtons(page, 'Schedule case', 'Patient', 'Add patient');
  await fillFields(page, {'Full name': 'Rosa Castillo', MRN: '20418'});
  await clickButtons(
    page,
    'Save',
    'Procedure',
    /^Total knee Dr/,
    'Room',
    'OR 1',
  );
  await fillFields(page, {Start: '0900'});
  await clickButtons(page, 'Choose nurse', /Priya Nair.*In OR 2 until 10:00/);
  await expect(getText(page, 'Priya Nair is double-booked')).toBeVisible();
  await clickButtons(page, 'Review 1 conflict');
  await expect(getControl(page, '1 conflict', 'dialog')).toContainText(
    '09:00–10:00',
  );
});

test('acceptance 5: the target check-in follows the room’s turnover', async ({
  page,
}) => {
  const {admin, surgeon, otherSurgeon, addPatient, bookCase, bookOtherRoom} =
    await createTestFacility(api);
  await bookCase('08:00', {plannedMin: 60, surgeonId: otherSurgeon.id});
  await bookOtherRoom('07:00', {plannedMin: 45, surgeonId: surgeon.id});
  await bookCase('10:00', {patientId: (await addPatient('Rosa Castillo')).id});
  await openSignedIn(page, admin.session, '/check-in');
  await expect(getControl(page, 'Rosa Castillo', 'group')).toContainText(
    /Target 08:30.*the room is ready at 09:30/,
  );
});

test('acceptance 6: checking four required items completes the set-up', async ({
  page,
}) => {
  const {admin, bookCase, getCase} = await createTestFacility(api, {
    setupItems: SETUP_ITEMS,
  });
  const {id} = await bookCase('08:00');
  await openSignedIn(page, admin.session, `/today/case/${id}/set-up`);
  for (const {name} of SETUP_ITEMS) {
    await page.getByRole('checkbox', {name}).check();
  }
  await expect(getText(page, '4 of 4 ready')).toBeVisible();
  await expect.poll(() => getCase(id)).toMatchObject({setupComplete: true});
});

test('acceptance 7: Done on one device shows on the other within 3 seconds', async ({
  page,
  secondPage,
}) => {
  const {bookCase, joinAs} = await createTestFacility(api, {
    steps: ['Expose', 'Repair'].map(title => ({title, ownerRole: 'surgeon'})),
  });
  const team = [await joinAs('nurse'), await joinAs('scrub', 'Raj Desai')];
  const {id} = await bookCase('08:00', {team});
  await openSignedIn(page, team[0].session, `/today/case/${id}`);
  await openSignedIn(secondPage, team[1].session, `/today/case/${id}/live`);
  await clickButtons(page, 'Start live workflow', 'Confirm', 'Start');
  await expect(getControl(secondPage, 'Done')).toBeVisible();
  await clickButtons(page, 'Done');
  await expect(getControl(secondPage, 'Repair', 'heading')).toBeVisible({
    timeout: 3000,
  });
});

test('acceptance 8: a consenting contact gets one text at "in room"', async ({
  page,
}) => {
  const {admin, bookCaseWithContact, listMessages} =
    await createTestFacility(api);
  const {caseId} = await bookCaseWithContact();
  await openSignedIn(page, admin.session, '/today');
  await clickButtons(page, /Total knee/, 'Mark in room');
  await expect(getText(page, 'Luis will be texted.')).toBeVisible();
  await clickButtons(page, 'Confirm');
  await expect(getText(page, /^Sent 07:/)).toBeVisible();
  expect(await listMessages(caseId)).toMatchObject([
    {kind: 'in_room', status: 'sent'},
  ]);
});

test('acceptance 9: a contact without consent gets no message', async ({
  page,
}) => {
  const {admin, bookCaseWithContact, getCase, listMessages} =
    await createTestFacility(api);
  const {caseId} = await bookCaseWithContact('08:00', {consent: false});
  await openSignedIn(page, admin.session, `/today/case/${caseId}`);
  await clickButtons(page, 'Mark in room', 'Confirm');
  await expect.poll(() => getCase(caseId)).toMatchObject({state: 'in_room'});
  await expect(getText(page, 'No consent')).toBeVisible();
  expect(await listMessages(caseId)).toEqual([]);
});

test('acceptance 10: checks made offline reach the server with their own times', async ({
  page,
  context,
}) => {
  const {admin, bookCase, getCase} = await createTestFacility(api, {
    setupItems: SETUP_ITEMS,
  });
  const {id} = await bookCase('08:00');
  await openSignedIn(page, admin.session, `/today/case/${id}/set-up`);
  await expect(getText(page, '0 of 4 ready')).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('checkbox', {name: 'Tray'}).check();
  await page.getByRole('checkbox', {name: 'Saw'}).check();
  await expect(getText(page, 'Offline – changes will sync')).toBeVisible();
  expect((await getCase(id)).setupChecks).toEqual([]);

  const reconnectedAt = api.clock.now();
  await context.setOffline(false);
  await expect
    .poll(async () =>
      (await getCase(id)).setupChecks.map(
        ({at}) => Date.parse(at) < reconnectedAt,
      ),
    )
    .toEqual([true, true]);
});

test('acceptance 11: a procedure with three peer surgeons has no benchmark', async ({
  page,
}) => {
  await openSignedIn(page, await signInToDemo('surgeon'), '/benchmarks');
  await expect(
    getControl(page, 'Total knee arthroplasty', 'group'),
  ).toContainText('Peer median');
  await expect(getControl(page, 'Knee arthroscopy', 'group')).toContainText(
    'Not enough peer data yet',
  );
  await expect(getControl(page, 'Knee arthroscopy', 'group')).not.toContainText(
    'Peer median',
  );
});

test('acceptance 12: a 10-minute step with a median of 14 is a bottleneck', async ({
  page,
}) => {
  await openSignedIn(page, await signInToDemo('surgeon'), '/analytics');
  await expect(getText(page, 'Bottleneck: Trial components')).toBeVisible();
  await expect(
    getText(page, 'Its median is 14 min, and 10 min is expected.'),
  ).toBeVisible();
});
