import { SECONDS_PER_DAY } from '../../constants/time';
import { toIsoDateTime, toTimestamp } from '../../utils/timestamps';
import { createRandom } from './random';

// Longer than the oldest follower of any export that counts as limited in date range.
const HISTORY_DAYS = 6 * 365;
const PENDING_HISTORY_DAYS = 300;
const FOLLOW_BACK_DAYS = 20;

const splitWords = (text) => text.trim().split(/\s+/);

const GIVEN_NAMES = splitWords(`
  abel ada aiko amara anders anika arlo beatriz bruno camila caspian dara dev eleni elio emre esme
  farah felix freya gabe greta hana hugo idris ines isla jamal jonas juno kai kenji lars leila lena
  luca mabel marco mateo mira nadia nico noor olive omar otto paloma petra priya quinn rafa remy
  rosa sabine sami sofia soren tabitha theo tomas uma vera wren ximena yara yusuf zadie zoe`);
const FAMILY_NAMES = splitWords(`
  abbott alvarez berg brandt castillo chen costa dahl demir duarte ferro fischer haddad hale ito
  jensen kaplan kim kowalski laurent lindqvist marsh mehta moreau nakamura novak okafor ortiz park
  quist reyes rossi sato silva tanaka torres ueda varga walsh weber yilmaz young zhang`);
const TOPICS = splitWords(`
  analog archive atelier bakes books ceramics climbs club coffee cooks daily design draws eats film
  fit flora garden hikes home ink journal kitchen knits lab lens makes music notes outdoors paints
  photo prints reads rides runs sketches studio surf travels vintage writes yoga`);
const PREFIXES = splitWords('the its hey just by hello not');
const SEPARATORS = ['.', '.', '_', '_', ''];

function generateUsername({ getInteger, pickElement }) {
  const givenName = pickElement(GIVEN_NAMES);
  const separator = pickElement(SEPARATORS);
  const patterns = [
    () => [givenName, pickElement(FAMILY_NAMES)],
    () => [givenName, pickElement(TOPICS)],
    () => [givenName, pickElement(TOPICS)],
    () => [pickElement(FAMILY_NAMES), pickElement(TOPICS)],
    () => [pickElement(PREFIXES), givenName, pickElement(FAMILY_NAMES)],
    () => [givenName, pickElement(FAMILY_NAMES) + getInteger(100)],
    () => [givenName + pickElement(FAMILY_NAMES)[0], getInteger(10_000)],
  ];
  return pickElement(patterns)().join(separator);
}

/** Returns a seeded source of accounts that never repeats a username. */
export function createAccountGenerator(seed) {
  const random = createRandom(seed);
  const usedUsernames = new Set();

  function createUsername() {
    let username;
    do {
      username = generateUsername(random);
    } while (usedUsernames.has(username));
    usedUsernames.add(username);
    return username;
  }

  /** Returns a time in the `dayCount` days before `endDate`. Recent times are more frequent. */
  function createTimestamp(endDate, dayCount) {
    const ageDays = random.getFraction() ** 1.6 * dayCount;
    return toTimestamp(endDate) - Math.ceil(ageDays * SECONDS_PER_DAY);
  }

  const createAccounts = (count, endDate, dayCount) =>
    Array.from({ length: count }, () => ({
      username: createUsername(),
      timestamp: createTimestamp(endDate, dayCount),
    }));

  return { createUsername, createTimestamp, createAccounts };
}

/** Returns a copy of `accounts` in the order of an export: newest first. */
export function sortNewestFirst(accounts) {
  return [...accounts].sort((left, right) => right.timestamp - left.timestamp);
}

/**
 * Returns `{ followers, following, pending }`, each an array of `{ username, timestamp }`.
 * `mutualCount` accounts are in both of the first two. Pass a `generator` instead of a `seed` to
 * draw further distinct accounts from it afterwards.
 */
export function generateLists({
  seed = 1,
  generator = createAccountGenerator(seed),
  followerCount,
  followingCount,
  mutualCount,
  pendingCount = 0,
  exportedOn = '2026-12-08',
}) {
  if (mutualCount > Math.min(followerCount, followingCount)) {
    throw new RangeError(`mutualCount ${mutualCount} exceeds followerCount or followingCount`);
  }
  const followers = generator.createAccounts(followerCount, exportedOn, HISTORY_DAYS);
  // One follower at the start of the history keeps a short list from looking cut off.
  if (followerCount > 0) {
    followers[0].timestamp = toTimestamp(exportedOn) - HISTORY_DAYS * SECONDS_PER_DAY;
  }
  const mutuals = followers.slice(0, mutualCount).map(({ username, timestamp }) => ({
    username,
    timestamp: generator.createTimestamp(toIsoDateTime(timestamp), FOLLOW_BACK_DAYS),
  }));
  const nonFollowers = generator.createAccounts(
    followingCount - mutualCount,
    exportedOn,
    HISTORY_DAYS,
  );
  const pending = generator.createAccounts(pendingCount, exportedOn, PENDING_HISTORY_DAYS);
  return {
    followers: sortNewestFirst(followers),
    following: sortNewestFirst([...mutuals, ...nonFollowers]),
    pending: sortNewestFirst(pending),
  };
}
