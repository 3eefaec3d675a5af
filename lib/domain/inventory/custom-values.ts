import type { CalendarDate } from '../calendar';
import { parseNumber } from '../numbers/parse-number';
import type { Separators } from '../numbers/reading';
import * as f from '../records/fields';
import type { CustomField } from '../records/inventory';

export const FIELD_TYPES = ['text', 'number', 'date'] as const;

type FieldType = CustomField['type'];

/** How the user's region writes numbers and dates. */
export type Spelling = { separators: Separators; date(date: CalendarDate): string };

export const fitsType = (value: string, type: FieldType): boolean =>
  ({ text: f.text, number: f.decimal, date: f.date })[type].safeParse(value).success;

const numbersIn = (text: string): string => (text.match(/\d+/g) ?? []).map(Number).join();

/** Day and month are told apart by which reading the region would write in the same order. */
function readDate(text: string, spelling: Spelling): CalendarDate | null {
  if (fitsType(text, 'date')) return text;
  const parts = /^(\d+)[./ -]+(\d+)[./ -]+(\d+)\.?$/.exec(text);
  if (!parts) return null;
  const [first, second, third] = parts.slice(1).map((part) => part.padStart(2, '0'));
  const readings = [`${third}-${second}-${first}`, `${third}-${first}-${second}`, `${first}-${second}-${third}`];
  return readings.find((date) => fitsType(date, 'date') && numbersIn(spelling.date(date)) === numbersIn(text)) ?? null;
}

/** A value as a field of another type holds it, or null when it would be lost. */
export function convertValue(value: string, from: FieldType, to: FieldType, spelling: Spelling): string | null {
  if (from === to) return value;
  if (from !== 'text' && fitsType(value, from)) {
    if (to !== 'text') return null;
    return from === 'date' ? spelling.date(value) : value.replace('.', spelling.separators.decimal);
  }
  if (to === 'text') return value;
  if (to === 'date') return readDate(value.trim(), spelling);
  const reading = parseNumber(value, spelling.separators);
  return reading.ok ? reading.value.toFixed() : null;
}
