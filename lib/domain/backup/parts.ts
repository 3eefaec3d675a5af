import { PART_BYTES, PART_FILES } from './limits';

/**
 * The media of each ZIP. The first also holds the records, and holds no media unless all fit. Well-filled parts of
 * an `earlier` backup stay as they are, so that the cloud need not take them again.
 */
export function planParts(sizes: Map<string, number>, earlier: string[][] = [], most = PART_BYTES): string[][] {
  const weigh = (names: Iterable<string>): number => [...names].reduce((sum, name) => sum + sizes.get(name)!, 0);
  if (weigh(sizes.keys()) <= most && sizes.size <= PART_FILES) return [[...sizes.keys()]];

  const kept = earlier.filter((names) => names.every((name) => sizes.has(name)) && weigh(names) >= most / 2);
  const placed = new Set(kept.flat());
  const added: string[][] = [];
  let room = -1;
  for (const [name, size] of sizes) {
    if (placed.has(name)) continue;
    if (size > room || added[added.length - 1].length === PART_FILES) {
      added.push([]);
      room = most;
    }
    added[added.length - 1].push(name);
    room -= size;
  }
  return [[], ...kept, ...added];
}

export const partFileName = (stem: string, index: number, count: number): string =>
  count === 1 ? `${stem}.zip` : `${stem}-part-${index + 1}-of-${count}.zip`;
