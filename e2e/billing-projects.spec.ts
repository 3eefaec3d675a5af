import { checkScreen, expect, fill, front, open, tap, test, toast, toggle } from './support/app';
import { chooseAction, confirm, headline, issueInvoice, saveDocument, title, total } from './support/billing';
import { addChangeOrder, addClient, addProject, changeOrder, openProject } from './support/projects';

test('change orders are billed once, and details reach an issued invoice only on purpose', async ({ page }) => {
  await open(page);
  await addClient(page, 'Harbor Café');
  await addProject(page, 'Bar', { client: 'Harbor Café', quoted: '2000' });
  await addChangeOrder(page, 'Foot rail', '300');
  await addChangeOrder(page, 'Glass rack', '120');
  await tap(page, 'New quote');
  await expect(total(page)).toContainText('$2,000.00');
  await fill(page, { Discount: '10' });
  await saveDocument(page);

  await tap(page, 'Convert to invoice');
  await toggle(page, 'Glass rack');
  await expect(total(page)).toContainText('$2,100.00');
  await checkScreen(page, 'billing-changes');
  await tap(page, 'Issue invoice');
  await expect(title(page)).toHaveText('Invoice INV-0001');
  await expect(front(page)).toContainText('1 approved change order is not billed yet.');
  await tap(page, 'Add to this invoice');
  await expect(total(page)).toContainText('$2,220.00');
  await tap(page, 'Add to this invoice');
  await expect(headline(page)).toHaveText('$2,220.00');

  await tap(page, 'Add business details');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /logo/)]);
  await chooser.setFiles('assets/images/icon.png');
  await expect(front(page).locator('img')).toBeAttached();
  await fill(page, { 'Business name': 'North Joinery' });
  await tap(page, 'Save');
  await expect(toast(page)).toContainText('Saved');
  if (!(await front(page).getByTestId('standing').isVisible())) await tap(page, 'Back');
  await tap(page, 'Update details');
  await confirm(page);
  await tap(page, 'PDF');
  const paper = page.frameLocator('iframe:visible');
  await expect(paper.locator('body')).toContainText('North Joinery');
  await expect(paper.locator('img')).toHaveAttribute('src', /^data:image\/png;base64,iVBOR/);
  await checkScreen(page, 'billing-logo');
  await tap(page, 'Back');

  await chooseAction(page, 'Edit');
  await confirm(page);
  await tap(page, /^Glass rack/);
  await tap(page, 'Delete');
  await saveDocument(page);
  await openProject(page, 'Bar');
  await expect(changeOrder(page, 'Foot rail')).toContainText('INV-0001');
  await expect(front(page)).toContainText('$2,220.00');
  await tap(page, 'New invoice');
  await tap(page, 'Bill Glass rack');
  await saveDocument(page);
  await issueInvoice(page);
  await expect(headline(page)).toHaveText('$120.00');
  await expect(front(page)).not.toContainText('not billed yet');
});
