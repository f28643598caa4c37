import {
  toFollowerRecord,
  toFollowingRecord,
  toPendingRecord,
} from '../../dev/exports/buildExport';
import { getTimestampsByUsername } from '../../parser/accountList';
import {
  createAccount,
  FOLLOWERS_PATH,
  FOLLOWING_PATH,
  getUsernames,
  parseWithFiles,
  PENDING_PATH,
} from './fixtures';

const ACCOUNT = createAccount('mira.k');
const RECORD = toFollowerRecord(ACCOUNT);

async function readFollowers(content) {
  const { followers } = await parseWithFiles({ [FOLLOWERS_PATH]: content });
  return Object.fromEntries(getTimestampsByUsername(followers));
}

const readUsernames = async (content) => Object.keys(await readFollowers(content));

const toLabelledRecord = (valuesByLabel) => ({
  label_values: Object.entries(valuesByLabel).map(([label, value]) => ({ label, value })),
});

describe.each([
  ['value', toFollowerRecord],
  ['title', toFollowingRecord],
  ['label_values', toPendingRecord],
])('a record with its username in %s', (shapeName, toRecord) => {
  test.each([
    ['in an array', (record) => [record]],
    ['in a relationships object', (record) => ({ relationships_followers: [record] })],
    ['alone', (record) => record],
  ])('is read %s', async (containerName, toFile) => {
    expect(await readFollowers(toFile(toRecord(ACCOUNT)))).toEqual({ 'mira.k': ACCOUNT.timestamp });
  });
});

describe('usernames', () => {
  test('prefers value to title', async () => {
    expect(await readUsernames([{ ...RECORD, title: 'Mira' }])).toEqual(['mira.k']);
  });

  test.each([
    'https://www.instagram.com/mira.k',
    'https://www.instagram.com/_u/mira.k',
    'https://www.instagram.com/mira.k/?next=/a/b',
  ])('falls back to the last path segment of %s', async (href) => {
    expect(await readUsernames([{ title: '', string_list_data: [{ href }] }])).toEqual(['mira.k']);
  });

  test('trims and lowercases', async () => {
    expect(await readUsernames([toFollowerRecord(createAccount(' Mira.K\t'))])).toEqual(['mira.k']);
  });

  test.each([
    ['007', '007'],
    ['1e5', '1e5'],
    [12345, '12345'],
  ])('reads %j as the string %j', async (value, expectedUsername) => {
    expect(await readUsernames([{ string_list_data: [{ value }] }])).toEqual([expectedUsername]);
  });

  test.each([
    ['null', null],
    ['an empty item', { title: '', string_list_data: [{}] }],
    ['an href with no path', { string_list_data: [{ href: 'https://www.instagram.com/' }] }],
  ])('skips a record that is %s', async (description, record) => {
    expect(await readUsernames([record, RECORD])).toEqual(['mira.k']);
  });
});

describe('timestamps', () => {
  test.each([undefined, null, 0, -1, 1, 1_700_000_000_000, 1e300, 'soon', true, [1_700_000_000]])(
    'reads %j as null',
    async (timestamp) => {
      const record = { string_list_data: [{ value: 'ada', timestamp }] };
      expect(await readFollowers([record])).toEqual({ ada: null });
    },
  );

  test.each(['1700000000', 1_700_000_000.9])('reads %j as whole seconds', async (timestamp) => {
    const record = { string_list_data: [{ value: 'ada', timestamp }] };
    expect(await readFollowers([record])).toEqual({ ada: 1_700_000_000 });
  });
});

describe('the username label', () => {
  const createRecords = (count, toValues) =>
    Array.from({ length: count }, (_, index) => toLabelledRecord(toValues(index)));

  test('is the last one when a display name also looks like a username', async () => {
    const record = toLabelledRecord({ URL: '', Ad: 'Lena', 'Kullanıcı adı': 'lena.example' });
    expect(await readUsernames([record])).toEqual(['lena.example']);
  });

  test('is not a later label that only some records could match', async () => {
    const records = createRecords(2, (index) => ({
      Username: `user${index}`,
      Name: ['Lena', 'Otto V'][index],
    }));
    expect(await readUsernames(records)).toEqual(['user0', 'user1']);
  });

  test('is still the last one when the first record has no display name', async () => {
    const records = createRecords(10, (index) => ({
      ...(index > 0 && { Name: 'Lena' }),
      Username: `user${index}`,
    }));
    expect(await readUsernames(records)).toHaveLength(10);
  });

  test('is accepted with a valid username in 90% of records', async () => {
    const records = createRecords(10, (index) => ({ Username: index < 1 ? '' : `user${index}` }));
    expect(await readUsernames(records)).toHaveLength(9);
  });

  test('is refused with a valid username in 80% of records', async () => {
    const records = createRecords(10, (index) => ({ Username: index < 2 ? '' : `user${index}` }));
    await expect(readUsernames(records)).rejects.toMatchObject({ code: 'FORMAT_UNRECOGNIZED' });
  });
});

describe('list files', () => {
  test.each([[[]], [{ relationships_followers: [] }]])(
    'reads %j as an empty list',
    async (json) => {
      expect(await readUsernames(json)).toEqual([]);
    },
  );

  test('accepts a byte order mark and CRLF line endings', async () => {
    const text = `\uFEFF${JSON.stringify([RECORD], null, 2).replace(/\n/g, '\r\n')}`;
    expect(await readUsernames(text)).toEqual(['mira.k']);
  });

  test.each([
    ['invalid JSON', '[{"title":'],
    ['zero bytes', ''],
    ['an empty object', {}],
    ['records of an unknown shape', [{ account_id: 1 }]],
    ['a titled object that is not a record', { title: 'Followers', items: [RECORD] }],
    ['two relationships arrays', { relationships_a: [RECORD], relationships_b: [RECORD] }],
  ])('refuses followers with %s', async (description, content) => {
    await expect(readFollowers(content)).rejects.toMatchObject({
      code: 'FORMAT_UNRECOGNIZED',
      details: { listName: 'followers' },
    });
  });

  test('names the following list when that is the unrecognized one', async () => {
    await expect(parseWithFiles({ [FOLLOWING_PATH]: 'null' })).rejects.toMatchObject({
      details: { listName: 'following' },
    });
  });

  test('keeps the content of invalid JSON out of the error', async () => {
    await expect(readFollowers('[mira.k]')).rejects.toMatchObject({
      message: expect.not.stringContaining('mira'),
    });
  });

  test.each(['{', '[{"unknown":1}]'])('reads the pending file %s as unknown', async (text) => {
    expect((await parseWithFiles({ [PENDING_PATH]: text })).pending).toBeNull();
  });

  test('reads pending requests', async () => {
    expect(getUsernames((await parseWithFiles({})).pending)).toEqual(['esme']);
  });
});
