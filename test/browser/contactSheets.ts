import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;

/** Writes the images side by side under their names, and returns the paths of the sheets. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage({ viewport: { width: COLUMN_COUNT * 400, height: 400 } });
  const sheetPaths: string[] = [];
  for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
    const figures = imagePaths.slice(start, start + IMAGES_PER_SHEET).map((imagePath) => {
      const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
      return `<div>${path.basename(imagePath, '.png')}<img src="${source}" style="width:100%"></div>`;
    });
    await page.setContent(
      `<body style="display:grid;grid-template-columns:repeat(${COLUMN_COUNT},1fr);gap:12px;background:#8F8B82;font:16px sans-serif">${figures.join('')}`,
    );
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.screenshot({ path: sheetPath, fullPage: true });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
