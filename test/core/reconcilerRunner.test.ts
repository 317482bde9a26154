import { createReconcilerRunner } from '../../src/store/reconcilerRunner';
import { createTaskTracker } from '../../src/store/taskTracker';

const waitForNextTask = () => new Promise(resolve => setImmediate(resolve));

test('requests made during a pass share one later pass', async () => {
  const tracker = createTaskTracker();
  const events = [];
  const requestPass = createReconcilerRunner(async () => {
    events.push('start');
    await waitForNextTask();
    events.push('end');
  }, tracker);
  requestPass();
  await Promise.resolve();
  requestPass();
  requestPass();
  await tracker.waitUntilIdle();
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a rejected pass does not prevent the next', async () => {
  const reconcile = jest
    .fn()
    .mockRejectedValueOnce(new Error('Calendar unavailable'));
  const requestPass = createReconcilerRunner(reconcile, createTaskTracker());
  await expect(requestPass()).rejects.toThrow('Calendar unavailable');
  await expect(requestPass()).resolves.toBeUndefined();
});
