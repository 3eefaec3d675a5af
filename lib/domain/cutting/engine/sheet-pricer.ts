import { type Block, EMPTY, kindsIn, replaceAt, ROW } from './block';
import type { Problem } from './problem';
import type { Random } from './random';
import type { Pricer } from './relaxation';
import type { Sheet } from './sheet';
import { surveyor, withPart } from './spaces';
import type { Task } from './task';
import { P } from './tune';

const TRIES = P('tries', 30),
  CHAIN = P('chain', 8),
  RHO = P('rho', 0.5),
  JIT = P('jit', 0.08),
  POCKET = P('pocket', 0.7),
  MINT = P('mint', 4),
  GAIN = P('gain', 0.002);
/** From this many blocks on a sheet, each new part is slow enough to pause after. */
const CROWDED = 60;

/** Finds better sheets by taking blocks off those in use and refilling the room with the parts worth most. */
export function sheetPricer(problem: Problem, random: Random): Pricer {
  const { stocks, smallest, simpleOnly } = problem;
  const survey = surveyor(problem);
  const byWidth = problem.kinds.flatMap(({ shapes }) => shapes).sort((a, b) => a.width - b.width);

  function* refill(
    stock: number,
    root: Block,
    shapes: Block[],
    values: number[],
    left: number[],
    rate: number,
  ): Task<Block> {
    let { spaces } = survey(stock, root, simpleOnly);
    while (spaces.length > 0) {
      const at = (random() * spaces.length) | 0;
      const space = spaces[at];
      const { length: roomLength, width: roomWidth, neighbour, isSnug } = space;
      const isRow = space.axis === ROW;
      let bestShape = EMPTY;
      let bestGain = -Infinity;
      for (let i = 0, end = shapes.length; i < end; i++) {
        const shape = shapes[i];
        const { length, width, kind } = shape;
        if (width > roomWidth) break;
        if (length > roomLength || left[kind] === 0 || (isSnug && length !== roomLength)) continue;
        let spent = shape.area;
        if (roomLength - length < smallest.length) spent += (roomLength - length) * width;
        if (roomWidth - width < smallest.width) spent += (roomWidth - width) * length;
        else {
          const step = isRow ? neighbour.width - width : neighbour.length - length;
          spent +=
            POCKET *
            (step >= 0 ? step * (isRow ? length : width) : -step * (isRow ? neighbour.length : neighbour.width));
        }
        const gain = values[kind] - rate * spent;
        if (gain <= bestGain || (bestShape !== EMPTY && random() < JIT)) continue;
        bestGain = gain;
        bestShape = shape;
      }
      if (bestShape === EMPTY) {
        spaces[at] = spaces[spaces.length - 1];
        spaces.pop();
      } else {
        left[bestShape.kind]--;
        root = withPart(root, space, bestShape);
        ({ spaces } = survey(stock, root, simpleOnly));
        if (root.size > CROWDED) yield;
      }
    }
    return root;
  }

  return function* ({ kinds }, { values, hurdles, inUse }, effort) {
    const shapes = byWidth.filter(({ kind }) => values[kind] > 0);
    const quantities = kinds.map(({ qty }) => qty);
    const found: Sheet[] = [];
    for (let tries = 0; tries < (found.length > 0 ? MINT : TRIES * effort); tries++) {
      const start = inUse[(random() * (inUse.length + 1)) | 0];
      let stock = start && random() < 0.8 ? start.stock : (random() * stocks.length) | 0;
      if (hurdles[stock] === Infinity) continue;
      let root =
        start && start.root.length <= stocks[stock].length && start.root.width <= stocks[stock].width
          ? start.root
          : EMPTY;
      let worth = 0;
      for (let link = 0; link < CHAIN; link++) {
        let next = root;
        for (let ruins = 1 + ((random() * 2) | 0); ruins > 0 && next !== EMPTY; ruins--) {
          next = replaceAt(next, (random() * next.size) | 0, EMPTY);
        }
        const left = quantities.slice();
        const kept = kindsIn(next);
        for (let i = 0; i < kept.length; i++) left[kept[i]]--;
        const rate = ((RHO + (1 - RHO) * random()) * hurdles[stock]) / stocks[stock].area;
        next = yield* refill(stock, next, shapes, values, left, rate);
        const inside = kindsIn(next);
        let sum = 0;
        for (let i = 0; i < inside.length; i++) sum += values[inside[i]];
        if (link === 0 && root !== EMPTY) for (const kind of kindsIn(root)) worth += values[kind];
        if (sum > worth + 1e-9) link = 0;
        if (sum >= worth - 1e-9) [root, worth] = [next, sum];
        yield;
      }
      if (worth > hurdles[stock] * (1 + GAIN) + 1e-6) found.push({ stock, root });
    }
    return found;
  };
}
