import type {Session} from '@core/api/schemas/access';
import type {
  BrowserContext,
  LaunchOptions,
  Locator,
  Page,
} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';

export const DEMO_PROCESS_PATH = 'test/support/processes/demoPreview.ts';
/** On SIGTERM, Vite exits the process before the demo's database is dropped. */
export const DEMO_STOP_SIGNAL = 'SIGINT';
export const VIEWPORTS = {
  phone: {width: 390, height: 844},
  tablet: {width: 1280, height: 800},
};

export function getChromiumOptions(): LaunchOptions {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(
    name => directories.map(directory => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return {executablePath, args: ['--disable-gpu']};
}

/** Shifts the clock that the preview gives the app. Timers keep running in real time. */
export async function shiftBrowserClock(
  context: BrowserContext,
  offsetMs: number,
): Promise<void> {
  await context.addInitScript(
    `{const realNow = Date.now; Date.now = () => realNow() + ${offsetMs};}`,
  );
}

/** Opens `url` as the member of `session`, without going through Sign in. */
export async function openSignedIn(
  page: Page,
  {member, accessToken, refreshToken}: Session,
  url: string,
): Promise<void> {
  const credentials = JSON.stringify({
    memberId: member.id,
    accessToken,
    refreshToken,
  });
  await page.addInitScript(
    `localStorage['suiteday.session'] ??= ${JSON.stringify(credentials)}`,
  );
  await page.goto(url);
}

/** Returns the topmost match: sheets come after the screen that they cover. */
export function getControl(
  scope: Page | Locator,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Locator {
  return scope.getByRole(role, {name, exact: true}).last();
}

export async function clickButtons(
  scope: Page | Locator,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await getControl(scope, name).click();
  }
}
