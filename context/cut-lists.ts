import { useMemo } from 'react';

import { listPurchase, markAsCut, type Purchase } from '@/lib/actions/cut-lists';
import { changeCutList, findUnparsedCutList, listCutLists, type CutListChoice } from '@/lib/db/cut-lists';
import { cutLists } from '@/lib/db/schema';
import { today } from '@/lib/domain/calendar';
import { putPart } from '@/lib/domain/cut-list/edits';
import { starterInputs, type CutType } from '@/lib/domain/cut-list/work';
import type { StoredSize } from '@/lib/domain/numbers/size';
import type { Unsaved } from '@/lib/domain/records/fields';
import type { CutInputs, CutList, CutResult, Offcut } from '@/lib/domain/records/shop';
import { Refusal } from '@/lib/domain/refusal';
import { translate } from '@/lib/i18n/text';
import { newId } from '@/lib/platform/ids';

import { database } from './database';
import { useQuery } from './query';
import { currentSettings } from './settings';

export type { CutListChoice };

function useParsed<T>(json: string | null | undefined): T | null {
  return useMemo(() => (json ? (JSON.parse(json) as T) : null), [json]);
}

/** undefined while it loads, and null when there is no such list. */
export function useCutList(id: string | undefined): CutList | null | undefined {
  const row = useQuery((q) => findUnparsedCutList(q, id ?? ''), [id]);
  const inputs = useParsed<CutInputs>(row?.inputs);
  const result = useParsed<CutResult>(row?.result);
  return useMemo(() => row && inputs && { ...row, inputs, result }, [row, inputs, result]);
}

export const useCutListChoices = (type?: CutType): CutListChoice[] | undefined =>
  useQuery((q) => listCutLists(q, type), [type]);

export const putCutList = (list: Unsaved<CutList> & { id?: string }): Promise<string> =>
  database().write((tx) => tx.put(cutLists, list));

export const updateCutList = (id: string, change: (list: CutList) => Partial<CutList>): Promise<void> =>
  database().write((tx) => changeCutList(tx, id, change));

export const deleteCutList = (id: string): Promise<void> => database().write((tx) => tx.remove(cutLists, id));

export const markCutListAsCut = (id: string, kept: Unsaved<Offcut>[]): Promise<void> =>
  database().write((tx) => markAsCut(tx, id, kept));

/** Returns the new board list's id. */
export const sendToBoardList = (purchase: Purchase): Promise<string> =>
  database().write((tx) => listPurchase(tx, purchase));

export type SentPart = { label: string; length: StoredSize; width: StoredSize | null; qty: number };

/** The part joins the material of the list's last part. A sheet list needs a width; a lumber list drops it. */
export async function sendPartToCutList(
  target: { id: string } | { newName: string; type: CutType },
  part: SentPart,
): Promise<string> {
  function withPart(type: CutType, inputs: CutInputs): CutInputs {
    if (type === 'sheet' && !part.width) throw new Refusal('cuts.errors.needsWidth');
    const materialId = inputs.parts[inputs.parts.length - 1]?.materialId ?? inputs.materials[0].id;
    const width = type === 'sheet' ? part.width : null;
    return putPart(inputs, { ...part, id: newId(), materialId, width, grainLocked: true });
  }
  if ('id' in target) {
    await updateCutList(target.id, ({ type, inputs }) => ({ inputs: withPart(type, inputs) }));
    return target.id;
  }
  const { type, newName: name } = target;
  const settings = currentSettings();
  const { units, currency } = settings;
  const inputs = withPart(type, starterInputs(type, units, settings, translate(`cuts.${type}.material`)));
  const details = { name, notes: '', date: today(), projectId: null };
  return putCutList({ ...details, type, units, currency, inputs, result: null, ticks: [], cutAt: null });
}
