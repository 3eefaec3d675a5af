import type { Settings } from '../records/settings';

export type Numbering = Settings['invoiceNumbering'];

/** The first number from the counter on that was never given out, and the counter after it. INV-7 counts as INV-0007. */
export function nextNumber({ prefix, next }: Numbering, used: string[]): { number: string; numbering: Numbering } {
  const serials = used.filter((number) => number.startsWith(prefix)).map((number) => number.slice(prefix.length));
  const taken = new Set(serials.filter((serial) => /^\d+$/.test(serial)).map(BigInt));
  let serial = BigInt(next);
  while (taken.has(serial)) serial += 1n;
  const spell = (value: bigint): string => String(value).padStart(next.length, '0');
  return { number: prefix + spell(serial), numbering: { prefix, next: spell(serial + 1n) } };
}
