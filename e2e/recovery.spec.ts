import { listen } from '@/server/http/listen';
import { aSession, signUpWith, storedTotal } from './support/account';
import { FRIDAY, openApp } from './support/app';
import { expect, test } from './support/test';

const SANKALP = { name: 'For my mother', textId: 'om-namah-shivaya', single: aSession(3) };
const CORRUPT = `localStorage.setItem('reader', '{"version":1,"scr')`;

const storedKeys = (page) => page.evaluate('Object.keys(localStorage)');

/** The DSN is fixed when the app is exported, so it is written into the bundle on its way to the page. */
function giveDsn(page, origin) {
  const extra = '\\"extra\\":{';
  const dsn = `${origin.replace('//', '//publickey@')}/1`;
  return page.route('**/entry-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(extra, `${extra}\\"sentryDsn\\":\\"${dsn}\\",`);
    await route.fulfill({ contentType: 'text/javascript', body });
  });
}

/** Stands in for Sentry's envelope endpoint, and keeps each request whole. */
async function startCrashService() {
  const reports = [];
  const { url, close } = await listen('127.0.0.1', 0, () => async (request) => {
    reports.push([request.url, ...request.headers.values(), await request.text()].join('\n'));
    return Response.json({}, { headers: { 'access-control-allow-origin': '*' } });
  });
  return { url, close, reports };
}

test('acceptance 12: a failed start clears the caches and reloads, and an unsent recitation syncs once', async ({
  page,
  backend,
}) => {
  const account = await signUpWith(page, backend, { sankalps: [SANKALP] });
  await openApp(page, '/reader/om-namah-shivaya');
  await expect(page.getByTestId('count')).toHaveText('0 / 3');
  await expect.poll(() => storedKeys(page)).toContainEqual(expect.stringMatching(/^cache:content/));

  // With the whole API down, nothing can fill the caches again.
  backend.setFaults({ failure: 'network' });
  await page.getByTestId('forward').click();
  await expect(page.getByTestId('count')).toHaveText('1 / 3');

  // The clock stands still, so that the screen waits to be read.
  await page.clock.pauseAt(Date.parse(FRIDAY) + 10 * 60_000);
  await page.evaluate(CORRUPT);
  await page.reload();
  await expect(page.getByTestId('recovery')).toContainText('so it will reload');
  await expect.poll(() => storedKeys(page)).not.toContainEqual(expect.stringMatching(/^cache:/));
  await page.clock.resume();
  await expect(page.getByTestId('count')).toHaveText('1 / 3');

  backend.setFaults({});
  await page.reload();
  await expect.poll(() => storedTotal(account)).toBe(1);

  // Had the first been sent again, this would make three.
  await page.reload();
  await expect(page.getByTestId('count')).toHaveText('1 / 3');
  await page.getByTestId('forward').click();
  await expect.poll(() => storedTotal(account)).toBe(2);
  await expect(page.getByTestId('count')).toHaveText('2 / 3');
});

test('after two failed reloads it stops, and its button tries again', async ({ page }) => {
  await openApp(page);
  await page.addInitScript(`if (!sessionStorage.getItem('mended')) ${CORRUPT}`);
  let loads = 0;
  page.on('request', (request) => (loads += Number(request.isNavigationRequest())));
  await page.reload();

  const recovery = page.getByTestId('recovery');
  await expect(recovery).toContainText('still cannot start', { timeout: 60_000 });
  await expect(recovery).toContainText('ऐप अब भी नहीं खुल रहा है');
  await page.clock.fastForward(60_000);
  await page.evaluate(`sessionStorage.setItem('mended', 'yes')`);
  expect(loads).toBe(3);

  await recovery.getByRole('button', { name: /Reload/ }).click();
  await expect(page.getByTestId('sunrise')).toContainText('6:32 AM');
  expect(loads).toBe(4);
  await expect.poll(() => storedKeys(page)).not.toContain('recoveryAttempts');
});

test('a report names the fault, and nothing about the user', async ({ page, backend }) => {
  const service = await startCrashService();
  try {
    await giveDsn(page, service.url);
    const { email, id, authToken } = await signUpWith(page, backend, { sankalps: [SANKALP] });
    await openApp(page, '/reader/om-namah-shivaya');
    await expect(page.getByTestId('count')).toHaveText('0 / 3');
    // Failing until it stops leaves a page that stays, so no reload can overtake the report.
    await page.addInitScript(CORRUPT);
    await page.reload();
    await expect(page.getByTestId('recovery')).toContainText('still cannot start', { timeout: 60_000 });

    const sent = () => service.reports.join('\n');
    await expect.poll(sent).toContain('The stored value \\"reader\\" is unreadable');
    expect(sent()).toContain('/api/1/envelope/');
    for (const personal of ['Delhi', 'Kolkata', email, id, authToken, SANKALP.name, SANKALP.textId]) {
      expect(sent()).not.toContain(personal);
    }
  } finally {
    await service.close();
  }
});

test('a crash service that cannot be reached changes nothing', async ({ page }) => {
  const service = await startCrashService();
  try {
    await giveDsn(page, service.url);
    await page.route(`${service.url}/**`, (route) => route.abort('connectionrefused'));
    await openApp(page);
    await page.addInitScript(`if (!sessionStorage.getItem('mended')) ${CORRUPT}`);
    const failed = page.waitForEvent('requestfailed', (request) => request.url().startsWith(service.url));
    await page.reload();
    await failed;
    await expect(page.getByTestId('recovery')).toContainText('still cannot start', { timeout: 60_000 });

    await page.evaluate(`sessionStorage.setItem('mended', 'yes')`);
    await page.getByRole('button', { name: /Reload/ }).click();
    await expect(page.getByTestId('sunrise')).toContainText('6:32 AM');
  } finally {
    await service.close();
  }
});
