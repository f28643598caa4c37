import { buildZip, LISTS_DIRECTORY, toFollowerRecord } from '../../dev/exports/buildExport';
import {
  buildFiles,
  createAccount,
  FOLLOWERS_PATH,
  FOLLOWING_PATH,
  getUsernames,
  parseBytes,
  parseFiles,
  parseWithFiles,
} from './fixtures';
import { renameEntry } from './zipEditing';

const FOLLOWER_USERNAMES = ['ada', 'ben', 'cleo'];
const OTHER_ACCOUNTS = [createAccount('other')];
const OTHER_RECORDS = OTHER_ACCOUNTS.map(toFollowerRecord);

const buildOtherFiles = (directory) => buildFiles({ directory, followers: OTHER_ACCOUNTS });

function omitPath(files, path) {
  const { [path]: omittedContent, ...remainingFiles } = files;
  return remainingFiles;
}

describe('the lists directory', () => {
  test.each([
    '',
    'followers_and_following/',
    `Downloads/my export/${LISTS_DIRECTORY}`,
    'export\\connections\\followers_and_following\\',
    `threads/${LISTS_DIRECTORY}`,
    `instagram-threads-2026-12-08-Ab3dEf9h/${LISTS_DIRECTORY}`,
  ])('can be %j', async (directory) => {
    const { followers } = await parseFiles(buildFiles({ directory }));
    expect(getUsernames(followers)).toEqual(FOLLOWER_USERNAMES);
  });

  test.each(['your_instagram_activity/threads/', 'threads/', `threads/${LISTS_DIRECTORY}`])(
    'is not %s when the Instagram lists are present',
    async (directory) => {
      const { followers } = await parseWithFiles(buildOtherFiles(directory));
      expect(getUsernames(followers)).toEqual(FOLLOWER_USERNAMES);
    },
  );

  test('gets no part from another directory', async () => {
    const { followers } = await parseWithFiles({ 'old/followers_2.json': OTHER_RECORDS });
    expect(getUsernames(followers)).toEqual(FOLLOWER_USERNAMES);
  });

  test('is ambiguous when two directories have both lists', async () => {
    await expect(parseWithFiles(buildOtherFiles('second/'))).rejects.toMatchObject({
      code: 'MULTIPLE_EXPORTS',
    });
  });

  test.each([
    ['unrelated files', { 'notes.txt': 'text' }],
    ['no files', {}],
    ['only followers', omitPath(buildFiles(), FOLLOWING_PATH)],
    ['only following', omitPath(buildFiles(), FOLLOWERS_PATH)],
    ['one list in each of two directories', { 'a/followers_1.json': [], 'b/following.json': [] }],
    ['only Threads lists', buildOtherFiles('your_instagram_activity/threads/')],
  ])('is not found among %s', async (description, files) => {
    await expect(parseFiles(files)).rejects.toMatchObject({ code: 'LISTS_NOT_FOUND' });
  });
});

describe('HTML', () => {
  test.each(['start_here.html', `${LISTS_DIRECTORY}followers_1.html`, 'following.html'])(
    'is detected from %s',
    async (path) => {
      await expect(parseFiles({ [path]: '<html>' })).rejects.toMatchObject({ code: 'HTML_EXPORT' });
    },
  );

  test('is ignored beside JSON lists', async () => {
    const { followers } = await parseWithFiles({ 'start_here.html': '<html>' });
    expect(getUsernames(followers)).toEqual(FOLLOWER_USERNAMES);
  });
});

describe('similar names', () => {
  test.each([
    `${LISTS_DIRECTORY}recent_follow_requests.json`,
    `${LISTS_DIRECTORY}follow_requests_you've_received.json`,
    `${LISTS_DIRECTORY}following_hashtags.json`,
    `${LISTS_DIRECTORY}removed_followers.json`,
    `__MACOSX/${LISTS_DIRECTORY}._followers_1.json`,
  ])('ignores %s', async (path) => {
    expect(await parseWithFiles({ [path]: OTHER_RECORDS })).toEqual(await parseWithFiles({}));
  });
});

describe('parts', () => {
  test('reads more than nine followers parts', async () => {
    const accounts = Array.from({ length: 12 }, (_, index) => createAccount(`user${index}`));
    const { followers } = await parseFiles(
      buildFiles({ followers: accounts, followersPerPart: 1 }),
    );
    expect(getUsernames(followers)).toHaveLength(12);
  });

  test('reads an unnumbered followers file', async () => {
    const { followers } = await parseFiles({
      'followers.json': OTHER_RECORDS,
      'following.json': [],
    });
    expect(getUsernames(followers)).toEqual(['other']);
  });

  test('reads numbered following parts', async () => {
    const { following } = await parseWithFiles({
      [`${LISTS_DIRECTORY}following_2.json`]: OTHER_RECORDS,
    });
    expect(getUsernames(following)).toEqual(['ada', 'dev', 'other']);
  });

  test.each([1, 2])('refuses followers without part %i of 3', async (partNumber) => {
    const files = omitPath(
      buildFiles({ followersPerPart: 1 }),
      `${LISTS_DIRECTORY}followers_${partNumber}.json`,
    );
    await expect(parseFiles(files)).rejects.toMatchObject({
      code: 'LIST_INCOMPLETE',
      details: { listName: 'followers' },
    });
  });
});

describe('a repeated entry name', () => {
  async function parseWithSecondFollowersEntry(content) {
    const temporaryPath = FOLLOWERS_PATH.replace('_1', '_X');
    const bytes = await buildZip({ ...buildFiles(), [temporaryPath]: content });
    return parseBytes(renameEntry(bytes, temporaryPath, FOLLOWERS_PATH));
  }

  test('is one file when the contents are identical', async () => {
    const { followers } = await parseWithSecondFollowersEntry(buildFiles()[FOLLOWERS_PATH]);
    expect(getUsernames(followers)).toEqual(FOLLOWER_USERNAMES);
  });

  test('is refused when the contents differ', async () => {
    await expect(parseWithSecondFollowersEntry(OTHER_RECORDS)).rejects.toMatchObject({
      code: 'MULTIPLE_EXPORTS',
    });
  });
});
