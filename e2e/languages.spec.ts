import { openApp } from './support/app';
import { expect, test } from './support/test';

const TAMIL_TABLE = /\/ta-\w+\.js$/;

test('Tamil names and their font are fetched only once Tamil is wanted', async ({ page }) => {
  const fetched = [];
  page.on('request', (request) => fetched.push(request.url()));
  await openApp(page);
  await expect(page.getByTestId('hero')).toContainText('Purnima');
  expect(fetched.filter((url) => TAMIL_TABLE.test(url) || /Noto(?!SansDevanagari)/.test(url))).toEqual([]);

  await page.goto('/settings');
  await page.getByTestId('content-language').click();
  await page.getByRole('radio', { name: 'தமிழ்' }).click();
  await expect.poll(() => fetched.some((url) => TAMIL_TABLE.test(url))).toBe(true);

  fetched.length = 0;
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'பௌர்ணமி' }).locator('span')).toHaveCSS(
    'font-family',
    /NotoSansTamil/,
  );
  expect(fetched.filter((url) => /Noto(?!SansDevanagari|SansTamil)/.test(url))).toEqual([]);
});

test('names stay in English when their table cannot be fetched', async ({ page }) => {
  await page.route(TAMIL_TABLE, (route) => route.abort());
  await openApp(page, '/', { contentLanguage: 'ta' });
  await expect(page.getByTestId('hero')).toContainText('Purnima');
});

test('an Urdu name leaves the layout left to right', async ({ page }) => {
  await openApp(page, '/', { contentLanguage: 'ur' });
  const tithi = page.getByTestId('hero').getByRole('heading').first();
  await expect(tithi).toContainText(/\p{sc=Arabic}/u);
  await expect(tithi).toHaveCSS('direction', 'ltr');
});
