import type { Page } from '@playwright/test';

import { expect, fill, front, tap } from './app';

export const INVENTORY = '/business?segment=inventory';

export const itemCard = (page: Page, name: string) => page.getByTestId('item').filter({ hasText: name });

/** On the inventory list. `values` are typed into the editor by their labels. */
export async function addItem(page: Page, values: Record<string, string>) {
  await front(page).getByTestId('add').click();
  await fill(page, values);
  await tap(page, 'Save');
  await expect(itemCard(page, values.Name)).toBeVisible();
}
