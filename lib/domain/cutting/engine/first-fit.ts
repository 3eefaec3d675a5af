import { type Block, join, joinAll, ROW, STACK } from './block';
import { fitsOn, type Kind, type Problem, type Stock } from './problem';
import type { Sheet } from './sheet';

/** A free rectangle until a part takes its corner and divides the rest in two. */
type Space = {
  length: number;
  width: number;
  stage: number;
  part: Block | null;
  beside: Space | null;
  above: Space | null;
};
type OpenSheet = { stock: number; whole: Space; free: Space[]; longest: number; widest: number };

const spaceOf = (length: number, width: number, stage: number): Space => ({
  length,
  width,
  stage,
  part: null,
  beside: null,
  above: null,
});

const ripsFirst = (space: Space): boolean => space.stage % 2 === 1;

function blockOf(space: Space): Block {
  const isStack = ripsFirst(space);
  const bands: Block[] = [];
  for (let band: Space | null = space; band?.part; band = isStack ? band.above : band.beside) {
    const rest = isStack ? band.beside : band.above;
    bands.push(rest?.part ? join(isStack ? ROW : STACK, band.part, blockOf(rest)) : band.part);
  }
  return joinAll(isStack ? STACK : ROW, bands);
}

/** Free stock first, then the lowest cost by area; among equals the smallest piece that is in short supply. */
const openingOrder = (a: Stock, b: Stock): number =>
  Math.fround(a.cost / a.area) - Math.fround(b.cost / b.area) || a.area - b.area;

/** First-fit-decreasing: each part, widest first, takes the first free rectangle that holds it. */
export function firstFit({ kinds, stocks, simpleOnly, smallest }: Problem): Sheet[] {
  const left = stocks.map(({ qty }) => qty);
  const byRate = stocks.map((_, index) => index).sort((a, b) => openingOrder(stocks[a], stocks[b]));
  const order = [...kinds].sort((a, b) => b.shapes[0].width - a.shapes[0].width || b.area - a.area);
  const all: OpenSheet[] = [];
  const { length: shortest, width: narrowest } = smallest;

  function place(sheet: OpenSheet, { shapes }: Kind): boolean {
    const { free } = sheet;
    for (let i = 0; i < free.length; i++) {
      const space = free[i];
      for (let s = 0; s < shapes.length; s++) {
        const part = shapes[s];
        if (part.length > space.length || part.width > space.width) continue;
        if (simpleOnly && space.stage === 3 && part.length !== space.length) continue;
        const rip = ripsFirst(space);
        space.part = part;
        space.beside = spaceOf(space.length - part.length, rip ? part.width : space.width, space.stage + +rip);
        space.above = spaceOf(rip ? space.length : part.length, space.width - part.width, space.stage + +!rip);
        const rests = rip ? [space.beside, space.above] : [space.above, space.beside];
        free.splice(i, 1, ...rests.filter(({ length, width }) => length >= shortest && width >= narrowest));
        sheet.longest = sheet.widest = 0;
        for (let j = 0; j < free.length; j++) {
          if (free[j].length > sheet.longest) sheet.longest = free[j].length;
          if (free[j].width > sheet.widest) sheet.widest = free[j].width;
        }
        return true;
      }
    }
    return false;
  }

  function open({ shapes }: Kind): boolean {
    const stock = byRate.find((index) => left[index] > 0 && shapes.some((shape) => fitsOn(shape, stocks[index])));
    if (stock === undefined) return false;
    left[stock]--;
    const { length, width } = stocks[stock];
    const whole = spaceOf(length, width, 1);
    all.push({ stock, whole, free: [whole], longest: length, widest: width });
    return true;
  }

  for (const kind of order) {
    const { width } = kind.shapes[0];
    const { length } = kind.shapes[kind.shapes.length - 1];
    for (let placed = 0, at = 0; placed < kind.qty && (at < all.length || open(kind));) {
      const sheet = all[at];
      if (sheet.longest >= length && sheet.widest >= width && place(sheet, kind)) placed++;
      else at++;
    }
  }
  return all.map(({ stock, whole }) => ({ stock, root: blockOf(whole) }));
}
