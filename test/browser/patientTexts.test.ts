import {MILESTONES} from '@core/api/schemas/cases';
import {expect} from '@playwright/test';
import {clickButtons, getControl, openSignedIn} from '../support/chromium';
import {createTestFacility} from '../support/createTestFacility';
import {api, fillFields, getText, listSentTexts, test} from './fixtures';

const PHONE = '+13125550142';

test('one patient, from consent through five texts, a failure with Retry, and STOP', async ({
  page,
}) => {
  const {admin, bookCase, listMessages} = await createTestFacility(api);
  const {id} = await bookCase('08:00');
  await openSignedIn(page, admin.session, `/today/case/${id}`);

  await clickButtons(page, 'Contacts and consent', 'Add contact');
  await fillFields(page, {Name: 'Luis Gomez', 'Mobile number': '555-0142'});
  await clickButtons(page, 'Save');
  await expect(getText(page, 'Enter a valid mobile number')).toBeVisible();
  await fillFields(page, {'Mobile number': '(312) 555-0142'});
  await getControl(page, 'Agreed to texts', 'switch').click();
  await clickButtons(page, 'Save');
  await expect(getText(page, 'Welcome text sent')).toBeVisible();
  await clickButtons(page, 'Back');

  for (const action of [
    'Check in',
    'Mark in room',
    'Mark procedure started',
    'Mark closing',
  ]) {
    await clickButtons(page, action, 'Confirm');
  }
  await clickButtons(page, 'Out of room', 'To recovery');
  await expect
    .poll(() => listMessages(id))
    .toMatchObject(MILESTONES.map(kind => ({kind, status: 'sent'})));

  await page.request.post('/dev/texts/receipt', {
    data: {
      providerId: (await listMessages(id)).at(-1).providerId,
      status: 'failed',
    },
  });
  await expect(getText(page, 'Text not delivered')).toBeVisible();
  await clickButtons(page, 'Retry: Luis Gomez');
  await expect(getText(page, /^Sent 07:/)).toBeVisible();

  await page.request.post('/dev/texts/reply', {
    data: {from: PHONE, body: 'STOP'},
  });
  await clickButtons(page, 'Contacts and consent');
  await expect(getText(page, /^Opted out/)).toBeVisible();
  const expectedPhrases = [
    'You agreed',
    'checked in',
    'operating room',
    'started',
    'Closing',
    'recovery',
    'recovery',
    'opted out',
  ];
  await expect
    .poll(() => listSentTexts(page, PHONE))
    .toEqual(expectedPhrases.map(phrase => expect.stringContaining(phrase)));
});
