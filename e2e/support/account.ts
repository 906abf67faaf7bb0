import { randomUUID } from 'node:crypto';
import { aSankalp } from '@/lib/sankalp/testing/builders';
import { PASSWORD, signUp } from '@/server/testing/client';
import { FRIDAY } from './app';

export { aSession } from '@/lib/sankalp/testing/builders';
export { PASSWORD };

/**
 * Makes an account with these sankalps (fields of the form's draft), begun at `now`, and has `page` start signed
 * in to it. Call it before `openApp`. It returns the account's API client, with `email` and `sankalps`.
 */
export async function signUpWith(page, backend, { sankalps = [], now = FRIDAY } = {}) {
  const account = await signUp(backend.fetch);
  const saved = sankalps.map((fields, index) => aSankalp(fields, Date.parse(now) - sankalps.length + index));
  for (const sankalp of saved) await account.call('putSankalp', sankalp);

  const { id, email, authToken } = account;
  await page.addInitScript(
    (signedIn) => {
      // Only on the first load, so that a reload does not undo a sign-out.
      if (!sessionStorage.getItem('seeded')) localStorage.setItem('authToken', signedIn);
      sessionStorage.setItem('seeded', 'yes');
    },
    JSON.stringify({ user: { id, email }, authToken }),
  );
  return { ...account, sankalps: saved };
}

/** Stores counts by period key, such as `{ '2025-03-13': 3 }`, as another device would have. */
export function addCounts(account, sankalp, counts, session = 0) {
  const recitations = Object.entries(counts).map(([periodKey, count]) => ({
    id: randomUUID(),
    sankalpId: sankalp.id,
    sessionId: sankalp.sessions[session].id,
    periodKey,
    completedAt: sankalp.createdAt,
    count,
  }));
  return account.call('postRecitations', { cursor: 0, recitations, undone: [] });
}

/** Every recitation that the server holds for the account. */
export async function storedTotal(account) {
  const { tallies } = await account.call('postRecitations', { cursor: 0, recitations: [], undone: [] });
  return tallies.reduce((total, { count }) => total + count, 0);
}

/** Fills and sends the sign-in form, which must be open. */
export async function signInThroughForm(page, email, password = PASSWORD) {
  const shown = (testId) => page.getByTestId(testId).filter({ visible: true });
  await shown('email').fill(email);
  await shown('password').fill(password);
  await shown('submit').click();
}
