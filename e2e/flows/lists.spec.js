import { expect, test } from '../support/fixtures';

const getScrollOffset = (app) => app.getList().evaluate((list) => list.scrollTop);

test('the search field keeps its focus while the results change', async ({ app, page }) => {
  await app.enablePremium();
  await app.importSamples('first-month');
  const searchField = page.getByRole('searchbox');

  await searchField.pressSequentially('an!', { delay: 250 });

  await app.expectText('No matches');
  await expect(searchField).toBeFocused();
});

test('hiding an account holds the scroll position', async ({ app, page }) => {
  await app.enablePremium();
  await app.importSamples('first-month');
  await app.scrollListTo(3000);
  await app.getControl(/^Hide /).hover();
  const offsetBeforeHide = await getScrollOffset(app);

  await page.mouse.down();
  await page.mouse.up();

  await expect(app.getControl('Undo')).toBeVisible();
  expect(await getScrollOffset(app)).toBe(offsetBeforeHide);
});

test('scrolling loads the pages up to the end of a long list', async ({ app }) => {
  await app.enablePremium();
  await app.importSamples('second-month');

  // The sample's undated follows sort after more than two pages of dated ones.
  await app.scrollListUntil(app.getText('No date in your file'));

  expect(await app.getUsernames().count()).toBeLessThan(40);
});
