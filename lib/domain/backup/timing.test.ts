import { isBackupOverdue } from './reminder';
import { createScheduler } from './scheduler';

const DAY = 86_400_000;

test.each([
  [null, null, 99, false],
  [null, 'b', 29, false],
  [null, 'b', 30, true],
  [{ at: 10 * DAY, stamp: 'a' }, 'a', 99, false],
  [{ at: 10 * DAY, stamp: 'a' }, 'b', 39, false],
  [{ at: 10 * DAY, stamp: 'a' }, 'b', 40, true],
])('after backup %j and change %s, the reminder on day %i is %s', (last, latestStamp, day, due) => {
  expect(isBackupOverdue({ last, latestStamp }, 0, day * DAY)).toBe(due);
});

test('steady changes do not put a sync off, and calls during one share the next', async () => {
  jest.useFakeTimers();
  const job = jest.fn(() => new Promise((done) => setTimeout(done, 1000)));
  const { soon, now } = createScheduler(job);
  for (let change = 0; change < 3; change++) {
    soon(30);
    await jest.advanceTimersByTimeAsync(10);
  }
  expect(job).toHaveBeenCalledTimes(1);
  for (let call = 0; call < 3; call++) void now();
  await jest.advanceTimersByTimeAsync(500);
  expect(job).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(5000);
  expect(job).toHaveBeenCalledTimes(2);
});
