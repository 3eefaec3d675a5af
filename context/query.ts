import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { Reader } from '@/lib/db/database';

import { database } from './database';

/** Values that JSON can spell, so that they can be compared. */
type Inputs = readonly unknown[];

/**
 * Reads, and reads again whenever a table that it read is written. undefined until the first answer; when `inputs`
 * change, the last answer stays until the next. A hidden screen waits until it is shown.
 */
export function useQuery<T>(job: (q: Reader) => PromiseLike<T>, inputs: Inputs): T | undefined {
  const [answer, setAnswer] = useState<{ value?: T; error?: unknown }>({});
  const shown = useIsFocused();
  const key = JSON.stringify(inputs);
  const latestJob = useRef(job);
  const answered = useRef({ key: '', tables: new Set<string>() });
  const [round, setRound] = useState(0);

  useEffect(() => {
    latestJob.current = job;
  });

  useEffect(
    () =>
      database().subscribe((written) => {
        if ([...written].some((table) => answered.current.tables.has(table))) setRound((count) => count + 1);
      }),
    [],
  );

  useEffect(() => {
    if (!shown || answered.current.key === `${round} ${key}`) return;
    answered.current.key = `${round} ${key}`;
    // The queue answers in order, so a late answer never replaces a newer one.
    database()
      .read(latestJob.current, answered.current.tables)
      .then(
        (value) => setAnswer({ value }),
        (error: unknown) => setAnswer({ error }),
      );
  }, [shown, key, round]);

  if (answer.error) throw answer.error;
  return answer.value;
}

export type Paged<T> = { rows: T[] | undefined; loadMore(): void };

const FIRST_PAGE = 20;

/** The first rows of a long list. The window doubles as the user scrolls, so reading stays in step with what is seen. */
export function usePagedQuery<T>(job: (q: Reader, limit: number) => PromiseLike<T[]>, inputs: Inputs): Paged<T> {
  const key = JSON.stringify(inputs);
  const [grown, setGrown] = useState({ key, limit: FIRST_PAGE });
  const limit = grown.key === key ? grown.limit : FIRST_PAGE;
  const rows = useQuery((q) => job(q, limit), [key, limit]);
  const full = rows?.length === limit;
  const loadMore = useCallback(() => full && setGrown({ key, limit: limit * 2 }), [full, key, limit]);
  return { rows, loadMore };
}
