type Turn = <T>(job: () => PromiseLike<T>) => Promise<T>;

/** Jobs start in the order that they were asked for. Shared ones overlap, so a screen's queries do not wait in line. */
export function createTurns(): { shared: Turn; alone: Turn } {
  const ended = (job: Promise<unknown>): Promise<unknown> => job.catch(() => undefined).then(() => undefined);
  let lastAlone: Promise<unknown> = Promise.resolve();
  let everything = lastAlone;
  return {
    shared(job) {
      const result = lastAlone.then(job);
      everything = ended(Promise.allSettled([everything, result]));
      return result;
    },
    alone(job) {
      const result = everything.then(job);
      everything = lastAlone = ended(result);
      return result;
    },
  };
}
