import {POINTS_PER_MIN} from '@modules/SchedulingModule/Helpers/gridGeometry';
import {expect} from '@playwright/test';
import {
  clickButtons,
  getControl,
  openSignedIn,
  VIEWPORTS,
} from '../support/chromium';
import {createTestFacility} from '../support/createTestFacility';
import {toUtc} from '../support/time';
import {api, getText, test} from './fixtures';

/** Presses at `point` and moves by `offset`, with a finger or a mouse. Resolves to the function that lets go. */
async function startDrag(page, hasTouch, {x, y}, offset) {
  if (!hasTouch) {
    await page.mouse.move(x, y, {steps: 3});
    await page.mouse.down();
    await page.mouse.move(x + offset.x, y + offset.y, {steps: 10});
    return () => page.mouse.up();
  }
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
  await sendTouch('touchStart', {x, y});
  await expect(getText(page, 'No conflicts')).toBeVisible();
  for (let step = 1; step <= 10; step++) {
    await sendTouch('touchMove', {
      x: x + (offset.x * step) / 10,
      y: y + (offset.y * step) / 10,
    });
  }
  return () => sendTouch('touchEnd');
}

for (const [deviceName, hasTouch] of [
  ['phone', true],
  ['tablet', false],
]) {
  test.describe(`on a ${deviceName}`, () => {
    test.use({viewport: VIEWPORTS[deviceName], hasTouch});

    /** The nurse is in OR 1 from 08:00 to 10:00, and in OR 2 from 11:00 to 12:00. */
    async function openBoard(page) {
      const facility = await createTestFacility(api, {
        requiredRoles: ['surgeon', 'nurse'],
      });
      const team = [facility.nurse];
      await facility.addMember('Lena Fox', 'nurse');
      await facility.bookCase('08:00', {team});
      const {id} = await facility.bookOtherRoom('11:00', {
        team,
        plannedMin: 60,
      });
      await openSignedIn(page, facility.admin.session, '/schedule');
      const block = getControl(page, /OR 2 · 11:00–12:00/);
      await expect(block).toBeInViewport({ratio: 0.9});
      const box = await block.boundingBox();
      const dragBy = (minutes, grabY = 20) =>
        startDrag(
          page,
          hasTouch,
          {x: box.x + 50, y: box.y + grabY},
          {x: 0, y: minutes * POINTS_PER_MIN},
        );
      return {
        ...facility,
        box,
        dragBy,
        getDraggedCase: () => facility.getCase(id),
      };
    }

    test('a drag into a clash shows it, and an offered fix resolves it', async ({
      page,
    }) => {
      const {dragBy, getDraggedCase} = await openBoard(page);
      const drop = await dragBy(-120);
      await expect(getText(page, '1 conflict')).toBeVisible();
      await drop();
      await clickButtons(page, /Use Lena Fox/);
      await expect.poll(getDraggedCase).toMatchObject({
        plannedStart: toUtc('09:00'),
        assignments: [{displayName: 'Lena Fox'}],
        confirmedConflicts: [],
      });
    });

    test('a confirmed clash marks both cases, and Undo takes it back', async ({
      page,
    }) => {
      const {dragBy, getDraggedCase} = await openBoard(page);
      const drop = await dragBy(-120);
      await drop();
      await clickButtons(page, 'Schedule anyway');
      await expect(
        page.getByRole('button', {name: /Confirmed conflict/}),
      ).toHaveCount(2);
      await clickButtons(page, 'Undo');
      await expect
        .poll(getDraggedCase)
        .toMatchObject({plannedStart: toUtc('11:00'), confirmedConflicts: []});
    });

    test('dragging a case’s lower edge stretches it in 5-minute steps', async ({
      page,
    }) => {
      const {box, dragBy, getDraggedCase} = await openBoard(page);
      const drop = await dragBy(31, box.height - 8);
      await drop();
      await expect
        .poll(getDraggedCase)
        .toMatchObject({plannedStart: toUtc('11:00'), plannedMin: 90});
    });

    test('tapping a free slot opens the form with its room and time', async ({
      page,
    }) => {
      const {box} = await openBoard(page);
      await (hasTouch
        ? page.touchscreen.tap(box.x - 50, box.y + 50)
        : page.mouse.click(box.x - 50, box.y + 50));
      await expect(getControl(page, 'Room: OR 1')).toBeVisible();
      await expect(getControl(page, 'Start', 'textbox')).toHaveValue('11:30');
    });
  });
}

test('another admin’s booking appears by itself', async ({page}) => {
  const {admin, bookCase} = await createTestFacility(api);
  await openSignedIn(page, admin.session, '/schedule');
  await expect(getControl(page, 'OR 1', 'heading')).toBeVisible();
  await bookCase('08:00');
  await expect(getControl(page, /OR 1 · 08:00–10:00/)).toBeVisible();
});
