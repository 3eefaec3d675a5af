import type { Minor } from '../numbers/money';
import type { StoredSize } from '../numbers/size';
import type { CutList, CutResult, CutStock } from '../records/shop';

export type ShoppingRow = {
  materialId: string;
  /** The material's name. */
  material: string;
  /** null where the list does not say. */
  thickness: StoredSize | null;
  length: StoredSize;
  /** A sheet's width, or the width of a lumber material where the list gives one. */
  width: StoredSize | null;
  qty: number;
  /** Of one sheet or board, in the list's currency. */
  price: Minor | null;
};

/** The stock rows that a plan cuts from, offcuts on hand included, and how many of each. */
export function stockTaken({ inputs, plans }: CutResult): { row: CutStock; qty: number }[] {
  return plans.flatMap(({ materialId, plan }) =>
    inputs.stock
      .filter((row) => row.materialId === materialId)
      .map((row, at) => ({ row, qty: plan.layouts.reduce((n, { stock, count }) => n + (stock === at ? count : 0), 0) }))
      .filter(({ qty }) => qty > 0),
  );
}

/** What the saved plan needs bought. Empty when there is no plan. */
export function shoppingOf({ result }: Pick<CutList, 'result'>): ShoppingRow[] {
  if (!result) return [];
  const bought = stockTaken(result).filter(({ row }) => !row.offcutId);
  return result.inputs.materials.flatMap(({ id, name, thickness, width }) =>
    bought
      .filter(({ row }) => row.materialId === id)
      .map(({ row, qty }) => ({
        materialId: id,
        material: name,
        thickness,
        length: row.length,
        width: row.width ?? width,
        qty,
        price: row.price,
      })),
  );
}
