import type { Page } from '@playwright/test';

import { button, choose, expect, fill, front, open, openTab, tap, toast, toggle } from './app';

const title = (page: Page, name: string) => front(page).getByRole('heading', { name, exact: true, level: 1 });

/** Saves the open sheet and waits for it to close. */
export async function saveSheet(page: Page, name: string) {
  await tap(page, 'Save');
  await expect(page.getByRole('dialog', { name, exact: true })).toHaveCount(0);
}

/** From any screen, without a reload, so it works offline. */
export async function openBusiness(page: Page, segment: string) {
  while (await button(page, 'Back').isVisible()) await tap(page, 'Back');
  await openTab(page, 'Business');
  await choose(page, segment);
}

/** `details` go by label: Phone, Email, Address, Notes. Ends on the client's screen. */
export async function addClient(page: Page, name: string, details: Record<string, string> = {}) {
  await openBusiness(page, 'Clients');
  await tap(page, 'New client');
  await fill(page, { Name: name, ...details });
  await saveSheet(page, 'New client');
  await expect(title(page, name)).toBeVisible();
}

/** Ends on the project's screen. `client` must exist. */
export async function addProject(page: Page, name: string, { client = '', quoted = '' } = {}) {
  await openBusiness(page, 'Projects');
  await tap(page, 'New project');
  await fill(page, { Name: name, 'Quoted price': quoted });
  if (client) {
    await tap(page, /^Client:/);
    await front(page).getByRole('button', { name: client }).click();
  }
  await saveSheet(page, 'New project');
  await expect(title(page, name)).toBeVisible();
}

export async function openProject(page: Page, name: string) {
  await openBusiness(page, 'Projects');
  await front(page).getByRole('button', { name }).last().click();
  await expect(title(page, name)).toBeVisible();
}

export const changeOrder = (page: Page, description: string) =>
  front(page).getByTestId('change-order').filter({ hasText: description });

/** On a project's overview. */
export async function addChangeOrder(
  page: Page,
  description: string,
  price: string,
  { taxable = true, approve = true } = {},
) {
  await tap(page, 'New change order');
  await fill(page, { Description: description, 'Price change': price });
  if (!taxable) await toggle(page, 'Taxable');
  await saveSheet(page, 'New change order');
  if (approve) await tap(changeOrder(page, description), 'Approve');
  await expect(changeOrder(page, description)).toContainText(approve ? 'Approved' : 'Awaiting approval');
}

type Labelled = Record<string, string>;

/** `values` go by label: 'Business name', 'Tax name', 'Tax rate'. `invoice` and `quote` take Prefix and 'Next number'. */
export async function fillProfile(
  page: Page,
  values: Labelled,
  numbering: { invoice?: Labelled; quote?: Labelled } = {},
) {
  await open(page, '/preferences/business');
  await fill(page, values);
  for (const [kind, fields] of Object.entries(numbering)) await fill(page.getByTestId(`${kind}-defaults`), fields);
  await tap(page, 'Save');
  await expect(toast(page)).toContainText('Saved');
}
