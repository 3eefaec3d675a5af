import { Refusal } from './refusal';
import { fold } from './text';

/** Names stand in badges, chips and labels. */
export const MAX_LIST_NAME = 40;

export const tidyName = (name: string): string => name.replace(/\s+/g, ' ').trim();

/** Why a status or field cannot take this name. Case, accents and spacing do not make a name different. */
export function nameRefusal(name: string, taken: readonly string[]): Refusal | null {
  if (tidyName(name) === '') return new Refusal('common.fields.required');
  if (tidyName(name).length > MAX_LIST_NAME) return new Refusal('common.fields.tooMuchText', { limit: MAX_LIST_NAME });
  return taken.some((other) => fold(other) === fold(name)) ? new Refusal('settings.nameTaken') : null;
}

export function acceptName(name: string, taken: readonly string[]): string {
  const refusal = nameRefusal(name, taken);
  if (refusal) throw refusal;
  return tidyName(name);
}

export const nextPosition = (rows: readonly { position: number }[]): number =>
  Math.max(-1, ...rows.map(({ position }) => position)) + 1;

export function moved<T extends { id: string }>(rows: readonly T[], id: string, index: number): T[] {
  const others = rows.filter((row) => row.id !== id);
  others.splice(Math.max(0, index), 0, ...rows.filter((row) => row.id === id));
  return others;
}
