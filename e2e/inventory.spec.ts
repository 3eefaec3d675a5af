import { button, checkScreen, choose, expect, field, fill, front, open, restart, tap, test } from './support/app';
import { addItem, INVENTORY, itemCard } from './support/inventory';

/** Headless Chromium shows no notifications, so this stands in for the browser's side. */
async function watchNotifications(page, answer) {
  const shown = [];
  await page.exposeFunction('notified', (text) => shown.push(text));
  await page.addInitScript((given) => {
    window.Notification = class {
      static get permission() {
        return localStorage.getItem('permission') ?? 'default';
      }
      static async requestPermission() {
        localStorage.setItem('permission', given);
      }
      constructor(title, { body }) {
        window.notified(`${title} / ${body}`);
      }
    };
  }, answer);
  return shown;
}

test('an item at its minimum gets the badge, also with notifications denied', { tag: '@check-8' }, async ({ page }) => {
  const shown = await watchNotifications(page, 'denied');
  await open(page, INVENTORY);
  await checkScreen(page, 'inventory-empty');
  await addItem(page, { Name: 'Walnut 8/4', Quantity: '42.5', Minimum: '20', Location: 'Rack A' });
  await front(page).getByTestId('add').click();
  await fill(page, { Name: 'Brass hinges', Quantity: '5', Minimum: '5' });
  await tap(page, 'Rack A');
  await tap(page, /^Category/);
  await choose(page, 'Hardware');
  await checkScreen(page, 'inventory-editor');
  await tap(page, 'Save');

  await expect(itemCard(page, 'Brass hinges')).toContainText('Low stock');
  await expect(itemCard(page, 'Brass hinges')).toContainText('Hardware · Rack A');
  await expect(itemCard(page, 'Walnut')).not.toContainText('Low stock');
  await restart(page);
  await checkScreen(page, 'inventory');
  expect(shown).toEqual([]);

  const cards = page.getByTestId('item');
  await page.getByRole('checkbox', { name: 'Lumber' }).click();
  await expect(cards).toHaveText([/Walnut/]);
  await page.getByRole('checkbox', { name: 'Lumber' }).click();
  await page.getByRole('searchbox').fill('rack brass');
  await expect(cards).toHaveText([/Brass/]);

  await open(page, `${INVENTORY}&low=1`);
  await expect(cards).toHaveText([/Brass/]);
  await button(page, 'One more: Brass hinges').click({ clickCount: 12 });
  await expect(cards.getByTestId('stock')).toHaveText('17 pieces');
  await page.getByRole('checkbox', { name: 'Low stock (0)' }).click();

  await tap(page, /^Walnut/);
  await tap(page, 'Delete');
  await page.getByTestId('confirm').click();
  await expect(cards).toHaveText([/Brass/]);
});

test('stock going 6, 5, 4, 7, 5 notifies exactly twice, across restarts', async ({ page }) => {
  const shown = await watchNotifications(page, 'granted');
  await open(page, INVENTORY);
  await addItem(page, { Name: 'Glue', Quantity: '6', Minimum: '5' });
  for (const [key, clickCount, stock] of [
    ['One less: Glue', 1, 5],
    ['One less: Glue', 1, 4],
    ['One more: Glue', 3, 7],
    ['One less: Glue', 2, 5],
  ]) {
    await button(page, key).click({ clickCount });
    await expect(page.getByTestId('stock')).toHaveText(`${stock} pieces`);
    await restart(page);
  }
  expect(shown).toEqual(Array(2).fill('Low stock: Glue / In stock: 5 pieces. Minimum: 5 pieces.'));
});

test('inventory fields show in the editor, and ask before losing values', { tag: '@settings' }, async ({ page }) => {
  const FIELDS = '/preferences/inventory-fields';
  await open(page, FIELDS);
  await checkScreen(page, 'fields-empty');
  for (const [Name, type] of [
    ['Grade', 'Text'],
    ['Moisture', 'Number'],
    ['Bought', 'Date'],
  ]) {
    await tap(page, 'Add field');
    await fill(page, { Name });
    await choose(page, type);
    await tap(page, 'Save');
    await expect(button(page, `${Name}, ${type} · Not in use`)).toBeVisible();
  }
  await tap(page, 'Move Moisture up');
  await expect(page.getByTestId('reorder-row')).toHaveText([/Moisture/, /Grade/, /Bought/]);

  await open(page, INVENTORY);
  await addItem(page, { Name: 'Ash', Grade: '2' });
  await front(page).getByTestId('add').click();
  await fill(page, { Name: 'Oak', Grade: 'FAS', Moisture: 'damp' });
  await tap(page, 'Save');
  await expect(front(page).getByRole('alert')).toContainText('Not a number');
  await fill(page, { Moisture: '8.5' });
  await tap(page, /^Bought/);
  await tap(page, 'Today');
  await tap(page, 'Save');
  await expect(itemCard(page, 'Oak')).toBeVisible();

  await open(page, FIELDS);
  await checkScreen(page, 'fields');
  await tap(page, /^Moisture/);
  await fill(page, { Name: 'MC' });
  await checkScreen(page, 'field-sheet');
  await tap(page, 'Save');
  await tap(page, 'Grade, Text · 2 items');
  await choose(page, 'Number');
  await tap(page, 'Save');
  await expect(front(page)).toContainText('1 item would lose its value');
  await tap(page, 'Cancel');
  await tap(page, 'Save');
  await tap(page, 'Change type');
  await expect(button(page, 'Grade, Number · 1 item')).toBeVisible();
  await tap(page, /^Bought/);
  await tap(page, 'Delete');
  await expect(front(page)).toContainText('1 item would lose its value');
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('reorder-row')).toHaveCount(2);

  await open(page, INVENTORY);
  await tap(page, /^Oak/);
  await expect(field(page, 'MC')).toHaveValue('8.5');
  await expect(field(page, 'Grade')).toHaveValue('');
  await expect(button(page, /^Bought/)).toBeHidden();
});
