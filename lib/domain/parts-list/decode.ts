import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

const ENCODINGS = ['ASCII', 'UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252', 'ISO-8859-1'];
const SAMPLE_REACH = 2048;

/** A file's text, or null when it is in none of the encodings that the app reads. */
export function decodeText(bytes: Uint8Array): string | null {
  // chardet needs seconds for a megabyte on a phone, so it gets the stretch around the first byte past ASCII.
  const at = bytes.findIndex((byte) => byte > 0x7f);
  const sample = bytes.subarray(Math.max(0, at - SAMPLE_REACH), at + SAMPLE_REACH);
  const match = analyse(sample).find(({ name }) => ENCODINGS.includes(name));
  return match ? legacyHookDecode(bytes, match.name) : null;
}
