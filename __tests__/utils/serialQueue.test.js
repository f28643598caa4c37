import { createSerialQueue } from '../../utils/serialQueue';

test('starts a task only after the previous task has settled', async () => {
  const enqueue = createSerialQueue();
  const events = [];

  enqueue(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('first finished');
  });
  await enqueue(() => events.push('second started'));

  expect(events).toEqual(['first finished', 'second started']);
});

test('runs later tasks after a task rejects', async () => {
  const enqueue = createSerialQueue();

  const failure = enqueue(() => Promise.reject(new Error('task failed')));
  const result = enqueue(() => 'completed');

  await expect(failure).rejects.toThrow('task failed');
  await expect(result).resolves.toBe('completed');
});
