export type ReadingFault =
  'unreadable' | 'ambiguousSeparator' | 'zeroDenominator' | 'fractionNeedsUnit' | 'needsUnit' | 'tooLong';

/** What typed text turned out to mean. `settled` marks a separator that only the region could decide. */
export type Reading<T> = { ok: true; value: T; settled: boolean } | { ok: false; fault: ReadingFault };

export type Separators = { decimal: string; group: string };

export const MAX_TYPED_LENGTH = 40;

export const refuse = (fault: ReadingFault): Reading<never> => ({ ok: false, fault });

export const accept = <T>(value: T, settled = false): Reading<T> => ({ ok: true, value, settled });

/** Splits off a leading sign, in any of the dashes that keyboards produce. */
export function splitSign(text: string): { negative: boolean; rest: string } {
  const sign = /^[-−–+]\s*/.exec(text)?.[0] ?? '';
  return { negative: sign !== '' && !sign.startsWith('+'), rest: text.slice(sign.length) };
}
