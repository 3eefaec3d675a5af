import Big from 'big.js';

import { loadSize, type Size } from './size';

/**
 * What a size, number or money field holds: '' when empty, the stored spelling of a good value, or marked raw text.
 * It is a plain string, so a record's value goes straight into a field and a half-typed one survives in a draft.
 */
export type Entry = string;

const REJECTED = '!';

export const rejectedEntry = (typed: string): Entry => REJECTED + typed;
export const isRejected = (entry: unknown): boolean => typeof entry === 'string' && entry.startsWith(REJECTED);
export const rejectedText = (entry: Entry): string => entry.slice(REJECTED.length);
export const hasValue = (entry: Entry): boolean => entry !== '' && !isRejected(entry);

export const sizeFrom = (entry: Entry): Size | null => (hasValue(entry) ? loadSize(entry) : null);
export const numberFrom = (entry: Entry): Big | null => (hasValue(entry) ? new Big(entry) : null);
/** Any other entry, whether it holds a decimal or a ratio, as an exact number. */
export const exactFrom = sizeFrom;
