import { MS_PER_DAY } from '../../constants/time';

/** Mar 10, 2026, at noon in the time zone of setupLocale.js. */
export const START_TIME = Date.parse('2026-03-10T19:00:00.000Z');

export const addDays = (time, dayCount) => new Date(time + dayCount * MS_PER_DAY);

/** Starts a fake clock at START_TIME. Afterwards all work is a microtask or a fake timer. */
export function installFakeClock() {
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  // As in React Native. JSZip schedules each of its steps with setImmediate.
  globalThis.setImmediate = (callback) => queueMicrotask(callback);
}
