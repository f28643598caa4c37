import JSZip from 'jszip/dist/jszip';

export const LISTS_DIRECTORY = 'connections/followers_and_following/';
export const PROFILE_PATH = 'personal_information/personal_information/personal_information.json';

const DEFAULT_OWNER = 'maya.frames';
const DEFAULT_EXPORT_DATE = '2026-12-08';
const FOLLOWERS_PER_PART = 10_000;
const PROFILE_URL = 'https://www.instagram.com/';

export const toFollowerRecord = ({ username, timestamp }) => ({
  title: '',
  media_list_data: [],
  string_list_data: [{ href: PROFILE_URL + username, value: username, timestamp: timestamp ?? 0 }],
});

export const toFollowingRecord = ({ username, timestamp }) => ({
  title: username,
  string_list_data: [{ href: `${PROFILE_URL}_u/${username}`, timestamp: timestamp ?? 0 }],
});

export const toPendingRecord = ({ username, timestamp }) => ({
  timestamp: timestamp ?? 0,
  media: [],
  label_values: [
    { label: 'URL', value: '' },
    { label: 'Name', value: username.split(/[._]/)[0] },
    { label: 'Username', value: username },
  ],
  fbid: '17840000000000000',
});

export const toProfileJson = (username, key = 'Username') => ({
  profile_user: [{ string_map_data: { [key]: { href: '', value: username, timestamp: 0 } } }],
});

export const getExportFileName = (owner, exportedOn) =>
  `instagram-${owner}-${exportedOn}-Ab3dEf9h.zip`;

function encodeContent(content) {
  if (ArrayBuffer.isView(content)) return content;
  // Two spaces of indentation give the 230 bytes per follower of a real export.
  const text = typeof content === 'string' ? content : JSON.stringify(content, null, 2);
  return new TextEncoder().encode(text);
}

/** Returns the ZIP of `contentsByPath`. A content is bytes, text, or a value to write as JSON. */
export function buildZip(
  contentsByPath,
  { compression = 'STORE', modifiedOn = DEFAULT_EXPORT_DATE, ...generateOptions } = {},
) {
  const zip = new JSZip();
  const date = new Date(`${modifiedOn}T12:00:00Z`);
  for (const [path, content] of Object.entries(contentsByPath)) {
    zip.file(path, encodeContent(content), { date, createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array', compression, ...generateOptions });
}

/** Returns the list files of an export in the current format, as JSON values by path. */
export function buildListFiles({
  followers = [],
  following = [],
  pending = [],
  followersPerPart = FOLLOWERS_PER_PART,
  directory = LISTS_DIRECTORY,
}) {
  const files = {};
  const partCount = Math.max(1, Math.ceil(followers.length / followersPerPart));
  for (let index = 0; index < partCount; index += 1) {
    const part = followers.slice(index * followersPerPart, (index + 1) * followersPerPart);
    files[`${directory}followers_${index + 1}.json`] = part.map(toFollowerRecord);
  }
  files[`${directory}following.json`] = {
    relationships_following: following.map(toFollowingRecord),
  };
  if (pending.length > 0) {
    files[`${directory}pending_follow_requests.json`] = pending.map(toPendingRecord);
  }
  return files;
}

/**
 * Returns `{ name, bytes }` of an export in the current format. `followers`, `following` and
 * `pending` are arrays of `{ username, timestamp }`. `extraFiles` adds or replaces files by path.
 */
export async function buildExport({
  owner = DEFAULT_OWNER,
  exportedOn = DEFAULT_EXPORT_DATE,
  includeProfile = false,
  compression = 'STORE',
  extraFiles = {},
  ...lists
} = {}) {
  const files = {
    ...(includeProfile && { [PROFILE_PATH]: toProfileJson(owner) }),
    ...buildListFiles(lists),
    ...extraFiles,
  };
  return {
    name: getExportFileName(owner, exportedOn),
    bytes: await buildZip(files, { compression, modifiedOn: exportedOn }),
  };
}

/** Returns `{ name, bytes }` of an export that was requested in the HTML format. */
export async function buildHtmlExport() {
  const page = '<!DOCTYPE html><html><body></body></html>';
  return {
    name: getExportFileName(DEFAULT_OWNER, DEFAULT_EXPORT_DATE),
    bytes: await buildZip({
      'start_here.html': page,
      [`${LISTS_DIRECTORY}followers_1.html`]: page,
      [`${LISTS_DIRECTORY}following.html`]: page,
    }),
  };
}
