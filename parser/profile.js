import { isValidUsername } from '../utils/usernames';
import { normalizeUsername } from './records';

const USERNAME_LABELS = [
  'Username',
  'Kullanıcı adı',
  'Nombre de usuario',
  'Nome de usuário',
  'Nom de profil',
  'Имя пользователя',
];

/** Instagram writes each UTF-8 byte of a key as its own code point. */
const toExportedKey = (label) => String.fromCharCode(...new TextEncoder().encode(label));

const isUsernameKey = (key) =>
  USERNAME_LABELS.some((label) => key === label || key === toExportedKey(label));

/**
 * Returns the owner named by the parsed profile `json`, or null. Under an unknown localized key, a
 * value is accepted only when it equals `suggestedUsername`.
 */
export function findProfileUsername(json, suggestedUsername) {
  const fields = Object.entries(json?.profile_user?.[0]?.string_map_data ?? {})
    .map(([key, field]) => ({ key, username: normalizeUsername(field?.value) }))
    .filter(({ username }) => isValidUsername(username));
  const usernameField =
    fields.find(({ key }) => isUsernameKey(key)) ??
    fields.find(({ username }) => username === suggestedUsername);
  return usernameField?.username ?? null;
}
