import {test as baseTest, expect} from '@playwright/test';
import createHttpBackend from '@utils/createHttpBackend';
import {DEMO_PASSWORD} from '../../dev/demo/demoLogins';
import {clickButtons, getControl, shiftBrowserClock} from '../support/chromium';

const clockOffsetMs = Number(process.env.CLOCK_OFFSET_MS);

/** The server behind the preview, for arranging and checking state through the API. */
export const api = {
  backend: createHttpBackend(process.env.PREVIEW_URL),
  clock: {now: () => Date.now() + clockOffsetMs},
};

export const test = baseTest.extend({
  async context({context}, runTest) {
    const uncaughtErrors = [];
    context.on('weberror', webError => uncaughtErrors.push(webError.error()));
    await shiftBrowserClock(context, clockOffsetMs);
    await runTest(context);
    expect(uncaughtErrors).toEqual([]);
  },
  async secondPage({browser}, runTest) {
    const context = await browser.newContext();
    await shiftBrowserClock(context, clockOffsetMs);
    await runTest(await context.newPage());
    await context.close();
  },
});

export function getText(scope, text) {
  return scope.getByText(text).filter({visible: true}).first();
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getControl(page, label, 'textbox').fill(value);
  }
}

export async function chooseFile(page, buttonName, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await clickButtons(page, buttonName);
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export function signInToDemo(login) {
  return api.backend.sendRequest('signIn', {
    body: {email: `${login}@harborview.test`, password: DEMO_PASSWORD},
  });
}

export async function listSentTexts(page, phone) {
  const {texts} = await (await page.request.get('/dev/texts')).json();
  return texts.filter(({to}) => to === phone).map(({body}) => body);
}
