import type { RecitationReply, Tally } from '@/lib/contract';
import { withItems, withTallies } from './ledger';
import { oldestFirst, standingRecitations, UNDO_DEPTH } from './own-recitations';
import { notingRefusals } from './refusals';
import { editsOf, type Snapshot } from './snapshot';
import { countName, type CountItem, type Ledger, type Refusals } from './stored-format';
import type { Writes } from './user-store';

/**
 * The recitations and undos still to send. The rest are known not to be on the server: it refused them by
 * name, or it has yet to hear of their sankalp, which goes first.
 */
export function sendable(snapshot: Snapshot): CountItem[] {
  const unknown = new Set(editsOf(snapshot, 'sankalp').map((edit) => edit.value.id));
  for (const { id } of snapshot.copies('sankalp')) unknown.delete(id);
  return snapshot.countItems.filter(
    ({ name, value }) => !unknown.has(value.sankalpId) && snapshot.refusals[name]?.wholeBatch !== false,
  );
}

const tallyKey = ({ sankalpId, sessionId, periodKey }: Omit<Tally, 'count'>): string =>
  [sankalpId, sessionId, periodKey].join();

function outcomes(reply: RecitationReply): { accepted: Set<string>; refused: Refusals } {
  const accepted = new Set<string>();
  const refused: Refusals = {};
  for (const [kind, results] of [
    ['recitation', reply.recitations],
    ['undo', reply.undone],
  ] as const) {
    for (const { id, status, error = { code: 'invalid_request' as const } } of results) {
      if (status === 'refused') refused[countName(kind, id)] = { error, wholeBatch: false };
      // An undo ends its recitation too, whichever of the two the server heard first.
      else accepted.add(countName(kind, id)).add(countName('recitation', id));
    }
  }
  return { accepted, refused };
}

/**
 * Moves what a reply acknowledged from the queue into the ledger. A screen shows the ledger plus the queue, so
 * no item may ever be in both, or in neither.
 *
 * A tally could include an item that is still queued: one whose own reply was lost, or that another tab is
 * sending. So a tally is taken only when the reply answers for every sendable item of its session and period,
 * and no other tab has changed the ledger since `asked`. Otherwise the acknowledged items are added by hand, and
 * the cursor stays, so that the tally comes again.
 */
export function settleCounts(snapshot: Snapshot, asked: Ledger, reply: RecitationReply): Writes {
  const { ledger } = snapshot;
  const { accepted, refused } = outcomes(reply);
  const done = snapshot.countItems.filter(({ name }) => accepted.has(name));
  const unanswered = sendable(snapshot).filter(({ name }) => !accepted.has(name) && !(name in refused));
  const settled = [...ledger.settled.filter(snapshot.has), ...done.map(({ name }) => name)];
  const recent = oldestFirst(standingRecitations(ledger.recent ?? [], done)).slice(-UNDO_DEPTH);

  let next: Ledger;
  if (ledger === asked && unanswered.length === 0) {
    const counts = withTallies(reply.complete ? {} : ledger.counts, reply.tallies);
    next = { cursor: reply.cursor, counts, settled, recent };
  } else {
    const inDoubt = new Set(unanswered.map(({ value }) => tallyKey(value)));
    const certain = ledger === asked ? reply.tallies.filter((tally) => !inDoubt.has(tallyKey(tally))) : [];
    const counts = withTallies(withItems(ledger.counts, done), certain);
    next = { cursor: ledger.cursor, counts, settled, recent };
  }
  return { set: { ledger: next, ...notingRefusals(snapshot, refused, settled) }, remove: settled };
}
