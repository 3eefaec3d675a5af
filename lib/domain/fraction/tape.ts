import { displayStep, shownSize, type SizeStyle } from '../numbers/format-size';
import type { Size } from '../numbers/size';

export type Tick = {
  /** In ticks from the size. */
  offset: number;
  /** As a share of the longest tick. */
  length: number;
  label?: string;
};

// Each tick is as long as the coarsest division that it falls on.
const INCH_LENGTHS = [1, 0.8, 0.64, 0.5, 0.38, 0.28, 0.2];

function inchTick(index: number, precision: number): Omit<Tick, 'offset'> {
  const rank = INCH_LENGTHS.findIndex((_, halvings) => (index * 2 ** halvings) % precision === 0);
  // Zoomed in, a whole inch may be out of sight, so halves and quarters are named too.
  if (precision / 2 ** rank < 16 && rank > 0) return { length: INCH_LENGTHS[rank] };
  const whole = Math.floor(index / precision);
  const part = rank > 0 && `${((index % precision) * 2 ** rank) / precision}/${2 ** rank}`;
  return { length: INCH_LENGTHS[rank], label: [whole, part].filter(Boolean).join(' ') || '0' };
}

const millimetreTick = (index: number): Omit<Tick, 'offset'> =>
  index % 10 === 0 ? { length: 1, label: String(index) } : { length: index % 5 === 0 ? 0.7 : 0.42 };

/** The marks of a tape measure within `reach` ticks of a size as it is shown. */
export function tapeAround(size: Size, style: SizeStyle, reach: number): Tick[] {
  const metric = style.units === 'metric';
  const centre = shownSize(size, style)
    .div(metric ? 1 : displayStep(style))
    .valueOf();
  const ticks: Tick[] = [];
  for (let index = Math.max(0, Math.ceil(centre - reach)); index <= centre + reach; index++)
    ticks.push({ offset: index - centre, ...(metric ? millimetreTick(index) : inchTick(index, style.precision)) });
  return ticks;
}
