import {expect} from '@playwright/test';
import {
  clickButtons,
  getControl,
  openSignedIn,
  VIEWPORTS,
} from '../support/chromium';
import {createTestFacility} from '../support/createTestFacility';
import {api, chooseFile, getText, test} from './fixtures';

const CASE_LIST = `Tuesday's list

Patient;MRN;Procedure;Surgeon;Room;Time;Minutes
José Núñez;101;Total knee;Okafor;OR 1;9:00 AM;90
Ann Lee;102;Total knee;Okafor;OR 1;11:00 AM;90
Bo Ray;103;Total knee;Reyes;OR 2;9:00 AM;90
Cy Poe;;Total knee;Reyes;OR 2;1:00 PM;90`;

test.use({viewport: VIEWPORTS.tablet});

test('a day is imported and staffed, a sick call is covered, and a list is moved', async ({
  page,
}) => {
  const {admin, nurse, addMember, listCases} = await createTestFacility(api, {
    requiredRoles: ['surgeon', 'nurse'],
  });
  await Promise.all(
    ['Lena Fox', 'Mei Sato'].map(name => addMember(name, 'nurse')),
  );
  await openSignedIn(page, admin.session, '/schedule');

  await clickButtons(page, 'Schedule tools', /^Import a case list/);
  await chooseFile(page, 'Choose file', 'tuesday.csv', CASE_LIST);
  await expect(getText(page, 'Row 7: MRN is missing.')).toBeVisible();
  await clickButtons(page, 'Import 3 cases', 'Fill open roles');
  await expect(getText(page, '3 of 3 roles filled')).toBeVisible();
  await clickButtons(page, 'Apply to 3 cases');
  await expect(getText(page, '3 cases changed')).toBeVisible();

  await getControl(page, 'Staff', 'tab').click();
  await clickButtons(
    page,
    /Priya Nair/,
    'Out for the rest of today',
    'Apply to 1 case',
  );
  await expect(getText(page, '1 case changed')).toBeVisible();

  await getControl(page, 'Schedule', 'tab').click();
  await clickButtons(
    page,
    'Schedule tools',
    /^Move a room’s list/,
    'Apply to 2 cases',
  );
  await expect(getControl(page, /OR 1 · 11:15–12:45/)).toBeVisible();

  const nurseIds = (await listCases()).flatMap(({assignments}) =>
    assignments.map(({memberId}) => memberId),
  );
  expect(nurseIds).toHaveLength(3);
  expect(nurseIds).not.toContain(nurse.id);
});
