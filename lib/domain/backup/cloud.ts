import { str as crcOfText } from 'crc-32';

import type { Instant } from '../calendar';
import type { Stamp } from '../stamp';

/** A flat folder in the user's own cloud. `put` replaces a file of the same name. */
export type BackupTarget = {
  put(name: string, bytes: Uint8Array): Promise<void>;
  get(name: string): Promise<Uint8Array>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
};

export type CloudProvider = 'icloud' | 'gdrive';

/** A whole backup that this device has put in the cloud. `parts` are the media of its further ZIPs. */
export type Upload = { name: string; stamp: Stamp | null; parts: string[][] };

export type CloudState = {
  provider: CloudProvider | null;
  syncedAt: Instant | null;
  /** Why the last sync did not finish. While it is set, the job is queued. */
  fault: { reason: string; values: Record<string, string | number> } | null;
  /** Copies that are merged already. */
  merged: string[];
  /** This device's last two, newest first. */
  uploads: Upload[];
  /** Media ZIPs that arrived whole, also those of an upload that then broke off. */
  sentParts: string[];
};

export type Copy = { name: string; deviceId: string; serial: number };

export const copyName = (deviceId: string, serial: number): string => `${deviceId}_${serial}.zip`;

/** A media file never changes, so a ZIP of them is named by the files that it holds. */
export const mediaPartName = (deviceId: string, names: string[]): string =>
  `${deviceId}_media-${names.length}-${crcOfText(names[0]) >>> 0}-${crcOfText(names.join()) >>> 0}.zip`;

export const isWrittenBy = (deviceId: string, name: string): boolean => name.startsWith(`${deviceId}_`);

/** The ZIPs that hold records, by device and newest first. Other files are passed over. */
export function copiesByDevice(names: string[]): Map<string, Copy[]> {
  const copies = names.flatMap((name) => {
    const match = /^([\w-]+)_(\d{1,15})\.zip$/.exec(name);
    return match ? [{ name, deviceId: match[1], serial: Number(match[2]) }] : [];
  });
  const devices = new Map<string, Copy[]>();
  for (const copy of copies.sort((a, b) => b.serial - a.serial)) {
    devices.set(copy.deviceId, [...(devices.get(copy.deviceId) ?? []), copy]);
  }
  return devices;
}
