import { readFile } from 'node:fs/promises';
import { buildExport } from '../../dev/exports/buildExport';
import { expect, test } from '../support/fixtures';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

const staying = { username: 'staying.follower', timestamp: 1_500_000_000 };
const lost = { username: 'lost.follower', timestamp: 1_600_000_000 };
const gained = { username: 'new.follower', timestamp: 1_798_000_000 };

const buildMonth = (exportedOn, followers) =>
  buildExport({ exportedOn, followers, following: [staying] });

test('two months imported in reverse order show the right new and lost followers', async ({
  app,
}) => {
  await app.enablePremium();
  await app.importFile(await buildMonth('2027-01-08', [staying, gained]));
  await app.importFile(await buildMonth('2026-12-08', [staying, lost]));

  await app.tap(/^Compare/);

  await expect(app.getUsernames()).toHaveText([gained.username]);
  await app.tap('Lost followers, 1', 'radio');
  await expect(app.getUsernames()).toHaveText([lost.username]);
});

test('swiping away the last import returns to Welcome', async ({ app }) => {
  await app.importSamples('second-account');
  await app.tap('History');

  await app.swipeLeft(app.getControl(/^Dec 8, 2026/));
  await app.getText(/^Delete$/).click();
  await app.tap('Delete import');

  await app.expectText('See who doesn’t follow you back');
});

test('tapping a bar shows its value', async ({ app, page }) => {
  await app.importFile(await buildMonth('2026-12-08', [staying, lost]));
  await app.tap('Chart');
  await app.tap('Year', 'radio');

  await page.getByTestId('follower-bars').getByText('2018').click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '2018, 0 followers');
});

test('the shared image is 1080 × 1350 pixels', async ({ app, page }) => {
  await app.importSamples('second-account');
  await app.tap('Share card');

  const download = page.waitForEvent('download');
  await app.tap('Share');

  const image = await readFile(await (await download).path());
  expect([image.readUInt32BE(PNG_WIDTH_OFFSET), image.readUInt32BE(PNG_HEIGHT_OFFSET)]).toEqual([
    1080, 1350,
  ]);
});
