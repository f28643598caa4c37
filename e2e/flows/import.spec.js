import { buildSample } from '../../dev/buildSample';
import { buildExport } from '../../dev/exports/buildExport';
import { generateLists } from '../../dev/exports/generateAccounts';
import { expect, test } from '../support/fixtures';

const buildFortyNonFollowers = () =>
  buildExport(
    generateLists({ seed: 7, followerCount: 120, followingCount: 150, mutualCount: 110 }),
  );

async function expectFreePreviewOfForty(app) {
  await expect(app.getControl('40 don’t follow you back', 'heading')).toBeVisible();
  await app.expectText('20 of 40');
  await app.scrollListUntil(app.getText('20 more accounts'));
}

test('an export picked in the file picker shows the count, 20 rows and the locked row', async ({
  app,
}) => {
  await app.importFile(await buildFortyNonFollowers());

  await expectFreePreviewOfForty(app);
});

test('the results are still there after a reload', async ({ app }) => {
  await app.importFile(await buildFortyNonFollowers());

  await app.open();

  await expectFreePreviewOfForty(app);
});

test('"Try again" after an HTML export imports the next file', async ({ app }) => {
  await app.pickFile(await buildSample('html'));
  await app.expectText('This export is HTML; request JSON in the export settings.');

  await app.pickFile(await buildFortyNonFollowers(), 'Try again');
  await app.tap('Continue');

  await expectFreePreviewOfForty(app);
});

test('the guide ends in an import', async ({ app }) => {
  await app.tap('How to get your file');
  await app.tap('Next');
  await app.tap('Next');

  await app.importFile(await buildFortyNonFollowers());

  await expectFreePreviewOfForty(app);
});

test('a sample from the dev menu goes through the import flow', async ({ app }) => {
  await app.chooseDevOption('Second account');

  await app.tap('Import ZIP');
  await app.tap('Continue');

  await expect(app.getControl('Followers, 386')).toBeVisible();
});
