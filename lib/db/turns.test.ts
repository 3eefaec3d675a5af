import { createTurns } from './turns';

test('reads overlap, and a write runs alone in its place, also after failures', async () => {
  const { shared, alone } = createTurns();
  const log = [];
  const job = (name, ms, fails) => async () => {
    log.push(`${name}+`);
    await new Promise((resolve) => setTimeout(resolve, ms));
    log.push(`${name}-`);
    if (fails) throw new Error(name);
  };
  const results = await Promise.allSettled([
    shared(job('slow', 200)),
    shared(job('quick', 0, true)),
    alone(job('write', 5, true)),
    shared(job('after', 0)),
  ]);
  expect(log.join(' ')).toBe('slow+ quick+ quick- slow- write+ write- after+ after-');
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
});
