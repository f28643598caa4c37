import { isDeepStrictEqual } from 'node:util';

import { buildExport } from '../../dev/exports/buildExport';
import { createRandom } from '../../dev/exports/random';
import { ImportError } from '../../parser/ImportError';
import { LISTS, parseBytes } from './fixtures';

// Per compression method and kind of damage.
const CASE_COUNT = Number(process.env.CORRUPTION_CASE_COUNT ?? 150);

function changeOneByte(bytes, { getInteger }) {
  const damagedBytes = bytes.slice();
  damagedBytes[getInteger(bytes.length)] ^= 1 + getInteger(255);
  return damagedBytes;
}

function truncateBytes(bytes, { getInteger }) {
  return bytes.slice(0, getInteger(bytes.length));
}

async function classifyOutcome(bytes, expectedExport) {
  try {
    return isDeepStrictEqual(await parseBytes(bytes), expectedExport) ? 'exact' : 'different data';
  } catch (error) {
    return error instanceof ImportError ? 'refused' : String(error);
  }
}

describe.each(['STORE', 'DEFLATE'])('a %s archive', (compression) => {
  test.each([
    ['a changed byte', changeOneByte],
    ['truncation', truncateBytes],
  ])('is read exactly or refused after %s', async (description, damageBytes) => {
    // Short lists make headers a large share of the bytes, and every optional file is present.
    const { bytes } = await buildExport({
      ...LISTS,
      followersPerPart: 2,
      includeProfile: true,
      compression,
    });
    const expectedExport = await parseBytes(bytes);
    const random = createRandom(1);

    const unexpectedOutcomes = [];
    for (let caseIndex = 0; caseIndex < CASE_COUNT; caseIndex += 1) {
      const outcome = await classifyOutcome(damageBytes(bytes, random), expectedExport);
      if (outcome !== 'exact' && outcome !== 'refused')
        unexpectedOutcomes.push({ caseIndex, outcome });
    }
    expect(unexpectedOutcomes).toEqual([]);
  });
});
