import type { Page } from '@playwright/test';

import { button, choose, expect, fill, front, tap, toast } from './app';

/** Takes the fields by their labels: Length, Width, Quantity, Label. */
export async function addPart(page: Page, values: Record<string, string>) {
  const form = front(page).getByTestId('part-entry');
  await fill(form, values);
  await tap(form, 'Add part');
  await expect(form.getByRole('textbox', { name: 'Length' })).toHaveValue('');
  await expect(toast(page)).toContainText('Added');
}

/** Waits until the search has ended by itself. */
export async function planCuts(page: Page, label = 'Plan cuts') {
  await tap(page, label);
  await expect(front(page).getByTestId('result')).toBeVisible();
  await expect(button(page, 'Stop')).toBeHidden({ timeout: 20_000 });
}

export async function saveCutList(page: Page, name: string) {
  await tap(page, 'Save list');
  await fill(page, { Name: name });
  await tap(page, 'Save');
  await expect(front(page).getByRole('heading', { name, level: 1 })).toBeVisible();
}

export async function priceStock(page: Page, price: string) {
  await choose(page, 'Stock');
  await tap(page, /As many as needed/);
  await fill(page, { 'Price each': price });
  await tap(page, 'Save');
}

export async function fromMenu(page: Page, item: string) {
  await tap(page, 'More actions');
  await tap(page, item);
}
