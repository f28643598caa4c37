import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { openSqlJsConnection } from '../../dev/node/sqlJsConnection';
import { createTestDevice } from './createTestDevice';

// Together longer than the search debounce and a row's exit, and shorter than any timeout.
const SETTLE_STEP_COUNT = 8;
const SETTLE_STEP_MS = 40;

/** Advances the fake clock by `durationMs`, and renders the updates that this causes. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs chained queries and renders. Only the fake clock is involved, so machine load is not. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(SETTLE_STEP_MS);
}

/** Runs `action`, a change from outside the app, and renders its consequences. */
export async function runAndSettle(action) {
  await act(async () => {
    action();
  });
  await settleApp();
}

export async function renderApp(device) {
  AppState.addEventListener.mockClear();
  render(<App services={device} />);
  await settleApp();
}

/** Renders the app on a new device and returns that device. See createTestDevice for `options`. */
export async function startApp({ exports, hiddenUsernames, settings, ...options } = {}) {
  const hasStoredData = Boolean(exports || hiddenUsernames || settings);
  const storedData = hasStoredData ? { exports, hiddenUsernames, settings } : undefined;
  const device = await createTestDevice({ storedData, ...options });
  await renderApp(device);
  return device;
}

/** Unmounts the app and launches it again on the same database file. */
export async function restartApp(device) {
  screen.unmount();
  device.connection = await openSqlJsConnection(device.connection.exportFile());
  await renderApp(device);
}

export function returnToForeground() {
  const subscriptions = AppState.addEventListener.mock.calls;
  return runAndSettle(() => {
    for (const [eventName, listener] of subscriptions) {
      if (eventName === 'change') listener('active');
    }
  });
}

/** Ends the subscription in the store, and lets the app learn of it. */
export function endSubscription(device) {
  device.billing.configure({ expiresAt: null });
  return returnToForeground();
}
