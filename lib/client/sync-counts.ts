import { LIMITS } from '@/lib/contract';
import { orRefusal, type Api } from './api';
import { notingRefusals } from './refusals';
import { sendable, settleCounts } from './settle-counts';
import type { CountItem } from './stored-format';
import type { UserStore } from './user-store';

/** Resolves to false if the whole request was refused. */
async function exchange(store: UserStore, api: Api, batch: CountItem[]): Promise<boolean> {
  const { ledger } = store.snapshot();
  const body = {
    cursor: ledger.cursor,
    recitations: batch.filter((item) => item.kind === 'recitation').map((item) => item.value),
    undone: batch.filter((item) => item.kind === 'undo').map((item) => item.value.id),
  };
  const answer = await orRefusal(api('postRecitations', { body }));
  await store.update((snapshot) => {
    if ('reply' in answer) return settleCounts(snapshot, ledger, answer.reply);
    const refusal = { error: answer.refusal, wholeBatch: true };
    return { set: notingRefusals(snapshot, Object.fromEntries(batch.map(({ name }) => [name, refusal]))) };
  });
  return 'reply' in answer;
}

/**
 * Sends the recitations and undos queued now, and takes in other devices' counts. Items of a batch that was
 * refused whole go last and apart, so that they block nothing.
 */
export async function syncCounts(store: UserStore, api: Api, pull: boolean): Promise<void> {
  const snapshot = store.snapshot();
  const items = sendable(snapshot);
  const wasRefused = (item: CountItem): boolean => item.name in snapshot.refusals;
  let answered = false;
  for (const group of [items.filter((item) => !wasRefused(item)), items.filter(wasRefused)]) {
    for (let start = 0; start < group.length; start += LIMITS.batchItems) {
      if (await exchange(store, api, group.slice(start, start + LIMITS.batchItems))) answered = true;
    }
  }
  if (pull && !answered) await exchange(store, api, []);
}
