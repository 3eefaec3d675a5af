import type { Instant } from './calendar';

/** Orders changes across devices: a 15-digit clock, a dot, the device's id. Compare stamps as text. */
export type Stamp = string;

const DIGITS = 15;
const END_OF_TIME = 10 ** DIGITS - 1;
const pad = (clock: number): string => String(clock).padStart(DIGITS, '0');

export const clockOf = (stamp: Stamp): number => Number(stamp.slice(0, DIGITS));

/** Later than `latest` even when the device's clock has been set back. */
export const stampAfter = (latest: Stamp | null, now: Instant, deviceId: string): Stamp =>
  `${pad(Math.max(now, latest ? clockOf(latest) + 1 : 1))}.${deviceId}`;

/** For untouched defaults: older than any real change, and among defaults the longest-installed phone wins. */
export const defaultStamp = (now: Instant, deviceId: string): Stamp =>
  `${pad(0)}.${pad(END_OF_TIME - now)}.${deviceId}`;
