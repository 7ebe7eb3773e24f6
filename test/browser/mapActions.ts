import type { Locator, Page } from 'playwright-core';

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator ${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Markers take no pointer events; the map's tap gesture finds them by position. */
export async function tapMarker(page: Page, testId: string | RegExp): Promise<void> {
  const { x, y } = await getCenter(page.getByTestId(testId).first());
  await page.mouse.click(x, y);
}

export async function searchMap(page: Page, text: string): Promise<void> {
  await page.getByTestId('map-search').click();
  await page.getByRole('searchbox').fill(text);
}
