import {expect} from '@playwright/test';
import {clickButtons, getControl, openSignedIn} from '../support/chromium';
import {signUpAdmin} from '../support/createTestFacility';
import {api, fillFields, getText, test} from './fixtures';

test('the first-run list takes a lone admin to their first booked case', async ({
  page,
}) => {
  await openSignedIn(page, (await signUpAdmin(api)).session, '/today');
  await clickButtons(page, 'Add your rooms', 'Add room');
  await fillFields(page, {'Room name': 'OR 1'});
  await clickButtons(page, 'Save', 'Back', 'Add your staff', 'Add member');
  await fillFields(page, {Name: 'Priya Nair'});
  await clickButtons(page, 'Save', 'Back', 'Add a procedure', 'New template');
  await fillFields(page, {'Procedure name': 'Ganglion'});
  await clickButtons(
    page,
    'Surgeon',
    /^Jo Moore/,
    'Save template',
    'Back',
    'Add a patient and their contacts',
    'Add patient',
  );
  await fillFields(page, {'Full name': 'Castillo, Rosa', MRN: '20418'});
  await expect(getControl(page, 'Name in texts', 'textbox')).toHaveValue(
    'Rosa',
  );
  await clickButtons(page, 'Save');
  await expect(getText(page, 'Contacts · 0 of 3')).toBeVisible();
  await clickButtons(
    page,
    'Back',
    'Back',
    'Schedule case',
    'Patient',
    /Castillo/,
    'Procedure',
    /^Ganglion/,
    'Room',
    'OR 1',
  );
  await fillFields(page, {Start: '7:30 pm'});
  await clickButtons(page, 'Schedule');
  await expect(getControl(page, /19:30 OR 1 Ganglion R\.C\./)).toBeVisible();
  await expect(getText(page, 'Tue 12 Jan · 1 case')).toBeVisible();
});

test('a forgotten password is reset with an e-mailed code', async ({page}) => {
  const {email} = await signUpAdmin(api);
  await page.goto('/');
  await clickButtons(page, 'Forgot password?');
  await fillFields(page, {'E-mail': email});
  await clickButtons(page, 'Send code');
  await expect(getText(page, 'Check your e-mail')).toBeVisible();
  const {mails} = await (await page.request.get('/dev/state')).json();
  await fillFields(page, {
    Code: mails.find(({to}) => to === email).text.match(/^\w{6}$/m)[0],
    'New password': 'a new password',
  });
  await clickButtons(page, 'Set password');
  await expect(getText(page, 'No cases scheduled')).toBeVisible();
});
