export const MAX_USERNAME_LENGTH = 30;

const USERNAME_PATTERN = new RegExp(`^[a-z0-9._]{1,${MAX_USERNAME_LENGTH}}$`, 'i');
const DELETED_ACCOUNT_PREFIX = '__deleted__';

/** Normalizes a typed username or search term: no whitespace, no leading `@`, lower case. */
export function normalizeTypedUsername(text) {
  return text.replace(/\s/g, '').replace(/^@/, '').toLowerCase();
}

export function isValidUsername(text) {
  return USERNAME_PATTERN.test(text);
}

export function isDeletedAccount(username) {
  return username.startsWith(DELETED_ACCOUNT_PREFIX);
}

export function getDisplayName(username) {
  return isDeletedAccount(username) ? 'Deleted account' : username;
}

export function getProfileUrl(username) {
  return `https://www.instagram.com/${encodeURIComponent(username)}/`;
}
