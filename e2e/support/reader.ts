import { expect } from '@playwright/test';

/** Two dohas, forty chaupais and a doha. */
export const CHALISA_LINES = 43;

export const currentLine = (page) => page.locator('[data-testid^="line-"][aria-current="true"]');

export async function expectLine(page, number) {
  await expect(currentLine(page)).toHaveAttribute('data-testid', `line-${number}`);
}

export async function forward(page, times = 1) {
  const button = page.getByTestId('forward');
  await button.click();
  const { x, y, width, height } = (times > 1 && (await button.boundingBox())) || {};
  for (let tap = 1; tap < times; tap += 1) await page.mouse.click(x + width / 2, y + height / 2);
}

/** From the top to the last line, which counts, and on to the top again. */
export async function reciteChalisa(page) {
  await expectLine(page, 1);
  await forward(page, CHALISA_LINES - 1);
  await expectLine(page, CHALISA_LINES);
  await forward(page);
}
