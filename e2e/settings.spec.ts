import {
  button,
  checkScreen,
  choose,
  expect,
  fill,
  front,
  open,
  openTab,
  restart,
  tap,
  test,
  toast,
  toggle,
} from './support/app';

const tag = '@settings';
const GROUND = { light: 'rgb(240, 244, 248)', dark: 'rgb(11, 17, 32)' };
const chosen = (page, name) => front(page).getByRole('radio', { name, checked: true });

test('the theme follows the system until one is chosen, and never flashes', { tag }, async ({ page }) => {
  await open(page, '/settings');
  await checkScreen(page, 'settings');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(front(page)).toHaveCSS('background-color', GROUND.dark);
  await choose(page, /^Light/);
  await expect(front(page)).toHaveCSS('background-color', GROUND.light);

  await page.addInitScript(() => {
    window.grounds = new Set();
    (function watchFrame() {
      for (const surface of document.querySelectorAll('html:has(body), body, #root div:has([role=main]), [role=main]'))
        window.grounds.add(getComputedStyle(surface).backgroundColor);
      requestAnimationFrame(watchFrame);
    })();
  });
  for (const [theme, colorScheme] of [
    [/^System/, 'dark'],
    [/^Dark/, 'light'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await choose(page, theme);
    await restart(page);
    await expect(chosen(page, theme)).toBeVisible();
    const grounds = await page.evaluate(() => [...window.grounds]);
    expect(grounds.filter((ground) => ground !== 'rgba(0, 0, 0, 0)')).toEqual([GROUND.dark]);
  }
  await openTab(page, 'Calculators');
  await expect(front(page)).toHaveCSS('background-color', GROUND.dark);
});

for (const [locale, language, units, currency, paper] of [
  ['en-US', 'English', 'Imperial', /USD · \$1,248\.50$/, 'US Letter'],
  ['de-DE', 'Deutsch', 'Metrisch', /EUR · 1\.248,50\s€$/, 'A4'],
  ['es-MX', 'Español', 'Métrico', /MXN · \$1,248\.50$/, 'Carta'],
  ['ja-JP', 'English', 'Metric', /JPY · ￥1,249$/, 'A4'],
]) {
  test.describe(() => {
    test.use({ locale });
    test(`first launch in ${locale} takes its settings from the region`, { tag }, async ({ page }) => {
      await open(page, '/settings');
      await expect(chosen(page, language)).toBeVisible();
      await open(page, '/preferences/shop');
      await expect(chosen(page, units)).toBeVisible();
      await expect(chosen(page, paper)).toBeVisible();
      await open(page, '/preferences/currency');
      await expect(chosen(page, currency)).toBeVisible();
    });
  });
}

test('statuses are added, ordered and renamed, and the rest follow the language', { tag }, async ({ page }) => {
  const rows = page.getByTestId('reorder-row');
  const expectOrder = (names) => expect(rows).toHaveText(names.split(', ').map((name) => new RegExp(name)));
  await open(page, '/settings');
  await tap(page, /^Project statuses/);
  await tap(page, 'Add status');
  await tap(page, 'Save');
  await expect(front(page).getByRole('alert')).toHaveText('Needed');
  await fill(page, { Name: ' design' });
  await expect(front(page).getByRole('alert')).toHaveText('That name is already in the list');
  await fill(page, { Name: 'Cancelled' });
  await toggle(page, 'Closed');
  await checkScreen(page, 'status-sheet');
  await tap(page, 'Save');
  await expect(button(page, 'Cancelled, Not in use · Closed')).toBeVisible();
  await tap(page, /^Quote/);
  await fill(page, { Name: 'Estimate' });
  await tap(page, 'Save');
  await tap(page, 'Move Cancelled up');
  await expectOrder('Estimate, Design, Construct, Finish, Cancelled, Delivered');
  await checkScreen(page, 'statuses');

  const target = await rows.nth(2).boundingBox();
  await page.getByTestId('drag-handle').first().hover();
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(target.x + 22, target.y + target.height / 2 + 10, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expectOrder('Design, Construct, Estimate, Finish, Cancelled, Delivered');

  await tap(page, 'Back');
  await choose(page, 'Deutsch');
  await expect(page.getByRole('tab', { name: 'Rechner' })).toBeVisible();
  await restart(page);
  await tap(page, /^Projektstatus/);
  await expectOrder('Entwurf, ., Estimate, ., Cancelled, liefert');
});

test('the last status stays', { tag }, async ({ page }) => {
  await open(page, '/preferences/statuses?kind=boardList');
  for (const name of [/^Ordered/, /^Received/]) {
    await tap(page, name);
    await tap(page, 'Delete');
    await page.getByTestId('confirm').click();
  }
  await tap(page, /^Shopping list/);
  await tap(page, 'Delete');
  await expect(toast(page)).toContainText('The last status cannot be deleted');
});

test('About shows the version and the credits', { tag }, async ({ page }) => {
  await open(page, '/settings');
  await tap(page, /^About/);
  await expect(front(page)).toContainText(/Version \d+\.\d+\.\d+/);
  await expect(front(page)).toContainText('SIL Open Font License');
  await checkScreen(page, 'about');
});
