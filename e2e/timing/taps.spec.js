import { buildExport } from '../../dev/exports/buildExport';
import { generateLists } from '../../dev/exports/generateAccounts';
import { test } from '../support/fixtures';

const FOLLOWER_COUNTS = [1500, 100_000];
const REPEAT_COUNT = 5;
const HISTORY_LENGTH = 50;
const LOST_SHARE = 0.02;

const getMedian = (values) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** Returns the milliseconds from the last input event to the first frame that shows `pattern`. */
async function waitForText(page, pattern) {
  const duration = await page.waitForFunction(
    (source) =>
      new RegExp(source).test(document.body.innerText) &&
      performance.now() - (globalThis.lastInputTime ?? 0),
    pattern.source,
    { polling: 'raf' },
  );
  return duration.jsonValue();
}

function recordInputTimes() {
  for (const type of ['pointerup', 'input', 'change']) {
    document.addEventListener(type, () => (globalThis.lastInputTime = performance.now()), true);
  }
}

for (const followerCount of FOLLOWER_COUNTS) {
  test(`${followerCount} followers`, async ({ app, page }) => {
    const durationsByAction = {};
    async function measure(actionName, performAction, pattern) {
      await performAction();
      durationsByAction[actionName] ??= [];
      durationsByAction[actionName].push(await waitForText(page, pattern));
    }
    const measureTap = (actionName, label, pattern, role) =>
      measure(actionName, () => app.tap(label, role), pattern);

    await page.addInitScript(recordInputTimes);
    await app.open();
    await app.enablePremium();

    const lists = generateLists({
      seed: followerCount,
      followerCount,
      followingCount: 1200,
      mutualCount: 900,
      pendingCount: 30,
    });
    const lostCount = followerCount * LOST_SHARE;
    const firstByName = lists.followers
      .slice(lostCount)
      .map(({ username }) => username)
      .sort()[0];
    const months = [
      { exportedOn: '2026-12-08', followers: lists.followers.slice(0, -lostCount) },
      { exportedOn: '2027-01-08', followers: lists.followers.slice(lostCount) },
    ];
    for (const month of months) {
      const file = await buildExport({ ...lists, ...month, includeProfile: true });
      const pattern = new RegExp(`You followed[^]*Exported ${month === months[0] ? 'Dec' : 'Jan'}`);
      await measure('Import, to the first rows', () => app.pickFile(file), pattern);
    }

    const screens = [
      ['Following', /^Following, /, /follow you back\.[^]*You followed/],
      ['Mutuals', /^Mutuals, /, /Since /],
      ['Pending', /^Pending requests/, /Sent /],
      ['Earliest follower', /^Earliest follower/, /Next earliest\s+[\d,]+ accounts/],
      ['Compare', /^Compare/, /New followers\s+[\d,]+ accounts/],
      ['Chart', 'Chart', /started following you[^]*Jan\n/],
    ];
    for (let repeat = 0; repeat < REPEAT_COUNT; repeat += 1) {
      await measure('Launch, to the first rows', () => page.reload(), /You followed/);
      await app.getControl(/^Compare, /).waitFor();
      for (const [actionName, label, pattern] of screens) {
        await measureTap(actionName, label, pattern);
        await app.goBack();
      }
      await measureTap('Hide', /^Hide /, new RegExp(`${repeat + 1} more hidden`));
      await measureTap('Followers', /^Followers, /, /Followed you/);
      await measureTap('Sort', 'Name, A to Z', new RegExp(`A–Z\\s+\\S\\s+${firstByName}`), 'radio');
      await measure('Search', () => page.getByRole('searchbox').fill('no.match!'), /No matches/);
    }

    await app.open();
    for (let index = months.length; index < HISTORY_LENGTH; index += 1) {
      const owner = `account.${index}`;
      const smallLists = generateLists({
        seed: index,
        followerCount: 1500,
        followingCount: 900,
        mutualCount: 700,
      });
      await app.pickFile(await buildExport({ ...smallLists, owner, includeProfile: true }));
      await app.getControl(`Switch account, showing ${owner}`).waitFor();
    }
    for (let repeat = 0; repeat < REPEAT_COUNT; repeat += 1) {
      await measureTap(`History, ${HISTORY_LENGTH} imports`, 'History', /Swipe an import/);
      await app.goBack();
    }
    await app.tap('History');
    await app.swipeLeft(app.getControl(/^Jan 8/));
    await app.getText(/^Delete$/).click();
    await measureTap('Delete an import', 'Delete import', /^(?![^]*Jan 8, 2027)/);

    for (const [actionName, durations] of Object.entries(durationsByAction)) {
      console.log(`${actionName}: ${Math.round(getMedian(durations))} ms`);
    }
  });
}
