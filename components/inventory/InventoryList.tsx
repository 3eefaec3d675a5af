import type { ReactNode } from 'react';

export function InventoryList(): ReactNode {
  return null;
}
