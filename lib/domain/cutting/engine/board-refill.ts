import type { Best } from './best';
import { kindsIn } from './block';
import { boardOf } from './board-pricer';
import { densestFirst, fillBoard, type Item } from './knapsack';
import type { Problem } from './problem';
import type { Random } from './random';
import type { Task } from './task';
import { P } from './tune';

const AIM = P('aim', 0),
  MOST_LOOSE = P('loose', 60),
  PAT1 = P('pat1', 30),
  PAT2 = P('pat2', 300);
const MOST_NODES = P('rnodes', 300),
  GROW = P('lgrow', 0.0007),
  JITTER = P('ljit', 0.01),
  FADE = P('lfade', 0.9),
  LPOW = P('lpow', 0.1),
  PAIR = P('pair', 0.3),
  LPER = P('lper', 200),
  EVERY = P('levery', 1);

/**
 * Takes a board away, then refills one board after another from its own parts and the loose ones.
 * Parts that stay out grow in value, so that the awkward ones are placed and the easy ones come loose.
 */
export function* refillBoards(problem: Problem, best: Best, random: Random): Task {
  const { kinds, stocks } = problem;
  const items: Item[] = kinds.map(({ area }, kind) => ({ kind, length: area, value: 0, qty: 0 }));
  const premiums = kinds.map(() => 0);

  /** Moves the most valuable filling out of `loose`. */
  function fill(stock: number, loose: number[]): number[] {
    const offered: Item[] = [];
    for (let i = 0; i < loose.length; i++) {
      const item = items[loose[i]];
      if (item.qty++ > 0) continue;
      item.value =
        item.length * (1 + premiums[item.kind] + JITTER * random() + (LPOW * item.length) / stocks[stock].length);
      offered.push(item);
    }
    const taken = fillBoard(offered.sort(densestFirst), stocks[stock].length, 0, MOST_NODES + 2 * loose.length).kinds;
    for (let i = 0; i < taken.length; i++) items[taken[i]].qty--;
    loose.length = 0;
    for (let i = 0; i < offered.length; i++) for (; offered[i].qty > 0; offered[i].qty--) loose.push(offered[i].kind);
    return taken;
  }

  const lengthOf = (pieces: number[]): number => pieces.reduce((sum, kind) => sum + items[kind].length, 0);

  for (let round = 1; ; round++) {
    const { cost, sheets } = best;
    // Odd rounds aim straight at the bound: many loose parts make for full boards.
    const aim = round % 2 === 1 ? Math.min(best.cheaper, best.bound + (cost - best.bound) * AIM) : best.cheaper;
    const boards = sheets
      .slice()
      .sort((a, b) => b.root.area - a.root.area)
      .map(({ stock, root }) => ({ stock, pieces: kindsIn(root) }));
    const loose: number[] = [];
    const spare: number[] = [];
    for (let spent = cost; spent > aim * (1 + 1e-12) && boards.length > 1 && loose.length < MOST_LOOSE;) {
      const [{ stock, pieces }] = boards.splice(-1);
      spent -= stocks[stock].cost;
      spare.push(stock);
      loose.push(...pieces);
    }
    yield;
    const patience = (spare.length > 1 ? PAT1 : PAT2) * boards.length * Math.ceil(round / 2);
    for (
      let step = 1, least = Infinity, lastGain = 0;
      step - lastGain < patience && loose.length > 0 && best.cost > aim;
      step++
    ) {
      const board = boards[step % boards.length];
      const other = random() < PAIR ? boards[(random() * boards.length) | 0] : board;
      loose.push(...board.pieces);
      if (other !== board) loose.push(...other.pieces);
      board.pieces = fill(board.stock, loose);
      if (other !== board) other.pieces = fill(other.stock, loose);
      for (let i = 0; i < loose.length; i++) premiums[loose[i]] += ((GROW * 50) / (boards.length + 10)) * random();
      if (step % (LPER + boards.length * EVERY) === 0) for (let k = 0; k < premiums.length; k++) premiums[k] *= FADE;
      const out = lengthOf(loose);
      if (out < least) {
        [least, lastGain] = [out, step];
        const rest = loose.slice();
        const all = [...boards, ...spare.map((stock) => ({ stock, pieces: fill(stock, rest) }))].filter(
          ({ pieces }) => pieces.length > 0,
        );
        if (rest.length === 0 && all.length < best.sheets.length)
          best.offer(all.map(({ stock, pieces }) => boardOf(problem, stock, pieces)));
      }
      yield;
    }
  }
}
