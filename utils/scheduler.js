import { throwIfAborted } from './abort';
import { sleep } from './sleep';

// Leaves part of a 16 ms frame for rendering and touch events.
const TIME_SLICE_MS = 12;

/** Shares the JavaScript thread between one long, abortable operation and the UI. */
export function createScheduler(signal) {
  let sliceStartTime = performance.now();

  /** Runs the event loop if the time slice has expired. Rejects once `signal` has aborted. */
  async function yieldIfExpired() {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      // React Native's setImmediate is a microtask, which does not let the UI run.
      await sleep(0);
      sliceStartTime = performance.now();
    }
    throwIfAborted(signal);
  }

  return { yieldIfExpired };
}
