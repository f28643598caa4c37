import { LISTS_DIRECTORY, PROFILE_PATH, toProfileJson } from '../../dev/exports/buildExport';
import { buildFiles, parseFiles, parseWithFiles } from './fixtures';

const toExportedKey = (label) => Buffer.from(label).toString('latin1');

async function readOwner(profile, { path = PROFILE_PATH, fileName = 'export.zip' } = {}) {
  return (await parseWithFiles({ [path]: profile }, { fileName })).profileUsername;
}

describe('profileUsername', () => {
  test.each([
    'Username',
    'Kullanıcı adı',
    'Nombre de usuario',
    'Nome de usuário',
    'Nom de profil',
    'Имя пользователя',
  ])('is read from the key %s', async (label) => {
    expect(await readOwner(toProfileJson('Owner.Name', toExportedKey(label)))).toBe('owner.name');
  });

  test('is read from an unknown key when it equals the username in the file name', async () => {
    const fileName = 'instagram-owner.name-2026-12-08-Ab3dEf9h.zip';
    expect(await readOwner(toProfileJson('owner.name', 'Benutzername'), { fileName })).toBe(
      'owner.name',
    );
  });

  test('is read from the 2023 location', async () => {
    const path = 'personal_information/personal_information.json';
    expect(await readOwner(toProfileJson('owner.name'), { path })).toBe('owner.name');
  });

  test('is read inside an enclosing directory', async () => {
    const { profileUsername } = await parseFiles({
      ...buildFiles({ directory: `export/${LISTS_DIRECTORY}` }),
      [`export/${PROFILE_PATH}`]: toProfileJson('owner.name'),
    });
    expect(profileUsername).toBe('owner.name');
  });

  test.each([
    ['an unknown key', toProfileJson('owner.name', 'Benutzername')],
    ['an invalid username', toProfileJson('owner name')],
    ['invalid JSON', '{'],
  ])('is null for a profile with %s', async (description, profile) => {
    expect(await readOwner(profile)).toBeNull();
  });

  test.each([
    'your_instagram_activity/threads/personal_information.json',
    `other-export/${PROFILE_PATH}`,
  ])('is not read from %s', async (path) => {
    expect(await readOwner(toProfileJson('owner.name'), { path })).toBeNull();
  });
});

describe('suggestedUsername', () => {
  const directory = `instagram-from.path-2026-12-08-Ab3dEf9h/${LISTS_DIRECTORY}`;

  test.each([
    ['instagram-maya_f.1-2026-12-08-Ab3dEf9h.zip', 'maya_f.1'],
    ['Copy of instagram-Maya-2026-12-08-Ab3dEf9h (1).zip', 'maya'],
    ['drive-download.zip', 'from.path'],
  ])('for the file %s is %s', async (fileName, expectedUsername) => {
    const { suggestedUsername } = await parseFiles(buildFiles({ directory }), { fileName });
    expect(suggestedUsername).toBe(expectedUsername);
  });

  test('is null when neither the file name nor the path has the pattern', async () => {
    expect(
      (await parseFiles(buildFiles(), { fileName: 'Archive.zip' })).suggestedUsername,
    ).toBeNull();
  });
});
