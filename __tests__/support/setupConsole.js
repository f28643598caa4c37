import { format } from 'node:util';

// Any console output fails the test: it is a React warning, or a log that could hold a username.
// A test that provokes output on purpose claims it with takeConsoleMessages().
const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'];
const messages = [];

/** Returns the messages logged so far and removes them from the record. */
export function takeConsoleMessages() {
  return messages.splice(0);
}

for (const methodName of CONSOLE_METHODS) {
  console[methodName] = (...values) => messages.push(`${methodName}: ${format(...values)}`);
}

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`unexpected console output:\n${takeConsoleMessages().join('\n')}`);
  }
});
