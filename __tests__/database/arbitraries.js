import * as fc from 'fast-check';
import { openTestDatabase } from './testDatabase';

const PROPERTY_OPTIONS = { seed: 20_260_101, numRuns: 60 };

// 30 possible usernames and a few recurring timestamps make overlaps and ties frequent.
export const usernameArbitrary = fc.string({
  unit: fc.constantFrom('a', 'b', '1', '_', '.'),
  minLength: 1,
  maxLength: 2,
});

const timestampArbitrary = fc.oneof(
  fc.constantFrom(null, 1_600_000_000, 1_700_000_000),
  fc.integer({ min: 1_300_000_000, max: 1_790_000_000 }),
);

/** An object of timestamps by username. */
export const listArbitrary = fc.dictionary(usernameArbitrary, timestampArbitrary, { maxKeys: 20 });

export const listsArbitrary = fc.record({
  followers: listArbitrary,
  following: listArbitrary,
  pending: listArbitrary,
});

export const hiddenArbitrary = fc.uniqueArray(usernameArbitrary);

/** Runs `check(testDatabase, inputs)` on a new database for each seeded sample of `arbitraries`. */
export function checkProperty(arbitraries, check) {
  const property = fc.asyncProperty(fc.record(arbitraries), async (inputs) => {
    const testDatabase = await openTestDatabase();
    try {
      await check(testDatabase, inputs);
    } finally {
      await testDatabase.connection.closeAsync();
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}
