import type { Api } from './api';
import { DOCUMENT_KINDS } from './documents';
import { syncCounts } from './sync-counts';
import { pullDocuments, pushDocuments } from './sync-documents';
import type { UserStore } from './user-store';

/**
 * Sends what is queued and, with `pull`, fetches what other devices have changed. `api` carries the token of
 * the store's own user. It stops at the first failure that is worth another try, and any step can be repeated.
 */
export async function syncOnce(store: UserStore, api: Api, pull: boolean): Promise<void> {
  await store.load();
  await pushDocuments(store, api, 'sankalp');
  await syncCounts(store, api, pull);
  for (const kind of DOCUMENT_KINDS) if (kind !== 'sankalp') await pushDocuments(store, api, kind);
  if (!pull) return;
  const pulls = await Promise.allSettled(DOCUMENT_KINDS.map((kind) => pullDocuments(store, api, kind)));
  for (const result of pulls) if (result.status === 'rejected') throw result.reason;
}
