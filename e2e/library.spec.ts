import { readFileSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { openApp } from './support/app';
import { expect, test } from './support/test';

const EXAMPLES = [...readFileSync('docs/publishing.md', 'utf8').matchAll(/```sql\n([^`]+)```/g)].map(
  ([, example]) => example,
);
const CORRECTION = 'Victory to Hanuman, ocean of wisdom and virtue.';

/** Runs the editor's manual's example that holds these words. */
async function publish(backend, words) {
  const statements = EXAMPLES.find((example) => example.includes(words)).split(/;\n/);
  for (const statement of statements.filter(Boolean)) await backend.db.execute(sql.raw(statement));
}

const rows = (page) => page.locator('[data-testid^="text-"]');
const category = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name} \\d+$`) });
const storedKeys = (page) => page.evaluate('Object.keys(localStorage).join()');

test('a text is found in either script, in any case, and by a loose spelling', async ({ page }) => {
  await openApp(page, '/library');
  const search = page.getByRole('searchbox');
  for (const typed of ['हनुमान', 'hanuman', 'HANUMAN ', 'chaleesa']) {
    await search.fill('qqzzxx');
    await expect(page.getByText('No text matches that')).toBeVisible();
    await search.fill(typed);
    await expect(page.getByTestId('text-hanuman-chalisa'), typed).toBeVisible();
    await expect(page.getByTestId('text-gayatri-mantra'), typed).toHaveCount(0);
  }
  await page.getByTestId('text-hanuman-chalisa').click();
  await expect(page.getByTestId('line-3')).toContainText('जय हनुमान ज्ञान गुन सागर');
});

test('a category shows as many texts as its chip says, and narrows a search', async ({ page }) => {
  await openApp(page, '/library');
  for (const name of ['Chalisa', 'Aarti', 'Stotra', 'Mantra', 'Bhajan', 'Paath']) {
    const chip = category(page, name);
    await chip.click();
    const total = Number((await chip.innerText()).match(/\d+/)[0]);
    expect(total, name).toBeGreaterThan(0);
    await expect(page.getByText(new RegExp(`^${name}s: `))).toBeVisible();
    await expect(rows(page), name).toHaveCount(total);
    await expect(page.getByTestId('text-hanuman-chalisa')).toHaveCount(Number(name === 'Chalisa'));
  }

  await page.getByRole('searchbox').fill('hanuman chalisa');
  await page.getByRole('button', { name: 'Show all texts' }).click();
  await expect(category(page, 'All')).toBeChecked();
  await expect(rows(page)).toHaveCount(1);

  await page.getByRole('searchbox').fill('qqzzxx');
  await page.getByRole('button', { name: 'Show all texts' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(page.getByTestId('text-gayatri-mantra')).toBeVisible();
});

test('an editor’s new text and correction appear, and stay when the backend fails', async ({
  page,
  backend,
}) => {
  await publish(backend, 'INSERT INTO library_text');
  await publish(backend, CORRECTION);

  async function readBoth() {
    await page.getByTestId('text-asato-ma').click();
    await expect(page.getByText('असतो मा सद्गमय')).toBeVisible();
    await page.goBack();
    await page.getByTestId('text-hanuman-chalisa').click();
    await page.getByTestId('line-3').click();
    await expect(page.getByTestId('meaning')).toContainText(CORRECTION);
  }

  await openApp(page, '/library');
  await readBoth();
  for (const id of ['asato-ma', 'hanuman-chalisa']) {
    await expect.poll(() => storedKeys(page)).toContain(`/api/texts/${id}`);
  }

  backend.setFaults({ failure: 'network' });
  await page.goto('/library');
  await expect(page.getByTestId('text-asato-ma').getByRole('img', { name: 'Saved offline' })).toBeVisible();
  await readBoth();
});

test('there is no sponsor card until an editor publishes one', async ({ page, backend }) => {
  await openApp(page, '/library');
  await expect.poll(() => storedKeys(page)).toContain('/api/sponsors');
  await expect(page.getByTestId('text-gayatri-mantra')).toBeVisible();
  await expect(page.getByTestId('sponsor')).toHaveCount(0);

  await publish(backend, 'INSERT INTO sponsor');
  await page.reload();
  await expect(page.getByTestId('sponsor')).toContainText(/Shri Krishna Gaushala.*Sponsor/);
});
