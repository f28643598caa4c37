import {
  getDisplayName,
  getProfileUrl,
  isValidUsername,
  normalizeTypedUsername,
} from '../../utils/usernames';

test.each([
  ['  @Maya.Frames ', 'maya.frames'],
  ['maya frames', 'mayaframes'],
  ['maya@frames', 'maya@frames'],
  ['@', ''],
])('normalizeTypedUsername turns "%s" into "%s"', (text, expected) => {
  expect(normalizeTypedUsername(text)).toBe(expected);
});

describe('isValidUsername', () => {
  test.each(['a', 'maya.frames_09', 'a'.repeat(30)])('accepts "%s"', (text) => {
    expect(isValidUsername(text)).toBe(true);
  });

  test.each(['', 'a'.repeat(31), 'maya-frames', 'mäya', 'maya\n'])('rejects %j', (text) => {
    expect(isValidUsername(text)).toBe(false);
  });
});

test.each([
  ['__deleted__bhiebeae', 'Deleted account'],
  ['not__deleted__', 'not__deleted__'],
])('getDisplayName shows "%s" as "%s"', (username, expected) => {
  expect(getDisplayName(username)).toBe(expected);
});

test('getProfileUrl encodes characters that would change the URL', () => {
  expect(getProfileUrl('a/b?c#d')).toBe('https://www.instagram.com/a%2Fb%3Fc%23d/');
});
