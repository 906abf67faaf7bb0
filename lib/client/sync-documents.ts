import { orRefusal, type Api } from './api';
import { DOCUMENTS, winners, type DocumentKind, type Documents } from './documents';
import { notingRefusals } from './refusals';
import { editsOf, type Snapshot } from './snapshot';
import { copiesName, editName } from './stored-format';
import type { UserStore, Writes } from './user-store';

function keeping<Kind extends DocumentKind>(
  snapshot: Snapshot,
  kind: Kind,
  copies: Documents[Kind][],
): Writes['set'] {
  return { [copiesName(kind)]: winners(kind, [...snapshot.copies(kind), ...copies]) };
}

/** Sends the latest unsent edit of each document. The edits before it go with it. */
export async function pushDocuments<Kind extends DocumentKind>(
  store: UserStore,
  api: Api,
  kind: Kind,
): Promise<void> {
  const { idOf, put } = DOCUMENTS[kind];
  const edits = editsOf(store.snapshot(), kind);
  for (const value of winners(
    kind,
    edits.map((edit) => edit.value),
  )) {
    const name = editName(kind, value);
    if (name in store.snapshot().refusals) continue;
    const answer = await orRefusal(put(api, value));
    const sent = edits.filter((edit) => idOf(edit.value) === idOf(value)).map((edit) => edit.name);
    await store.update((snapshot) =>
      'reply' in answer
        ? {
            set: { ...keeping(snapshot, kind, [answer.reply]), ...notingRefusals(snapshot, {}, sent) },
            remove: sent,
          }
        : { set: notingRefusals(snapshot, { [name]: { error: answer.refusal, wholeBatch: false } }) },
    );
  }
}

/** A refused read leaves the saved copies as they are. */
export async function pullDocuments<Kind extends DocumentKind>(
  store: UserStore,
  api: Api,
  kind: Kind,
): Promise<void> {
  const answer = await orRefusal(DOCUMENTS[kind].list(api));
  if ('reply' in answer) await store.update((snapshot) => ({ set: keeping(snapshot, kind, answer.reply) }));
}
