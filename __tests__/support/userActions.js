import { fireEvent, screen } from '@testing-library/react-native';
import { buildExport } from '../../dev/exports/buildExport';
import { runAndSettle } from './appLifecycle';
import { getButton } from './screenQueries';

export function fireAndSettle(element, eventName, ...eventData) {
  return runAndSettle(() => fireEvent(element, eventName, ...eventData));
}

/** Presses all `elements` before the next render, as rapid taps do. */
export function pressRapidly(elements) {
  return runAndSettle(() => elements.forEach((element) => fireEvent.press(element)));
}

export const pressButton = (name) => fireAndSettle(getButton(name), 'press');
export const pressLink = (name) => fireAndSettle(screen.getByRole('link', { name }), 'press');
export const selectOption = (name) => fireAndSettle(screen.getByRole('radio', { name }), 'press');

export function typeText(label, text) {
  return fireAndSettle(screen.getByLabelText(label), 'changeText', text);
}

export async function searchUsernames(text) {
  await fireAndSettle(screen.getByRole('searchbox'), 'focus');
  await typeText('Search usernames', text);
}

export function performAccessibilityAction(element, actionName) {
  return fireAndSettle(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Reports the top screen as dismissed, as the native back arrow and the back gesture do. */
export function goBack() {
  const topScreen = screen.root.findAll(({ type }) => String(type).match(/^RNS(Modal)?Screen$/));
  return fireAndSettle(topScreen.at(-1), 'dismissed', { nativeEvent: { dismissCount: 1 } });
}

/** Presses `buttonName` and chooses `file`, a `{ name, bytes }`, in the picker. */
export function importFile(device, file, buttonName = 'Import ZIP') {
  device.picker.pickFile.mockResolvedValueOnce(file);
  return pressButton(buttonName);
}

export async function importExport(device, exportOptions, buttonName) {
  await importFile(device, await buildExport(exportOptions), buttonName);
}

/** On History, deletes the import whose label matches `name`. */
export async function deleteFromHistory(name) {
  await performAccessibilityAction(getButton(name), 'delete');
  await pressButton('Delete import');
}

/** Gives the chart the width that native layout would. It draws no bar before that. */
export function layOutChart() {
  const container = screen.getByTestId('follower-bars', { includeHiddenElements: true });
  return runAndSettle(() => container.props.onLayout({ nativeEvent: { layout: { width: 340 } } }));
}

export async function switchOwner(ownerUsername) {
  await pressButton(/^Switch account/);
  await selectOption(new RegExp(`^${ownerUsername},`));
}
