import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';

import { writeContactSheets } from './contactSheets';
import {
  listAccessibilityViolations,
  openApp,
  startPreview,
  type PageOptions,
  type Preview,
} from './preview';
import type { Screenshot } from './screenshot';

const SETTLE_INTERVAL_MS = 400;

/** `default` covers every state in light and dark; the others cover the main states in light. */
const VARIANTS: Record<string, PageOptions> = {
  default: {},
  small: { isSmallPhone: true },
  large: { fontScale: 3.5 },
  de: { language: 'de-DE' },
  ar: { language: 'ar' },
};

const { values: options } = parseArgs({
  options: {
    filter: { type: 'string', default: '' },
    variants: { type: 'string', default: Object.keys(VARIANTS).join() },
    'output-dir': { type: 'string', default: 'screenshots' },
    jobs: { type: 'string', default: '1' },
  },
});

async function loadScreenshots(): Promise<Screenshot[]> {
  const directory = path.join(__dirname, 'screenshots');
  const modules = await Promise.all(
    readdirSync(directory).map((name) => import(path.join(directory, name))),
  );
  return modules
    .flatMap((module) => module.screenshots as Screenshot[])
    .filter(({ name }) => new RegExp(options.filter).test(name));
}

/** Resolves once the DOM has not changed for one interval and every image has loaded. */
async function waitUntilSettled(page: Page): Promise<void> {
  let previousHtml;
  let html = await page.content();
  for (let attempt = 0; html !== previousHtml && attempt < 20; attempt++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    [previousHtml, html] = [html, await page.content()];
  }
  await page.evaluate('new Promise((resolve) => requestAnimationFrame(resolve))');
}

function listOutputs(variant: string): { directory: string; colorScheme: 'light' | 'dark' }[] {
  if (variant !== 'default') return [{ directory: variant, colorScheme: 'light' }];
  return [
    { directory: 'light', colorScheme: 'light' },
    { directory: 'dark', colorScheme: 'dark' },
  ];
}

function getImagePath(directory: string, name: string): string {
  return path.join(options['output-dir'], directory, `${name}.png`);
}

/** Returns the console errors and accessibility violations of the state. */
async function renderScreenshot(
  preview: Preview,
  screenshot: Screenshot,
  variant: string,
): Promise<string[]> {
  const { name, scenario = name, interact, expectedError } = screenshot;
  const { page, errors } = await openApp(preview, { ...VARIANTS[variant], scenario });
  try {
    await interact?.(page);
  } catch (error) {
    errors.push(String(error));
  }
  for (const { directory, colorScheme } of listOutputs(variant)) {
    await page.emulateMedia({ colorScheme });
    await waitUntilSettled(page);
    await page.screenshot({ path: getImagePath(directory, name) });
    if (variant === 'default') errors.push(...(await listAccessibilityViolations(page)));
  }
  await page.close();
  return [...new Set(errors)].filter((error) => !expectedError?.test(error));
}

async function renderVariant(
  preview: Preview,
  screenshots: Screenshot[],
  variant: string,
): Promise<void> {
  const queue = [...screenshots];
  async function drainQueue(): Promise<void> {
    for (let screenshot; (screenshot = queue.shift());) {
      const problems = await renderScreenshot(preview, screenshot, variant);
      console.log(`${problems.length === 0 ? 'ok' : 'FAILED'} ${variant} ${screenshot.name}`);
      for (const problem of problems) console.log(`  ${problem.slice(0, 600)}`);
      if (problems.length > 0) process.exitCode = 1;
    }
  }
  await Promise.all(Array.from({ length: Number(options.jobs) }, drainQueue));
  for (const { directory } of listOutputs(variant)) {
    const imagePaths = screenshots.map(({ name }) => getImagePath(directory, name));
    const sheetPaths = await writeContactSheets(
      preview.browser,
      imagePaths,
      path.join(options['output-dir'], directory),
    );
    console.log(sheetPaths.join('\n'));
  }
}

async function main(): Promise<void> {
  const screenshots = await loadScreenshots();
  const preview = await startPreview();
  try {
    for (const variant of options.variants.split(',')) {
      if (!(variant in VARIANTS))
        throw new Error(
          `--variants "${variant}" is not one of ${Object.keys(VARIANTS).join(', ')}`,
        );
      await renderVariant(
        preview,
        screenshots.filter(({ isMain }) => isMain || variant === 'default'),
        variant,
      );
    }
  } finally {
    await preview.browser.close();
  }
}

void main();
