import { openApp } from './support/app';
import { expect, test } from './support/test';

const rows = (page) => page.getByTestId('temple-list').getByRole('button');

test('lists the nearest temples, and a pin leads to Directions by name and town', async ({ page }) => {
  // The link is recorded and never followed.
  await page.addInitScript(() => {
    window.open = (url) => void (window.openedUrl = url);
  });
  await openApp(page, '/temples');
  await expect(page.getByText('Nearest to New Delhi')).toBeVisible();
  await expect(rows(page).first()).toContainText('Hanuman Temple, Connaught Place');
  await expect(page.getByTestId('locator').getByRole('button')).toHaveCount(8);

  await page.getByRole('searchbox').fill('banaras');
  await expect(page.getByText('6 temples found')).toBeVisible();
  await page.getByRole('button', { name: /^Pin \d: Kashi Vishwanath/ }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Varanasi, Uttar Pradesh');
  // Delhi to Varanasi is about 680 km as the crow flies.
  await expect(sheet).toContainText(/6[78]\d\skm/);
  await sheet.getByRole('button', { name: 'Directions' }).click();
  const url = new URL(await page.evaluate(() => window.openedUrl));
  expect(url.searchParams.get('destination')).toBe('Kashi Vishwanath Temple, Varanasi, Uttar Pradesh, India');
});

test('searches in either script under the Hindi interface, and says when nothing matches', async ({
  page,
}) => {
  await openApp(page, '/temples', { language: 'hi' });
  for (const typed of ['मीनाक्षी मदुरै', 'MINAKSHI  madurai']) {
    await page.getByRole('searchbox').fill('zebra');
    await expect(page.getByText('सूची में ऐसा कोई मंदिर नहीं मिला')).toBeVisible();
    await page.getByRole('searchbox').fill(typed);
    await expect(rows(page)).toHaveText([/मीनाक्षी मंदिर.*मदुरै, तमिलनाडु/]);
  }
});

test('offline, a message replaces the map and the search still works', async ({ page, context }) => {
  const listFetched = page.waitForResponse(/\/temples-\w+\.js$/);
  await openApp(page, '/');
  await (await listFetched).finished();
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Temples' }).click();
  await expect(page.getByText('Map needs a connection')).toBeVisible();
  await expect(page.getByTestId('locator')).toHaveCount(0);
  await page.getByRole('searchbox').fill('jyotirlinga');
  await expect(rows(page)).toHaveCount(12);
  await rows(page).first().click();
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();

  await page.keyboard.press('Escape');
  await context.setOffline(false);
  await expect(page.getByTestId('locator')).toBeVisible();
});

test("measures from the device's position when asked", async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.64, longitude: -1.13 });
  await openApp(page, '/temples');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Nearest to you')).toBeVisible();
  await expect(rows(page).first()).toContainText('Leicester, United Kingdom');
});

test('keeps to the city when location is refused', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openApp(page, '/temples');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('alert')).toContainText('distances are from New Delhi');
  await expect(rows(page).first()).toContainText('New Delhi');
});
