import type { Seller } from '../records/billing';
import type { Stamp } from '../stamp';

export type Row = { id: string; stamp: Stamp; [column: string]: unknown };
export type Marker = { family: string; id: string; stamp: Stamp };

/** Everything that a device knows: its records by family, and what is left of the deleted ones. */
export type Snapshot = { records: Record<string, Row[]>; markers: Marker[] };

/** `column` of `family` holds an id of `parent`. */
export type Reference = { family: string; column: string; parent: string; onDelete: string | undefined };

export const markerKey = (family: string, id: string): string => `${family}/${id}`;

/** The photos, memos and logos that the records name. */
export function mediaNamedBy({ records }: Snapshot): Set<string> {
  const profile = records.settings.find(({ id }) => id === 'profile')?.value;
  const sellers = [profile, ...records.documents.map(({ seller }) => seller)] as (Seller | undefined)[];
  const rows = Object.values(records).flat();
  const names = [...sellers.map((seller) => seller?.logoFileName), ...rows.map(({ fileName }) => fileName)];
  return new Set(names.filter((name) => typeof name === 'string'));
}

export function newestStamp({ records, markers }: Snapshot): Stamp {
  const stamped = [...Object.values(records).flat(), ...markers];
  return stamped.reduce((newest, { stamp }) => (stamp > newest ? stamp : newest), '');
}
