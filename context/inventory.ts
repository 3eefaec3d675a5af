import {
  countLowItems,
  listItems,
  listLocations,
  stepItem,
  writeItem,
  type ItemFilter,
  type StockChange,
} from '@/lib/db/inventory';
import { inventoryItems } from '@/lib/db/schema';
import { STOCK_UNITS, type ItemDetails } from '@/lib/domain/inventory/stock';
import type { Decimal } from '@/lib/domain/numbers/money';
import type { InventoryItem } from '@/lib/domain/records/inventory';
import { translate } from '@/lib/i18n/text';
import { askToNotify, notify } from '@/lib/platform/notifications';

import { database } from './database';
import { usePagedQuery, useQuery, type Paged } from './query';
import { currentFormats } from './text';

export type { ItemFilter };

const SUGGESTED_LOCATIONS = 8;

export const useLowStockCount = (): number => useQuery(countLowItems, []) ?? 0;

export const useItems = (filter: ItemFilter, keptIds: ReadonlySet<string>): Paged<InventoryItem> =>
  usePagedQuery((q, limit) => listItems(q, filter, limit, [...keptIds]), [filter]);

export const useLocations = (): string[] => useQuery((q) => listLocations(q, SUGGESTED_LOCATIONS), []) ?? [];

/** An amount with its unit, such as "3 sheets". */
export function stockText(qty: Decimal, unit: string): string {
  const known = STOCK_UNITS.find((candidate) => candidate === unit);
  // Millions have a plural form of their own in some languages.
  const word = known ? translate(`inventory.units.${known}`, { count: Math.min(Number(qty), 2) }) : unit;
  return `${currentFormats().number(qty)} ${word}`;
}

/** The stock is saved and badged whether or not this works, so nothing waits for it. */
function announce({ id, item, crossed }: StockChange): void {
  const { name, qty, minQty, unit } = item;
  if (minQty === null) return;
  const topic = translate('inventory.low');
  const title = translate('inventory.alert.title', { name });
  const body = translate('inventory.alert.body', { left: stockText(qty, unit), minimum: stockText(minQty, unit) });
  askToNotify(topic)
    .then(() => (crossed ? notify({ id, topic, title, body }) : undefined))
    .catch(console.warn);
}

/** Setting a minimum is the moment to ask for permission to notify. */
export const saveItem = async (item: ItemDetails, id?: string): Promise<void> =>
  announce(await database().write((tx) => writeItem(tx, item, id)));

export async function stepItemStock(id: string, step: 1 | -1): Promise<void> {
  const change = await database().write((tx) => stepItem(tx, id, step));
  if (change.crossed) announce(change);
}

export const deleteItem = (id: string): Promise<void> => database().write((tx) => tx.remove(inventoryItems, id));
