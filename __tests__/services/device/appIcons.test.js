import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import appConfig from '../../../app.config';
import { APP_ICONS, DEFAULT_ICON_NAME } from '../../../constants/appIcons';
import { appIcons } from '../../../services/device/appIcons';

jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('switches to an alternate icon by name', async () => {
  getAppIconName.mockReturnValue(null);
  await appIcons.setIcon('Indigo');
  expect(setAlternateAppIcon).toHaveBeenCalledWith('Indigo');
});

test('passes null for the default icon', async () => {
  getAppIconName.mockReturnValue('Indigo');
  await appIcons.setIcon(DEFAULT_ICON_NAME);
  expect(setAlternateAppIcon).toHaveBeenCalledWith(null);
});

test.each([
  [DEFAULT_ICON_NAME, null],
  ['Indigo', 'Indigo'],
])('does not switch when %s is already the icon', async (name, nativeName) => {
  getAppIconName.mockReturnValue(nativeName);
  await appIcons.setIcon(name);
  expect(setAlternateAppIcon).not.toHaveBeenCalled();
});

test('rejects when the system refuses the switch', async () => {
  setAlternateAppIcon.mockRejectedValue(new Error('refused'));
  await expect(appIcons.setIcon('Indigo')).rejects.toThrow('refused');
});

test('offers exactly the icons that the native configuration builds', () => {
  const [, nativeIcons] = appConfig.plugins.find(([name]) => name === 'expo-alternate-app-icons');
  expect(APP_ICONS.map(({ name }) => name)).toEqual([
    DEFAULT_ICON_NAME,
    ...nativeIcons.map(({ name }) => name),
  ]);
});
