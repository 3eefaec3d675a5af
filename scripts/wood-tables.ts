import { existsSync, readFileSync } from 'node:fs';

import Papa from 'papaparse';

import type { MovementSpecies } from '@/lib/domain/calculators/wood-movement';
import type { Species, WoodRegion } from '@/lib/domain/wood/species';

const REGIONS: Record<string, WoodRegion> = {
  Africa: 'africa',
  'Asia & Oceania': 'asiaOceania',
  'Central & South America': 'latinAmerica',
  Europe: 'europe',
  'North America': 'northAmerica',
};

const readRows = (path: string): Record<string, string>[] =>
  Papa.parse<Record<string, string>>(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: 'greedy' }).data;

const names = (cell: string): string[] => cell.split('; ').filter(Boolean);

export const speciesTable = (): Species[] =>
  readRows('assets/wood/species.csv').map((row) => ({
    id: row.id,
    name: row.common_name,
    scientificName: row.scientific_name,
    otherNames: names(row.other_names),
    synonyms: names(row.synonyms),
    family: row.family,
    region: REGIONS[row.region],
    isGroup: row.rank === 'group',
    janka: row.janka_lbf || null,
    density: row.density_kg_m3 || row.density_derived_kg_m3 || null,
    densityIsDerived: !row.density_kg_m3 && !!row.density_derived_kg_m3,
    rupture: row.mor_mpa || null,
    elasticity: row.moe_gpa || null,
    radial: row.radial_shrink_pct || null,
    tangential: row.tangential_shrink_pct || null,
    volumetric: row.volumetric_shrink_pct || null,
  }));

export const movementTable = (): MovementSpecies[] =>
  readRows('assets/wood/movement.csv').map((row) => ({
    name: row.species,
    scientificName: row.scientific_name,
    quartersawn: row.radial_coeff,
    flatsawn: row.tangential_coeff,
  }));

/** The source of a module that bundles each photo in `folder` with its credit. */
export function grainPhotoModule(folder = 'assets/grain'): string {
  const known = new Set(speciesTable().map(({ id }) => id));
  const entries = readRows(`${folder}/credits.csv`).map(({ species_id: id, file, credit }) => {
    if (!known.has(id)) throw new Error(`credits.csv names an unknown species: ${id}`);
    if (!credit || !file || !existsSync(`${folder}/${file}`))
      throw new Error(`${id} needs a credit and a file in ${folder}`);
    return `  ${JSON.stringify(id)}: { image: require(${JSON.stringify(`./${file}`)}), credit: ${JSON.stringify(credit)} },\n`;
  });
  return `// Written by \`npm run build:wood\` from credits.csv.
export const GRAIN_PHOTOS: Partial<Record<string, { image: number; credit: string }>> = {
${entries.join('')}};
`;
}
