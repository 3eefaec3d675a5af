import type Fraction from 'fraction.js';

import { parseNumber } from './parse-number';
import { parseSize } from './parse-size';
import { accept, type Reading, type Separators } from './reading';
import { fractionOf, sizeIn } from './size';

/** A number without a unit that may be a fraction: 1 1/2 parts, ¾ of a gallon. */
export function parseAmount(text: string, region: Separators): Reading<Fraction> {
  const number = parseNumber(text, region);
  if (number.ok) return accept(fractionOf(number.value), number.settled);
  if (!/^[-−\d\s/¼-¾⅐-⅞]+$/.test(text)) return number;
  const size = parseSize(text, 'in', region);
  return size.ok ? accept(sizeIn(size.value, 'in')) : size;
}
