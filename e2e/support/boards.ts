import type { Page } from '@playwright/test';

import { expect, fill, front, tap } from './app';

/** Saves the calculator's boards and ends on the saved list. `project` must exist. */
export async function saveBoardList(page: Page, name: string, project?: string) {
  await tap(page, 'Save list');
  await fill(page, { Name: name });
  if (project) {
    await tap(page, /^Project:/);
    await tap(page, project);
  }
  await tap(page, 'Save');
  await expect(front(page).getByRole('heading', { name, level: 1 })).toBeVisible();
}
