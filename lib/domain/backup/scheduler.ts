export type Scheduler = {
  /** Runs within `ms`. Further calls do not put it off, so steady work is still backed up. */
  soon(ms: number): void;
  now(): Promise<void>;
};

/** Runs `job` one at a time. Calls that come while it runs share a single further run. */
export function createScheduler(job: () => Promise<void>): Scheduler {
  let timer: { id: ReturnType<typeof setTimeout>; due: number } | undefined;
  let running: Promise<void> = Promise.resolve();
  let waiting = false;

  function now(): Promise<void> {
    clearTimeout(timer?.id);
    timer = undefined;
    if (waiting) return running;
    waiting = true;
    const run = (): Promise<void> => {
      waiting = false;
      return job();
    };
    return (running = running.then(run, run));
  }

  function soon(ms: number): void {
    const due = Date.now() + ms;
    if (timer && timer.due <= due) return;
    clearTimeout(timer?.id);
    timer = { id: setTimeout(now, ms), due };
  }

  return { soon, now };
}
