import { Refusal } from '../refusal';

export const MB = 1_000_000;

/** The media in one ZIP. Writing or reading it takes a few times this in memory. */
export const PART_BYTES = 50 * MB;
export const PART_FILES = 5_000;
/** The records as JSON, or one photo or memo. */
export const ENTRY_BYTES = 100 * MB;
/** One ZIP, packed or unpacked. */
export const ARCHIVE_BYTES = 160 * MB;

export function refusePast(limit: number, size: number, name: string): void {
  if (size > limit) throw new Refusal('backup.errors.tooLarge', { name, limit: limit / MB });
}
