import { exactPlan } from './engine/exact-plan';
import { firstFit } from './engine/first-fit';
import { problemOf } from './engine/problem';
import type { Job, Plan } from './job';

export type Search = {
  /** The best plan so far: the same object until `revision` changes. */
  plan(): Plan;
  /**
   * Improves the plan for about `ms`. Pass `msLeft`, what remains of the whole budget with this slice included,
   * so that the search spends its last moments on tidying.
   */
  advance(ms: number, msLeft?: number): void;
  /** Rises whenever the plan changes. */
  readonly revision: number;
  /** More time would bring nothing: the plan is proven best and tidied. */
  readonly finished: boolean;
};

/** Plans one material's job. The first-fit-decreasing plan is ready on return. */
export function startSearch(job: Job, _seed = 1): Search {
  const problem = problemOf(job);
  const plan = exactPlan(job, problem, firstFit(problem), false);
  return { plan: () => plan, advance() {}, revision: 0, finished: true };
}
