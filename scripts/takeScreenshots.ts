// Writes the pictures of the README and docs/ from a fresh demo facility at 10:15.
import {chromium, type Browser, type Page} from '@playwright/test';
import createHttpBackend from '@utils/createHttpBackend';
import {mkdir} from 'node:fs/promises';
import sharp from 'sharp';
import {DEMO_ADMIN, DEMO_PASSWORD} from '../dev/demo/demoLogins';
import {
  clickButtons,
  DEMO_PROCESS_PATH,
  DEMO_STOP_SIGNAL,
  getChromiumOptions,
  getControl,
  openSignedIn,
  shiftBrowserClock,
  VIEWPORTS,
} from '../test/support/chromium';
import {startNodeProcess} from '../test/support/serverProcess';
import {toEpochMs} from '../test/support/time';

const OUTPUT_DIRECTORY = 'docs/images';
const GUTTER_PIXELS = 24;
const ANIMATION_DURATION_MS = 1200;
const CLOCK_OFFSET_MS = toEpochMs('10:15') - Date.now();

type Scene = {
  device: keyof typeof VIEWPORTS;
  path: string;
  prepare?(page: Page): Promise<void>;
};

const RUNNING_CASE = /OR 1 Total knee.*In progress/;

async function draftConflictingCase(page: Page): Promise<void> {
  await clickButtons(
    page,
    'Schedule case',
    'Patient',
    /Castillo/,
    'Procedure',
    /^Carpal tunnel/,
    'Room',
    'OR 2',
  );
  await getControl(page, 'Start', 'textbox').fill('12:30');
  await getControl(page, 'Start', 'textbox').blur();
}

function createPhoneScene(
  path: string,
  ...buttonNames: (string | RegExp)[]
): Scene {
  return {
    device: 'phone',
    path,
    prepare: page => clickButtons(page, ...buttonNames),
  };
}

/** The scenes of one picture stand side by side. */
const PICTURES: Record<string, Scene[]> = {
  overview: [
    {device: 'tablet', path: '/schedule', prepare: draftConflictingCase},
    createPhoneScene('/today', RUNNING_CASE),
  ],
  board: [{device: 'tablet', path: '/schedule'}],
  scheduling: [
    createPhoneScene('/schedule'),
    {
      device: 'phone',
      path: '/schedule',
      async prepare(page): Promise<void> {
        await draftConflictingCase(page);
        await clickButtons(page, /^Review/);
      },
    },
    createPhoneScene('/schedule', 'Schedule tools', /^Fill open roles/),
  ],
  texts: [
    createPhoneScene('/patients', /Maria Gomez/),
    createPhoneScene('/today', RUNNING_CASE),
    createPhoneScene('/settings/message-templates', /^In room/),
  ],
  room: [
    createPhoneScene('/check-in'),
    createPhoneScene('/today', RUNNING_CASE, /^Set-up/),
    createPhoneScene('/today', RUNNING_CASE, 'Live workflow'),
  ],
  analytics: [{device: 'tablet', path: '/analytics'}],
};

async function captureScene(
  browser: Browser,
  baseURL: string,
  {device, path, prepare}: Scene,
): Promise<Buffer> {
  const context = await browser.newContext({
    baseURL,
    viewport: {...VIEWPORTS[device], height: 800},
    deviceScaleFactor: 1.5,
  });
  await shiftBrowserClock(context, CLOCK_OFFSET_MS);
  const page = await context.newPage();
  const session = await createHttpBackend(baseURL).sendRequest('signIn', {
    body: {email: DEMO_ADMIN.email, password: DEMO_PASSWORD},
  });
  await openSignedIn(page, session, path);
  await page.getByRole('heading').first().waitFor();
  await prepare?.(page);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const screenshot = await page.screenshot();
  await context.close();
  return screenshot;
}

async function saveSideBySide(
  screenshots: readonly Buffer[],
  outputPath: string,
): Promise<void> {
  const layers = [];
  const size = {width: GUTTER_PIXELS, height: 0};
  for (const input of screenshots) {
    const {width, height} = await sharp(input).metadata();
    layers.push({input, left: size.width, top: GUTTER_PIXELS});
    size.width += width + GUTTER_PIXELS;
    size.height = height + 2 * GUTTER_PIXELS;
  }
  await sharp({create: {...size, channels: 3, background: '#006A67'}})
    .composite(layers)
    .png({palette: true})
    .toFile(outputPath);
}

async function takeScreenshots(): Promise<void> {
  const demo = await startNodeProcess(['--import', 'tsx', DEMO_PROCESS_PATH], {
    CLOCK_OFFSET_MS: String(CLOCK_OFFSET_MS),
  });
  const browser = await chromium.launch(getChromiumOptions());
  try {
    await mkdir(OUTPUT_DIRECTORY, {recursive: true});
    for (const [name, scenes] of Object.entries(PICTURES)) {
      const screenshots = await Promise.all(
        scenes.map(scene => captureScene(browser, demo.url, scene)),
      );
      await saveSideBySide(screenshots, `${OUTPUT_DIRECTORY}/${name}.png`);
    }
  } finally {
    await Promise.all([browser.close(), demo.stop(DEMO_STOP_SIGNAL)]);
  }
}

void takeScreenshots();
