import { choose, expect, field, front, open, restart, tap, test, toast } from './support/app';
import { chooseAction, confirm, headline, issueNewInvoice, saveDocument } from './support/billing';

const tag = '@settings';

test('an invoice keeps its currency, and two currencies are never summed', { tag }, async ({ page }) => {
  await issueNewInvoice(page, 'Harbor Café', { description: 'Counter', price: '1,500.00' });
  await open(page, '/preferences/currency');
  await front(page).getByRole('searchbox').fill('euro');
  await choose(page, /EUR · /);
  await expect(toast(page)).toContainText('EUR');
  await restart(page);
  await issueNewInvoice(page, 'Mill Street Bakery', { description: 'Shelf', price: '200' });

  await open(page, '/business?segment=documents');
  await expect(front(page).getByTestId(/^owed-.*-figure$/)).toHaveText(['€200.00', '$1,500.00']);
  await expect(front(page)).not.toContainText('1,700');
  await tap(page, /INV-0001/);
  await chooseAction(page, 'Edit');
  await confirm(page);
  await saveDocument(page);
  await expect(headline(page)).toHaveText('$1,500.00');
});

test.describe('on a German phone set to English', () => {
  test.use({ locale: 'de-DE' });
  test('numbers are read the German way, also after reopening and saving', { tag }, async ({ page }) => {
    await open(page, '/settings');
    await choose(page, 'English');
    await expect(page.getByRole('tab', { name: 'Calculators' })).toBeVisible();
    await restart(page);
    await issueNewInvoice(page, 'Harbor Café', { description: 'Worktop', qty: '2,5', price: '1.248,50' });
    await expect(headline(page)).toHaveText('3.121,25 €');

    await restart(page);
    await chooseAction(page, 'Edit');
    await confirm(page);
    await tap(page, /^Worktop/);
    await expect(field(page, 'Quantity')).toHaveValue('2,5');
    await expect(field(page, 'Unit price')).toHaveValue('1.248,50');
    await tap(page, 'Save');
    await saveDocument(page);
    await restart(page);
    await expect(headline(page)).toHaveText('3.121,25 €');
  });
});
