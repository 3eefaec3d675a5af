import { addOffcuts, takeOffcut } from '@/lib/db/offcuts';
import { requireRecord } from '@/lib/db/querying';
import { boardLists, cutLists } from '@/lib/db/schema';
import { listStatuses } from '@/lib/db/statuses';
import type { Writer } from '@/lib/db/writer';
import { offcutsTaken } from '@/lib/domain/cut-list/offcuts';
import type { Unsaved } from '@/lib/domain/records/fields';
import type { BoardList, BoardRow, Offcut } from '@/lib/domain/records/shop';
import { Refusal } from '@/lib/domain/refusal';

/** Uses up the offcuts that the plan took, and puts `kept` on the rack. */
export async function markAsCut(tx: Writer, id: string, kept: Unsaved<Offcut>[]): Promise<void> {
  const { result, cutAt } = await requireRecord(tx.q, cutLists, id);
  if (cutAt !== null) throw new Refusal('cuts.errors.alreadyCut');
  for (const taken of result ? offcutsTaken(result) : []) await takeOffcut(tx, taken.id, taken.qty);
  await addOffcuts(tx, kept);
  await tx.update(cutLists, id, { cutAt: tx.device.now() });
}

export type Purchase = Pick<BoardList, 'name' | 'projectId' | 'units' | 'currency'> & { rows: Omit<BoardRow, 'id'>[] };

/** The plan has already counted the waste, so the board list adds none. */
export async function listPurchase(tx: Writer, { rows, ...list }: Purchase): Promise<string> {
  const [first] = await listStatuses(tx.q, 'boardList');
  const numbered = rows.map((row) => ({ ...row, id: tx.device.newId() }));
  return tx.put(boardLists, { ...list, rows: numbered, statusId: first.id, wastePct: '0', createdAt: tx.device.now() });
}
