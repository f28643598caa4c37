import * as fc from 'fast-check';

import {
  toFollowerRecord,
  toFollowingRecord,
  toPendingRecord,
} from '../../dev/exports/buildExport';
import { addListFile, createAccountList, getTimestampsByUsername } from '../../parser/accountList';
import { findProfileUsername } from '../../parser/profile';
import { createScheduler } from '../../utils/scheduler';
import { toIsoDateTime } from '../../utils/timestamps';
import { isValidUsername } from '../../utils/usernames';

const RUN_OPTIONS = { seed: 20_261_208, numRuns: 500 };

const anyJson = fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' });
const anyUsername = fc.oneof(
  fc.stringMatching(/^[a-z0-9._]{1,30}$/),
  fc.constantFrom('__proto__', 'constructor'),
);
const anyTimestamp = fc.integer({ min: 1_300_000_000, max: 1_800_000_000 });

// Purely random JSON almost never has the format's keys, so these put it at each level of the format.
const orAnyJson = (arbitrary) =>
  fc.oneof({ arbitrary, weight: 3 }, { arbitrary: anyJson, weight: 1 });
const anyObjectWith = (model) => orAnyJson(fc.record(model, { requiredKeys: [] }));
const anyArrayOf = (element) => orAnyJson(fc.array(element, { maxLength: 3 }));

const anyField = anyObjectWith({
  label: orAnyJson(fc.constantFrom('Name', 'Username')),
  href: orAnyJson(fc.string()),
  value: orAnyJson(anyUsername),
  timestamp: orAnyJson(fc.oneof(anyTimestamp, fc.double())),
});
const anyRecord = anyObjectWith({
  title: anyJson,
  timestamp: anyJson,
  string_list_data: anyArrayOf(anyField),
  label_values: anyArrayOf(anyField),
});
const anyListFile = fc.oneof(
  anyRecord,
  anyArrayOf(anyRecord),
  anyObjectWith({ relationships_following: anyArrayOf(anyRecord) }),
);

async function readList(json) {
  const list = createAccountList();
  const isRecognized = await addListFile(list, json, createScheduler());
  return { isRecognized, timestamps: getTimestampsByUsername(list) };
}

const checkListFiles = (predicate) =>
  fc.assert(
    fc.asyncProperty(anyListFile, async (json) => predicate(await readList(json), json)),
    RUN_OPTIONS,
  );

test('any JSON yields only non-empty, normalized usernames', () =>
  checkListFiles(({ timestamps }) => {
    const usernames = [...timestamps.keys()];
    expect(usernames).toEqual(
      usernames.map((username) => username.trim().toLowerCase()).filter(Boolean),
    );
  }));

test('any JSON yields only timestamps that convert to a date in this century', () =>
  checkListFiles(({ timestamps }) => {
    for (const timestamp of timestamps.values()) {
      expect(String(toIsoDateTime(timestamp))).toMatch(/^(null|20\d\d-.+\.000Z)$/);
    }
  }));

test('any non-empty array is either unrecognized or yields a username', () =>
  checkListFiles(({ isRecognized, timestamps }, json) => {
    fc.pre(Array.isArray(json) && json.length > 0);
    expect(isRecognized).toBe(timestamps.size > 0);
  }));

test('any accounts are read back exactly from any record shape', () => {
  const anyAccounts = fc.uniqueArray(
    fc.record({ username: anyUsername, timestamp: fc.option(anyTimestamp) }),
    { selector: ({ username }) => username },
  );
  const anyShape = fc.constantFrom(toFollowerRecord, toFollowingRecord, toPendingRecord);
  return fc.assert(
    fc.asyncProperty(anyAccounts, anyShape, async (accounts, toRecord) => {
      const { timestamps } = await readList(accounts.map(toRecord));
      expect(timestamps).toEqual(
        new Map(accounts.map(({ username, timestamp }) => [username, timestamp])),
      );
    }),
    RUN_OPTIONS,
  );
});

test('any JSON profile yields a valid username or null', () => {
  const anyProfile = anyObjectWith({
    profile_user: anyArrayOf(
      anyObjectWith({ string_map_data: anyObjectWith({ Username: anyField }) }),
    ),
  });
  fc.assert(
    fc.property(anyProfile, (json) => {
      const username = findProfileUsername(json, null);
      expect(username === null || isValidUsername(username)).toBe(true);
    }),
    RUN_OPTIONS,
  );
});
