import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import axe from 'axe-core';
import { chromium, type Browser, type Page } from 'playwright-core';

const PORTS = { PREVIEW_PORT: '18082', PHONE_PORT: '18081', SERVER_PORT: '18787' };
const START_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 60_000;

/** LiteRT writes its start-up notices to stderr, which Emscripten maps to `console.error`. */
const LITERT_LOG_PATTERN = /^((INFO|WARNING): |$)/;

export interface Preview {
  url: string;
  browser: Browser;
}

export interface PageOptions {
  /** A name from dev/scenarios. Without it, the interactive preview opens on a fresh install. */
  scenario?: string;
  language?: string;
  fontScale?: number;
  isSmallPhone?: boolean;
}

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

/** Starts `npm run dev` on the sample export until this process exits, and returns its URL. */
async function startDevCommand(): Promise<string> {
  const devProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    env: { ...process.env, ...PORTS, EXPORTS_DIRECTORY: 'data/sample' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  devProcess.unref();
  process.on('exit', () => devProcess.kill());
  const url = `http://localhost:${PORTS.PREVIEW_PORT}`;
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (devProcess.exitCode === null && Date.now() < deadline) {
    if (
      await fetch(url).then(
        ({ ok }) => ok,
        () => false,
      )
    )
      return url;
    await sleep(500);
  }
  throw new Error(`The preview did not start at ${url}`);
}

/** Uses the running preview at `PREVIEW_URL` if that is set. */
export async function startPreview(): Promise<Preview> {
  const url = process.env.PREVIEW_URL ?? (await startDevCommand());
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing', '--disable-quic'],
  });
  return { url, browser };
}

let bundleRequest: Promise<string> | undefined;

/** Metro serializes the bundle on every request, and hot reloading would change a page in use. */
async function serveFixedBundle(page: Page): Promise<void> {
  await page.routeWebSocket(/./, () => undefined);
  await page.route(/index\.ts\.bundle/, async (route) => {
    bundleRequest ??= route
      .fetch({ timeout: START_TIMEOUT_MS })
      .then((response) => response.text());
    await route.fulfill({
      body: await bundleRequest,
      contentType: 'text/javascript; charset=utf-8',
    });
  });
}

/** Opens the app in a phone-sized page. `errors` collects console errors and outside requests. */
export async function openApp(
  { url, browser }: Preview,
  options: PageOptions = {},
): Promise<{ page: Page; errors: string[] }> {
  const { scenario, language = 'en-GB', fontScale = 1, isSmallPhone } = options;
  const page = await browser.newPage({
    viewport: isSmallPhone ? { width: 320, height: 568 } : { width: 390, height: 844 },
    deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1),
    reducedMotion: 'reduce',
    timezoneId: 'America/New_York',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error' && !LITERT_LOG_PATTERN.test(message.text()))
      errors.push(message.text());
  });
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  await page.route(
    (requestUrl) => requestUrl.hostname !== 'localhost',
    (route) => {
      errors.push(`Request to another host: ${route.request().url()}`);
      return route.abort();
    },
  );

  await serveFixedBundle(page);

  const session = await page.context().newCDPSession(page);
  const insets = isSmallPhone ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const query = new URLSearchParams({
    language,
    fontScale: String(fontScale),
    ...(scenario && { scenario }),
  });
  await page.goto(`${url}/?${query}`, { timeout: START_TIMEOUT_MS });
  await page.waitForSelector('body[data-ready]', { state: 'attached' }).catch((cause) => {
    throw new Error(`The app did not start:\n${errors.join('\n')}`, { cause });
  });
  return { page, errors };
}

/** Returns one line for each WCAG 2.2 A or AA violation. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] })`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
}
