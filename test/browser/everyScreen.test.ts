import AxeBuilder from '@axe-core/playwright';
import {isRunning} from '@core/rules/caseStates';
import {APP_PATHS, AUTH_PATHS} from '@navigation/screenPaths';
import {expect} from '@playwright/test';
import {openSignedIn, VIEWPORTS} from '../support/chromium';
import {createTestClient} from '../support/createTestFacility';
import {TEST_DATE} from '../support/time';
import {api, getText, signInToDemo, test} from './fixtures';

async function listProblems(page, url) {
  await page.goto(url);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(
    getText(page, /could not be loaded|stopped working/),
  ).toBeHidden();
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${url} ${id}: ${nodes[0].html.slice(0, 200)}`);
}

async function getDemoParams(admin) {
  const running = (
    await admin.call('listCases', {query: {date: TEST_DATE}})
  ).cases.find(isRunning);
  return {
    ...running,
    caseId: running.id,
    memberId: running.assignments[0].memberId,
    date: TEST_DATE,
  };
}

for (const [deviceName, colorScheme] of [
  ['phone', 'light'],
  ['tablet', 'dark'],
]) {
  test.describe(`on a ${colorScheme} ${deviceName}`, () => {
    test.use({viewport: VIEWPORTS[deviceName], colorScheme});

    test('no screen logs an error or has a serious accessibility violation', async ({
      page,
    }) => {
      const problems = [];
      page.on(
        'console',
        message => message.type() === 'error' && problems.push(message.text()),
      );
      for (const screenPath of Object.values(AUTH_PATHS)) {
        problems.push(...(await listProblems(page, `/${screenPath}`)));
      }

      const session = await signInToDemo('admin');
      const params = await getDemoParams(createTestClient(api, session));
      await openSignedIn(page, session, '/settings');
      for (const screenPath of Object.values(APP_PATHS)) {
        const section = screenPath === APP_PATHS.Settings ? '' : '/settings';
        const url = `${section}/${screenPath.replace(/:(\w+)/, (_match, name) => params[name])}`;
        problems.push(...(await listProblems(page, url)));
        await expect(page).toHaveURL(url);
      }
      expect(problems).toEqual([]);
    });
  });
}
